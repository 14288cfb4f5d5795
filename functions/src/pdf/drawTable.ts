import { BRAND_COLORS } from '../common/brand';
import {
  CONTENT_LEFT,
  CONTENT_WIDTH,
  drawRule,
  hasSpace,
  reserveSpace,
  type PdfDocument,
} from './pageLayout';
import { drawText, measureText, type TextBox, type TextRun } from './pdfText';

const CELL_PADDING = { x: 8, top: 6, bottom: 3.5 };

export interface TableColumn extends Pick<TextBox, 'align'> {
  title: string;
  /** The column's share of the page width. The fractions of a table add up to 1. */
  widthFraction: number;
}

/** Body text, or styled runs that are stacked in the cell. */
export type TableCell = string | readonly TextRun[];

interface RowLayout {
  cells: { runs: readonly TextRun[]; box: Omit<TextBox, 'y'> }[];
  height: number;
}

function layOutRow(
  document: PdfDocument,
  columns: readonly TableColumn[],
  row: readonly TableCell[],
): RowLayout {
  let columnLeft = CONTENT_LEFT;
  const cells = columns.map(({ widthFraction, align }, index) => {
    const cell = row[index] ?? '';
    const runs = typeof cell === 'string' ? [{ text: cell, style: 'body' } as const] : cell;
    const columnWidth = widthFraction * CONTENT_WIDTH;
    const box = { x: columnLeft + CELL_PADDING.x, width: columnWidth - 2 * CELL_PADDING.x, align };
    columnLeft += columnWidth;
    return { runs, box };
  });
  const textHeights = cells.map(({ runs, box }) => measureText(document, runs, box.width));
  return { cells, height: CELL_PADDING.top + Math.max(...textHeights) + CELL_PADDING.bottom };
}

function drawRow(document: PdfDocument, { cells, height }: RowLayout): void {
  const top = document.y;
  for (const { runs, box } of cells) {
    drawText(document, runs, { ...box, y: top + CELL_PADDING.top });
  }
  document.y = top + height;
}

/** Draws a table at the cursor. Unlike pdfkit's own, it repeats its head on every page. */
export function drawTable(
  document: PdfDocument,
  columns: readonly TableColumn[],
  rows: readonly (readonly TableCell[])[],
): void {
  const titles = columns.map(({ title }): TableCell => [
    { text: title.toUpperCase(), style: 'label' },
  ]);
  const head = layOutRow(document, columns, titles);

  rows.forEach((cells, rowIndex) => {
    const row = layOutRow(document, columns, cells);
    if (rowIndex === 0 || !hasSpace(document, row.height)) {
      reserveSpace(document, head.height + row.height);
      document
        .roundedRect(CONTENT_LEFT, document.y, CONTENT_WIDTH, head.height, 4)
        .fill(BRAND_COLORS.surface);
      drawRow(document, head);
    }
    drawRow(document, row);
    drawRule(document, document.y);
  });
}
