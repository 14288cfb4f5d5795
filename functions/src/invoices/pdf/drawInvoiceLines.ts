import { getLineTitle, type Invoice, type InvoiceLine } from '@/domain';
import { drawTable, type TableCell, type TableColumn } from '@/functions/src/pdf/drawTable';
import type { PdfDocument } from '@/functions/src/pdf/pageLayout';
import { drawHeading } from '@/functions/src/pdf/pdfText';
import { formatAmount, formatCalendarDate } from './invoiceFormats';

const SECTIONS = [
  { kind: 'fee', heading: 'Missions' },
  { kind: 'expense', heading: 'Expenses' },
] as const;

const COLUMNS: readonly TableColumn[] = [
  { title: 'Date', widthFraction: 0.16 },
  { title: 'Mission', widthFraction: 0.13 },
  { title: 'Description', widthFraction: 0.36 },
  { title: 'Plate', widthFraction: 0.16 },
  { title: 'Amount', widthFraction: 0.19, align: 'right' },
];

function getDescription(line: InvoiceLine, currency: string): TableCell {
  if (line.kind === 'expense') return `${getLineTitle(line)} · ${line.routeName}`;
  if (!line.correction) return line.routeName;

  const originalAmount = formatAmount(line.correction.originalAmountCents, currency);
  return [
    { text: line.routeName, style: 'body' },
    { text: `Corrected from ${originalAmount}: ${line.correction.reason}`, style: 'caption' },
  ];
}

export function drawInvoiceLines(document: PdfDocument, { lines, currency }: Invoice): void {
  for (const { kind, heading } of SECTIONS) {
    const rows = lines
      .filter((line) => line.kind === kind)
      .map((line) => [
        formatCalendarDate(line.date),
        line.missionReference,
        getDescription(line, currency),
        line.plate,
        formatAmount(line.amountCents, currency),
      ]);
    if (rows.length === 0) continue;
    drawHeading(document, heading);
    drawTable(document, COLUMNS, rows);
  }
}
