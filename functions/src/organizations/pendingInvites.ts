import { AppError, isInvite } from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { findDocument, firestore, getCollection, requireDocument } from '../common/firestore';
import { buildInvite } from './membershipBuilders';
import { requireManagedOrganization } from './organizationAccess';
import { sendInvites } from './sendInvites';

export const resendInvite = defineCallable('resendInvite', ({ inviteId, commandId }, { userId }) =>
  firestore.runTransaction(async (transaction) => {
    const invite = await requireDocument('memberships', inviteId, transaction);
    const managed = await requireManagedOrganization(transaction, invite.organizationId, userId);
    if (!isInvite(invite)) {
      throw new AppError('not_found', `Membership ${inviteId} is not a pending invite.`);
    }

    if (commandId && invite.inviteCommandId === commandId) return;
    const { email, role } = invite;
    await sendInvites(
      transaction,
      [buildInvite(managed, { email, role, commandId }, invite)],
      managed,
    );
  }),
);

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
