import { SIGNATURE_ROLE_LABELS, SIGNATURE_VIEW_BOX, UNSIGNED_REASON_LABELS } from '@/domain';
import { BRAND_COLORS } from '@/functions/src/common/brand';
import {
  CONTENT_LEFT,
  CONTENT_WIDTH,
  reserveSpace,
  type PdfDocument,
} from '@/functions/src/pdf/pageLayout';
import { drawHeading, drawText, measureText, type TextRun } from '@/functions/src/pdf/pdfText';
import type { ConditionReport } from '../conditionReport';
import { drawNote, getClockWarning } from './reportText';

type ReportSignature = ConditionReport['signatures'][number];

const FRAME = { width: 150, height: 75 };
const SCALE = FRAME.height / SIGNATURE_VIEW_BOX.height;
const GAP = 14;
const CAPTION_BOX = {
  x: CONTENT_LEFT + FRAME.width + GAP,
  width: CONTENT_WIDTH - FRAME.width - GAP,
};

/** Matches whole commands only, because pdfkit throws on a malformed one. */
const STROKE_COMMAND = /[ML] ?\d{1,4}(\.\d+)? \d{1,4}(\.\d+)?/g;

function drawFrame(document: PdfDocument, y: number, strokesSvg: string): void {
  const path = strokesSvg.match(STROKE_COMMAND)?.join('');
  document.lineWidth(0.75).roundedRect(CONTENT_LEFT, y, FRAME.width, FRAME.height, 6);
  document.stroke(BRAND_COLORS.border);
  if (!path) return;

  document.save().rect(CONTENT_LEFT, y, FRAME.width, FRAME.height).clip();
  document.translate(CONTENT_LEFT, y).scale(SCALE);
  document.lineWidth(4).lineCap('round').lineJoin('round');
  document.path(path).stroke(BRAND_COLORS.text).restore();
}

function drawSignatureRow(document: PdfDocument, strokesSvg: string, caption: TextRun[]): void {
  const height = Math.max(FRAME.height, measureText(document, caption, CAPTION_BOX.width));
  reserveSpace(document, height);
  const { y } = document;
  drawFrame(document, y, strokesSvg);
  drawText(document, caption, { ...CAPTION_BOX, y });
  document.y = y + height;
}

function getCaption({
  label,
  signerName,
  unsignedReason,
  time,
  sentence,
}: ReportSignature): TextRun[] {
  return [
    { text: label, style: 'label' },
    unsignedReason
      ? { text: UNSIGNED_REASON_LABELS[unsignedReason], style: 'strong', color: 'warning' }
      : { text: signerName, style: 'strong' },
    { text: time.text, style: 'caption' },
    ...getClockWarning(time),
    { text: sentence, style: 'caption', color: 'text' },
  ];
}

export function drawSignatures(document: PdfDocument, report: ConditionReport): void {
  drawHeading(document, 'Signatures', FRAME.height);
  for (const signature of report.signatures) {
    drawSignatureRow(document, signature.strokesSvg, getCaption(signature));
    drawNote(document, 'REMARKS', signature.remarks);
    drawNote(document, 'AS RECORDED AT THE TIME OF SIGNING', signature.changedLines.join('\n'));
    document.y += GAP;
  }
  for (const role of report.missingRoles) {
    reserveSpace(document, 2 * GAP);
    const caption: TextRun[] = [
      { text: SIGNATURE_ROLE_LABELS[role], style: 'label' },
      { text: 'Not signed', style: 'body' },
    ];
    drawText(document, caption, { x: CONTENT_LEFT, y: document.y, width: CONTENT_WIDTH });
    document.y += GAP / 2;
  }
}
