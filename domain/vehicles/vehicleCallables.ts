import { z } from 'zod';
import { idSchema } from '../common';
import { fleetSchema, vehicleDetailsSchema } from './vehicle';

export const vehicleCallables = {
  saveFleet: {
    input: fleetSchema.pick({ id: true, organizationId: true, name: true }),
    output: z.null(),
  },
  saveVehicle: {
    input: vehicleDetailsSchema.extend({ id: idSchema, fleetId: idSchema }),
    output: z.null(),
  },
};
