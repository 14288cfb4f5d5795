import { z } from 'zod';
import { emailLogSchema } from '@/domain';

/** Plain text only. The sender renders it as branded HTML and as text. */
const emailContentSchema = z.object({
  heading: z.string(),
  paragraphs: z.array(z.string()),
  /** Shown in a red box, such as a loss or a signer's remark. */
  warnings: z.array(z.string()).default([]),
  /** Shown large, such as an invite code. */
  highlight: z.string().nullable().default(null),
  /** A button. An email to a member about a mission defaults to one that opens it in the app. */
  action: z.object({ label: z.string(), url: z.string() }).nullable().default(null),
  details: z.array(z.object({ label: z.string(), value: z.string() })).default([]),
});
export type EmailContent = z.output<typeof emailContentSchema>;
export type EmailContentInput = z.input<typeof emailContentSchema>;

const audienceSchema = z.discriminatedUnion('type', [
  z.object({ type: z.enum(['client_members', 'client_admins']), clientOrgId: z.string() }),
  z.object({ type: z.literal('dispatchers') }),
  // A `driver` gets the email only while they are a member, and a `user` in any case.
  z.object({ type: z.enum(['driver', 'user']), userId: z.string() }),
  // The sender rate-limits `outside`. The caller must already have limited or verified `address`.
  z.object({ type: z.enum(['outside', 'address']), email: z.string() }),
]);
export type Audience = z.infer<typeof audienceSchema>;

const attachmentKindSchema = z.enum(['invoice', 'condition_report']);
export type AttachmentKind = z.infer<typeof attachmentKindSchema>;

/** What a notification and each of its email logs both store. */
export const messageSchema = emailLogSchema
  .pick({ logisticsOrgId: true, invoiceId: true, inviteId: true, event: true, subject: true })
  .extend({
    missionId: z.string().nullable().default(null),
    content: emailContentSchema,
    attachments: z.array(attachmentKindSchema).default([]),
  });

export const notificationInputSchema = messageSchema.extend({
  audience: audienceSchema,
  /** Usually the user whose action caused the notification. */
  excludedUserId: z.string().nullable().default(null),
});
export type NotificationInput = z.input<typeof notificationInputSchema>;

/** A document of `notifications`. It is deleted once none of its emails is queued. */
export const notificationSchema = notificationInputSchema.extend({
  id: z.string(),
  createdAt: z.int(),
  hasEmailLogs: z.boolean(),
  claimExpiresAt: z.int(),
});
export type Notification = z.output<typeof notificationSchema>;

/** A document of `emailLogs`, including the fields that the app does not read. */
export const storedEmailSchema = emailLogSchema.extend(messageSchema.shape).extend({
  notificationId: z.string().nullable().default(null),
  isOutsideAddress: z.boolean().default(false),
});
export type StoredEmail = z.output<typeof storedEmailSchema>;
