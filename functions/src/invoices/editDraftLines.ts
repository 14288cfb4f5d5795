import type { Transaction } from 'firebase-admin/firestore';
import {
  AppError,
  getLineFields,
  MAX_INVOICE_LINE_COUNT,
  type Invoice,
  type InvoiceLine,
} from '../../../domain';
import { firestore, getCollection } from '../common/firestore';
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
