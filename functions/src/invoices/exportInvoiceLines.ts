import { AppError } from '@/domain';
import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { listReadableDocuments } from '../common/firestore';
import { buildInvoiceCsv } from './buildInvoiceCsv';
import { queryInvoices } from './invoiceStore';

// These bound the function's memory and the size of its response.
const MAX_EXPORTED_INVOICE_COUNT = 2000;
const MAX_EXPORTED_LINE_COUNT = 50_000;

/** Exports whole invoices by the last day of their period, so each is in exactly one month. */
export const exportInvoiceLines = defineCallable(
  'exportInvoiceLines',
  async (input, { userId }) => {
    await requireDispatcher(input.logisticsOrgId, userId);
    const { documents: invoices, unreadableIds } = await listReadableDocuments(
      queryInvoices(input)
        .where('periodEnd', '>=', input.periodStart)
        .where('periodEnd', '<=', input.periodEnd)
        .orderBy('periodEnd')
        .limit(MAX_EXPORTED_INVOICE_COUNT + 1),
    );

    const invoiceCount = invoices.length + unreadableIds.length;
    const lineCount = invoices.reduce((count, invoice) => count + invoice.lines.length, 0);
    const message = `The period has ${lineCount} lines in ${invoiceCount} invoices.`;
    if (invoiceCount > MAX_EXPORTED_INVOICE_COUNT || lineCount > MAX_EXPORTED_LINE_COUNT) {
      throw new AppError('export_too_large', message);
    }
    if (invoiceCount === 0) throw new AppError('nothing_to_export', message);
    return {
      csv: buildInvoiceCsv(invoices, input.decimalSeparator),
      unreadableCount: unreadableIds.length,
    };
  },
  { memory: '1GiB', concurrency: 4 },
);
