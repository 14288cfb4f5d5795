import type { z } from 'zod';
import {
  IMPORT_FIELD_LABELS,
  vehicleDetailsSchema,
  vehicleInputSchema,
  type EnergyType,
  type ImportField,
  type VehicleDetails,
  type VehicleIndex,
} from '@/domain';
import { toPlateCountry } from '../imports/countries';
import { createFieldError, RowError } from '../imports/importErrors';
import type { ImportRow } from '../imports/parseImportFile';
import { findEnergyType, splitMakeAndModel } from './vehicleTerms';

export const REQUIRED_VEHICLE_FIELDS = [
  ['plate', 'vin'],
  ['make', 'makeAndModel'],
  ['model', 'makeAndModel'],
] as const;

const identitySchema = vehicleDetailsSchema.pick({ plate: true, plateCountry: true, vin: true });

function parseFields<Output>(schema: z.ZodType<Output>, values: object, row: ImportRow): Output {
  const result = schema.safeParse(values);
  if (result.success) return result.data;
  const [issue] = result.error.issues;
  const field = issue?.path[0] as ImportField;
  throw createFieldError(field, row.getText(field), issue?.message);
}

function parseEnergyType(text: string): EnergyType | null {
  const energyType = findEnergyType(text);
  if (text === '' || energyType) return energyType;
  throw createFieldError('energyType', text, 'Use Petrol, Diesel, Hybrid, Electric or Other.');
}

/** Excel converts a model such as `9-3` to a date, which loses the original text. */
function assertNoDates(row: ImportRow): void {
  for (const field of ['plate', 'model'] as const) {
    if (!/^\d{4}-\d\d-\d\d$/.test(row.getText(field))) continue;
    const message = `${IMPORT_FIELD_LABELS[field]} was saved as a date. Retype it.`;
    throw new RowError(message, field, row.getText(field));
  }
}

/** Throws `RowError`. A vehicle that is in `storedVehicles` needs only its plate or its VIN. */
export function parseVehicleRow(
  row: ImportRow,
  storedVehicles: VehicleIndex<VehicleDetails>,
): VehicleDetails {
  assertNoDates(row);
  const identity = parseFields(
    identitySchema,
    {
      plate: row.getText('plate'),
      plateCountry: toPlateCountry(row.getText('plateCountry')),
      vin: row.getText('vin'),
    },
    row,
  );
  const [storedVehicle, otherMatch] = storedVehicles.findMatches(identity);
  if (otherMatch)
    throw new RowError('Several of your vehicles have this plate. Add the VIN.', 'vin');

  const names = splitMakeAndModel(row.getText('makeAndModel'));
  const values = {
    ...identity,
    make: row.getText('make') || names.make || storedVehicle?.make,
    model: row.getText('model') || names.model || storedVehicle?.model,
    color: row.getText('color'),
    energyType: parseEnergyType(row.getText('energyType')),
  };
  const vehicle = parseFields(vehicleInputSchema, values, row);
  if (!/\p{L}/u.test(vehicle.make))
    throw createFieldError('make', vehicle.make, 'A make has letters.');
  return vehicle;
}
