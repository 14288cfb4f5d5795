import { AggregateField, type Query } from 'firebase-admin/firestore';
import { CURRENCY_NAMES, type ItemSummary } from '@/domain';
import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { getCollection, listDocuments } from '../common/firestore';

async function countMatches(query: Query): Promise<number> {
  return (await query.count().get()).data().count;
}

/** Firestore cannot group a sum, so this tries currencies until all `documentCount` are covered. */
async function sumByCurrency(
  documentCount: number,
  getQuery: (currency: string) => Query,
  field: string,
): Promise<ItemSummary['totals']> {
  const aggregation = { count: AggregateField.count(), amountCents: AggregateField.sum(field) };
  const totals = [];
  let remainingCount = documentCount;
  for (const currency of Object.keys(CURRENCY_NAMES)) {
    if (remainingCount <= 0) break;
    const { count, amountCents } = (await getQuery(currency).aggregate(aggregation).get()).data();
    if (count > 0) totals.push({ currency, amountCents });
    remainingCount -= count;
  }
  return totals;
}

// The last `orderBy` of a summed query puts the summed field in its index.

async function summarizeReviews(logisticsOrgId: string): Promise<ItemSummary> {
  const count = await countMatches(
    getCollection('expenseReviews')
      .where('logisticsOrgId', '==', logisticsOrgId)
      .where('decision', '==', 'pending'),
  );
  const getQuery = (currency: string) =>
    getCollection('expenseReviews')
      .where('logisticsOrgId', '==', logisticsOrgId)
      .where('decision', '==', 'pending')
      .where('currency', '==', currency)
      .orderBy('approvedAmountCents');
  return { count, totals: await sumByCurrency(count, getQuery, 'approvedAmountCents') };
}

async function summarizeCharges(logisticsOrgId: string): Promise<ItemSummary> {
  const countCharges = (kinds: readonly string[]) =>
    countMatches(
      getCollection('clientCharges')
        .where('logisticsOrgId', '==', logisticsOrgId)
        .where('invoiceId', '==', null)
        .where('kind', 'in', kinds)
        .where('billableAt', '>', 0),
    );
  const [count, extraCount] = await Promise.all([
    countCharges(['transfer']),
    countCharges(['waiting', 'expense']),
  ]);
  const getQuery = (currency: string) =>
    getCollection('clientCharges')
      .where('logisticsOrgId', '==', logisticsOrgId)
      .where('invoiceId', '==', null)
      .where('currency', '==', currency)
      .where('billableAt', '>', 0)
      .orderBy('billableAt')
      .orderBy('amountCents');
  return { count, totals: await sumByCurrency(count + extraCount, getQuery, 'amountCents') };
}

async function findOldestBillableAt(logisticsOrgId: string): Promise<number | null> {
  const [charge] = await listDocuments(
    getCollection('clientCharges')
      .where('logisticsOrgId', '==', logisticsOrgId)
      .where('invoiceId', '==', null)
      .where('billableAt', '>', 0)
      .orderBy('billableAt')
      .limit(1),
  );
  return charge?.billableAt ?? null;
}

/** Every query matches only open items, so its cost does not grow with what is invoiced. */
export const summarizeOpenAmounts = defineCallable(
  'summarizeOpenAmounts',
  async ({ logisticsOrgId }, { userId }) => {
    await requireDispatcher(logisticsOrgId, userId);
    const [expensesToReview, transfersToInvoice, oldestBillableAt] = await Promise.all([
      summarizeReviews(logisticsOrgId),
      summarizeCharges(logisticsOrgId),
      findOldestBillableAt(logisticsOrgId),
    ]);
    return { expensesToReview, transfersToInvoice, oldestBillableAt };
  },
);
