import {
  getErrorMessage,
  MAX_IMPORT_FILE_BYTES,
  MAX_IMPORT_ROW_COUNT,
  type VehicleDetails,
  type VehicleFileError,
} from '@/domain';
import { FIELD_LABELS, getCellText, parseVehicleRow } from './parseVehicleRow';
import { readVehicleTables, UnusableFileError } from './readVehicleTables';
import { isHeaderRow, REQUIRED_FIELDS, type VehicleTable } from './vehicleColumns';

interface ParsedVehicleFile {
  vehicles: VehicleDetails[];
  errors: VehicleFileError[];
}

function requireSingleTable([table, ...otherTables]: VehicleTable[]): VehicleTable {
  if (!table) {
    throw new UnusableFileError(
      'No column headings found. Add a first row with Plate, Make and Model.',
    );
  }
  if (otherTables.length > 0) {
    throw new UnusableFileError('Several sheets list vehicles. Save each as its own file.');
  }
  const { fields } = table;
  const missingField = REQUIRED_FIELDS.find((field) => !fields.includes(field));
  if (missingField) {
    throw new UnusableFileError(`The file has no ${FIELD_LABELS[missingField]} column.`);
  }
  const repeatedField = fields.find((field, index) => field && fields.indexOf(field) !== index);
  if (repeatedField) {
    throw new UnusableFileError(
      `The file has two ${FIELD_LABELS[repeatedField]} columns. Remove one.`,
    );
  }
  return table;
}

function parseTable({ rows, headerIndex, fields }: VehicleTable): ParsedVehicleFile {
  const dataRows = rows
    .map((row, index) => ({ row, rowNumber: index + 1 }))
    .slice(headerIndex + 1)
    .filter(({ row }) => row.some(getCellText) && !isHeaderRow(row));
  if (dataRows.length === 0) throw new UnusableFileError('The file has headings but no vehicles.');
  if (dataRows.length > MAX_IMPORT_ROW_COUNT) {
    const limit = MAX_IMPORT_ROW_COUNT.toLocaleString('en');
    throw new UnusableFileError(
      `The file has more than ${limit} vehicles. Split it and import each part.`,
    );
  }

  const parsedFile: ParsedVehicleFile = { vehicles: [], errors: [] };
  for (const { row, rowNumber } of dataRows) {
    const result = parseVehicleRow(row, fields);
    if ('vehicle' in result) parsedFile.vehicles.push(result.vehicle);
    else parsedFile.errors.push({ rowNumber, message: result.message });
  }
  return parsedFile;
}

/** Reads a CSV or XLSX fleet list. A file that is unusable as a whole gives one error and no vehicles. */
export async function parseVehicleFile(
  bytes: Uint8Array,
  fileName: string,
): Promise<ParsedVehicleFile> {
  try {
    if (bytes.length > MAX_IMPORT_FILE_BYTES) {
      throw new UnusableFileError(getErrorMessage('import_file_too_large'));
    }
    return parseTable(requireSingleTable(await readVehicleTables(bytes, fileName)));
  } catch (error) {
    if (!(error instanceof UnusableFileError)) throw error;
    return { vehicles: [], errors: [{ rowNumber: null, message: error.message }] };
  }
}
