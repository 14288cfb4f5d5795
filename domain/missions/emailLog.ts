import { z } from 'zod';
import { idSchema, timestampSchema } from '../common';

/** `rejected` also covers an email that could not be built. The last two are rate limits. */
const emailFailureSchema = z.enum([
  'rejected',
  'outage',
  'not_built',
  'rate_limited',
  'sender_unverified',
]);
export type EmailFailure = z.infer<typeof emailFailureSchema>;

export const emailLogSchema = z.object({
  id: idSchema,
  logisticsOrgId: idSchema,
  /** `null` for an email that concerns no mission, such as an invite. */
  missionId: idSchema.nullable(),
  invoiceId: idSchema.nullable().default(null),
  inviteId: idSchema.nullable().default(null),
  toEmail: z.string(),
  /** For a status email, the new status. */
  event: z.string(),
  subject: z.string(),
  /** A dispatcher turns `failed` into `resent`, which a newer log replaces, or into `dismissed`. */
  state: z.enum(['queued', 'sent', 'failed', 'resent', 'dismissed']),
  failure: emailFailureSchema.nullable().default(null),
  attemptCount: z.int(),
  createdAt: timestampSchema,
  sentAt: timestampSchema.nullable(),
});
export type EmailLog = z.infer<typeof emailLogSchema>;
