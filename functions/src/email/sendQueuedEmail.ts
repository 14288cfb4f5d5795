import { onDocumentCreated } from 'firebase-functions/firestore';
import { emailLogSchema, type EmailLog } from '@/domain';
import { getCollection, listDocuments } from '../common/firestore';
import { region } from '../common/region';
import { claimEmails, SEND_TIMEOUT_SECONDS } from './emailLogStore';
import { smtpPassword } from './emailParameters';
import { isCompletionEmail } from './loadAttachments';

/**
 * Returns the ids of the emails that the trigger of `email` sends. The first of a mission's
 * completion emails sends them all, so that the condition report is built once.
 */
async function listEmailIdsToSend(email: EmailLog): Promise<string[]> {
  if (!isCompletionEmail(email)) return [email.id];
  const completionEmails = await listDocuments(
    getCollection('emailLogs')
      .where('missionId', '==', email.missionId)
      .where('event', '==', email.event),
  );
  const emailIds = completionEmails.map(({ id }) => id);
  return emailIds[0] === email.id ? emailIds : [];
}

export const sendQueuedEmail = onDocumentCreated(
  {
    document: 'emailLogs/{emailId}',
    region,
    secrets: [smtpPassword],
    retry: true,
    timeoutSeconds: SEND_TIMEOUT_SECONDS,
    memory: '1GiB',
    concurrency: 8,
  },
  async (event) => {
    const emailIds = await listEmailIdsToSend(emailLogSchema.parse(event.data?.data()));
    if (emailIds.length === 0) return;
    // Imported on first use, to keep nodemailer out of the other functions' cold starts.
    const { deliverEmails } = await import('./deliverEmails');
    await deliverEmails(await claimEmails(emailIds));
  },
);
