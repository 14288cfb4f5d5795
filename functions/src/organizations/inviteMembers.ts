import type { Transaction } from 'firebase-admin/firestore';
import { isInvite, type Role } from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection, listDocuments } from '../common/firestore';
import { buildInvite } from './membershipBuilders';
import {
  assertRoleAvailable,
  requireManagedOrganization,
  type ManagedOrganization,
} from './organizationAccess';
import { sendInvites } from './sendInvites';

/** A member gets no invite. A pending one is sent again, unless this same request has sent it. */
async function planInvite(
  transaction: Transaction,
  managed: ManagedOrganization,
  request: { email: string; role: Role; commandId: string | null },
) {
  const { email, role, commandId } = request;
  const query = getCollection('memberships')
    .where('organizationId', '==', managed.organization.id)
    .where('email', '==', email);
  const memberships = await listDocuments(query, transaction);
  if (memberships.some(({ status }) => status === 'active')) {
    return { type: 'member', email } as const;
  }

  const pendingInvite = memberships.find(isInvite);
  if (commandId && pendingInvite?.inviteCommandId === commandId && pendingInvite.role === role) {
    return { type: 'replay', invite: pendingInvite } as const;
  }
  return { type: 'new', invite: buildInvite(managed, request, pendingInvite) } as const;
}

export const inviteMembers = defineCallable(
  'inviteMembers',
  ({ organizationId, emails, role, commandId }, { userId }) =>
    firestore.runTransaction(async (transaction) => {
      const managed = await requireManagedOrganization(transaction, organizationId, userId);
      assertRoleAvailable(managed.organization, role);

      const plans = await Promise.all(
        emails.map((email) => planInvite(transaction, managed, { email, role, commandId })),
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
