import type { Transaction } from 'firebase-admin/firestore';
import type { Mission } from '@/domain';
import { getCollection } from '../common/firestore';
import { queueTransitionEmails } from './emails/queueMissionEmails';

/** Writes the mission as it is `after` a transition, together with the transition's emails. */
export async function storeTransition(
  transaction: Transaction,
  before: Mission,
  after: Mission,
): Promise<void> {
  transaction.set(getCollection('missions').doc(after.id), after);
  const hasPrice = after.driverId !== null && after.status !== 'cancelled';
  if (!hasPrice) transaction.delete(getCollection('missionPrices').doc(after.id));
  await queueTransitionEmails(transaction, before, after);
}
