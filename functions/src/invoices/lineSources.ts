import { isDeepStrictEqual } from 'node:util';
import type { Transaction } from 'firebase-admin/firestore';
import type { BillableItem, InvoiceLine } from '@/domain';
import { getCollection } from '../common/firestore';

function getSourceReference({ kind, sourceId }: InvoiceLine) {
  return getCollection(kind === 'fee' ? 'missionPrices' : 'expenses').doc(sourceId);
}

/**
 * Locks the sources of `items`, and returns the lines of those that are unchanged since they were
 * listed. One that another dispatcher has invoiced meanwhile drops out, so it is never billed twice.
 */
export async function lockAvailableLines(
  transaction: Transaction,
  items: readonly BillableItem[],
): Promise<InvoiceLine[]> {
  if (items.length === 0) return [];
  const snapshots = await transaction.getAll(...items.map(({ line }) => getSourceReference(line)));
  return items
    .filter(({ source }, index) => isDeepStrictEqual(snapshots[index]?.data(), source))
    .map(({ line }) => line);
}

/** Links the sources of `lines` to an invoice. `null` makes them billable again. */
export function setSourceInvoiceId(
  transaction: Transaction,
  lines: readonly InvoiceLine[],
  invoiceId: string | null,
): void {
  for (const line of lines) transaction.update(getSourceReference(line), { invoiceId });
}
