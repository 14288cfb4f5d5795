import { z } from 'zod';
import { editCommandSchema, idSchema } from '../common';
import { fleetSchema, vehicleInputSchema } from './vehicle';

export const vehicleCallables = {
  saveFleet: {
    input: fleetSchema
      .pick({ id: true, organizationId: true, name: true })
      .extend(editCommandSchema.shape),
    output: z.null(),
  },
  deleteFleet: { input: z.object({ fleetId: idSchema }), output: z.null() },
  saveVehicle: {
    input: vehicleInputSchema.safeExtend({
      ...editCommandSchema.shape,
      id: idSchema,
      fleetId: idSchema,
    }),
    output: z.null(),
  },
  refreshVehicles: { input: z.object({ organizationId: idSchema }), output: z.null() },
  setVehicleArchived: {
    input: z.object({ vehicleId: idSchema, isArchived: z.boolean() }),
    output: z.null(),
  },
};
