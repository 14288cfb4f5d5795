import type { Transaction } from 'firebase-admin/firestore';
import { getRoleLabel, type Invite } from '@/domain';
import { getCollection } from '../common/firestore';
import { formatDateTime } from '../common/formatDateTime';
import { checkInviteLimits } from '../email/emailLimits';
import type { NotificationInput } from '../email/notification';
import { queueNotification } from '../email/queueNotification';
import type { ManagedOrganization } from './organizationAccess';

function buildInviteEmail(
  invite: Invite,
  { organization, admin }: ManagedOrganization,
): NotificationInput {
  const expiry = formatDateTime(invite.inviteExpiresAt, organization.timeZone);
  const isDispatcherInvitingClient = admin.organizationId !== organization.id;
  const sender = isDispatcherInvitingClient
    ? `${admin.fullName} of ${admin.organizationName}`
    : admin.fullName;
  const purpose = organization.kind === 'client' ? 'request and track' : 'run';
  return {
    logisticsOrgId: organization.logisticsOrgId,
    inviteId: invite.id,
    audience: { type: 'address', email: invite.email },
    event: 'invited',
    subject: `Your invite to ${organization.name}`,
    content: {
      heading: `Join ${organization.name}`,
      paragraphs: [
        `${sender} has invited you to ${purpose} vehicle transfers for ${organization.name}.`,
        `Open the Keyroute app, sign in or create an account as ${invite.email}, and enter this code.`,
      ],
      highlight: invite.inviteCode,
      details: [
        { label: 'Role', value: getRoleLabel(invite) },
        { label: 'Valid until', value: expiry },
      ],
    },
  };
}

/** Stores `invites` and queues their emails. It reads and then writes, so call it last. */
export async function sendInvites(
  transaction: Transaction,
  invites: Invite[],
  managed: ManagedOrganization,
): Promise<void> {
  const recordUsage = await checkInviteLimits(transaction, managed.admin.userId, invites);

  recordUsage();
  for (const invite of invites) {
    transaction.set(getCollection('memberships').doc(invite.id), invite);
    queueNotification(transaction, buildInviteEmail(invite, managed));
  }
}
