import { drawTable, type TableCell, type TableColumn } from '@/functions/src/pdf/drawTable';
import type { PdfDocument } from '@/functions/src/pdf/pageLayout';
import { drawHeading } from '@/functions/src/pdf/pdfText';
import type { ConditionReport } from '../conditionReport';
import { getClockWarning } from './reportText';

const COLUMNS: TableColumn[] = [
  { title: 'Time', widthFraction: 0.32 },
  { title: 'Event', widthFraction: 0.48 },
  { title: 'By', widthFraction: 0.2 },
];

export function drawTimeline(document: PdfDocument, { history }: ConditionReport): void {
  const rows = history.map(({ time, receivedText, title, reason, actorName }): TableCell[] => [
    [
      { text: time.text, style: 'body' },
      { text: receivedText ? `Received ${receivedText}` : '', style: 'caption' },
      ...getClockWarning(time),
    ],
    [
      { text: title, style: 'body' },
      { text: reason ?? '', style: 'caption' },
    ],
    actorName,
  ]);
  drawHeading(document, 'Timeline');
  drawTable(document, COLUMNS, rows);
}
