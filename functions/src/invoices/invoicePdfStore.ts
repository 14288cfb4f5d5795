import type { CallableOptions } from 'firebase-functions/https';
import { getInvoicePdfKey, type Invoice } from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { mediaStore } from '../media/mediaStore';
import { buildInvoiceUbl } from './buildInvoiceUbl';
import { getInvoiceReference, requireInvoice, requireReadableInvoice } from './invoiceStore';

export const PDF_FUNCTION_OPTIONS: CallableOptions = {
  memory: '1GiB',
  concurrency: 4,
  timeoutSeconds: 120,
};

/** A key of its own, so that a slow preview can never overwrite the issued PDF. */
function getDraftPdfKey(invoiceId: string): string {
  return `invoices/${invoiceId}/draft.pdf`;
}

async function storePdf(key: string, invoice: Invoice): Promise<void> {
  // Imported on first use, to keep pdfkit and sharp out of the other functions' cold starts.
  const { renderInvoicePdf } = await import('./pdf/renderInvoicePdf');
  const { loadReceiptImages } = await import('./pdf/loadReceiptImages');
  await mediaStore.put(key, await renderInvoicePdf(invoice, await loadReceiptImages(invoice)));
}

/** Stores a preview of `draft` as it is now, and resolves to its key. */
async function storeDraftPdf(draft: Invoice): Promise<string> {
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
  await getInvoiceReference(invoice).update({ pdfKey });
  return pdfKey;
}

/** Resolves to the PDF and the UBL file of an issued client invoice. */
export async function loadInvoiceAttachments(invoiceId: string) {
  const invoice = await requireInvoice(invoiceId);
  const pdf = await mediaStore.read(await ensureIssuedPdf(invoice));
  if (!pdf || invoice.kind !== 'client') {
    throw new Error(`Invoice ${invoiceId} is not a client invoice with a stored PDF.`);
  }
  return [
    { filename: `${invoice.invoiceNumber}.pdf`, content: pdf },
    { filename: `${invoice.invoiceNumber}.xml`, content: Buffer.from(buildInvoiceUbl(invoice)) },
  ];
}

export const prepareInvoicePdf = defineCallable(
  'prepareInvoicePdf',
  async ({ invoiceId }, { userId }) => {
    const invoice = await requireReadableInvoice(invoiceId, userId);
    const isDraft = invoice.status === 'draft';
    return { pdfKey: await (isDraft ? storeDraftPdf(invoice) : ensureIssuedPdf(invoice)) };
  },
  PDF_FUNCTION_OPTIONS,
);
