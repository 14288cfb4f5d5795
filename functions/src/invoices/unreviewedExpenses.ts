import type { Transaction } from 'firebase-admin/firestore';
import { needsRebilledAmount, type ExpenseReview, type Invoice } from '@/domain';
import { getCollection, listDocuments, readDocumentsById } from '../common/firestore';

/**
 * Lists the pending reviews that issuing `draft` decides, because it pays their expenses as claimed.
 * One that still needs its rebilled amount is left out, so that it stays on the to-do list.
 */
export async function listImpliedApprovals(
  transaction: Transaction,
  draft: Invoice,
): Promise<ExpenseReview[]> {
  const expenseIds = draft.lines.flatMap((line) => (line.kind === 'expense' ? line.sourceId : []));
  if (draft.kind === 'client' || expenseIds.length === 0) return [];

  const pendingReviews = await listDocuments(
    getCollection('expenseReviews')
      .where('logisticsOrgId', '==', draft.logisticsOrgId)
      .where('driverId', '==', draft.driverId)
      .where('decision', '==', 'pending'),
    transaction,
  );
  const reviews = pendingReviews.filter(({ id }) => expenseIds.includes(id));
  const { documents: transferCharges } = await readDocumentsById(
    'clientCharges',
    reviews.map(({ missionId }) => missionId),
  );
  return reviews.filter(
    ({ currency, missionId }) => !needsRebilledAmount(currency, transferCharges.get(missionId)),
  );
}

export function storeApprovals(transaction: Transaction, reviews: readonly ExpenseReview[]): void {
  for (const { id } of reviews) {
    transaction.update(getCollection('expenseReviews').doc(id), { decision: 'approved' });
  }
}
