import type { Transaction } from 'firebase-admin/firestore';
import { AppError, isInvite, type Membership } from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection, requireDocument } from '../common/firestore';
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

/** Marks one user's `memberships` as removed. It reads and then writes, so call it last. */
export async function endMemberships(
  transaction: Transaction,
  memberships: Membership[],
): Promise<void> {
  const invitesToRevoke = await Promise.all(
    memberships.map((membership) => checkDeparture(transaction, membership)),
  );

  const collection = getCollection('memberships');
  for (const { id } of invitesToRevoke.flat()) transaction.delete(collection.doc(id));
  for (const { id } of memberships) {
    transaction.update(collection.doc(id), { status: 'removed', inviteCode: null });
  }
}

export const removeMember = defineCallable('removeMember', async ({ membershipId }, { userId }) => {
  const { removedMember, admin } = await firestore.runTransaction(async (transaction) => {
    const member = await requireDocument('memberships', membershipId, transaction);
    const managed = await requireManagedOrganization(transaction, member.organizationId, userId);
    if (isInvite(member)) {
      throw new AppError('not_found', `Membership ${membershipId} is a pending invite.`);
    }
    await endMemberships(transaction, [member]);
    return { removedMember: member, admin: managed.admin };
  });

  await releaseMemberMissions(removedMember, admin);
});
