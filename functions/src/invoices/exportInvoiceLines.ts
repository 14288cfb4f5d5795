import type { Query } from 'firebase-admin/firestore';
import { AppError, getCounterpartyId, type Invoice, type InvoicePeriod } from '@/domain';
import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { getCollection, listReadableDocuments } from '../common/firestore';
import { buildInvoiceCsv } from './buildInvoiceCsv';
import type { InvoiceScope } from './invoiceStore';

// These bound the function's memory and the size of its response.
const MAX_EXPORTED_INVOICE_COUNT = 2000;
const MAX_EXPORTED_LINE_COUNT = 50_000;

/** Each branch is a whole chain, which lets the release test check its index. */
function queryPeriodInvoices(scope: InvoiceScope & InvoicePeriod): Query<Invoice> {
  const { kind, logisticsOrgId, periodStart, periodEnd } = scope;
  return kind === 'driver'
    ? getCollection('invoices')
        .where('logisticsOrgId', '==', logisticsOrgId)
        .where('periodEnd', '>=', periodStart)
        .where('periodEnd', '<=', periodEnd)
    : getCollection('clientInvoices')
        .where('logisticsOrgId', '==', logisticsOrgId)
        .where('periodEnd', '>=', periodStart)
        .where('periodEnd', '<=', periodEnd);
}

/** Exports whole invoices by the last day of their period, so each is in exactly one month. */
export const exportInvoiceLines = defineCallable(
  'exportInvoiceLines',
  async (input, { userId }) => {
    await requireDispatcher(input.logisticsOrgId, userId);
    const { documents, unreadableIds } = await listReadableDocuments(
      queryPeriodInvoices(input).limit(MAX_EXPORTED_INVOICE_COUNT + 1),
    );
    const counterpartyId = input.kind === 'driver' ? input.driverId : input.clientOrgId;
    const invoices = documents.filter(
      (invoice) => counterpartyId === null || getCounterpartyId(invoice) === counterpartyId,
    );

    const readCount = documents.length + unreadableIds.length;
    const lineCount = invoices.reduce((count, invoice) => count + invoice.lines.length, 0);
    const message = `The export has ${lineCount} lines, from ${readCount} invoices in the period.`;
    if (readCount > MAX_EXPORTED_INVOICE_COUNT || lineCount > MAX_EXPORTED_LINE_COUNT) {
      throw new AppError('export_too_large', message);
    }
    if (lineCount + unreadableIds.length === 0) throw new AppError('nothing_to_export', message);
    return {
      csv: buildInvoiceCsv(invoices, input.decimalSeparator),
      unreadableCount: unreadableIds.length,
    };
  },
  { memory: '1GiB', concurrency: 4 },
);
