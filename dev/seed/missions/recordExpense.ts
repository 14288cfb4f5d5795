import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import type { Expense } from '@/domain';
import { getOwnerFields, recordPhotos, type RecordContext } from './recordPhotos';

export type SampleExpense = Pick<Expense, 'category' | 'amountCents'> &
  Partial<Pick<Expense, 'currency' | 'spentAt'>>;

/** Writes an expense with the sample receipt, in the mission's currency by default. */
export async function recordExpense(context: RecordContext, sample: SampleExpense): Promise<void> {
  const expense = {
    ...getOwnerFields(context),
    id: randomUUID(),
    receiptPhotoId: randomUUID(),
    currency: context.mission.currency,
    spentAt: dayjs(context.occurredAt).format('YYYY-MM-DD'),
    ...sample,
  };
  // The rules refuse an expense whose receipt has no document yet.
  await recordPhotos(context, [
    { id: expense.receiptPhotoId, expenseId: expense.id, angle: 'receipt', sample: 'receipt' },
  ]);
  await context.driver.database.writeDocuments([
    { collection: 'expenses', id: expense.id, fields: expense },
  ]);
}
