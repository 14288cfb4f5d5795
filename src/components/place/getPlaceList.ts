import { decodePlaceList, type EncodedPlaceList, type PlaceList } from '../../../domain';

let placeList: PlaceList | undefined;

/** Loads and decodes the bundled towns and airports on first use, so start-up doesn't pay for them. */
export function getPlaceList(): PlaceList {
  placeList ??= decodePlaceList(require('../../../assets/places/places.json') as EncodedPlaceList);
  return placeList;
}
