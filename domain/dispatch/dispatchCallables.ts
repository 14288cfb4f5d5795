import { z } from 'zod';
import { editCommandSchema, idSchema, timestampSchema } from '../common';
import { priceCentsSchema } from '../missions/missionPrice';
import { snoozableReasonSchema } from './attention';
import { driverDetailsSchema } from './driverProfile';

/** For one call, so that it ends well within the request timeout. */
export const MAX_OFFER_COUNT = 25;

const offerSchema = z.object({
  missionId: idSchema,
  expectedRevision: z.int().min(0),
  driverId: idSchema,
  priceCents: priceCentsSchema,
  plannedPickupAt: timestampSchema.nullable().default(null),
});
export type Offer = z.infer<typeof offerSchema>;

export const dispatchCallables = {
  saveDriverProfile: {
    input: editCommandSchema.extend({
      logisticsOrgId: idSchema,
      driverId: idSchema,
      details: driverDetailsSchema,
    }),
    output: z.null(),
  },
  offerMissions: {
    input: z.object({
      logisticsOrgId: idSchema,
      commandId: idSchema,
      attemptNumber: z.int().min(0),
      /** Each driver's offers are in the order of their route. */
      offers: z.array(offerSchema).min(1).max(MAX_OFFER_COUNT),
    }),
    output: z.object({ refusedMissionIds: z.array(idSchema) }),
  },
  snoozeAttention: {
    input: z.object({ missionId: idSchema, reason: snoozableReasonSchema }),
    output: z.null(),
  },
  indexMissions: {
    input: z.object({ organizationId: idSchema }),
    output: z.object({ isDone: z.boolean() }),
  },
};
