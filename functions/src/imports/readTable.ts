import iconv from 'iconv-lite';
import Papa from 'papaparse';
import {
  getErrorMessage,
  MAX_HEADING_LENGTH,
  MAX_IMPORT_COLUMN_COUNT,
  MAX_IMPORT_FILE_BYTES,
  type ImportOptions,
  type ImportQuestion,
} from '@/domain';
import { countKnownHeadings, isVehicleIdentifier } from './columnMapping';
import { ENCODING_QUESTION_ID, getEncoding } from './encodings';
import { UnusableFileError } from './importErrors';
import { MAX_SHEET_ROW_COUNT, readWorkbook } from './readWorkbook';

export interface TableRow {
  /** As a spreadsheet numbers it, from 1. */
  rowNumber: number;
  cells: string[];
}

export interface Table {
  headings: string[];
  /** Without empty rows and repeated headers. */
  rows: TableRow[];
  encoding: string;
  /** Set if several sheets of a workbook hold a list. */
  sheetQuestion: ImportQuestion | null;
}

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_TITLE_ROW_COUNT = 30;
const MIN_KNOWN_HEADING_COUNT = 2;
const MAX_CELL_LENGTH = 5000;
const PLACEHOLDER = /^([-–—?]*|#?n\/?a|null|none|nan|unknown)$/i;

/** Returns `cell` as single-spaced text, and a placeholder such as `N/A` as empty text. */
function normalizeCell(cell: string): string {
  if (cell === '') return cell;
  const text = cell
    .normalize()
    .replace(/(?!\p{Join_Control})\p{Cf}/gu, '')
    .replace(/[^\S\n]+/g, ' ')
    .trim()
    .replace(/^="(.*)"$/, '$1');
  return PLACEHOLDER.test(text) ? '' : text;
}

/** The header is the row with the most known headings or, failing that, the first of the widest rows. */
function findHeader(rows: readonly string[][]) {
  let header = { index: 0, knownCount: 0, width: 0 };
  rows.slice(0, MAX_TITLE_ROW_COUNT).forEach((row, index) => {
    const cells = row.slice(0, MAX_IMPORT_COLUMN_COUNT).map(normalizeCell);
    const count = countKnownHeadings(cells);
    const knownCount = count >= MIN_KNOWN_HEADING_COUNT ? count : 0;
    const width = cells.filter(Boolean).length;
    const isWider = header.knownCount === 0 && width > header.width;
    if (knownCount > header.knownCount || isWider) header = { index, knownCount, width };
  });
  return header;
}

/** `Column A`, for a column without a heading. */
function getColumnName(columnIndex: number): string {
  const toLetter = (index: number) => (index + 10).toString(36).toUpperCase();
  const prefix = columnIndex < 26 ? '' : toLetter(Math.floor(columnIndex / 26) - 1);
  return `Column ${prefix}${toLetter(columnIndex % 26)}`;
}

function toTable(sheetRows: readonly string[][]): Pick<Table, 'headings' | 'rows'> {
  const oversizedIndex = sheetRows.findIndex((row) =>
    row.some((cell) => cell.length > MAX_CELL_LENGTH),
  );
  if (oversizedIndex >= 0) {
    throw new UnusableFileError(
      `Row ${oversizedIndex + 1} has a cell that is too long. Shorten it.`,
    );
  }
  const header = findHeader(sheetRows);
  const rows = sheetRows
    .flatMap((row, index) =>
      row.some(Boolean) ? { rowNumber: index + 1, cells: row.map(normalizeCell) } : [],
    )
    .filter(({ cells }) => cells.some(Boolean));
  if (rows.length === 0) throw new UnusableFileError('The file is empty.');

  const headerCells = sheetRows[header.index]?.map(normalizeCell) ?? [];
  if (headerCells.length > MAX_IMPORT_COLUMN_COUNT) {
    throw new UnusableFileError(`The file has more than ${MAX_IMPORT_COLUMN_COUNT} columns.`);
  }
  if (header.knownCount === 0 && headerCells.some(isVehicleIdentifier)) {
    return { headings: headerCells.map((_, index) => getColumnName(index)), rows };
  }
  return {
    headings: headerCells.map(
      (cell, index) => cell.slice(0, MAX_HEADING_LENGTH) || getColumnName(index),
    ),
    rows: rows.filter(
      ({ rowNumber, cells }) => rowNumber > header.index + 1 && cells.join() !== headerCells.join(),
    ),
  };
}

/** The delimiter is the one that yields the best header. A title row would mislead the parser's guess. */
function findDelimiter(text: string): string | undefined {
  const candidates = DELIMITERS.map((delimiter) => {
    const { data } = Papa.parse<string[]>(text, { delimiter, preview: MAX_TITLE_ROW_COUNT });
    return { delimiter, ...findHeader(data) };
  });
  candidates.sort(
    (first, second) => second.knownCount - first.knownCount || second.width - first.width,
  );
  return candidates[0]?.delimiter;
}

function readCsvTable(content: Buffer, answers: ImportOptions['answers']): Table {
  const encoding = getEncoding(content, answers[ENCODING_QUESTION_ID]);
  const text = iconv.decode(content, encoding).replace(/\r\n?/g, '\n').trimEnd();
  const { data, errors } = Papa.parse<string[]>(text, {
    delimiter: findDelimiter(text),
    preview: MAX_SHEET_ROW_COUNT + 1,
  });
  if (data.length > MAX_SHEET_ROW_COUNT) {
    throw new UnusableFileError('The file has too many rows. Remove the empty ones, or split it.');
  }
  const rowIndex = errors.find((error) => error.type === 'Quotes')?.row;
  if (rowIndex !== undefined) {
    throw new UnusableFileError(`Row ${rowIndex + 1} has a quotation mark that is never closed.`);
  }
  return { ...toTable(data), encoding, sheetQuestion: null };
}

async function readWorkbookTable(
  content: Buffer,
  answers: ImportOptions['answers'],
): Promise<Table> {
  const filledSheets = (await readWorkbook(content)).filter(({ rows }) => rows.length > 0);
  const knownSheets = filledSheets.filter(({ rows }) => findHeader(rows).knownCount > 0);
  const sheets = knownSheets.length > 0 ? knownSheets : filledSheets;
  const sheet = sheets.find(({ name }) => name === answers.sheet) ?? sheets[0];
  const choices = sheets.map(({ name }) => ({ value: name, label: name }));
  const sheetQuestion =
    sheets.length > 1 ? { id: 'sheet', title: 'Which sheet has the list?', choices } : null;
  return { ...toTable(sheet?.rows ?? []), encoding: 'utf-8', sheetQuestion };
}

/** Reads a CSV or XLSX file as text cells below a header. Throws `UnusableFileError`. */
export async function readTable(
  bytes: Uint8Array,
  fileName: string,
  answers: ImportOptions['answers'],
): Promise<Table> {
  if (bytes.length > MAX_IMPORT_FILE_BYTES) {
    throw new UnusableFileError(getErrorMessage('import_file_too_large'));
  }
  if (/\.xlsx$/i.test(fileName)) return readWorkbookTable(Buffer.from(bytes), answers);
  if (/\.(csv|tsv|txt)$/i.test(fileName)) return readCsvTable(Buffer.from(bytes), answers);
  throw new UnusableFileError('Save the file as CSV or as an Excel workbook (.xlsx).');
}
