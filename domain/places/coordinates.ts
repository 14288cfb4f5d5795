import { getDistance } from 'geolib';
import { z } from 'zod';

export const coordinatesSchema = z.object({
  lat: z.number().min(-90).max(90),
  lng: z.number().min(-180).max(180),
});
export type Coordinates = z.infer<typeof coordinatesSchema>;

const DISTANCE_RESOLUTION_METERS = 0.01;

export function getDistanceMeters(from: Coordinates, to: Coordinates): number {
  return getDistance(from, to, DISTANCE_RESOLUTION_METERS);
}

/** `48.85837, 2.29448`, which is precise to about a metre. */
export function formatCoordinates({ lat, lng }: Coordinates): string {
  return `${lat.toFixed(5)}, ${lng.toFixed(5)}`;
}
