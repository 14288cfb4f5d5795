import { parseVehicleFile } from '@/functions/src/vehicles/parseVehicleFile';

export const HEADER = ['Plate', 'Make', 'Model', 'VIN', 'Fuel'];
export const CITROEN = ['GT-482-LM', 'Citroën', 'C4', 'VF7NC5FS0AY123456', 'Electric'];
export const PEUGEOT = ['K AB 123', 'Peugeot', '308', '', 'Diesel'];
export const ROWS = [HEADER, CITROEN, PEUGEOT];

const UNSET_FIELDS = { plateCountry: null, color: null, odometerUnit: 'km' };
export const EXPECTED = {
  vehicles: [
    {
      ...UNSET_FIELDS,
      plate: 'GT-482-LM',
      make: 'Citroën',
      model: 'C4',
      vin: 'VF7NC5FS0AY123456',
      energyType: 'electric',
    },
    {
      ...UNSET_FIELDS,
      plate: 'K AB 123',
      make: 'Peugeot',
      model: '308',
      vin: null,
      energyType: 'diesel',
    },
  ],
  errors: [],
};

export function toCsv(rows: string[][], delimiter = ',', newline = '\n'): string {
  return rows.map((row) => row.join(delimiter)).join(newline);
}

export function parseCsv(content: string | Buffer) {
  return parseVehicleFile(Buffer.from(content), 'fleet.csv');
}

/** Drops the preview's fields, so that a test can compare the rest exactly. */
export function getOutcome({ vehicles, errors }: Awaited<ReturnType<typeof parseVehicleFile>>) {
  return { vehicles, errors };
}

export function buildFileError(text: string) {
  return { vehicles: [], errors: [{ rowNumber: null, message: expect.stringContaining(text) }] };
}
