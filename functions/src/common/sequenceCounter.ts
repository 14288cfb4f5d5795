import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { firestore } from './firestore';

/**
 * Reserves `count` numbers of a logistics organization's sequence, which starts at 1, and returns the
 * first. It reads and then writes, so call it after the transaction's other reads.
 */
export async function takeSequenceNumber(
  transaction: Transaction,
  logisticsOrgId: string,
  sequence: 'missions' | 'invoices' | 'clientInvoices',
  count = 1,
): Promise<number> {
  const reference = firestore.doc(`sequenceCounters/${logisticsOrgId}_${sequence}`);
  const snapshot = await transaction.get(reference);
  const lastNumber = z.int().default(0).parse(snapshot.get('lastNumber'));
  transaction.set(reference, { lastNumber: lastNumber + count });
  return lastNumber + 1;
}
