import type { Transaction } from 'firebase-admin/firestore';
import {
  addCalendarDays,
  AppError,
  assertRevision,
  createCalendarDateFormat,
  formatInvoiceNumber,
  getAdjustmentCents,
  getIssueRefusal,
  INVOICE_COLLECTIONS,
  type Invoice,
} from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { firestore } from '../common/firestore';
import { takeSequenceNumber } from '../common/sequenceCounter';
import { queueInvoiceEmail } from './invoiceEmails';
import { ensureIssuedPdf, PDF_FUNCTION_OPTIONS } from './invoicePdfStore';
import { requireManagedInvoice, storeInvoice } from './invoiceStore';
import { applyCurrentTerms } from './invoiceTerms';
import { storeCorrectedPrices } from './lineSources';
import { listImpliedApprovals, storeApprovals } from './unreviewedExpenses';

/**
 * Numbers and stores an invoice or a credit note, and emails a client's. It reads and then writes,
 * so call it after the transaction's other reads.
 */
export async function storeIssuedInvoice(
  transaction: Transaction,
  unnumberedInvoice: Invoice,
): Promise<Invoice> {
  const { kind, logisticsOrgId, timeZone } = unnumberedInvoice;
  const sequenceNumber = await takeSequenceNumber(
    transaction,
    logisticsOrgId,
    INVOICE_COLLECTIONS[kind],
  );
  const issuedAt = Date.now();
  const issueDate = createCalendarDateFormat(timeZone).format(issuedAt);
  const invoice = {
    ...unnumberedInvoice,
    invoiceNumber: formatInvoiceNumber(kind, sequenceNumber, issueDate),
    issuedAt,
    adjustmentCents: getAdjustmentCents(unnumberedInvoice),
  };
  if (invoice.kind === 'client') {
    invoice.dueDate = invoice.credit ? null : addCalendarDays(issueDate, invoice.paymentTermDays);
    queueInvoiceEmail(transaction, invoice);
  }
  storeInvoice(transaction, invoice);
  return invoice;
}

/** Copies the parties' current details, but keeps the VAT terms of the total that was confirmed. */
async function issueDraft(transaction: Transaction, draft: Invoice): Promise<Invoice> {
  const { vatRatePercent, isReverseCharge } = draft;
  const currentDraft = { ...(await applyCurrentTerms(draft)), vatRatePercent, isReverseCharge };
  const refusalCode = getIssueRefusal(currentDraft);
  if (refusalCode) throw new AppError(refusalCode, `Invoice ${draft.id} cannot be issued.`);

  const reviews = await listImpliedApprovals(transaction, draft);
  const invoice = await storeIssuedInvoice(transaction, { ...currentDraft, status: 'issued' });
  storeApprovals(transaction, reviews);
  storeCorrectedPrices(transaction, invoice.kind, invoice.lines);
  return invoice;
}

/** After a crash between its two steps, a retry keeps the number and stores the missing PDF. */
export const issueInvoice = defineCallable(
  'issueInvoice',
  async ({ invoiceId, expectedRevision }, { userId }) => {
    const issuedInvoice = await firestore.runTransaction(async (transaction) => {
      const { invoice } = await requireManagedInvoice(invoiceId, userId, transaction);
      assertRevision(invoice, { commandId: null, expectedRevision });
      return invoice.status === 'draft' ? issueDraft(transaction, invoice) : invoice;
    });
    await ensureIssuedPdf(issuedInvoice);
  },
  PDF_FUNCTION_OPTIONS,
);

/** For a credit note, this records the refund. */
export const markInvoicePaid = defineCallable(
  'markInvoicePaid',
  ({ invoiceId, expectedRevision }, { userId }) =>
    firestore.runTransaction(async (transaction) => {
      const { invoice } = await requireManagedInvoice(invoiceId, userId, transaction);
      if (invoice.status === 'draft') {
        throw new AppError('invoice_not_issued', `Invoice ${invoiceId} is a draft.`);
      }
      if (invoice.status === 'paid') return;
      if (invoice.status === 'credited') {
        throw new AppError('invoice_not_due', `Invoice ${invoiceId} is credited.`);
      }
      assertRevision(invoice, { commandId: null, expectedRevision });
      storeInvoice(transaction, { ...invoice, status: 'paid', paidAt: Date.now() });
    }),
);
