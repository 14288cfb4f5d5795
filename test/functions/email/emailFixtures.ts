import { randomUUID } from 'node:crypto';
import { getAuth } from 'firebase-admin/auth';
import { adminApp, adminFirestore } from '@/dev/emulators/adminDatabase';
import type { EmailLog } from '@/domain';
import {
  notificationInputSchema,
  type Notification,
  type NotificationInput,
} from '@/functions/src/email/notification';
import type { TestCompany } from '@/test/support/emulator/createTestCompany';
import { buildFailedEmail } from '@/test/support/organizationBuilders';

const CONTENT = { heading: 'Heading', paragraphs: ['Paragraph.'] };

/** Stores a notification, which the emulator's trigger then sends, and resolves to its id. */
export async function storeNotification(
  { logisticsOrg }: TestCompany,
  fields: Pick<NotificationInput, 'audience'> & Partial<NotificationInput>,
  createdAt = Date.now(),
): Promise<string> {
  const input = {
    logisticsOrgId: logisticsOrg.id,
    event: 'test',
    subject: 'Subject',
    content: CONTENT,
  };
  const notification: Notification = {
    ...notificationInputSchema.parse({ ...input, ...fields }),
    id: randomUUID(),
    createdAt,
    hasEmailLogs: false,
    claimExpiresAt: 0,
  };
  await adminFirestore.doc(`notifications/${notification.id}`).set(notification);
  return notification.id;
}

export async function storeFailedEmail(
  { logisticsOrg }: TestCompany,
  overrides: Partial<EmailLog> = {},
): Promise<string> {
  const email = buildFailedEmail({
    id: randomUUID(),
    logisticsOrgId: logisticsOrg.id,
    ...overrides,
  });
  await adminFirestore.doc(`emailLogs/${email.id}`).set({ ...email, content: CONTENT });
  return email.id;
}

export async function verifyEmailAddress(user: { id: string }): Promise<void> {
  await getAuth(adminApp).updateUser(user.id, { emailVerified: true });
}
