import { BRAND_COLORS, LOGO } from '../common/brand';
import { CONTENT_LEFT, CONTENT_WIDTH, drawRule, type PdfDocument } from './pageLayout';
import { drawText } from './pdfText';

const LOGO_SIZE = 34;
const BRAND_WIDTH = 150;

function drawLogo(document: PdfDocument, x: number, y: number): void {
  document
    .save()
    .translate(x, y)
    .scale(LOGO_SIZE / LOGO.size);
  const gradient = document
    .linearGradient(0, 0, LOGO.size, LOGO.size)
    .stop(0, BRAND_COLORS.gradientStart)
    .stop(1, BRAND_COLORS.gradientEnd);
  document.roundedRect(0, 0, LOGO.size, LOGO.size, LOGO.cornerRadius).fill(gradient);
  document.lineWidth(LOGO.strokeWidth).lineCap('round').lineJoin('round');
  document.path(LOGO.keyPath).stroke(BRAND_COLORS.paper).restore();
}

/** Draws the logo on the left and the document's name on the right, above a rule. */
export function drawHeader(document: PdfDocument, title: string, subtitle: string): void {
  const { y } = document;
  drawLogo(document, CONTENT_LEFT, y);
  drawText(document, [{ text: 'Keyroute', style: 'title' }], {
    x: CONTENT_LEFT + LOGO_SIZE + 10,
    y: y + 6,
    width: BRAND_WIDTH,
  });
  drawText(
    document,
    [
      { text: title, style: 'heading' },
      { text: subtitle, style: 'body', color: 'textMuted' },
    ],
    { x: CONTENT_LEFT + BRAND_WIDTH, y: y + 2, width: CONTENT_WIDTH - BRAND_WIDTH, align: 'right' },
  );
  drawRule(document, document.y + 14);
  document.y += 32;
}
