import type { Invoice } from '../../../../domain';
import { BRAND_COLORS } from '../../common/brand';
import { getColumnBox, type PdfDocument } from '../../pdf/pageLayout';
import { drawHeading, drawText, type TextRun } from '../../pdf/pdfText';
import { formatAmount } from './invoiceFormats';

const PADDING = 8;
const SUBTOTAL_HEIGHT = 20;
const TOTAL_HEIGHT = 31;

const SELF_BILLING_NOTE =
  'Self-billing: issued by the customer on behalf of the supplier. Expenses are reimbursed at the amount of their receipts.';

export function drawInvoiceTotals(document: PdfDocument, invoice: Invoice): void {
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
