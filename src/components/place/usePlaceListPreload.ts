import { useEffect } from 'react';
import { getPlaceList } from './getPlaceList';

/** Lets the calling screen render first. */
const PRELOAD_DELAY_MS = 100;

/** Decodes the place list just after a form opens, so that the first search doesn't wait for it. */
export function usePlaceListPreload(): void {
  useEffect(() => {
    const timer = setTimeout(getPlaceList, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
