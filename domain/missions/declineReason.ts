import { z } from 'zod';
import { idSchema } from '../common';

/** Stored apart from the mission, which clients read, because it may name the driver's pay. */
export const declineReasonSchema = z.object({
  id: idSchema,
  logisticsOrgId: idSchema,
  missionId: idSchema,
  /** Identifies the decline in the mission's `statusHistory`. */
  commandId: idSchema,
  text: z.string(),
});
