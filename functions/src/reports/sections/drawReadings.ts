import {
  formatDistance,
  STATEMENT_LOCALE,
  type ConditionReading,
  type ConditionStatement,
  type InspectionKind,
} from '@/domain';
import { drawTable, type TableCell, type TableColumn } from '@/functions/src/pdf/drawTable';
import type { PdfDocument } from '@/functions/src/pdf/pageLayout';
import { drawHeading } from '@/functions/src/pdf/pdfText';
import type { ConditionReport } from '../conditionReport';
import { SEVERITY_COLORS } from './drawSummary';
import { drawNote } from './reportText';

const NOT_RECORDED = '–';

const COLUMNS: TableColumn[] = [
  { title: 'Item', widthFraction: 0.22 },
  { title: 'Departure', widthFraction: 0.28, align: 'right' },
  { title: 'Arrival', widthFraction: 0.28, align: 'right' },
  { title: 'Change', widthFraction: 0.22, align: 'right' },
];

function getValueCell(
  statement: ConditionStatement,
  reading: ConditionReading,
  kind: InspectionKind,
): TableCell {
  const text = reading[`${kind}Text`] ?? NOT_RECORDED;
  const { odometerKm, enteredOdometerKm = null } = statement[kind] ?? {};
  if (
    reading.item !== 'odometer' ||
    enteredOdometerKm === null ||
    enteredOdometerKm === odometerKm
  ) {
    return text;
  }
  const enteredText = formatDistance(enteredOdometerKm, statement.odometerUnit, STATEMENT_LOCALE);
  return [
    { text, style: 'body' },
    { text: `Corrected from ${enteredText}`, style: 'caption', color: 'warning' },
  ];
}

function getChangeCell({
  changeText,
  departureText,
  arrivalText,
  finding,
}: ConditionReading): TableCell {
  if (changeText === null) return departureText && arrivalText ? 'None' : NOT_RECORDED;
  const color = finding ? SEVERITY_COLORS[finding.severity] : undefined;
  return [{ text: changeText, style: 'strong', color }];
}

export function drawReadings(document: PdfDocument, { statement }: ConditionReport): void {
  const rows = statement.readings.map((reading) => [
    reading.label,
    getValueCell(statement, reading, 'departure'),
    getValueCell(statement, reading, 'arrival'),
    getChangeCell(reading),
  ]);
  drawHeading(document, 'Readings');
  drawTable(document, COLUMNS, rows);
  for (const { label, text } of statement.notes) drawNote(document, label.toUpperCase(), text);
}
