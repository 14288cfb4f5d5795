import type { Transaction } from 'firebase-admin/firestore';
import { AppError, normalizeAccess, reviseDocument, type Membership } from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection, requireDocument } from '../common/firestore';
import { assertCanBeDemoted } from './lastAdminRule';
import { listSentInvites, releaseMemberMissions } from './memberRemoval';
import { assertRoleAvailable, requireManagedOrganization } from './organizationAccess';

/** A demoted admin's pending invites are revoked, since one could make them an admin again. */
async function storeAccess(transaction: Transaction, before: Membership, after: Membership) {
  const collection = getCollection('memberships');
  if (before.role === 'admin' && after.role !== 'admin') {
    await assertCanBeDemoted(transaction, before);
    const invites = await listSentInvites(transaction, before);
    for (const { id } of invites) transaction.delete(collection.doc(id));
  }
  transaction.set(collection.doc(after.id), after);
}

export const updateMember = defineCallable(
  'updateMember',
  async ({ membershipId, role, canDrive, ...command }, { userId }) => {
    const { updatedMember, admin } = await firestore.runTransaction(async (transaction) => {
      const member = await requireDocument('memberships', membershipId, transaction);
      const managed = await requireManagedOrganization(transaction, member.organizationId, userId);
      if (member.status !== 'active') {
        throw new AppError('not_found', `Membership ${membershipId} is ${member.status}.`);
      }
      assertRoleAvailable(managed.organization, role);

      const access = normalizeAccess(member.organizationKind, { role, canDrive });
      const revisedMember = reviseDocument(member, access, command, managed.admin);
      if (revisedMember) await storeAccess(transaction, member, revisedMember);
      return { updatedMember: revisedMember ?? member, admin: managed.admin };
    });

    if (!updatedMember.canDrive) await releaseMemberMissions(updatedMember, admin);
  },
);
