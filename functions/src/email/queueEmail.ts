import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import type { EmailLog } from '@/domain';
import { firestore } from '../common/firestore';

/** Plain text only. The sender renders it as branded HTML and as text. */
export const emailContentSchema = z.object({
  heading: z.string(),
  paragraphs: z.array(z.string()),
  /** Shown large, such as an invite code. */
  highlight: z.string().nullable(),
  details: z.array(z.object({ label: z.string(), value: z.string() })),
});
export type EmailContent = z.infer<typeof emailContentSchema>;

export interface OutgoingEmail extends Pick<
  EmailLog,
  'id' | 'logisticsOrgId' | 'missionId' | 'toEmail' | 'event' | 'subject'
> {
  content: EmailContent;
}

/** Creates the `emailLogs` document whose trigger sends `email` once `transaction` commits. */
export function queueEmail(transaction: Transaction, email: OutgoingEmail): void {
  const emailLog: EmailLog = {
    ...email,
    state: 'queued',
    attemptCount: 0,
    createdAt: Date.now(),
    sentAt: null,
  };
  transaction.create(firestore.doc(`emailLogs/${email.id}`), emailLog);
}
