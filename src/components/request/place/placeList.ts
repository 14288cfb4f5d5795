import { decodePlaceList, type EncodedPlaceList, type PlaceList } from '@/domain';

let placeList: PlaceList | undefined;

/** Loads and decodes the bundled towns and airports on first use, to keep them out of start-up. */
export function getPlaceList(): PlaceList {
  placeList ??= decodePlaceList(require('@/assets/places/places.json') as EncodedPlaceList);
  return placeList;
}
