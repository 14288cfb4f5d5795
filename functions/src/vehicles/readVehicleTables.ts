import { ensureString } from 'ensure-string';
import Papa from 'papaparse';
import readExcelFile from 'read-excel-file/node';
import { findVehicleTable, type VehicleTable } from './vehicleColumns';

/** Its message tells the user why the whole file cannot be imported. */
export class UnusableFileError extends Error {}

const DELIMITERS = [',', ';', '\t', '|'];

/** The delimiter is the one that yields a header. A title row would mislead the parser's own guess. */
function readCsvTables(bytes: Uint8Array): VehicleTable[] {
  const text = ensureString(bytes).replace(/\r\n?/g, '\n');
  for (const delimiter of DELIMITERS) {
    const { data, errors } = Papa.parse<string[]>(text, { delimiter });
    const table = findVehicleTable(data);
    if (!table) continue;

    const rowIndex = errors.find((error) => error.type === 'Quotes')?.row;
    if (rowIndex === undefined) return [table];
    throw new UnusableFileError(`Row ${rowIndex + 1} has a quotation mark that is never closed.`);
  }
  return [];
}

async function readWorkbookTables(bytes: Uint8Array): Promise<VehicleTable[]> {
  const sheets = await readExcelFile(Buffer.from(bytes)).catch((cause: unknown) => {
    throw new UnusableFileError('This workbook is damaged or has a password. Save it again.', {
      cause,
    });
  });
  return sheets.flatMap(({ data }) => findVehicleTable(data) ?? []);
}

/** Returns each table with vehicle headings: at most one for a CSV file, and one for each sheet. */
export async function readVehicleTables(
  bytes: Uint8Array,
  fileName: string,
): Promise<VehicleTable[]> {
  if (/\.xlsx$/i.test(fileName)) return readWorkbookTables(bytes);
  if (/\.(csv|tsv|txt)$/i.test(fileName)) return readCsvTables(bytes);
  throw new UnusableFileError('Save the file as CSV or as an Excel workbook (.xlsx).');
}
