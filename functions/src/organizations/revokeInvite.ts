import { AppError, isInvite } from '../../../domain';
import { defineCallable } from '../common/defineCallable';
import { findDocument, firestore, getCollection } from '../common/firestore';
import { requireManagedOrganization } from './requireManagedOrganization';

export const revokeInvite = defineCallable('revokeInvite', ({ inviteId }, { userId }) =>
  firestore.runTransaction(async (transaction) => {
    const invite = await findDocument('memberships', inviteId, transaction);
    if (!invite) return;
    await requireManagedOrganization(transaction, invite.organizationId, userId);
    if (!isInvite(invite)) {
      throw new AppError('not_found', `Membership ${inviteId} is not a pending invite.`);
    }
    transaction.delete(getCollection('memberships').doc(inviteId));
  }),
);
