import type { CallableOptions } from 'firebase-functions/https';
import { getInvoicePdfKey, type Invoice } from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { getCollection, requireDocument } from '../common/firestore';
import { authorizeScope } from '../media/authorizeScope';
import { mediaStore } from '../media/mediaStore';

export const PDF_FUNCTION_OPTIONS: CallableOptions = { memory: '512MiB', concurrency: 4 };

/** A key of its own, so that a slow preview can never overwrite the issued PDF. */
function getDraftPdfKey(invoiceId: string): string {
  return `invoices/${invoiceId}/draft.pdf`;
}

async function storePdf(key: string, invoice: Invoice): Promise<void> {
  // Imported on first use, to keep pdfkit out of the other functions' cold starts.
  const { renderInvoicePdf } = await import('./pdf/renderInvoicePdf');
  await mediaStore.put(key, await renderInvoicePdf(invoice));
}

/** Stores a preview of `draft` as it is now, and resolves to its key. */
export async function storeDraftPdf(draft: Invoice): Promise<string> {
  const key = getDraftPdfKey(draft.id);
  await storePdf(key, draft);
  return key;
}

export function removeDraftPdf(invoiceId: string): Promise<void> {
  return mediaStore.remove(getDraftPdfKey(invoiceId));
}

/** Resolves to the PDF's key. `pdfKey` is written last, and the PDF is never rebuilt after that. */
export async function ensureIssuedPdf(invoice: Invoice): Promise<string> {
  if (invoice.pdfKey) return invoice.pdfKey;
  const pdfKey = getInvoicePdfKey(invoice.id);
  await Promise.all([storePdf(pdfKey, invoice), removeDraftPdf(invoice.id)]);
  await getCollection('invoices').doc(invoice.id).update({ pdfKey });
  return pdfKey;
}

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
