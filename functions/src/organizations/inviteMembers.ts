import type { Transaction } from 'firebase-admin/firestore';
import { isInvite, isInviteExpired, type Organization, type Role } from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection, listDocuments } from '../common/firestore';
import { buildInvite } from './membershipBuilders';
import { assertRoleAvailable, requireManagedOrganization } from './organizationAccess';
import { sendInvites } from './sendInvites';

/** A member gets no invite. A valid one for the same role is reused, so a replay sends no email. */
async function planInvite(
  transaction: Transaction,
  organization: Organization,
  email: string,
  role: Role,
) {
  const query = getCollection('memberships')
    .where('organizationId', '==', organization.id)
    .where('email', '==', email);
  const memberships = await listDocuments(query, transaction);
  if (memberships.some(({ status }) => status === 'active')) {
    return { type: 'member', email } as const;
  }

  const pendingInvite = memberships.find(isInvite);
  if (pendingInvite?.role === role && !isInviteExpired(pendingInvite, Date.now())) {
    return { type: 'pending', invite: pendingInvite } as const;
  }
  return { type: 'new', invite: buildInvite(organization, email, role) } as const;
}

export const inviteMembers = defineCallable(
  'inviteMembers',
  ({ organizationId, emails, role }, { userId }) =>
    firestore.runTransaction(async (transaction) => {
      const managed = await requireManagedOrganization(transaction, organizationId, userId);
      assertRoleAvailable(managed.organization, role);

      const plans = await Promise.all(
        emails.map((email) => planInvite(transaction, managed.organization, email, role)),
      );
      const newInvites = plans.filter((plan) => plan.type === 'new').map((plan) => plan.invite);
      await sendInvites(transaction, newInvites, managed);

      return {
        invites: plans
          .filter((plan) => plan.type !== 'member')
          .map(({ invite }) => ({ email: invite.email, inviteCode: invite.inviteCode })),
        memberEmails: plans.filter((plan) => plan.type === 'member').map((plan) => plan.email),
      };
    }),
);
