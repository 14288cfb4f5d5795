import { BRAND_COLORS } from '../common/brand';
import { CONTENT_LEFT, CONTENT_WIDTH, reserveSpace, type PdfDocument } from './pageLayout';
import { layOutRun, type TextBox, type TextRun } from './pdfText';

const CELL_PADDING = { left: 8, right: 8, top: 6, bottom: 3.5 };
const EMPTY_RUN: TextRun = { text: '', style: 'body' };
const RULE_WIDTH = 0.5;
/** The header row and one row of text, so that a header never ends a page. */
const MIN_TABLE_HEIGHT = 60;

export interface TableColumn extends Pick<TextBox, 'align'> {
  title: string;
  /** The column's share of the page width. The fractions of a table add up to 1. */
  widthFraction: number;
}

/** Body text, or styled runs that are stacked in the cell. */
export type TableCell = string | readonly TextRun[];

function getTextWidth({ widthFraction }: TableColumn): number {
  return widthFraction * CONTENT_WIDTH - CELL_PADDING.left - CELL_PADDING.right;
}

function toTextRuns(cell: TableCell): readonly TextRun[] {
  return typeof cell === 'string' ? [{ text: cell, style: 'body' }] : cell;
}

/** A pdfkit cell has one font, so stacked runs become consecutive rows above one rule. */
function toPdfkitRows(
  document: PdfDocument,
  columns: readonly TableColumn[],
  row: readonly TableCell[],
): PDFKit.Mixins.CellOptions[][] {
  const cells = row.map((cell) => toTextRuns(cell).filter(({ text }) => text !== ''));
  const lineCount = Math.max(1, ...cells.map((runs) => runs.length));
  return Array.from({ length: lineCount }, (_, lineIndex) => {
    const isLastLine = lineIndex === lineCount - 1;
    return columns.map((column, columnIndex) => ({
      ...layOutRun(document, cells[columnIndex]?.[lineIndex] ?? EMPTY_RUN, getTextWidth(column)),
      border: { top: 0, right: 0, bottom: isLastLine ? RULE_WIDTH : 0, left: 0 },
      borderColor: BRAND_COLORS.border,
      padding: {
        ...CELL_PADDING,
        top: lineIndex === 0 ? CELL_PADDING.top : 0,
        bottom: isLastLine ? CELL_PADDING.bottom : 0,
      },
    }));
  });
}

/** Draws pdfkit's table at the cursor, in the documents' style. */
export function drawTable(
  document: PdfDocument,
  columns: readonly TableColumn[],
  rows: readonly (readonly TableCell[])[],
): void {
  const headerRow = columns.map((column) => ({
    ...layOutRun(
      document,
      { text: column.title.toUpperCase(), style: 'label' },
      getTextWidth(column),
    ),
    border: 0,
    padding: CELL_PADDING,
    backgroundColor: BRAND_COLORS.surface,
  }));
  reserveSpace(document, MIN_TABLE_HEIGHT);
  // A variable, because `@types/pdfkit` lacks `headerRows` and rejects it in an object literal.
  const options = {
    position: { x: CONTENT_LEFT },
    columnStyles: columns.map(({ widthFraction, align }) => ({
      width: widthFraction * CONTENT_WIDTH,
      align: { x: align },
    })),
    headerRows: 1,
    data: [headerRow, ...rows.flatMap((row) => toPdfkitRows(document, columns, row))],
  };
  document.table(options);
}
