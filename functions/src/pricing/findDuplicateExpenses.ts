import type { DuplicateExpense, Expense } from '@/domain';
import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { findDocument, getCollection, listDocuments, requireDocument } from '../common/firestore';

/** One match is enough for a warning. The limit only bounds the cost of a much repeated file. */
const MAX_MATCH_COUNT = 10;

/** The matches can belong to any organization. */
async function listSameReceipts({ receiptPhotoId }: Expense): Promise<Expense[]> {
  const receipt = await findDocument('photos', receiptPhotoId);
  if (!receipt?.sha256) return [];
  const photos = await listDocuments(
    getCollection('photos')
      .where('sha256', '==', receipt.sha256)
      .where('angle', '==', 'receipt')
      .limit(MAX_MATCH_COUNT),
  );
  const expenseIds = photos.flatMap(({ expenseId }) => expenseId ?? []);
  const expenses = await Promise.all(expenseIds.map((id) => findDocument('expenses', id)));
  return expenses.filter((expense) => expense !== undefined);
}

function listSameAmounts(expense: Expense, field: 'missionId' | 'spentAt'): Promise<Expense[]> {
  return listDocuments(
    getCollection('expenses')
      .where('ownerId', '==', expense.ownerId)
      .where('amountCents', '==', expense.amountCents)
      .where('currency', '==', expense.currency)
      .where(field, '==', expense[field])
      .limit(MAX_MATCH_COUNT),
  );
}

export const findDuplicateExpenses = defineCallable(
  'findDuplicateExpenses',
  async ({ expenseId }, { userId }) => {
    const expense = await requireDocument('expenses', expenseId);
    const { logisticsOrgId } = await requireDocument('missions', expense.missionId);
    await requireDispatcher(logisticsOrgId, userId);

    const [sameReceipts, ...sameAmounts] = await Promise.all([
      listSameReceipts(expense),
      listSameAmounts(expense, 'missionId'),
      listSameAmounts(expense, 'spentAt'),
    ]);
    const matches = new Map(
      [...sameReceipts, ...sameAmounts.flat()].map((match) => [match.id, match]),
    );
    matches.delete(expenseId);

    const duplicates: DuplicateExpense[] = [];
    for (const { id, missionId, spentAt, receiptPhotoId } of matches.values()) {
      const mission = await requireDocument('missions', missionId);
      if (mission.logisticsOrgId !== logisticsOrgId) continue;
      const cause = sameReceipts.some((match) => match.id === id) ? 'receipt' : 'amount';
      const missionReference = mission.reference;
      duplicates.push({ cause, missionId, missionReference, spentAt, receiptPhotoId });
    }
    return { duplicates };
  },
);
