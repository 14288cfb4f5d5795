import { useEffect } from 'react';
import { getPlaceList } from './getPlaceList';

/** Long enough for the calling screen to be drawn, and shorter than the user's next tap takes. */
const PRELOAD_DELAY_MS = 100;

/** Decodes the place list just after a form opens, so that the first search doesn't wait for it. */
export function usePlaceListPreload(): void {
  useEffect(() => {
    const timer = setTimeout(getPlaceList, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
