import { z } from 'zod';

export const inboxMessageSchema = z.object({
  id: z.string(),
  messageId: z.string(),
  recipients: z.array(z.string()),
  senderName: z.string(),
  headerNames: z.array(z.string()),
  subject: z.string(),
  text: z.string(),
  html: z.string(),
  attachments: z.array(
    z.object({ fileName: z.string(), contentType: z.string(), base64: z.string() }),
  ),
  receivedAt: z.number(),
});
export type InboxMessage = z.infer<typeof inboxMessageSchema>;
