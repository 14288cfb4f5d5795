import { SIGNATURE_VIEW_BOX, type SignatureRole } from '@/domain';
import { BRAND_COLORS } from '@/functions/src/common/brand';
import { formatDateTime } from '@/functions/src/common/formatDateTime';
import { getColumnBox, type PdfDocument } from '@/functions/src/pdf/pageLayout';
import { drawColumns, drawHeading, type TextRun } from '@/functions/src/pdf/pdfText';
import type { ConditionReport } from '../conditionReport';
import { drawNote } from './drawNote';

const ROLES: readonly SignatureRole[] = ['driver', 'recipient'];
const FRAME_HEIGHT = 90;
const CAPTION = { gap: 8, height: 44 };
const SCALE = FRAME_HEIGHT / SIGNATURE_VIEW_BOX.height;

/** Matches whole commands only, because pdfkit throws on a malformed one. */
const STROKE_COMMAND = /[ML] ?\d{1,4}(\.\d+)? \d{1,4}(\.\d+)?/g;

function drawFrame(document: PdfDocument, columnIndex: number, strokesSvg = ''): void {
  const { x, width } = getColumnBox(columnIndex, ROLES.length);
  const { y } = document;
  const path = strokesSvg.match(STROKE_COMMAND)?.join('');
  document.lineWidth(0.75).roundedRect(x, y, width, FRAME_HEIGHT, 6).stroke(BRAND_COLORS.border);
  if (!path) return;

  document.save().rect(x, y, width, FRAME_HEIGHT).clip();
  document.translate(x + (width - SIGNATURE_VIEW_BOX.width * SCALE) / 2, y).scale(SCALE);
  document.lineWidth(4).lineCap('round').lineJoin('round');
  document.path(path).stroke(BRAND_COLORS.text).restore();
}

function getCaption(report: ConditionReport, role: SignatureRole): TextRun[] {
  const label: TextRun = { text: role.toUpperCase(), style: 'label' };
  const signature = report.signatures[role];
  if (!signature) return [label, { text: 'Not signed yet', style: 'body' }];

  const isRemote = !report.mission.driverIds.includes(signature.ownerId);
  const time = formatDateTime(signature.signedAt, report.timeZone);
  return [
    label,
    { text: signature.signerName, style: 'strong' },
    { text: `${isRemote ? 'Signed remotely' : 'Signed'} ${time}`, style: 'caption' },
  ];
}

export function drawSignatures(document: PdfDocument, report: ConditionReport): void {
  const { signatures } = report;
  drawHeading(document, 'Signatures', FRAME_HEIGHT + CAPTION.gap + CAPTION.height);
  ROLES.forEach((role, index) => drawFrame(document, index, signatures[role]?.strokesSvg));
  document.y += FRAME_HEIGHT + CAPTION.gap;
  drawColumns(
    document,
    ROLES.map((role) => getCaption(report, role)),
  );
  for (const role of ROLES) drawNote(document, `${role}’s remarks`, signatures[role]?.remarks);
  for (const { signerName, remarks } of report.otherSignatures) {
    drawNote(document, `Remarks of ${signerName}, who also signed`, remarks);
  }
}
