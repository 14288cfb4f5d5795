import type { Transaction } from 'firebase-admin/firestore';
import { AppError, formatInvoiceNumber, type Invoice } from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection, requireDocument } from '../common/firestore';
import { takeSequenceNumber } from '../common/sequenceCounter';
import { findDriverParty, toCompanyParty } from './invoiceParties';
import { ensureIssuedPdf, PDF_FUNCTION_OPTIONS } from './invoicePdfStore';
import { requireManagedInvoice } from './requireInvoice';

function storeCorrectedPrices(transaction: Transaction, { lines }: Invoice): void {
  for (const line of lines) {
    if (line.kind !== 'fee' || !line.correction) continue;
    const reference = getCollection('missionPrices').doc(line.sourceId);
    transaction.update(reference, { priceCents: line.amountCents });
  }
}

async function issueDraft(transaction: Transaction, draft: Invoice): Promise<Invoice> {
  const [organization, driver] = await Promise.all([
    requireDocument('organizations', draft.logisticsOrgId),
    findDriverParty(draft.driverId),
  ]);
  const sequenceNumber = await takeSequenceNumber(transaction, organization.id, 'invoices');
  const invoice: Invoice = {
    ...draft,
    status: 'issued',
    invoiceNumber: formatInvoiceNumber(sequenceNumber),
    issuedAt: Date.now(),
    driver: driver ?? draft.driver,
    company: toCompanyParty(organization),
  };
  transaction.set(getCollection('invoices').doc(invoice.id), invoice);
  storeCorrectedPrices(transaction, invoice);
  return invoice;
}

/** After a crash between its two steps, a retry keeps the number and stores the missing PDF. */
export const issueInvoice = defineCallable(
  'issueInvoice',
  async ({ invoiceId }, { userId }) => {
    const issuedInvoice = await firestore.runTransaction(async (transaction) => {
      const invoice = await requireManagedInvoice(invoiceId, userId, transaction);
      return invoice.status === 'draft' ? issueDraft(transaction, invoice) : invoice;
    });
    await ensureIssuedPdf(issuedInvoice);
  },
  PDF_FUNCTION_OPTIONS,
);

export const markInvoicePaid = defineCallable('markInvoicePaid', ({ invoiceId }, { userId }) =>
  firestore.runTransaction(async (transaction) => {
    const { status } = await requireManagedInvoice(invoiceId, userId, transaction);
    if (status === 'paid') return;
    if (status === 'draft') {
      throw new AppError('invoice_not_issued', `Invoice ${invoiceId} is a draft.`);
    }
    const reference = getCollection('invoices').doc(invoiceId);
    transaction.update(reference, { status: 'paid', paidAt: Date.now() });
  }),
);
