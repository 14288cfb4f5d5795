import { z } from 'zod';
import { idSchema } from '../common';
import { savedPlaceSchema } from './place';

export const placeCallables = {
  savePlace: {
    input: savedPlaceSchema.pick({ id: true, organizationId: true, name: true, stop: true }),
    output: z.null(),
  },
  deletePlace: { input: z.object({ placeId: idSchema }), output: z.null() },
};
