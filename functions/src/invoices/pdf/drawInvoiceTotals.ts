import {
  formatIban,
  getLineSections,
  getVatSummaryRows,
  REVERSE_CHARGE_MENTION,
  sumLineCents,
  type Invoice,
  type SummaryRow,
} from '@/domain';
import { BRAND_COLORS } from '@/functions/src/common/brand';
import { getColumnBox, type PdfDocument } from '@/functions/src/pdf/pageLayout';
import { drawHeading, drawParagraph, drawText, type TextRun } from '@/functions/src/pdf/pdfText';
import { formatAmount, formatCalendarDate } from '../invoiceFormats';

const PADDING = 8;
const SUBTOTAL_HEIGHT = 20;
const TOTAL_HEIGHT = 31;
const MENTION_GAP = 16;

const SELF_BILLING_MENTION =
  'Self-billing: issued by the customer on behalf of the supplier. Expenses are reimbursed without added VAT.';

function getPaymentRuns(invoice: Invoice): TextRun[] {
  if (invoice.credit) {
    return [
      { text: `Credits invoice ${invoice.credit.invoiceNumber}`, style: 'strong' },
      { text: invoice.credit.reason, style: 'body' },
    ];
  }
  if (invoice.kind === 'driver') return [];

  const { dueDate, iban, invoiceNumber, paymentTermDays } = invoice;
  const terms = dueDate ? `by ${formatCalendarDate(dueDate)}` : `within ${paymentTermDays} days`;
  const details = [
    iban && `IBAN ${formatIban(iban)}`,
    invoiceNumber && `Reference ${invoiceNumber}`,
  ];
  return [
    { text: `Please pay ${terms}`, style: 'strong' },
    { text: details.filter(Boolean).join('\n'), style: 'body' },
  ];
}

function listMentions(invoice: Invoice): string[] {
  const mentions = [
    invoice.isReverseCharge ? REVERSE_CHARGE_MENTION : null,
    invoice.kind === 'driver' ? SELF_BILLING_MENTION : invoice.legalMentions,
  ];
  return mentions.filter((mention) => mention !== null);
}

/** Draws how to pay beside the subtotals and the total, and the legal mentions below both. */
export function drawInvoiceTotals(document: PdfDocument, invoice: Invoice): void {
  const { currency, totalCents } = invoice;
  const { x, width } = getColumnBox(1, 2);
  const sectionRows = getLineSections(invoice.lines, invoice.kind).map(({ title, lines }) => ({
    label: title,
    amountCents: sumLineCents(lines),
  }));
  const vatRows = getVatSummaryRows(invoice, (amountCents) => formatAmount(amountCents, currency));
  const rows = sectionRows.length > 1 ? [...sectionRows, ...vatRows] : vatRows;

  function drawRow({ label, amountCents }: SummaryRow, y: number, style: TextRun['style']) {
    const box = { x: x + PADDING, y, width: width - 2 * PADDING };
    const amount = formatAmount(amountCents, currency);
    drawText(document, [{ text: label, style }], box);
    drawText(document, [{ text: amount, style }], { ...box, align: 'right' });
  }

  drawHeading(document, 'Summary', rows.length * SUBTOTAL_HEIGHT + TOTAL_HEIGHT);
  const top = document.y;
  drawText(document, getPaymentRuns(invoice), { ...getColumnBox(0, 2), y: top });
  const paymentBottom = document.y;

  const totalTop = top + rows.length * SUBTOTAL_HEIGHT;
  rows.forEach((row, index) => drawRow(row, top + index * SUBTOTAL_HEIGHT, 'body'));
  document.roundedRect(x, totalTop, width, TOTAL_HEIGHT, 4).fill(BRAND_COLORS.accentSurface);
  drawRow({ label: `Total (${currency})`, amountCents: totalCents }, totalTop + PADDING, 'heading');

  document.y = Math.max(paymentBottom, totalTop + TOTAL_HEIGHT) + MENTION_GAP;
  for (const text of listMentions(invoice)) drawParagraph(document, { text, style: 'caption' });
}
