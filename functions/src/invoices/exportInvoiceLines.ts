import { AppError, isDateInPeriod } from '@/domain';
import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { getCollection, listDocuments } from '../common/firestore';
import { buildInvoiceCsv } from './buildInvoiceCsv';

// These bound the function's memory and the size of its response.
const MAX_EXPORTED_INVOICE_COUNT = 2000;
const MAX_EXPORTED_LINE_COUNT = 50_000;

/** Exports the lines dated in the period, so that consecutive exports never repeat a line. */
export const exportInvoiceLines = defineCallable(
  'exportInvoiceLines',
  async ({ logisticsOrgId, decimalSeparator, ...period }, { userId }) => {
    await requireDispatcher(logisticsOrgId, userId);
    const invoices = await listDocuments(
      getCollection('invoices')
        .where('logisticsOrgId', '==', logisticsOrgId)
        .where('lastLineDate', '>=', period.periodStart)
        .where('firstLineDate', '<=', period.periodEnd)
        .orderBy('lastLineDate')
        .orderBy('firstLineDate')
        .limit(MAX_EXPORTED_INVOICE_COUNT + 1),
    );
    const exportedLines = invoices.flatMap((invoice) =>
      invoice.lines
        .filter((line) => isDateInPeriod(line.date, period))
        .map((line) => ({ invoice, line })),
    );

    const lineCount = exportedLines.length;
    const message = `The period has ${lineCount} lines in ${invoices.length} invoices.`;
    if (invoices.length > MAX_EXPORTED_INVOICE_COUNT || lineCount > MAX_EXPORTED_LINE_COUNT) {
      throw new AppError('export_too_large', message);
    }
    if (lineCount === 0) throw new AppError('nothing_to_export', message);
    return { csv: buildInvoiceCsv(exportedLines, decimalSeparator) };
  },
  { memory: '1GiB', concurrency: 4 },
);
