import { z } from 'zod';
import { emailLogSchema, SECOND_MS, type EmailLog } from '@/domain';
import { firestore } from '../common/firestore';
import { flagMission } from '../missions/missionFlags';
import { emailContentSchema } from './queueEmail';

/** Also the duration of a claim, so a claim cannot expire while its invocation is running. */
export const SEND_TIMEOUT_SECONDS = 540;

const queuedEmailSchema = emailLogSchema.extend({
  content: emailContentSchema,
  claimExpiresAt: z.number().default(0),
});
export type QueuedEmail = z.infer<typeof queuedEmailSchema>;

function getEmailReference(emailId: string) {
  return firestore.collection('emailLogs').doc(emailId);
}

/**
 * Claims those of `emailIds` that are still queued, because a trigger may run more than once. It
 * rejects while another run holds a claim, so that the platform tries again if that run crashes.
 */
export function claimEmails(emailIds: readonly string[]): Promise<QueuedEmail[]> {
  return firestore.runTransaction(async (transaction) => {
    const snapshots = await transaction.getAll(...emailIds.map(getEmailReference));
    const emails = snapshots
      .filter((snapshot) => snapshot.get('state') === 'queued')
      .map((snapshot) => queuedEmailSchema.parse(snapshot.data()));

    const now = Date.now();
    for (const { id, claimExpiresAt } of emails) {
      if (claimExpiresAt > now) throw new Error(`Email ${id} is claimed until ${claimExpiresAt}.`);
      transaction.update(getEmailReference(id), {
        claimExpiresAt: now + SEND_TIMEOUT_SECONDS * SECOND_MS,
      });
    }
    return emails;
  });
}

interface AttemptResult extends Pick<EmailLog, 'state' | 'attemptCount'> {
  lastError: string | null;
}

/** Logs an attempt. The final failure also flags the mission. */
export function recordAttempt(email: EmailLog, result: AttemptResult): Promise<void> {
  return firestore.runTransaction((transaction) => {
    const sentAt = result.state === 'sent' ? Date.now() : null;
    transaction.update(getEmailReference(email.id), { ...result, sentAt });
    if (result.state === 'failed' && email.missionId) {
      flagMission(transaction, email.missionId, 'email_failed');
    }
    return Promise.resolve();
  });
}
