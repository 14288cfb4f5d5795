import { AppError } from '../../../domain';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection } from '../common/firestore';
import { requireManagedInvoice } from './requireInvoice';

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
