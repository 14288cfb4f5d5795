import { BRAND_COLORS, type BrandColor } from '../common/brand';
import {
  CONTENT_BOTTOM,
  CONTENT_LEFT,
  CONTENT_WIDTH,
  getColumnBox,
  reserveSpace,
  type PdfDocument,
} from './pageLayout';
import { getFontName } from './pdfFonts';
import { hasRightToLeftText, toRightToLeftRun } from './rightToLeft';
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

/**
 * Selects the font of `run`, and returns its text broken into lines of at most `width`. The lines are
 * broken here because right-to-left text is reordered line by line, and because pdfkit wraps a table
 * cell twice and drops the lines that its second pass adds.
 */
export function layOutRun(document: PdfDocument, run: TextRun, width: number) {
  const style = TEXT_STYLES[run.style];
  const font = getFontName(style.font, run.text);
  document.font(font, style.size);
  const lines = run.text
    .normalize()
    .replaceAll('\t', ' ')
    .split(/\r\n?|\n/)
    .flatMap((paragraph) => wrapText(paragraph, (text) => document.widthOfString(text) <= width));
  const options: PDFKit.Mixins.TextOptions = {
    lineGap: LINE_GAP,
    lineBreak: false,
    ellipsis: false,
    // With a list of features, pdfkit shapes each line as one run instead of word by word.
    features: hasRightToLeftText(run.text) ? [] : undefined,
  };
  return {
    text: lines.map(toRightToLeftRun).join('\n'),
    font: { src: font, size: style.size },
    textColor: BRAND_COLORS[run.color ?? style.color],
    textOptions: options,
  };
}

export function measureText(document: PdfDocument, runs: readonly TextRun[], width: number) {
  return runs.reduce((totalHeight, run) => {
    const { text, textOptions } = layOutRun(document, run, width);
    return totalHeight + document.heightOfString(text, { ...textOptions, width });
  }, 0);
}

function drawRun(document: PdfDocument, run: TextRun, box: Omit<TextBox, 'y'>, height?: number) {
  const { x, width, align } = box;
  const { text, textColor, textOptions } = layOutRun(document, run, width);
  document.fillColor(textColor).text(text, x, document.y, { ...textOptions, width, align, height });
}

/** Stacks `runs` in `box`, clipped at the page's bottom margin, and moves the cursor below them. */
export function drawText(document: PdfDocument, runs: readonly TextRun[], box: TextBox): void {
  document.y = box.y;
  for (const run of runs) drawRun(document, run, box, Math.max(CONTENT_BOTTOM - document.y, 1));
}

/** Draws `run` across the page at the cursor. A long text continues on the next page. */
export function drawParagraph(document: PdfDocument, run: TextRun): void {
  drawRun(document, run, { x: CONTENT_LEFT, width: CONTENT_WIDTH });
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
