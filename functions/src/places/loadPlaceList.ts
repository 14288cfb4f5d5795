import { decodePlaceList, type PlaceList } from '@/domain';

let placeListPromise: Promise<PlaceList> | undefined;

/** Loads the 1 MB list on first use, to keep it out of the other functions' cold starts. */
export function loadPlaceList(): Promise<PlaceList> {
  placeListPromise ??= import('@/assets/places/places.json').then((module) =>
    decodePlaceList(module.default),
  );
  return placeListPromise;
}
