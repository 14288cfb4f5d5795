import { HOUR_MS } from '../common';
import { getDistanceMeters, type Coordinates } from '../places/coordinates';

/** The typical ratio of a road's length to the straight line between its ends. */
const ROAD_DISTANCE_RATIO = 1.2;

const URBAN_DISTANCE_KM = 10;
const URBAN_SPEED_KMH = 35;
const HIGHWAY_SPEED_KMH = 90;

/** Estimates the road distance from the coordinates alone, since there is no routing service. */
export function estimateRoadKm(from: Coordinates, to: Coordinates): number {
  return (getDistanceMeters(from, to) / 1000) * ROAD_DISTANCE_RATIO;
}

/** Estimates the time at the wheel for `roadKm`, without breaks. */
export function estimateDrivingMs(roadKm: number): number {
  const urbanKm = Math.min(roadKm, URBAN_DISTANCE_KM);
  return (urbanKm / URBAN_SPEED_KMH + (roadKm - urbanKm) / HIGHWAY_SPEED_KMH) * HOUR_MS;
}
