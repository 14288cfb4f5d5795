import { MINUTE_MS, type MissionHistoryEntry } from '@/domain';
import { formatDateTime } from '@/functions/src/common/formatDateTime';
import { drawTable, type TableCell, type TableColumn } from '@/functions/src/pdf/drawTable';
import type { PdfDocument } from '@/functions/src/pdf/pageLayout';
import { drawHeading } from '@/functions/src/pdf/pdfText';
import type { ConditionReport } from '../conditionReport';

const COLUMNS: TableColumn[] = [
  { title: 'Time', widthFraction: 0.3 },
  { title: 'Event', widthFraction: 0.5 },
  { title: 'By', widthFraction: 0.2 },
];

const MAX_TIME_DIFFERENCE_MS = 10 * MINUTE_MS;

/** A phone's clock can be wrong, so the server's time is printed wherever the two disagree. */
function getTimeCell({ occurredAt, recordedAt }: MissionHistoryEntry, timeZone: string): TableCell {
  const text = formatDateTime(occurredAt, timeZone);
  if (Math.abs(recordedAt - occurredAt) <= MAX_TIME_DIFFERENCE_MS) return text;
  return [
    { text, style: 'body' },
    { text: `Received ${formatDateTime(recordedAt, timeZone)}`, style: 'caption' },
  ];
}

export function drawTimeline(document: PdfDocument, { history, timeZone }: ConditionReport): void {
  const rows = history.map((entry): TableCell[] => [
    getTimeCell(entry, timeZone),
    [
      { text: entry.title, style: 'body' },
      { text: entry.reason ?? '', style: 'caption' },
    ],
    entry.actorName,
  ]);
  drawHeading(document, 'Timeline');
  drawTable(document, COLUMNS, rows);
}
