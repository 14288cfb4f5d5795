import type { Transaction } from 'firebase-admin/firestore';
import {
  AppError,
  correctFeeLine,
  getLineFields,
  getLineId,
  MAX_INVOICE_LINE_COUNT,
  type Invoice,
  type InvoiceLine,
} from '@/domain';
import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { findDocument, firestore, getCollection } from '../common/firestore';
import { listAddableItems } from './billableItems';
import { removeDraftPdf } from './invoicePdfStore';
import { lockAvailableLines, setSourceInvoiceId } from './lineSources';
import { assertDraft, requireManagedInvoice } from './requireInvoice';

/** Replaces a draft's lines with the result of `getLines`, and recalculates its totals. */
export function editDraftLines(
  invoiceId: string,
  userId: string,
  getLines: (draft: Invoice, transaction: Transaction) => InvoiceLine[] | Promise<InvoiceLine[]>,
): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const draft = await requireManagedInvoice(invoiceId, userId, transaction);
    assertDraft(draft);

    const lines = await getLines(draft, transaction);
    const message = `Invoice ${invoiceId} would have ${lines.length} lines.`;
    if (lines.length === 0) throw new AppError('invoice_empty', message);
    if (lines.length > MAX_INVOICE_LINE_COUNT) throw new AppError('invoice_full', message);
    transaction.update(getCollection('invoices').doc(invoiceId), getLineFields(lines));
  });
}

export const addInvoiceLines = defineCallable(
  'addInvoiceLines',
  ({ invoiceId, lineIds }, { userId }) =>
    editDraftLines(invoiceId, userId, async (draft, transaction) => {
      const requestedIds = new Set(lineIds);
      const addableItems = await listAddableItems(draft);
      const requestedItems = addableItems.filter(({ line }) => requestedIds.has(getLineId(line)));
      const addedLines = await lockAvailableLines(transaction, requestedItems);

      // A requested line that is on the draft already counts, so that a replay succeeds.
      const lines = [...draft.lines, ...addedLines];
      const foundCount = lines.filter((line) => requestedIds.has(getLineId(line))).length;
      if (foundCount < requestedIds.size) {
        const message = `Only ${foundCount} of ${requestedIds.size} lineIds are available.`;
        throw new AppError('invoice_line_unavailable', message);
      }
      setSourceInvoiceId(transaction, addedLines, invoiceId);
      return lines;
    }),
);

export const removeInvoiceLine = defineCallable(
  'removeInvoiceLine',
  ({ invoiceId, lineId }, { userId }) =>
    editDraftLines(invoiceId, userId, ({ lines }, transaction) => {
      const removedLines = lines.filter((line) => getLineId(line) === lineId);
      setSourceInvoiceId(transaction, removedLines, null);
      return lines.filter((line) => !removedLines.includes(line));
    }),
);

/** Changes only the draft. The mission's own price follows when the invoice is issued. */
export const correctInvoicePrice = defineCallable(
  'correctInvoicePrice',
  ({ invoiceId, missionId, ...correction }, { userId }) =>
    editDraftLines(invoiceId, userId, ({ lines, missionIds }) => {
      if (!missionIds.includes(missionId)) {
        throw new AppError('not_found', `Invoice ${invoiceId} has no fee for ${missionId}.`);
      }
      return lines.map((line) =>
        line.kind === 'fee' && line.missionId === missionId
          ? correctFeeLine(line, correction)
          : line,
      );
    }),
);

export const deleteInvoice = defineCallable('deleteInvoice', async ({ invoiceId }, { userId }) => {
  await firestore.runTransaction(async (transaction) => {
    const draft = await findDocument('invoices', invoiceId, transaction);
    if (!draft) return;
    await requireDispatcher(draft.logisticsOrgId, userId, transaction);
    assertDraft(draft);

    setSourceInvoiceId(transaction, draft.lines, null);
    transaction.delete(getCollection('invoices').doc(invoiceId));
  });
  await removeDraftPdf(invoiceId);
});
