import { BRAND_COLORS, type BrandColor } from '../common/brand';
import {
  CONTENT_BOTTOM,
  CONTENT_LEFT,
  CONTENT_WIDTH,
  getColumnBox,
  reserveSpace,
  type PdfDocument,
} from './pageLayout';
import { wrapText } from './wrapText';

const TEXT_STYLES = {
  title: { font: 'bold', size: 19, color: 'text' },
  heading: { font: 'bold', size: 12.5, color: 'text' },
  strong: { font: 'bold', size: 9.5, color: 'text' },
  body: { font: 'regular', size: 9.5, color: 'text' },
  caption: { font: 'regular', size: 8, color: 'textMuted' },
  label: { font: 'bold', size: 7.5, color: 'textMuted' },
  code: { font: 'mono', size: 7.5, color: 'text' },
} as const;

const LINE_GAP = 2.5;

export interface TextRun {
  text: string;
  style: keyof typeof TEXT_STYLES;
  color?: BrandColor;
}

export interface TextBox {
  x: number;
  y: number;
  width: number;
  align?: 'left' | 'center' | 'right';
}

function applyStyle(document: PdfDocument, run: TextRun): PdfDocument {
  const { font, size, color } = TEXT_STYLES[run.style];
  return document.font(font, size).fillColor(BRAND_COLORS[run.color ?? color]);
}

/** The fonts have no glyph for a tab or a carriage return. */
function toPrintableText(text: string): string {
  return text.replace(/\r\n?/g, '\n').replaceAll('\t', ' ');
}

/** Returns `run` as the text options of a pdfkit table cell whose content is `width` wide. */
export function getCellText(
  document: PdfDocument,
  run: TextRun,
  width: number,
): PDFKit.Mixins.CellOptions {
  const { font, size, color } = TEXT_STYLES[run.style];
  applyStyle(document, run);
  const lines = toPrintableText(run.text)
    .split('\n')
    .flatMap((paragraph) => wrapText(paragraph, (text) => document.widthOfString(text) <= width));
  return {
    text: lines.join('\n'),
    font: { src: font, size },
    textColor: BRAND_COLORS[run.color ?? color],
    // pdfkit wraps a cell twice, at different widths, and drops the lines that the second pass adds.
    textOptions: { lineGap: LINE_GAP, lineBreak: false, ellipsis: false },
  };
}

function measureText(document: PdfDocument, runs: readonly TextRun[], width: number) {
  const options = { width, lineGap: LINE_GAP };
  return runs
    .map((run) => applyStyle(document, run).heightOfString(toPrintableText(run.text), options))
    .reduce((total, height) => total + height, 0);
}

/** Stacks `runs` in `box`, clipped at the page's bottom margin, and moves the cursor below them. */
export function drawText(document: PdfDocument, runs: readonly TextRun[], box: TextBox): void {
  const { x, width, align } = box;
  document.y = box.y;
  for (const run of runs) {
    const height = Math.max(CONTENT_BOTTOM - document.y, 1);
    const options = { width, align, height, lineGap: LINE_GAP };
    applyStyle(document, run).text(toPrintableText(run.text), x, document.y, options);
  }
}

/** Draws `run` across the page at the cursor. A long text continues on the next page. */
export function drawParagraph(document: PdfDocument, run: TextRun): void {
  const options = { width: CONTENT_WIDTH, lineGap: LINE_GAP };
  applyStyle(document, run).text(toPrintableText(run.text), CONTENT_LEFT, document.y, options);
}

/** Draws equally wide columns of text at the cursor, and moves the cursor below the longest. */
export function drawColumns(document: PdfDocument, columns: readonly (readonly TextRun[])[]): void {
  const { width } = getColumnBox(0, columns.length);
  const height = Math.max(...columns.map((runs) => measureText(document, runs, width)));
  reserveSpace(document, height);
  const { y } = document;
  columns.forEach((runs, index) => {
    drawText(document, runs, { ...getColumnBox(index, columns.length), y });
  });
  document.y = y + height;
}

const HEADING_SPACING = { above: 22, below: 6 };
const HEADING_HEIGHT = 18;

/** Starts a section, on a new page unless `contentHeight` of it fits below its heading. */
export function drawHeading(document: PdfDocument, text: string, contentHeight = 70): void {
  document.y += HEADING_SPACING.above;
  reserveSpace(document, HEADING_HEIGHT + HEADING_SPACING.below + contentHeight);
  drawParagraph(document, { text, style: 'heading' });
  document.y += HEADING_SPACING.below;
}
