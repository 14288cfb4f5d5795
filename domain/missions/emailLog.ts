import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';

export const emailLogSchema = z.object({
  id: idSchema,
  logisticsOrgId: idSchema,
  /** `null` for an email that concerns no mission, such as an invite. */
  missionId: idSchema.nullable(),
  toEmail: z.string(),
  /** For a status email, the new status. */
  event: z.string(),
  subject: z.string(),
  state: z.enum(['queued', 'sent', 'failed']),
  attemptCount: z.int(),
  createdAt: timestampSchema,
  sentAt: timestampSchema.nullable(),
});
export type EmailLog = z.infer<typeof emailLogSchema>;
