import { strFromU8, unzipSync, zipSync, type Unzipped } from 'fflate';
import readExcelFile from 'read-excel-file/node';
import { MINUTE_MS } from '@/domain';
import { UnusableFileError } from './importErrors';

const MAX_UNZIPPED_BYTES = 20 * 1024 * 1024;
const MAX_CELL_COUNT = 2_500_000;
/** For a sheet or a CSV file, empty rows included. The limit for an import's rows is checked later. */
export const MAX_SHEET_ROW_COUNT = 50_000;

const ROW_TAG = /<(?:\w+:)?row\s(?:[^<>]*\s)?r=["'](\d+)["']/g;
/** Excludes a self-closing tag, which is a formatted cell without a value. */
const FILLED_CELL_TAG = /<(?:\w+:)?c\s(?:[^<>]*\s)?r=["']([A-Z]+)(\d+)["'][^<>]*(?<!\/)>/g;

/** `A` is 1 and `AA` is 27. */
function toColumnNumber(letters: string): number {
  return [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
}

/** Returns what the reader allocates for `xml`, and the filled cell that is furthest from `A1`. */
function measureSheet(xml: string) {
  const rowNumbers = Array.from(xml.matchAll(ROW_TAG), ([, rowText]) => Number(rowText));
  let [filledRowCount, filledColumnCount] = [0, 0];
  let furthestCell = { address: 'A1', area: 0 };
  for (const [, letters = '', rowText] of xml.matchAll(FILLED_CELL_TAG)) {
    const [rowNumber, columnNumber] = [Number(rowText), toColumnNumber(letters)];
    filledRowCount = Math.max(filledRowCount, rowNumber);
    filledColumnCount = Math.max(filledColumnCount, columnNumber);
    const area = rowNumber * columnNumber;
    if (area > furthestCell.area) furthestCell = { address: `${letters}${rowNumber}`, area };
  }
  const lastRowNumber = rowNumbers.reduce((first, second) => Math.max(first, second), 0);
  return {
    rowCount: Math.max(rowNumbers.length, filledRowCount),
    cellCount: lastRowNumber + filledRowCount * filledColumnCount,
    furthestAddress: furthestCell.address,
  };
}

/** The reader pads each sheet to a rectangle, so one cell at XFD1048576 would allocate 17 billion. */
function assertCellCountBounded(entries: Unzipped): void {
  let totalCellCount = 0;
  for (const content of Object.values(entries)) {
    const { rowCount, cellCount, furthestAddress } = measureSheet(strFromU8(content));
    totalCellCount += cellCount;
    if (totalCellCount <= MAX_CELL_COUNT && rowCount <= MAX_SHEET_ROW_COUNT) continue;
    throw new UnusableFileError(
      `The workbook is too large: it reaches as far as cell ${furthestAddress}. Clear what lies outside your list, or save the list as CSV.`,
    );
  }
}

function unzipXmlEntries(bytes: Uint8Array): Unzipped {
  let unzippedBytes = 0;
  return unzipSync(bytes, {
    filter: ({ name, originalSize }) => {
      if (!/\.(xml|rels)$/.test(name)) return false;
      unzippedBytes += originalSize;
      if (unzippedBytes <= MAX_UNZIPPED_BYTES) return true;
      throw new UnusableFileError('This workbook holds too much data. Save the list as CSV.');
    },
  });
}

/** Excel stores a time without a date on the first day of its calendar, in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;

/** Formats a date cell, whose UTC fields are the local time that Excel shows. */
function formatDateCell(cell: Date): string {
  const date = new Date(Math.round(cell.getTime() / MINUTE_MS) * MINUTE_MS);
  const [day = '', time = ''] = date.toISOString().slice(0, 16).split('T');
  if (date.getUTCFullYear() <= LAST_EPOCH_YEAR) return time;
  return time === '00:00' ? day : `${day} ${time}`;
}

function formatCell(cell: unknown): string {
  if (cell instanceof Date) return formatDateCell(cell);
  return typeof cell === 'string' || typeof cell === 'number' ? String(cell) : '';
}

export interface Sheet {
  name: string;
  rows: string[][];
}

export async function readWorkbook(bytes: Uint8Array): Promise<Sheet[]> {
  try {
    const entries = unzipXmlEntries(bytes);
    assertCellCountBounded(entries);
    // The reader gets the checked entries, because an archive can understate its entries' sizes.
    const sheets = await readExcelFile(Buffer.from(zipSync(entries, { level: 0 })));
    return sheets.map(({ sheet, data }) => ({
      name: sheet,
      rows: data.map((row) => row.map(formatCell)),
    }));
  } catch (cause) {
    if (cause instanceof UnusableFileError) throw cause;
    throw new UnusableFileError('This workbook is damaged or has a password. Save it again.', {
      cause,
    });
  }
}
