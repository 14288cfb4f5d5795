import { z } from 'zod';
import {
  createOptionalTextSchema,
  createTextSchema,
  idSchema,
  MAX_NOTE_LENGTH,
  timestampSchema,
} from '../common';
import { getDistanceMeters } from '../places/coordinates';
import { stopSchema } from '../places/place';

const MIN_ROUTE_METERS = 100;

export const missionRequestSchema = z
  .object({
    vehicleId: idSchema,
    pickup: stopSchema,
    drop: stopSchema,
    earliestPickup: timestampSchema,
    deadline: timestampSchema,
    clientReference: createOptionalTextSchema(),
    notes: createTextSchema(MAX_NOTE_LENGTH),
  })
  .refine((request) => request.deadline > request.earliestPickup, {
    path: ['deadline'],
    message: 'The deadline must be later than the earliest pickup.',
  })
  .refine((request) => getDistanceMeters(request.pickup, request.drop) >= MIN_ROUTE_METERS, {
    path: ['drop'],
    message: `Pickup and drop-off must be at least ${MIN_ROUTE_METERS} m apart. Set a pin for each on the map.`,
  });
export type MissionRequest = z.infer<typeof missionRequestSchema>;
