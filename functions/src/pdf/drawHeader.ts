import { drawRule, getColumnBox, type PdfDocument } from './pageLayout';
import { drawText } from './pdfText';

const RULE_SPACING = { above: 14, below: 18 };

/** Draws the transport company's name on the left and the document's on the right, above a rule. */
export function drawHeader(
  document: PdfDocument,
  companyName: string,
  title: string,
  subtitle: string,
): void {
  const { y } = document;
  drawText(document, [{ text: companyName, style: 'title' }], { ...getColumnBox(0, 2), y });
  const nameBottom = document.y;
  drawText(
    document,
    [
      { text: title, style: 'heading' },
      { text: subtitle, style: 'body', color: 'textMuted' },
    ],
    { ...getColumnBox(1, 2), y, align: 'right' },
  );
  const ruleY = Math.max(nameBottom, document.y) + RULE_SPACING.above;
  drawRule(document, ruleY);
  document.y = ruleY + RULE_SPACING.below;
}
