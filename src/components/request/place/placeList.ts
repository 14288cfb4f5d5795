import { useEffect } from 'react';
import { decodePlaceList, type EncodedPlaceList, type PlaceList } from '@/domain';

let placeList: PlaceList | undefined;

/** Loads and decodes the bundled towns and airports on first use, to keep them out of start-up. */
export function getPlaceList(): PlaceList {
  placeList ??= decodePlaceList(require('@/assets/places/places.json') as EncodedPlaceList);
  return placeList;
}

/** Lets the calling screen render first. */
const PRELOAD_DELAY_MS = 100;

/** Decodes the place list just after a form opens, so that the first search doesn't wait for it. */
export function usePlaceListPreload(): void {
  useEffect(() => {
    const timer = setTimeout(getPlaceList, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
}
