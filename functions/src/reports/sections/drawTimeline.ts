import { formatDateTime } from '../../common/formatDateTime';
import { drawTable, type TableCell, type TableColumn } from '../../pdf/drawTable';
import type { PdfDocument } from '../../pdf/pageLayout';
import { drawHeading } from '../../pdf/pdfText';
import type { ConditionReport } from '../conditionReport';

const COLUMNS: TableColumn[] = [
  { title: 'Time', widthFraction: 0.26 },
  { title: 'Event', widthFraction: 0.54 },
  { title: 'By', widthFraction: 0.2 },
];

export function drawTimeline(document: PdfDocument, { history, timeZone }: ConditionReport): void {
  const rows = history.map((entry): TableCell[] => [
    formatDateTime(entry.occurredAt, timeZone),
    [
      { text: entry.title, style: 'body' },
      { text: entry.reason ?? '', style: 'caption' },
    ],
    entry.actorName,
  ]);
  drawHeading(document, 'Timeline');
  drawTable(document, COLUMNS, rows);
}
