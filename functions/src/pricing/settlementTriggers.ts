import type { DocumentSnapshot } from 'firebase-admin/firestore';
import { onDocumentUpdated, onDocumentWritten, type Change } from 'firebase-functions/firestore';
import { createInvoiceRecord, listRepricedMissionIds, parseDocument } from '@/domain';
import { findDocument, firestore } from '../common/firestore';
import { region } from '../common/region';
import { skipPermanentFailures } from '../common/skipPermanentFailures';
import { settleIfEnded, settleMission } from './accountStore';
import { replaceLedgerRecord } from './ledgerStore';

// Events can be late or repeated, so each handler reads the current documents.

type DocumentChange = Change<DocumentSnapshot>;

const OPTIONS = { region, retry: true };

function hasChanged({ before, after }: DocumentChange, fields: readonly string[]): boolean {
  return fields.some((field) => before.get(field) !== after.get(field));
}

function createChangeHandler(handleChange: (change: DocumentChange) => Promise<void>) {
  return skipPermanentFailures(async ({ data }: { data?: DocumentChange; document: string }) => {
    if (data) await handleChange(data);
  });
}

/** A fee correction and a custody settlement also write the mission, so this covers them. */
export const settleChangedMission = onDocumentUpdated(
  { ...OPTIONS, document: 'missions/{missionId}' },
  createChangeHandler(async (change) => {
    const fields = ['endedAt', 'pickup.lat', 'pickup.lng', 'drop.lat', 'drop.lng'];
    const isEnded = change.after.get('endedAt') !== null;
    if (isEnded || hasChanged(change, fields)) await settleMission(change.after.id);
  }),
);

export const settleChangedExpense = onDocumentWritten(
  { ...OPTIONS, document: 'expenses/{expenseId}' },
  createChangeHandler(async (change) => {
    if (!hasChanged(change, ['amountCents', 'currency', 'receiptPhotoId'])) return;
    const snapshot = change.after.exists ? change.after : change.before;
    await settleIfEnded(snapshot.get('missionId') as string);
  }),
);

function settleInvoice(collection: 'invoices' | 'clientInvoices') {
  return createChangeHandler(async (change) => {
    const [before = null, after = null] = [change.before, change.after].map((snapshot) =>
      snapshot.exists ? parseDocument(collection, snapshot.data()) : null,
    );
    for (const missionId of listRepricedMissionIds(before, after)) {
      await settleIfEnded(missionId);
    }
    // `adjustmentCents` is set once, when the invoice is issued.
    const record = after && createInvoiceRecord(after);
    if (!record) return;
    await firestore.runTransaction(async (transaction) => {
      const storedRecord = await findDocument('ledgerRecords', record.id, transaction);
      replaceLedgerRecord(transaction, storedRecord ?? null, record);
    });
  });
}

export const settleDriverInvoice = onDocumentWritten(
  { ...OPTIONS, document: 'invoices/{invoiceId}' },
  settleInvoice('invoices'),
);

export const settleClientInvoice = onDocumentWritten(
  { ...OPTIONS, document: 'clientInvoices/{invoiceId}' },
  settleInvoice('clientInvoices'),
);
