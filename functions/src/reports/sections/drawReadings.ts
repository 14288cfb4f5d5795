import { getEnergyLevelLabel, type InspectionDetails } from '@/domain';
import { DOCUMENT_LOCALE } from '@/functions/src/common/formatDateTime';
import { drawTable, type TableCell, type TableColumn } from '@/functions/src/pdf/drawTable';
import type { PdfDocument } from '@/functions/src/pdf/pageLayout';
import { drawHeading } from '@/functions/src/pdf/pdfText';
import type { ConditionReport } from '../conditionReport';
import { drawNote } from './drawNote';

type Reading<Value> = Value | null | undefined;

const NOT_RECORDED = '–';

const COLUMNS: TableColumn[] = [
  { title: 'Item', widthFraction: 0.22 },
  { title: 'Departure', widthFraction: 0.28, align: 'right' },
  { title: 'Arrival', widthFraction: 0.28, align: 'right' },
  { title: 'Change', widthFraction: 0.22, align: 'right' },
];

function formatQuantity(value: Reading<number>, unit: string): string {
  return typeof value === 'number' ? value.toLocaleString(DOCUMENT_LOCALE) + unit : NOT_RECORDED;
}

function formatChange(
  departure: Reading<number>,
  arrival: Reading<number>,
  unit: string,
): TableCell {
  if (typeof departure !== 'number' || typeof arrival !== 'number') return NOT_RECORDED;
  if (arrival === departure) return 'None';
  const change = (arrival - departure).toLocaleString(DOCUMENT_LOCALE, { signDisplay: 'always' });
  return [{ text: change + unit, style: 'strong' }];
}

function getQuantityCells(departure: Reading<number>, arrival: Reading<number>, unit = '') {
  const values = [departure, arrival].map((value) => formatQuantity(value, unit));
  return [...values, formatChange(departure, arrival, unit)];
}

function formatPresence(isPresent: Reading<boolean>): string {
  if (typeof isPresent !== 'boolean') return NOT_RECORDED;
  return isPresent ? 'Present' : 'Absent';
}

function getPresenceCells(departure: Reading<boolean>, arrival: Reading<boolean>): TableCell[] {
  const values = [departure, arrival].map(formatPresence);
  if (values.includes(NOT_RECORDED)) return [...values, NOT_RECORDED];
  if (departure === arrival) return [...values, 'None'];
  return [...values, arrival ? 'Added' : [{ text: 'Missing', style: 'strong', color: 'danger' }]];
}

function getOdometerCell(inspection: InspectionDetails | null): TableCell {
  const text = formatQuantity(inspection?.odometerKm, ' km');
  if (inspection?.odometerKm === inspection?.enteredOdometerKm) return text;
  const correction = `Corrected from ${formatQuantity(inspection?.enteredOdometerKm, ' km')}`;
  return [
    { text, style: 'body' },
    { text: correction, style: 'caption', color: 'warning' },
  ];
}

export function drawReadings(document: PdfDocument, report: ConditionReport): void {
  const { departure, arrival } = report.inspections;
  const odometerChange = formatChange(departure?.odometerKm, arrival?.odometerKm, ' km');
  const energyLabel = getEnergyLevelLabel(report.mission.vehicle);
  const rows = [
    ['Odometer', getOdometerCell(departure), getOdometerCell(arrival), odometerChange],
    [energyLabel, ...getQuantityCells(departure?.fuelPercent, arrival?.fuelPercent, '%')],
    ['Keys', ...getQuantityCells(departure?.keyCount, arrival?.keyCount)],
    ['Papers', ...getPresenceCells(departure?.hasPapers, arrival?.hasPapers)],
    ['Charging cable', ...getPresenceCells(departure?.hasChargingCable, arrival?.hasChargingCable)],
  ];
  const recordedRows = rows.filter(([, ...cells]) => cells.some((cell) => cell !== NOT_RECORDED));

  drawHeading(document, 'Readings');
  drawTable(document, COLUMNS, recordedRows);
  drawNote(document, 'Notes at departure', departure?.notes);
  drawNote(document, 'Notes at arrival', arrival?.notes);
}
