import { AppError, isInvite } from '../../../domain';
import { defineCallable } from '../common/defineCallable';
import { firestore, requireDocument } from '../common/firestore';
import { endMemberships } from './endMemberships';
import { releaseMemberMissions } from './releaseMemberMissions';
import { requireManagedOrganization } from './requireManagedOrganization';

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
