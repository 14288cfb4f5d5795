import { AppError, normalizeAccess } from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection, requireDocument } from '../common/firestore';
import { assertCanBeDemoted } from './lastAdminRule';
import { releaseMemberMissions } from './memberRemoval';
import { assertRoleAvailable, requireManagedOrganization } from './organizationAccess';

export const updateMember = defineCallable(
  'updateMember',
  async ({ membershipId, ...requestedAccess }, { userId }) => {
    const { updatedMember, admin } = await firestore.runTransaction(async (transaction) => {
      const member = await requireDocument('memberships', membershipId, transaction);
      const managed = await requireManagedOrganization(transaction, member.organizationId, userId);
      if (member.status !== 'active') {
        throw new AppError('not_found', `Membership ${membershipId} is ${member.status}.`);
      }
      assertRoleAvailable(managed.organization, requestedAccess.role);
      if (requestedAccess.role !== 'admin') await assertCanBeDemoted(transaction, member);

      const access = normalizeAccess(member.organizationKind, requestedAccess);
      transaction.update(getCollection('memberships').doc(membershipId), access);
      return { updatedMember: { ...member, ...access }, admin: managed.admin };
    });

    if (!updatedMember.canDrive) await releaseMemberMissions(updatedMember, admin);
  },
);
