import type { Transaction } from 'firebase-admin/firestore';
import { z } from 'zod';
import { firestore } from './firestore';

/**
 * Returns the next number, from 1, of a logistics organization's sequence. It reads and then writes,
 * so call it after the transaction's other reads.
 */
export async function takeSequenceNumber(
  transaction: Transaction,
  logisticsOrgId: string,
  sequence: 'missions' | 'invoices',
): Promise<number> {
  const reference = firestore.doc(`sequenceCounters/${logisticsOrgId}_${sequence}`);
  const snapshot = await transaction.get(reference);
  const lastNumber = z.int().default(0).parse(snapshot.get('lastNumber')) + 1;
  transaction.set(reference, { lastNumber });
  return lastNumber;
}
