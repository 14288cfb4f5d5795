import { z } from 'zod';
import { editCommandSchema, idSchema } from '../common';
import { rateCardKeySchema, ratesSchema } from './rateCard';

export const pricingCallables = {
  saveRateCard: {
    input: rateCardKeySchema.extend({ ...editCommandSchema.shape, rates: ratesSchema }),
    output: z.null(),
  },
  deleteRateCard: {
    input: rateCardKeySchema.extend(editCommandSchema.shape),
    output: z.null(),
  },
  getClientRates: {
    input: z.object({ clientOrgId: idSchema }),
    /** `null` if no rate card applies to the client. */
    output: z.object({ rates: ratesSchema.nullable() }),
  },
};
