import {
  getLineDescription,
  getLineSections,
  getLineTitle,
  isMissionLine,
  type Invoice,
  type InvoiceLine,
} from '@/domain';
import { BRAND_COLORS } from '@/functions/src/common/brand';
import { drawTable, type TableCell, type TableColumn } from '@/functions/src/pdf/drawTable';
import { getColumnBox, reserveSpace, type PdfDocument } from '@/functions/src/pdf/pageLayout';
import { drawHeading, drawText, type TextRun } from '@/functions/src/pdf/pdfText';
import type { ReportImages } from '@/functions/src/reports/loadReportImages';
import { formatAmount, formatCalendarDate } from '../invoiceFormats';

const MISSION_COLUMNS: readonly TableColumn[] = [
  { title: 'Date', widthFraction: 0.16 },
  { title: 'Reference', widthFraction: 0.14 },
  { title: 'Description', widthFraction: 0.35 },
  { title: 'Plate', widthFraction: 0.17 },
  { title: 'Amount', widthFraction: 0.18, align: 'right' },
];

const MANUAL_COLUMNS: readonly TableColumn[] = [
  { title: 'Date', widthFraction: 0.16 },
  { title: 'Description', widthFraction: 0.66 },
  { title: 'Amount', widthFraction: 0.18, align: 'right' },
];

function listNotes(line: InvoiceLine, { kind, currency, vatRatePercent }: Invoice): string[] {
  if (line.kind === 'manual') return !line.isTaxable && vatRatePercent > 0 ? ['No VAT'] : [];

  const notes: string[] = [];
  if (kind === 'client' && line.clientReference) notes.push(`Order ${line.clientReference}`);
  if (line.kind === 'expense' && line.isReceiptMissing) notes.push('No receipt');
  if (line.correction) {
    const originalAmount = formatAmount(line.correction.originalAmountCents, currency);
    notes.push(`Corrected from ${originalAmount}: ${line.correction.reason}`);
  }
  return notes;
}

function getRow(line: InvoiceLine, invoice: Invoice): TableCell[] {
  const description: TextRun[] = [
    { text: getLineDescription(line), style: 'body' },
    { text: listNotes(line, invoice).join(' · '), style: 'caption' },
  ];
  const date = formatCalendarDate(line.date);
  const amount = formatAmount(line.amountCents, invoice.currency);
  return isMissionLine(line)
    ? [date, line.missionReference, description, line.plate, amount]
    : [date, description, amount];
}

export function drawInvoiceLines(document: PdfDocument, invoice: Invoice): void {
  for (const { title, lines } of getLineSections(invoice.lines, invoice.kind)) {
    drawHeading(document, title);
    drawTable(
      document,
      lines.some(isMissionLine) ? MISSION_COLUMNS : MANUAL_COLUMNS,
      lines.map((line) => getRow(line, invoice)),
    );
  }
}

const RECEIPT_COLUMN_COUNT = 3;
const RECEIPT_FRAME_HEIGHT = 190;
const RECEIPT_ROW_HEIGHT = RECEIPT_FRAME_HEIGHT + 40;

/** Draws the receipt of each expense line that has one in `images`. */
export function drawReceipts(document: PdfDocument, invoice: Invoice, images: ReportImages): void {
  const receipts = invoice.lines.flatMap((line) => {
    if (line.kind !== 'expense') return [];
    const image = images.get(line.receiptPhotoId);
    return image ? { line, image } : [];
  });
  if (receipts.length === 0) return;

  drawHeading(document, 'Receipts', RECEIPT_ROW_HEIGHT);
  for (let startIndex = 0; startIndex < receipts.length; startIndex += RECEIPT_COLUMN_COUNT) {
    reserveSpace(document, RECEIPT_ROW_HEIGHT);
    const { y } = document;
    receipts
      .slice(startIndex, startIndex + RECEIPT_COLUMN_COUNT)
      .forEach(({ line, image }, columnIndex) => {
        const { x, width } = getColumnBox(columnIndex, RECEIPT_COLUMN_COUNT);
        const amount = formatAmount(line.amountCents, invoice.currency);
        const caption: TextRun[] = [
          { text: `${getLineTitle(line)} · ${amount}`, style: 'strong' },
          { text: `${line.missionReference} · ${formatCalendarDate(line.date)}`, style: 'caption' },
        ];
        document.roundedRect(x, y, width, RECEIPT_FRAME_HEIGHT, 6).fill(BRAND_COLORS.surface);
        document.image(image, x, y, {
          fit: [width, RECEIPT_FRAME_HEIGHT],
          align: 'center',
          valign: 'center',
        });
        drawText(document, caption, { x, y: y + RECEIPT_FRAME_HEIGHT + 6, width });
      });
    document.y = y + RECEIPT_ROW_HEIGHT;
  }
}
