import { z } from 'zod';
import {
  createOptionalTextSchema,
  createParsedTextSchema,
  createRequiredTextSchema,
  idSchema,
  revisionFieldsSchema,
  timestampSchema,
  toSearchKey,
} from '../common';
import { distanceUnitSchema } from '../inspections/distance';
import { parseVin } from './parseVin';
import { vehicleActivitySchema } from './vehicleActivity';

/** For each organization. The app loads all of them. */
export const MAX_FLEET_COUNT = 200;

export const fleetSchema = revisionFieldsSchema.extend({
  id: idSchema,
  organizationId: idSchema,
  logisticsOrgId: idSchema,
  name: createRequiredTextSchema('Enter a name for the fleet.'),
  createdBy: idSchema,
});
export type Fleet = z.infer<typeof fleetSchema>;

const energyTypeSchema = z.enum(['petrol', 'diesel', 'hybrid', 'electric', 'other']);
export type EnergyType = z.infer<typeof energyTypeSchema>;

export const ENERGY_TYPE_LABELS: Record<EnergyType, string> = {
  petrol: 'Petrol',
  diesel: 'Diesel',
  hybrid: 'Hybrid',
  electric: 'Electric',
  other: 'Other',
};

const MAX_PLATE_LENGTH = 20;

/** A mission stores a copy of these fields, which `saveVehicle` updates until pickup. */
export const vehicleDetailsSchema = z.object({
  /** `null` for an unregistered vehicle, which has a `vin`. Display it with `getPlateLabel`. */
  plate: createOptionalTextSchema(MAX_PLATE_LENGTH).pipe(
    z
      .string()
      .toUpperCase()
      .refine((plate) => toSearchKey(plate) !== '', 'A plate needs letters or digits.')
      .nullable(),
  ),
  /** The international registration code on the plate's blue band: `F`, `NL`. */
  plateCountry: createOptionalTextSchema().pipe(
    z
      .string()
      .toUpperCase()
      .regex(/^[A-Z]{1,3}$/, 'Use 1 to 3 letters.')
      .nullable(),
  ),
  vin: createOptionalTextSchema().pipe(createParsedTextSchema(parseVin).nullable()),
  make: createRequiredTextSchema('Enter the make.'),
  model: createRequiredTextSchema('Enter the model.'),
  color: createOptionalTextSchema(),
  energyType: energyTypeSchema.nullable().default(null),
  /** The unit on the dashboard. Readings are stored in km. */
  odometerUnit: distanceUnitSchema.default('km'),
});
export type VehicleDetails = z.infer<typeof vehicleDetailsSchema>;

export const vehicleInputSchema = vehicleDetailsSchema.refine(
  ({ plate, vin }) => plate !== null || vin !== null,
  { path: ['plate'], message: 'Enter the plate, or the VIN if it has none yet.' },
);

export const vehicleSchema = vehicleDetailsSchema.extend({
  ...revisionFieldsSchema.shape,
  ...vehicleActivitySchema.shape,
  id: idSchema,
  fleetId: idSchema,
  organizationId: idSchema,
  logisticsOrgId: idSchema,
  /** Not unique: `K AB 123` and `KA B 123` are two vehicles with one key. */
  plateSearchKey: z.string(),
  archivedAt: timestampSchema.nullable(),
  createdBy: idSchema,
});
export type Vehicle = z.infer<typeof vehicleSchema>;

/** The last six characters of a VIN are the serial number, by which dealers identify a vehicle. */
const SERIAL_NUMBER_LENGTH = 6;

function getSerialNumber(vin: string | null): string {
  return vin?.slice(-SERIAL_NUMBER_LENGTH) ?? '';
}

/** Returns the plate, or `VIN …123456` for a vehicle without one. */
export function getPlateLabel({ plate, vin }: Pick<VehicleDetails, 'plate' | 'vin'>): string {
  return plate ?? `VIN …${getSerialNumber(vin)}`;
}

export function getPlateSearchKey({ plate, vin }: Pick<VehicleDetails, 'plate' | 'vin'>): string {
  return toSearchKey(plate ?? getSerialNumber(vin));
}

export function getVehicleName(vehicle: Pick<VehicleDetails, 'make' | 'model'>): string {
  return `${vehicle.make} ${vehicle.model}`;
}

/** A vehicle whose `energyType` is unknown may be electric. */
export function canHaveChargingCable({ energyType }: Pick<VehicleDetails, 'energyType'>): boolean {
  return energyType !== 'petrol' && energyType !== 'diesel';
}

export function getEnergyLevelLabel(vehicle: Pick<VehicleDetails, 'energyType'>): string {
  return vehicle.energyType === 'electric' ? 'Battery' : 'Fuel';
}
