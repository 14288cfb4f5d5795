import { BRAND_COLORS } from '../common/brand';

export type PdfDocument = PDFKit.PDFDocument;

/** A4. All lengths are in points. */
export const PAGE_SIZE = { width: 595.28, height: 841.89 };
export const PAGE_MARGINS = { top: 44, right: 44, bottom: 60, left: 44 };

export const CONTENT_LEFT = PAGE_MARGINS.left;
export const CONTENT_WIDTH = PAGE_SIZE.width - PAGE_MARGINS.left - PAGE_MARGINS.right;
export const CONTENT_BOTTOM = PAGE_SIZE.height - PAGE_MARGINS.bottom;

const COLUMN_GAP = 20;

/** Returns the horizontal extent of one of `columnCount` equally wide columns. */
export function getColumnBox(columnIndex: number, columnCount: number) {
  const width = (CONTENT_WIDTH + COLUMN_GAP) / columnCount - COLUMN_GAP;
  return { x: CONTENT_LEFT + columnIndex * (width + COLUMN_GAP), width };
}

/** Starts a new page unless `height` fits below the cursor. */
export function reserveSpace(document: PdfDocument, height: number): void {
  if (document.y + height > CONTENT_BOTTOM) document.addPage();
}

export function drawRule(document: PdfDocument, y: number): void {
  document
    .moveTo(CONTENT_LEFT, y)
    .lineTo(CONTENT_LEFT + CONTENT_WIDTH, y)
    .lineWidth(0.5)
    .stroke(BRAND_COLORS.border);
}
