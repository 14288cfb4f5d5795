import { VehicleIndex, type ColumnMapping, type VehicleDetails } from '@/domain';
import { parseImportFile, type FileOptions, type ParsedFile } from '../imports/parseImportFile';
import { parseVehicleRow, REQUIRED_VEHICLE_FIELDS } from './parseVehicleRow';

interface ParsedVehicleFile extends ParsedFile<VehicleDetails> {
  vehicles: VehicleDetails[];
  /** `rowNumber` is `null` for an error that concerns the whole file. */
  errors: { rowNumber: number | null; message: string }[];
}

interface VehicleFileOptions extends Omit<FileOptions, 'columnMapping'> {
  storedVehicles?: VehicleIndex<VehicleDetails>;
}

/** Reads a CSV or XLSX fleet list. Without `columnMapping`, it uses the mapping that it would suggest. */
export async function parseVehicleFile(
  bytes: Uint8Array,
  fileName: string,
  columnMapping?: ColumnMapping | null,
  { storedVehicles = new VehicleIndex(), ...options }: VehicleFileOptions = {},
): Promise<ParsedVehicleFile> {
  const file = await parseImportFile(
    bytes,
    fileName,
    {
      kind: 'vehicle',
      requiredFields: REQUIRED_VEHICLE_FIELDS,
      createRowParser: () => (row) => parseVehicleRow(row, storedVehicles),
    },
    { ...options, columnMapping },
  );
  const rowErrors = file.results.flatMap((result) =>
    'problem' in result ? { rowNumber: result.rowNumber, message: result.problem.message } : [],
  );
  return {
    ...file,
    vehicles: file.results.flatMap((result) => ('value' in result ? result.value : [])),
    errors: file.fileError === null ? rowErrors : [{ rowNumber: null, message: file.fileError }],
  };
}
