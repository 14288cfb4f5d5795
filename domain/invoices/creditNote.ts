import type { Invoice } from './invoice';
import { getLineId, isMissionLine, sumLineCents, type InvoiceLine } from './invoiceLine';
import {
  getLineFields,
  getLineVatBreakdown,
  sumManualLineCents,
  sumVatCents,
} from './invoiceTotals';
import type { VatSubtotal } from './vat';

export function listCreditableLines({ status, credit, lines, creditedLineIds }: Invoice) {
  if (status === 'draft' || credit) return [];
  const creditedIds = new Set(creditedLineIds);
  return lines.filter((line) => !creditedIds.has(getLineId(line)));
}

/** `0 - amountCents` avoids negative zero. */
function negateLine(line: InvoiceLine): InvoiceLine {
  const amountCents = 0 - line.amountCents;
  return isMissionLine(line)
    ? { ...line, amountCents, correction: null }
    : { ...line, amountCents };
}

function getVatCentsAtRate(vatBreakdown: readonly VatSubtotal[], vatRatePercent: number): number {
  return vatBreakdown.find((subtotal) => subtotal.vatRatePercent === vatRatePercent)?.vatCents ?? 0;
}

/**
 * Returns the lines and totals of a credit note for `lines` of `invoice`. Its VAT is that of all
 * credited lines less what earlier notes credited, so that several notes cancel an invoice exactly.
 */
export function getCreditLineFields(invoice: Invoice, lines: readonly InvoiceLine[]) {
  const creditedIds = new Set(invoice.creditedLineIds);
  const earlierLines = invoice.lines.filter((line) => creditedIds.has(getLineId(line)));
  const earlierVat = getLineVatBreakdown(earlierLines, invoice);
  const cumulativeVat = getLineVatBreakdown([...earlierLines, ...lines], invoice);

  const lineFields = getLineFields(lines.map(negateLine), invoice);
  const vatBreakdown = lineFields.vatBreakdown.map((subtotal) => ({
    ...subtotal,
    vatCents:
      getVatCentsAtRate(earlierVat, subtotal.vatRatePercent) -
      getVatCentsAtRate(cumulativeVat, subtotal.vatRatePercent),
  }));
  const totalCents = sumLineCents(lineFields.lines) + sumVatCents(vatBreakdown);
  return { ...lineFields, vatBreakdown, totalCents };
}

/** Returns `invoice` as it is once `creditNote` is issued. The amount due changes, so `revision` does. */
export function applyCreditNote(invoice: Invoice, creditNote: Invoice): Invoice {
  const { id, invoiceNumber, totalCents } = creditNote;
  const creditedLineIds = [...invoice.creditedLineIds, ...creditNote.lines.map(getLineId)];
  const isCancelled =
    invoice.status === 'issued' && creditedLineIds.length === invoice.lines.length;
  return {
    ...invoice,
    status: isCancelled ? 'credited' : invoice.status,
    revision: invoice.revision + 1,
    lastEdit: null,
    creditedLineIds,
    creditNotes: [...invoice.creditNotes, { id, invoiceNumber, totalCents }],
  };
}

/** A line that becomes billable again is still accounted for by its price, expense or charge. */
export function getAdjustmentCents({ credit, lines }: Invoice): number {
  return credit && !credit.isBillableAgain ? sumLineCents(lines) : sumManualLineCents(lines);
}
