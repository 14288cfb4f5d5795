import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import {
  isMissionLine,
  type BillableItem,
  type FeeLine,
  type InvoiceKind,
  type InvoiceLine,
  type MissionLine,
} from '@/domain';
import { firestore, readDocumentsById } from '../common/firestore';

const SOURCE_COLLECTIONS = {
  driver: { fee: 'missionPrices', expense: 'expenses' },
  client: { fee: 'clientCharges', expense: 'clientCharges' },
} as const;

function getSourceReference(kind: InvoiceKind, line: MissionLine) {
  return firestore.collection(SOURCE_COLLECTIONS[kind][line.kind]).doc(line.sourceId);
}

/**
 * Locks the sources and reviews of `items`, and returns the lines of those that are unchanged since
 * they were listed. One that was invoiced or rejected meanwhile drops out, so it is never billed.
 */
export async function lockAvailableLines(
  transaction: Transaction,
  kind: InvoiceKind,
  items: readonly BillableItem[],
): Promise<MissionLine[]> {
  const getSourceIds = (lineKind: MissionLine['kind']) =>
    items.filter(({ line }) => line.kind === lineKind).map(({ line }) => line.sourceId);
  const [fee, expense, reviews] = await Promise.all([
    readDocumentsById(SOURCE_COLLECTIONS[kind].fee, getSourceIds('fee'), transaction),
    readDocumentsById(SOURCE_COLLECTIONS[kind].expense, getSourceIds('expense'), transaction),
    readDocumentsById(
      'expenseReviews',
      kind === 'driver' ? getSourceIds('expense') : [],
      transaction,
    ),
  ]);

  function isUnchanged({ line, source, review }: BillableItem): boolean {
    if (line.kind === 'fee') return isDeepStrictEqual(fee.documents.get(line.sourceId), source);
    return (
      isDeepStrictEqual(expense.documents.get(line.sourceId), source) &&
      isDeepStrictEqual(reviews.documents.get(line.sourceId), review)
    );
  }
  return items.filter(isUnchanged).map(({ line }) => line);
}

/** Links the sources of `lines` to an invoice. `null` makes them billable again. */
export function setSourceInvoiceId(
  transaction: Transaction,
  kind: InvoiceKind,
  lines: readonly InvoiceLine[],
  invoiceId: string | null,
): void {
  for (const line of lines.filter(isMissionLine)) {
    transaction.update(getSourceReference(kind, line), { invoiceId });
  }
}

/** Copies the price of `line` to its source, so that a correction outlives the draft. */
export function storeSourcePrice(transaction: Transaction, kind: InvoiceKind, line: FeeLine): void {
  const amountField = kind === 'driver' ? 'priceCents' : 'amountCents';
  const fields = { [amountField]: line.amountCents, correction: line.correction };
  transaction.update(getSourceReference(kind, line), fields);
}

/** A format version 1 draft holds corrections that its sources lack. Call this as `lines` leave it. */
export function storeCorrectedPrices(
  transaction: Transaction,
  kind: InvoiceKind,
  lines: readonly InvoiceLine[],
): void {
  for (const line of lines) {
    if (line.kind === 'fee' && line.correction) storeSourcePrice(transaction, kind, line);
  }
}
