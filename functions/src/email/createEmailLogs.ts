import type { Transaction } from 'firebase-admin/firestore';
import { AppError, userSchema, type AppRole, type EmailFailure, type Membership } from '@/domain';
import { findActiveMembership, listActiveMembers } from '../common/authorization';
import { firestore } from '../common/firestore';
import { flagMission } from '../missions/missionFlags';
import { getOpenTransferUrl } from '../pages/pageUrls';
import { checkOutsideEmailLimits } from './emailLimits';
import { messageSchema, type Notification, type StoredEmail } from './notification';

const recipientProfileSchema = userSchema.pick({ email: true, emailNotifications: true });

interface Recipient {
  toEmail: string;
  /** The role in which the app opens the mission. `null` gives the email no link to the app. */
  role: { organizationId: string; appRole: AppRole } | null;
}

/** Omits each user who has turned emails off or deleted their account. */
async function listUserRecipients(
  userIds: string[],
  role: Recipient['role'],
): Promise<Recipient[]> {
  if (userIds.length === 0) return [];
  const references = userIds.map((userId) => firestore.collection('users').doc(userId));
  const snapshots = await firestore.getAll(...references);
  return snapshots
    .map((snapshot) => recipientProfileSchema.safeParse(snapshot.data()).data)
    .flatMap((user) => (user?.emailNotifications ? { toEmail: user.email, role } : []));
}

async function listRecipients(notification: Notification): Promise<Recipient[]> {
  const { audience, logisticsOrgId, excludedUserId } = notification;

  function listMemberRecipients(members: Membership[], appRole: AppRole) {
    const userIds = members.flatMap(({ userId }) => userId ?? []);
    const organizationId = 'clientOrgId' in audience ? audience.clientOrgId : logisticsOrgId;
    return listUserRecipients(
      userIds.filter((userId) => userId !== excludedUserId),
      { organizationId, appRole },
    );
  }

  switch (audience.type) {
    case 'client_members':
      return listMemberRecipients(await listActiveMembers(audience.clientOrgId), 'client');
    case 'client_admins': {
      const admins = await listActiveMembers(audience.clientOrgId, 'admin');
      // Turning transfer emails off does not stop an invoice.
      if (notification.invoiceId)
        return admins.map(({ email }) => ({ toEmail: email, role: null }));
      return listMemberRecipients(admins, 'client');
    }
    case 'dispatchers':
      return listMemberRecipients(await listActiveMembers(logisticsOrgId, 'admin'), 'dispatcher');
    case 'driver': {
      const membership = await findActiveMembership(logisticsOrgId, audience.userId);
      return listMemberRecipients(membership ? [membership] : [], 'driver');
    }
    case 'user':
      return listUserRecipients([audience.userId], null);
    case 'outside':
    case 'address':
      return [{ toEmail: audience.email, role: null }];
  }
}

/** Counts an email to an outside address, and resolves to the failure if a limit refuses it. */
async function applyRateLimits(
  transaction: Transaction,
  notification: Notification,
): Promise<EmailFailure | null> {
  const { audience } = notification;
  if (audience.type !== 'outside') return null;
  try {
    const recordUsage = await checkOutsideEmailLimits(transaction, notification, audience.email);
    recordUsage();
    return null;
  } catch (error) {
    if (!(error instanceof AppError)) throw error;
    return error.code === 'email_unverified' ? 'sender_unverified' : 'rate_limited';
  }
}

function getAction({ content, missionId }: Notification, { role }: Recipient) {
  if (content.action || !missionId || !role) return content.action;
  return { label: 'Open in the app', url: getOpenTransferUrl({ ...role, missionId }) };
}

/** Creates one log for each recipient. It reads and then writes, so call it last. */
export async function createEmailLogs(
  transaction: Transaction,
  notification: Notification,
): Promise<void> {
  // Members are read outside the transaction, so that it locks no profile.
  const recipients = await listRecipients(notification);
  const failure = await applyRateLimits(transaction, notification);

  for (const recipient of recipients) {
    const reference = firestore.collection('emailLogs').doc();
    const email: StoredEmail = {
      ...messageSchema.parse(notification),
      id: reference.id,
      notificationId: notification.id,
      content: { ...notification.content, action: getAction(notification, recipient) },
      toEmail: recipient.toEmail,
      isOutsideAddress: notification.audience.type === 'outside',
      state: failure ? 'failed' : 'queued',
      failure,
      attemptCount: 0,
      createdAt: notification.createdAt,
      sentAt: null,
    };
    transaction.create(reference, email);
  }
  if (failure && notification.missionId) {
    flagMission(transaction, notification.missionId, 'email_failed');
  }
}
