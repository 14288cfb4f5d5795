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

type NotificationFields = Pick<NotificationInput, 'audience'> & Partial<NotificationInput>;

export function buildNotification(fields: NotificationFields): Notification {
  const defaults = { event: 'test', subject: 'Subject', content: CONTENT };
  return {
    ...notificationInputSchema.parse({ ...defaults, ...fields }),
    id: randomUUID(),
    createdAt: Date.now(),
    hasEmailLogs: false,
    claimExpiresAt: 0,
  };
}

/** The emulator's trigger then sends the notification. */
export async function storeNotification(
  { logisticsOrg }: TestCompany,
  fields: NotificationFields,
): Promise<void> {
  const notification = buildNotification({ ...fields, logisticsOrgId: logisticsOrg.id });
  await adminFirestore.doc(`notifications/${notification.id}`).set(notification);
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
