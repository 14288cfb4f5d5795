import { isDeepStrictEqual } from 'node:util';
import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { sumLedgerRecords, type LedgerRecord } from '@/domain';
import { firestore, getCollection } from '../common/firestore';

function toIncrements(totals: object): object {
  const entries = Object.entries(totals).map(([key, value]: [string, unknown]) => {
    if (typeof value === 'number') return [key, FieldValue.increment(value)];
    return [key, typeof value === 'object' && value !== null ? toIncrements(value) : value];
  });
  return Object.fromEntries(entries) as object;
}

/**
 * Replaces `storedRecord`, which `transaction` must have read, and adds the difference to the
 * monthly totals. Increments need no read, so the missions of one month do not lock each other.
 */
export function replaceLedgerRecord(
  transaction: Transaction,
  storedRecord: LedgerRecord | null,
  record: LedgerRecord | null,
): void {
  if (isDeepStrictEqual(storedRecord, record)) return;
  const records = getCollection('ledgerRecords');
  if (record) transaction.set(records.doc(record.id), record);
  else if (storedRecord) transaction.delete(records.doc(storedRecord.id));

  const differences = sumLedgerRecords(record ? [record] : [], storedRecord ? [storedRecord] : []);
  for (const difference of differences) {
    const reference = firestore.collection('monthlyTotals').doc(difference.id);
    transaction.set(reference, toIncrements(difference), { merge: true });
  }
}
