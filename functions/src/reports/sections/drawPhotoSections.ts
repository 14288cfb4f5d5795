import { formatDateTime } from '@/functions/src/common/formatDateTime';
import type { PdfDocument } from '@/functions/src/pdf/pageLayout';
import { drawHeading, drawParagraph } from '@/functions/src/pdf/pdfText';
import type { ConditionReport } from '../conditionReport';
import type { ReportImages } from '../loadReportImages';
import { drawPhotoGrid, PHOTO_ROW_HEIGHT } from './drawPhotoGrid';

const PROBLEM_TEXT = { height: 44, gap: 8 };

export function drawPhotoSections(
  document: PdfDocument,
  { damages, problems, angleSlots, timeZone }: ConditionReport,
  images: ReportImages,
): void {
  const context = { images, timeZone };

  if (damages.length > 0) {
    const closeUpSlots = damages.flatMap(({ slots }) => slots);
    drawHeading(document, 'Damage close-ups', PHOTO_ROW_HEIGHT);
    drawPhotoGrid(document, closeUpSlots, context);
  }

  for (const { label, actorName, occurredAt, reason, slots } of problems) {
    const origin = `Reported ${formatDateTime(occurredAt, timeZone)} by ${actorName}`;
    const photosHeight = slots.length > 0 ? PHOTO_ROW_HEIGHT : 0;
    drawHeading(document, `Problem: ${label.toLowerCase()}`, PROBLEM_TEXT.height + photosHeight);
    drawParagraph(document, { text: origin, style: 'caption' });
    drawParagraph(document, { text: reason, style: 'body' });
    document.y += PROBLEM_TEXT.gap;
    drawPhotoGrid(document, slots, context);
  }

  drawHeading(document, 'Departure and arrival photos', PHOTO_ROW_HEIGHT);
  drawPhotoGrid(document, angleSlots, context);
}
