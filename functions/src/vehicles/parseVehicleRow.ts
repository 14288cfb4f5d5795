import { toSearchKey, vehicleInputSchema, type EnergyType, type VehicleDetails } from '@/domain';
import type { Row, VehicleField, VehicleTable } from './vehicleColumns';

export const FIELD_LABELS: Record<VehicleField, string> = {
  plate: 'Plate',
  plateCountry: 'Plate country',
  make: 'Make',
  model: 'Model',
  vin: 'VIN',
  color: 'Colour',
  energyType: 'Fuel',
};

/** Hybrids come first, because their names contain the other types': "Petrol/Electric". */
const ENERGY_PATTERNS: [EnergyType, RegExp][] = [
  [
    'hybrid',
    /[iy]br[iy]d|hev|(petrol|diesel|essence|benzin).*ele[ck]tr|ele[ck]tr.*(petrol|diesel)/,
  ],
  ['electric', /ele[ckt]tr|^b?ev$|battery/],
  ['diesel', /diesel|ga[sz]o[il][le]/],
  ['petrol', /petrol|gasolin|unleaded|essence|benz[iy]n/],
];

const EMPTY_VALUE = /^([-–—?]*|#?n\/?a|null|none|unknown)$/i;
const UNDECODED_CHARACTER = /[\p{Cc}\uFFFD]/u;
const MAX_QUOTED_LENGTH = 40;

function parseEnergyType(text: string): EnergyType | null {
  if (text === '') return null;
  return ENERGY_PATTERNS.find(([, pattern]) => pattern.test(toSearchKey(text)))?.[0] ?? 'other';
}

/** Returns the cell as single-spaced text, and a placeholder such as `N/A` as empty text. */
export function getCellText(cell: unknown): string {
  if (typeof cell !== 'string' && typeof cell !== 'number') return '';
  const text = String(cell)
    .normalize()
    .replace(/\p{Cf}/gu, '')
    .replace(/\s+/g, ' ')
    .trim();
  return EMPTY_VALUE.test(text) ? '' : text;
}

/** Returns the row's vehicle, or the message that tells the user what to correct. */
export function parseVehicleRow(
  row: Row,
  fields: VehicleTable['fields'],
): { vehicle: VehicleDetails } | { message: string } {
  if (row.slice(fields.length).some(getCellText)) {
    return {
      message: 'This row has more values than there are columns. Look for a stray separator.',
    };
  }
  const dateField = fields.find((field, index) => field && row[index] instanceof Date);
  if (dateField) {
    return {
      message: `${FIELD_LABELS[dateField]} was saved as a date. Format the column as text and retype it.`,
    };
  }

  const getText = (field: VehicleField) => getCellText(row[fields.indexOf(field)]);
  const garbledField = fields.find((field) => field && UNDECODED_CHARACTER.test(getText(field)));
  if (garbledField) {
    return {
      message: `${FIELD_LABELS[garbledField]} has an unreadable letter. Save the file as CSV UTF-8 or .xlsx.`,
    };
  }

  const result = vehicleInputSchema.safeParse({
    plate: getText('plate'),
    plateCountry: getText('plateCountry'),
    make: getText('make'),
    model: getText('model'),
    vin: getText('vin'),
    color: getText('color'),
    energyType: parseEnergyType(getText('energyType')),
  });
  if (result.success) return { vehicle: result.data };

  const [issue] = result.error.issues;
  const field = issue?.path[0] as VehicleField;
  const text = getText(field).slice(0, MAX_QUOTED_LENGTH);
  const label = FIELD_LABELS[field];
  return { message: text ? `${label} “${text}”: ${issue?.message}` : `${label} is missing.` };
}
