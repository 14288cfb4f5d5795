import { z } from 'zod';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  MAX_NOTE_LENGTH,
  timestampSchema,
} from '../common';
import { getDistanceMeters, type Coordinates } from '../places/coordinates';
import { stopSchema } from '../places/place';

const MIN_ROUTE_METERS = 100;

/** The local times of a request whose sender gave only a day. */
export const DEFAULT_PICKUP_TIME = '09:00';
export const DEFAULT_DEADLINE_TIME = '17:00';

interface TripOutline {
  pickup: Coordinates;
  drop: Coordinates;
  earliestPickup: number;
  deadline: number;
}

/** The rules between a request's fields. */
export function checkTrip(trip: TripOutline, context: z.RefinementCtx): void {
  if (trip.deadline <= trip.earliestPickup) {
    const message = 'The deadline must be later than the earliest pickup.';
    context.addIssue({ code: 'custom', path: ['deadline'], message });
  }
  if (getDistanceMeters(trip.pickup, trip.drop) < MIN_ROUTE_METERS) {
    const message = `Pickup and drop-off must be at least ${MIN_ROUTE_METERS} m apart. Set a pin for each on the map.`;
    context.addIssue({ code: 'custom', path: ['drop'], message });
  }
}

/** A request without its vehicle. */
export const tripSchema = z
  .object({
    pickup: stopSchema,
    drop: stopSchema,
    earliestPickup: timestampSchema,
    deadline: timestampSchema,
    clientReference: createOptionalTextSchema(),
    notes: createTextSchema(MAX_NOTE_LENGTH),
  })
  .superRefine(checkTrip);
export type Trip = z.infer<typeof tripSchema>;

export const missionRequestSchema = tripSchema.safeExtend({ vehicleId: idSchema });
export type MissionRequest = z.infer<typeof missionRequestSchema>;
