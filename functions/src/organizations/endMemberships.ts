import type { Transaction } from 'firebase-admin/firestore';
import type { Membership } from '../../../domain';
import { getCollection } from '../common/firestore';
import { checkDeparture } from './lastAdminRule';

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
