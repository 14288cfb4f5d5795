import { BRAND_COLORS } from '../common/brand';
import { CONTENT_LEFT, CONTENT_WIDTH, type PdfDocument } from './pageLayout';

export function drawRule(document: PdfDocument, y: number): void {
  document
    .moveTo(CONTENT_LEFT, y)
    .lineTo(CONTENT_LEFT + CONTENT_WIDTH, y)
    .lineWidth(0.5)
    .stroke(BRAND_COLORS.border);
}
