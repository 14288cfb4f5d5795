import { getListedPlace, type ListedPlace } from '@/domain';
import { getPlaceList } from '@/src/components/request/place/placeList';
import type { Bounds } from './mapBounds';

/** Reads the app's own place list, which is in order of descending importance. */
export function findLargestTowns([[west, south], [east, north]]: Bounds, count: number) {
  const placeList = getPlaceList();
  const towns: ListedPlace[] = [];
  for (const [placeIndex, [lat, lng]] of placeList.positions.entries()) {
    if (lng < west || lng > east || lat < south || lat > north) continue;
    const place = getListedPlace(placeList, placeIndex);
    if (place.airportCode === null) towns.push(place);
    if (towns.length === count) break;
  }
  return towns;
}
