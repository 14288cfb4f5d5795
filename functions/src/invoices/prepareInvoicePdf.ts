import { defineCallable } from '../common/defineCallable';
import { requireDocument } from '../common/firestore';
import { authorizeScope } from '../media/authorizeScope';
import { ensureIssuedPdf, PDF_FUNCTION_OPTIONS, storeDraftPdf } from './invoicePdfStore';

export const prepareInvoicePdf = defineCallable(
  'prepareInvoicePdf',
  async ({ invoiceId }, { userId }) => {
    await authorizeScope(`invoices/${invoiceId}`, userId);
    const invoice = await requireDocument('invoices', invoiceId);
    const isDraft = invoice.status === 'draft';
    return { pdfKey: await (isDraft ? storeDraftPdf(invoice) : ensureIssuedPdf(invoice)) };
  },
  PDF_FUNCTION_OPTIONS,
);
