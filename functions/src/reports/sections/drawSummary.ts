import {
  getVehicleName,
  INSPECTION_KIND_LABELS,
  MISSION_STATUS_LABELS,
  formatCount,
  type InspectionKind,
} from '@/domain';
import { BRAND_COLORS, type BrandColor } from '@/functions/src/common/brand';
import { formatDateTime } from '@/functions/src/common/formatDateTime';
import { CONTENT_LEFT, CONTENT_WIDTH, type PdfDocument } from '@/functions/src/pdf/pageLayout';
import { drawColumns, drawParagraph, drawText, type TextRun } from '@/functions/src/pdf/pdfText';
import type { ConditionReport } from '../conditionReport';

const BLOCK_GAP = 12;
const BANNER = { height: 28, paddingX: 12, paddingTop: 8.5 };

function getVerdict({ inspections, damages }: ConditionReport): {
  text: string;
  color: BrandColor;
} {
  if (!inspections.arrival) return { text: 'Not yet inspected at arrival', color: 'accent' };
  const newCount = damages.filter((damage) => damage.isNew).length;
  if (newCount === 0) return { text: 'No new damage recorded at arrival', color: 'success' };
  return {
    text: `New damage recorded at arrival: ${formatCount(newCount, 'item')}`,
    color: 'danger',
  };
}

function drawVerdict(document: PdfDocument, report: ConditionReport): void {
  const { y } = document;
  const verdict = getVerdict(report);
  const { status } = report.mission;
  const stage = `${status === 'completed' ? 'Final' : 'Interim'} report · ${MISSION_STATUS_LABELS[status]}`;
  const box = {
    x: CONTENT_LEFT + BANNER.paddingX,
    y: y + BANNER.paddingTop,
    width: CONTENT_WIDTH - 2 * BANNER.paddingX,
  };

  document.save().fillOpacity(0.09).roundedRect(CONTENT_LEFT, y, CONTENT_WIDTH, BANNER.height, 6);
  document.fill(BRAND_COLORS[verdict.color]).restore();
  drawText(document, [{ ...verdict, style: 'strong' }], box);
  drawText(document, [{ text: stage, style: 'body' }], { ...box, align: 'right' });
  document.y = y + BANNER.height;
}

function getBlock(label: string, value: string, caption: string | null): TextRun[] {
  return [
    { text: label.toUpperCase(), style: 'label' },
    { text: value, style: 'strong' },
    { text: caption ?? '', style: 'caption' },
  ];
}

function getInspectionBlock(report: ConditionReport, kind: InspectionKind): TextRun[] {
  const { address } = kind === 'departure' ? report.mission.pickup : report.mission.drop;
  const inspection = report.inspections[kind];
  const caption = inspection?.completedAt
    ? `Inspected ${formatDateTime(inspection.completedAt, report.timeZone)} by ${inspection.inspectorName}`
    : null;
  return getBlock(INSPECTION_KIND_LABELS[kind], address, caption);
}

export function drawSummary(document: PdfDocument, report: ConditionReport): void {
  const { vehicle, clientOrgName, clientReference, logisticsOrgName, dispatchPhone } =
    report.mission;
  const vehicleFacts = [vehicle.color, vehicle.vin && `VIN ${vehicle.vin}`].filter(Boolean);

  drawParagraph(document, {
    text: `${getVehicleName(vehicle)} · ${vehicle.plate}`,
    style: 'title',
  });
  drawParagraph(document, { text: vehicleFacts.join(' · '), style: 'body', color: 'textMuted' });
  document.y += BLOCK_GAP / 2;
  drawVerdict(document, report);
  document.y += BLOCK_GAP * 1.5;
  drawColumns(document, [
    getBlock('Client', clientOrgName, clientReference && `Reference ${clientReference}`),
    getBlock('Carrier', logisticsOrgName, dispatchPhone),
  ]);
  document.y += BLOCK_GAP;
  drawColumns(document, [
    getInspectionBlock(report, 'departure'),
    getInspectionBlock(report, 'arrival'),
  ]);
}
