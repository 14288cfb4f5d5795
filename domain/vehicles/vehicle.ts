import { z } from 'zod';
import {
  createOptionalTextSchema,
  createRequiredTextSchema,
  idSchema,
  timestampSchema,
} from '../common';

export const fleetSchema = z.object({
  id: idSchema,
  organizationId: idSchema,
  logisticsOrgId: idSchema,
  name: createRequiredTextSchema('Enter a name for the fleet.'),
  createdBy: idSchema,
});
export type Fleet = z.infer<typeof fleetSchema>;

const MAX_PLATE_LENGTH = 20;

/** What describes a vehicle. A mission keeps a copy, so later edits leave its record unchanged. */
export const vehicleDetailsSchema = z.object({
  plate: createRequiredTextSchema('Enter the plate.', MAX_PLATE_LENGTH),
  /** The international registration code on the plate's blue band: `F`, `NL`. */
  plateCountry: createOptionalTextSchema(3),
  vin: createOptionalTextSchema(),
  make: createRequiredTextSchema('Enter the make.'),
  model: createRequiredTextSchema('Enter the model.'),
  color: createOptionalTextSchema(),
  energyType: z.enum(['petrol', 'diesel', 'hybrid', 'electric', 'other']).nullable().default(null),
});
export type VehicleDetails = z.infer<typeof vehicleDetailsSchema>;

export const vehicleSchema = vehicleDetailsSchema.extend({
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

export function getVehicleName(vehicle: Pick<VehicleDetails, 'make' | 'model'>): string {
  return `${vehicle.make} ${vehicle.model}`;
}

export function getEnergyLevelLabel(vehicle: Pick<VehicleDetails, 'energyType'>): string {
  return vehicle.energyType === 'electric' ? 'Battery' : 'Fuel';
}
