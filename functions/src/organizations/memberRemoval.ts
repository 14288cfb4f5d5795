import type { Transaction } from 'firebase-admin/firestore';
import { AppError, type Membership } from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection, listDocuments, requireDocument } from '../common/firestore';
import { queueNotification } from '../email/queueNotification';
import { releaseDriverMissions } from '../missions/releaseDriverMissions';
import { checkDeparture } from './lastAdminRule';
import { requireManagedOrganization } from './organizationAccess';

/** Does nothing for a client membership, whose user may still drive for the same company. */
export async function releaseMemberMissions(
  { organizationKind, logisticsOrgId, userId }: Membership,
  actor: { userId: string; fullName: string },
): Promise<void> {
  if (organizationKind !== 'logistics' || !userId) return;
  await releaseDriverMissions({ logisticsOrgId, driverId: userId, actor });
}

/** The pending invites that `member` sent: a dispatcher's also to the company's clients. */
export function listSentInvites(transaction: Transaction, member: Membership) {
  const field = member.organizationKind === 'logistics' ? 'logisticsOrgId' : 'organizationId';
  const query = getCollection('memberships')
    .where(field, '==', member.organizationId)
    .where('status', '==', 'invited')
    .where('invitedBy', '==', member.userId);
  return listDocuments(query, transaction);
}

/**
 * Marks one user's `memberships` as removed, and revokes the invites that they sent. It reads and
 * then writes, so call it last.
 */
export async function endMemberships(
  transaction: Transaction,
  memberships: Membership[],
): Promise<void> {
  const activeMemberships = memberships.filter(({ status }) => status === 'active');
  const [closers, sentInvites] = await Promise.all([
    Promise.all(activeMemberships.map((member) => checkDeparture(transaction, member))),
    Promise.all(activeMemberships.map((member) => listSentInvites(transaction, member))),
  ]);

  const collection = getCollection('memberships');
  for (const closeOrganization of closers) closeOrganization();
  for (const { id } of sentInvites.flat()) transaction.delete(collection.doc(id));
  for (const { id } of activeMemberships) {
    transaction.update(collection.doc(id), { status: 'removed', inviteCode: null });
  }
}

function queueDriverRemovalEmail(transaction: Transaction, member: Membership, userId: string) {
  queueNotification(transaction, {
    logisticsOrgId: member.logisticsOrgId,
    audience: { type: 'user', userId },
    event: 'member_removed',
    subject: `You no longer drive for ${member.organizationName}`,
    content: {
      heading: `You were removed from ${member.organizationName}`,
      paragraphs: [
        'Don’t collect any vehicle. If you have one, call dispatch, and open the app with a connection so that it can tell them.',
        'Your invoices stay in the app.',
      ],
    },
  });
}

/** Any member can remove themselves. A replay completes a release that was interrupted. */
export const removeMember = defineCallable('removeMember', async ({ membershipId }, { userId }) => {
  const { member, actorName } = await firestore.runTransaction(async (transaction) => {
    const member = await requireDocument('memberships', membershipId, transaction);
    const isSelf = member.userId === userId;
    const actor = isSelf
      ? member
      : (await requireManagedOrganization(transaction, member.organizationId, userId)).admin;
    if (!member.userId) {
      throw new AppError('not_found', `Membership ${membershipId} is a pending invite.`);
    }

    await endMemberships(transaction, [member]);
    if (!isSelf && member.status === 'active' && member.canDrive) {
      queueDriverRemovalEmail(transaction, member, member.userId);
    }
    return { member, actorName: actor.fullName };
  });

  await releaseMemberMissions(member, { userId, fullName: actorName });
});
