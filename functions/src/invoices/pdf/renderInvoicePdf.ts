import type { Invoice, InvoiceParty } from '@/domain';
import { BRAND_COLORS } from '@/functions/src/common/brand';
import { drawHeader } from '@/functions/src/pdf/drawHeader';
import { getColumnBox, PAGE_SIZE, type PdfDocument } from '@/functions/src/pdf/pageLayout';
import { drawColumns, drawHeading, drawText, type TextRun } from '@/functions/src/pdf/pdfText';
import { renderPdf } from '@/functions/src/pdf/renderPdf';
import { drawInvoiceLines } from './drawInvoiceLines';
import { formatAmount, formatCalendarDate, formatDate } from './invoiceFormats';

const WATERMARK = { fontSize: 150, angle: -35, opacity: 0.08 };

function drawDraftWatermarks(document: PdfDocument): void {
  const { width, height } = PAGE_SIZE;
  for (let pageIndex = 0; pageIndex < document.bufferedPageRange().count; pageIndex++) {
    document.switchToPage(pageIndex);
    document
      .save()
      .rotate(WATERMARK.angle, { origin: [width / 2, height / 2] })
      .font('bold', WATERMARK.fontSize)
      .fillColor(BRAND_COLORS.warning, WATERMARK.opacity)
      .text('DRAFT', 0, (height - WATERMARK.fontSize) / 2, { width, align: 'center' })
      .restore();
  }
}

const PADDING = 8;
const SUBTOTAL_HEIGHT = 20;
const TOTAL_HEIGHT = 31;

const SELF_BILLING_NOTE =
  'Self-billing: issued by the customer on behalf of the supplier. Expenses are reimbursed at the amount of their receipts.';

function drawInvoiceTotals(document: PdfDocument, invoice: Invoice): void {
  const { currency } = invoice;
  const { x, width } = getColumnBox(1, 2);

  function drawAmountRow(label: string, amountCents: number, y: number, style: TextRun['style']) {
    const box = { x: x + PADDING, y, width: width - 2 * PADDING };
    const amount = formatAmount(amountCents, currency);
    drawText(document, [{ text: label, style }], box);
    drawText(document, [{ text: amount, style }], { ...box, align: 'right' });
  }

  drawHeading(document, 'Summary', 2 * SUBTOTAL_HEIGHT + TOTAL_HEIGHT);
  const top = document.y;
  const totalTop = top + 2 * SUBTOTAL_HEIGHT;

  const noteBox = { ...getColumnBox(0, 2), y: top };
  drawText(document, [{ text: SELF_BILLING_NOTE, style: 'caption' }], noteBox);
  drawAmountRow('Missions', invoice.feesTotalCents, top, 'body');
  drawAmountRow('Expenses', invoice.expensesTotalCents, top + SUBTOTAL_HEIGHT, 'body');
  document.roundedRect(x, totalTop, width, TOTAL_HEIGHT, 4).fill(BRAND_COLORS.accentSurface);
  drawAmountRow(`Total (${currency})`, invoice.totalCents, totalTop + PADDING, 'heading');
}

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
function drawInvoiceSummary(document: PdfDocument, invoice: Invoice): void {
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

/** Leaves out whether the invoice is paid, because an issued PDF never changes. */
export function renderInvoicePdf(invoice: Invoice): Promise<Buffer> {
  const isDraft = invoice.status === 'draft';
  const title = isDraft ? 'Draft invoice' : `Invoice ${invoice.invoiceNumber}`;

  return renderPdf({ title, footer: `${title} · ${invoice.company.name}` }, (document) => {
    drawHeader(
      document,
      invoice.company.name,
      title,
      isDraft ? 'Not valid for payment' : 'Vehicle transfer services',
    );
    drawInvoiceSummary(document, invoice);
    drawInvoiceLines(document, invoice);
    drawInvoiceTotals(document, invoice);
    if (isDraft) drawDraftWatermarks(document);
  });
}
