import type { Photo } from '@/domain';
import { BRAND_COLORS } from '@/functions/src/common/brand';
import { getColumnBox, reserveSpace, type PdfDocument } from '@/functions/src/pdf/pageLayout';
import { drawHeading, drawText, type TextRun } from '@/functions/src/pdf/pdfText';
import type { PhotoSlot } from '../conditionReport';
import type { ReportImages } from '../loadReportImages';
import { getClockWarning } from './reportText';

const COLUMN_COUNT = 2;
const FRAME_HEIGHT = (getColumnBox(0, COLUMN_COUNT).width * 3) / 4;
const CAPTION = { gap: 6, height: 42 };

const PHOTO_ROW_HEIGHT = FRAME_HEIGHT + CAPTION.gap + CAPTION.height;

export function describeMissingFile(photo: Photo | undefined): string {
  if (!photo) return 'No photo';
  return photo.uploadState === 'failed' ? 'Never uploaded: marked as failed' : 'Not uploaded yet';
}

function getCaption({ label, time, positionText }: PhotoSlot): TextRun[] {
  return [
    { text: label, style: 'strong' },
    { text: [time?.text, positionText].filter(Boolean).join(' · '), style: 'caption' },
    ...getClockWarning(time),
  ];
}

/** Draws `slots` under `heading`, two to a row. A photo is fitted into its frame, never cropped. */
export function drawPhotoGrid(
  document: PdfDocument,
  heading: string,
  slots: readonly PhotoSlot[],
  images: ReportImages,
): void {
  if (slots.length > 0) drawHeading(document, heading, PHOTO_ROW_HEIGHT);
  for (let startIndex = 0; startIndex < slots.length; startIndex += COLUMN_COUNT) {
    reserveSpace(document, PHOTO_ROW_HEIGHT);
    const { y } = document;
    slots.slice(startIndex, startIndex + COLUMN_COUNT).forEach((slot, columnIndex) => {
      const { x, width } = getColumnBox(columnIndex, COLUMN_COUNT);
      const image = slot.photo && images.get(slot.photo.id);

      document.save().roundedRect(x, y, width, FRAME_HEIGHT, 6).clip();
      document.rect(x, y, width, FRAME_HEIGHT).fill(BRAND_COLORS.surface);
      if (image) {
        document.image(image, x, y, {
          fit: [width, FRAME_HEIGHT],
          align: 'center',
          valign: 'center',
        });
      } else {
        const notice: TextRun = {
          text: describeMissingFile(slot.photo),
          style: 'body',
          color: 'textMuted',
        };
        drawText(document, [notice], { x, y: y + FRAME_HEIGHT / 2 - 6, width, align: 'center' });
      }
      document.restore();
      drawText(document, getCaption(slot), {
        x,
        y: y + FRAME_HEIGHT + CAPTION.gap,
        width,
      });
    });
    document.y = y + PHOTO_ROW_HEIGHT;
  }
}
