import { z } from 'zod';
import { editCommandSchema, idSchema } from '../common';
import { savedPlaceSchema } from './place';

export const placeCallables = {
  savePlace: {
    input: savedPlaceSchema
      .pick({ id: true, organizationId: true, name: true, stop: true })
      .extend(editCommandSchema.shape),
    output: z.null(),
  },
  deletePlace: { input: z.object({ placeId: idSchema }), output: z.null() },
};
