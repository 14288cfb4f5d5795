import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { findDocument, firestore, getCollection } from '../common/firestore';
import { removeDraftPdf } from './invoicePdfStore';
import { setSourceInvoiceId } from './lineSources';
import { assertDraft } from './requireInvoice';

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
