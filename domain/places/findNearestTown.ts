import { getDistanceMeters, type Coordinates } from './coordinates';
import { getListedPlace, type ListedPlace, type PlaceList } from './placeList';

/** About 55 km of latitude. */
const SEARCH_RADIUS_DEGREES = 0.5;

/** Added to each rank, so that the weights of the largest cities stay close to each other. */
const RANK_OFFSET = 50;

/**
 * Returns the town that `position` most likely lies in, or `null` if none is near. Each distance
 * is weighted by the town's population rank, because a larger town covers a larger area.
 */
export function findNearestTown(list: PlaceList, position: Coordinates): ListedPlace | null {
  const candidates: { town: ListedPlace; weightedDistance: number }[] = [];
  list.positions.forEach(([lat, lng], placeIndex) => {
    const offsetDegrees = Math.max(Math.abs(lat - position.lat), Math.abs(lng - position.lng));
    if (offsetDegrees > SEARCH_RADIUS_DEGREES) return;
    const town = getListedPlace(list, placeIndex);
    const weightedDistance = getDistanceMeters(position, town) * (placeIndex + RANK_OFFSET) ** 0.25;
    if (town.airportCode === null) candidates.push({ town, weightedDistance });
  });
  candidates.sort((first, second) => first.weightedDistance - second.weightedDistance);
  return candidates[0]?.town ?? null;
}
