import {
  createCalendarDateFormat,
  EXPENSE_CATEGORY_LABELS,
  getCounterparty,
  getFeeLabel,
  getInvoiceStatusLabel,
  getLineVatRate,
  isMissionLine,
  type Invoice,
  type InvoiceLine,
} from '@/domain';
import { buildCsv, formatCsvAmount, type DecimalSeparator } from '../common/buildCsv';

const KIND_LABELS = {
  driver: { counterparty: 'Driver', fee: 'Mission fee' },
  client: { counterparty: 'Client', fee: 'Transfer' },
};

/** What one row bills: a line, or the VAT of one rate. */
interface Entry {
  date: string;
  type: string;
  amountCents: number;
  vatRatePercent: number;
  line?: InvoiceLine;
}

function getLineType(line: InvoiceLine, { kind }: Invoice): string {
  if (line.kind === 'manual') return 'Other line';
  if (line.kind === 'expense') return EXPENSE_CATEGORY_LABELS[line.category];
  return getFeeLabel(line) ?? KIND_LABELS[kind].fee;
}

function listEntries(invoice: Invoice): Entry[] {
  const lineEntries = invoice.lines.map((line) => ({
    date: line.date,
    type: getLineType(line, invoice),
    amountCents: line.amountCents,
    vatRatePercent: getLineVatRate(line, invoice),
    line,
  }));
  const vatEntries = invoice.vatBreakdown
    .filter(({ vatRatePercent }) => vatRatePercent > 0)
    .map(({ vatRatePercent, vatCents }) => ({
      date: invoice.periodEnd,
      type: 'VAT',
      amountCents: vatCents,
      vatRatePercent,
    }));
  return [...lineEntries, ...vatEntries];
}

function buildRows(invoice: Invoice, decimalSeparator: DecimalSeparator) {
  const { name, billingName, taxId } = getCounterparty(invoice);
  const { issuedAt, timeZone } = invoice;
  const issueDate = issuedAt && createCalendarDateFormat(timeZone).format(issuedAt);
  return listEntries(invoice).map(({ date, type, amountCents, vatRatePercent, line }) => {
    const missionLine = line && isMissionLine(line) ? line : undefined;
    return {
      Invoice: invoice.invoiceNumber,
      Status: getInvoiceStatusLabel(invoice),
      [KIND_LABELS[invoice.kind].counterparty]: name,
      'Billing name': billingName,
      'Tax ID': taxId,
      Date: date,
      Type: type,
      Mission: missionLine?.missionReference,
      Route: missionLine?.routeName,
      Plate: missionLine?.plate,
      Amount: formatCsvAmount(amountCents, decimalSeparator),
      Currency: invoice.currency,
      'Price correction': missionLine?.correction?.reason,
      Description: line?.kind === 'manual' ? line.description : null,
      'Order number': missionLine?.clientReference,
      'VAT rate': invoice.isReverseCharge
        ? 'Reverse charge'
        : String(vatRatePercent).replace('.', decimalSeparator),
      'Issue date': issueDate,
      ...(invoice.kind === 'client' && { 'Due date': invoice.dueDate }),
      'Credits invoice': invoice.credit?.invoiceNumber,
    };
  });
}

/** Writes a row for each line and each VAT rate, so an invoice's amounts add up to its total. */
export function buildInvoiceCsv(
  invoices: readonly Invoice[],
  decimalSeparator: DecimalSeparator,
): string {
  const rows = invoices.flatMap((invoice) => buildRows(invoice, decimalSeparator));
  return buildCsv(rows, decimalSeparator);
}
