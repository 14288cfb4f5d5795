import { readStoredDocuments } from '@/dev/emulators/adminDatabase';
import { inboxMessageSchema, type InboxMessage } from '@/dev/mail/inboxMessage';
import { INBOX_URL } from '@/dev/mail/mailSettings';
import { waitUntil } from '@/dev/waitUntil';
import type { EmailLog } from '@/domain';
import { waitForEmailDelivery } from './waitForEmailDelivery';

/** Resolves to the emails that the mail sink holds for `address`, newest first. */
export async function readInbox(address: string): Promise<InboxMessage[]> {
  const response = await fetch(`${INBOX_URL}/messages?to=${encodeURIComponent(address)}`);
  return inboxMessageSchema.array().parse(await response.json());
}

/** Resolves to the newest email to `address` whose subject contains `subjectPart`. */
export function waitForEmail(address: string, subjectPart = ''): Promise<InboxMessage> {
  return waitUntil(async () => {
    const messages = await readInbox(address);
    return messages.find((message) => message.subject.includes(subjectPart));
  });
}

/** Resolves to the email logs whose `field` is `id`, once the queued notifications are sent. */
export async function readEmailLogs(
  field: 'missionId' | 'invoiceId' | 'inviteId' | 'logisticsOrgId',
  id: string,
): Promise<EmailLog[]> {
  await waitForEmailDelivery([field, id]);
  return readStoredDocuments('emailLogs', field, id);
}
