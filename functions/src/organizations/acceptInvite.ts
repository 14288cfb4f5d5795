import type { Transaction } from 'firebase-admin/firestore';
import {
  AppError,
  getAppRoles,
  isInvite,
  isInviteExpired,
  mergeAccess,
  type Invite,
  type Membership,
} from '@/domain';
import { findActiveMembership } from '../common/authorization';
import { checkRateLimit } from '../common/checkRateLimit';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection, listDocuments, requireDocument } from '../common/firestore';
import { buildActiveMembership } from './membershipBuilders';

const ERROR_OPTIONS = { field: 'inviteCode' };

async function redeemInvite(
  transaction: Transaction,
  invite: Invite,
  userId: string,
): Promise<Membership> {
  if (isInviteExpired(invite, Date.now())) {
    throw new AppError('invite_expired', `Invite ${invite.id} has expired.`, ERROR_OPTIONS);
  }
  const [organization, user, currentMembership] = await Promise.all([
    requireDocument('organizations', invite.organizationId, transaction),
    requireDocument('users', userId, transaction),
    findActiveMembership(invite.organizationId, userId, transaction),
  ]);

  const access = currentMembership ? mergeAccess(currentMembership, invite) : invite;
  // The membership keeps the code until its removal, so that a replay finds it and succeeds.
  const membership = {
    ...buildActiveMembership(organization, user, access),
    inviteCode: invite.inviteCode,
  };
  transaction.set(getCollection('memberships').doc(membership.id), membership);
  transaction.delete(getCollection('memberships').doc(invite.id));
  return membership;
}

export const acceptInvite = defineCallable(
  'acceptInvite',
  async ({ inviteCode }, { userId, email }) => {
    const query = getCollection('memberships')
      .where('email', '==', email)
      .where('inviteCode', '==', inviteCode);

    const membership = await firestore.runTransaction(async (transaction) => {
      const recordFailure = await checkRateLimit(transaction, 'failedInviteAttempts', userId);
      const [match] = await listDocuments(query, transaction);
      if (match) return isInvite(match) ? redeemInvite(transaction, match, userId) : match;
      // Throwing here would roll back the recorded failure.
      recordFailure();
      return null;
    });

    if (!membership) {
      const message = `No invite for user ${userId} matches inviteCode.`;
      throw new AppError('invite_invalid', message, ERROR_OPTIONS);
    }
    return { organizationId: membership.organizationId, appRole: getAppRoles(membership)[0] };
  },
);
