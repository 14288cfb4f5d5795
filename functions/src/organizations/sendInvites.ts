import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { getRoleLabel, type Invite } from '@/domain';
import { getCollection } from '../common/firestore';
import { formatDateTime } from '../common/formatDateTime';
import { queueEmail, type OutgoingEmail } from '../email/queueEmail';
import { checkRateLimit } from './checkRateLimit';
import type { ManagedOrganization } from './organizationAccess';

function buildInviteEmail(
  invite: Invite,
  { organization, admin }: ManagedOrganization,
): OutgoingEmail {
  const expiry = formatDateTime(invite.inviteExpiresAt, organization.timeZone);
  return {
    id: randomUUID(),
    logisticsOrgId: organization.logisticsOrgId,
    missionId: null,
    toEmail: invite.email,
    event: 'invited',
    subject: `Your invite to ${organization.name} on Keyroute`,
    content: {
      heading: `Join ${organization.name}`,
      paragraphs: [
        `${admin.fullName} has invited you to ${organization.name} on Keyroute.`,
        `Open the app, sign in or create an account as ${invite.email}, and enter this code.`,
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
  const usageRecorders = await Promise.all([
    checkRateLimit(transaction, 'inviteEmailsBySender', managed.admin.userId, invites.length),
    ...invites.map(({ id }) => checkRateLimit(transaction, 'inviteEmailsByInvite', id)),
  ]);

  for (const recordUsage of usageRecorders) recordUsage();
  for (const invite of invites) {
    transaction.set(getCollection('memberships').doc(invite.id), invite);
    queueEmail(transaction, buildInviteEmail(invite, managed));
  }
}
