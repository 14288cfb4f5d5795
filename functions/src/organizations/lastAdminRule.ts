import type { Transaction } from 'firebase-admin/firestore';
import { AppError, isDispatcher, type Membership } from '@/domain';
import { getCollection, listDocuments } from '../common/firestore';

// Invariant: a logistics organization with members has an admin. These functions read in the transaction
// that makes the change, so of two admins who leave at once, one is refused.

function queryByStatus({ organizationId }: Membership, status: Membership['status']) {
  return getCollection('memberships')
    .where('organizationId', '==', organizationId)
    .where('status', '==', status);
}

async function isLastAdmin(transaction: Transaction, member: Membership): Promise<boolean> {
  if (!isDispatcher(member)) return false;
  const query = queryByStatus(member, 'active').where('role', '==', 'admin').limit(2);
  return (await transaction.get(query)).size === 1;
}

function createLastAdminError({ id, organizationId }: Membership): AppError {
  return new AppError('last_admin', `Membership ${id} is the last admin of ${organizationId}.`);
}

export async function assertCanBeDemoted(
  transaction: Transaction,
  member: Membership,
): Promise<void> {
  if (await isLastAdmin(transaction, member)) throw createLastAdminError(member);
}

/**
 * Rejects if `member` would leave other members without an admin. If nobody would be left, it
 * resolves to the pending invites, which must be revoked.
 */
export async function checkDeparture(
  transaction: Transaction,
  member: Membership,
): Promise<Membership[]> {
  if (!(await isLastAdmin(transaction, member))) return [];
  const members = await transaction.get(queryByStatus(member, 'active').limit(2));
  if (members.size > 1) throw createLastAdminError(member);
  return listDocuments(queryByStatus(member, 'invited'), transaction);
}
