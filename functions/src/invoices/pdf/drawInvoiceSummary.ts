import type { Invoice, InvoiceParty } from '../../../../domain';
import type { PdfDocument } from '../../pdf/pageLayout';
import { drawColumns, type TextRun } from '../../pdf/pdfText';
import { formatAmount, formatCalendarDate, formatDate } from './invoiceFormats';

const BLOCK_GAP = 20;

function getPartyBlock(label: string, party: InvoiceParty): TextRun[] {
  const legalName = party.billingName ?? party.name;
  const details = [
    legalName === party.name ? null : party.name,
    party.address,
    party.taxId && `Tax ID ${party.taxId}`,
  ];
  return [
    { text: label, style: 'label' },
    { text: legalName, style: 'heading' },
    { text: details.filter(Boolean).join('\n'), style: 'body' },
  ];
}

function getFactBlock(label: string, value: string): TextRun[] {
  return [
    { text: label, style: 'label' },
    { text: value, style: 'strong' },
  ];
}

/** Draws both parties, then the invoice's number, dates and total. */
export function drawInvoiceSummary(document: PdfDocument, invoice: Invoice): void {
  const { invoiceNumber, issuedAt, timeZone } = invoice;
  drawColumns(document, [
    getPartyBlock('FROM', invoice.driver),
    getPartyBlock('BILL TO', invoice.company),
  ]);
  document.y += BLOCK_GAP;
  drawColumns(document, [
    getFactBlock('INVOICE NUMBER', invoiceNumber ?? 'Not issued'),
    getFactBlock('ISSUE DATE', issuedAt === null ? 'Not issued' : formatDate(issuedAt, timeZone)),
    getFactBlock('PERIOD START', formatCalendarDate(invoice.periodStart)),
    getFactBlock('PERIOD END', formatCalendarDate(invoice.periodEnd)),
    getFactBlock('TOTAL', formatAmount(invoice.totalCents, invoice.currency)),
  ]);
}
