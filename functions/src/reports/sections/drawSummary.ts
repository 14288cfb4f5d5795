import {
  CLOSURE_OUTCOME_LABELS,
  getFullAddress,
  getInspectionStop,
  getPlateLabel,
  getStatementSeverity,
  getVehicleName,
  hasStatus,
  INSPECTION_KIND_LABELS,
  MISSION_STATUS_LABELS,
  type ConditionFinding,
  type InspectionKind,
} from '@/domain';
import { BRAND_COLORS, type BrandColor } from '@/functions/src/common/brand';
import { CONTENT_LEFT, CONTENT_WIDTH, type PdfDocument } from '@/functions/src/pdf/pageLayout';
import {
  drawColumns,
  drawParagraph,
  drawText,
  measureText,
  type TextRun,
} from '@/functions/src/pdf/pdfText';
import type { ConditionReport } from '../conditionReport';
import { getClockWarning } from './reportText';

const BLOCK_GAP = 12;
const BANNER_PADDING = { x: 12, top: 8.5, bottom: 6 };

export const SEVERITY_COLORS: Record<ConditionFinding['severity'], BrandColor> = {
  loss: 'danger',
  remark: 'warning',
};

function drawBanner(document: PdfDocument, color: BrandColor, title: string, details = ''): void {
  const { y } = document;
  const runs: TextRun[] = [
    { text: title, style: 'strong', color },
    { text: details, style: 'body' },
  ];
  const box = { x: CONTENT_LEFT + BANNER_PADDING.x, width: CONTENT_WIDTH - 2 * BANNER_PADDING.x };
  const height =
    BANNER_PADDING.top + measureText(document, runs, box.width) + BANNER_PADDING.bottom;

  document.save().fillOpacity(0.09).roundedRect(CONTENT_LEFT, y, CONTENT_WIDTH, height, 6);
  document.fill(BRAND_COLORS[color]).restore();
  drawText(document, runs, { ...box, y: y + BANNER_PADDING.top });
  document.y = y + height + BLOCK_GAP / 2;
}

/** The banner is green only if the vehicle was inspected at arrival and the statement has no finding. */
function drawVerdict(document: PdfDocument, { statement }: ConditionReport): void {
  const severity = getStatementSeverity(statement);
  const findingsText = statement.findings.map(({ text }) => text).join(' · ');
  if (!statement.arrival) {
    drawBanner(document, severity ? 'warning' : 'accent', 'No arrival inspection', findingsText);
  } else if (severity) drawBanner(document, SEVERITY_COLORS[severity], findingsText);
  else drawBanner(document, 'success', 'No new damage recorded at arrival');
}

function drawClosure(document: PdfDocument, { mission: { closure }, audience }: ConditionReport) {
  if (!closure) return;
  const title = `Transfer ended: ${CLOSURE_OUTCOME_LABELS[closure.outcome].toLowerCase()}`;
  const details = [
    `The vehicle is at ${getFullAddress(closure.place)}.`,
    audience === 'member' ? closure.reason : '',
  ];
  drawBanner(document, 'warning', title, details.join('\n').trim());
}

function getBlock(label: string, value: string, caption: string | null): TextRun[] {
  return [
    { text: label.toUpperCase(), style: 'label' },
    { text: value, style: 'strong' },
    { text: caption ?? '', style: 'caption' },
  ];
}

function getInspectionBlock(report: ConditionReport, kind: InspectionKind): TextRun[] {
  const stop = getInspectionStop(report.mission, kind);
  const time = report.inspectionTimes[kind];
  const caption = time && `Inspected ${time.text} by ${report.statement[kind]?.inspectorName}`;
  return [
    ...getBlock(INSPECTION_KIND_LABELS[kind], getFullAddress(stop), caption),
    ...getClockWarning(time),
  ];
}

export function drawSummary(document: PdfDocument, report: ConditionReport): void {
  const { mission } = report;
  const { vehicle, clientOrgName, clientReference, logisticsOrgName, dispatchPhone } = mission;
  const isFinal = hasStatus(mission, ['completed', 'closed']);
  const facts = [
    vehicle.color,
    vehicle.vin && `VIN ${vehicle.vin}`,
    `${isFinal ? 'Final' : 'Interim'} report`,
    MISSION_STATUS_LABELS[mission.status],
  ];

  drawParagraph(document, {
    text: `${getVehicleName(vehicle)} · ${getPlateLabel(vehicle)}`,
    style: 'title',
  });
  drawParagraph(document, {
    text: facts.filter(Boolean).join(' · '),
    style: 'body',
    color: 'textMuted',
  });
  document.y += BLOCK_GAP / 2;
  drawClosure(document, report);
  drawVerdict(document, report);
  document.y += BLOCK_GAP;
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
