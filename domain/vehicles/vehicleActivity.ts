import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';
import { placeSchema } from '../places/place';

const vehicleStateSchema = z.enum(['in_transit', 'booked', 'parked']);
export type VehicleState = z.infer<typeof vehicleStateSchema>;

const townSchema = placeSchema.pick({ locality: true, lat: true, lng: true });

/** What a vehicle's missions say about it. `refreshVehicle` stores it, so a list reads only vehicles. */
export const vehicleActivitySchema = z.object({
  /** `null` until the first refresh of a version 1 vehicle. */
  state: vehicleStateSchema.nullable().default(null),
  /** The running mission, or else the next one. */
  openTransfer: z
    .object({
      pickup: townSchema,
      drop: townSchema,
      earliestPickup: timestampSchema,
      deadline: timestampSchema,
    })
    .nullable()
    .default(null),
  /** Where the last mission left the vehicle. */
  parking: z.object({ locality: z.string(), since: timestampSchema }).nullable().default(null),
  lastOdometerKm: z.int().nullable().default(null),
  /** About 4 KB. A media URL would cost an authorization request for each row. */
  lastPhoto: z.object({ id: idSchema, jpegBase64: z.string() }).nullable().default(null),
});
export type VehicleActivity = z.infer<typeof vehicleActivitySchema>;

export const NEW_VEHICLE_ACTIVITY = vehicleActivitySchema.parse({ state: 'parked' });
