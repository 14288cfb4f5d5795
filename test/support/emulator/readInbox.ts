import { inboxMessageSchema, type InboxMessage } from '@/dev/mail/inboxMessage';
import { INBOX_URL } from '@/dev/mail/mailSettings';
import { waitUntil } from '@/dev/waitUntil';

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
