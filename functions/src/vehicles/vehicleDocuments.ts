import {
  getPlateSearchKey,
  vehicleSchema,
  type Fleet,
  type Vehicle,
  type VehicleDetails,
} from '@/domain';
import { firestore } from '../common/firestore';

interface NewVehicle {
  id: string;
  details: VehicleDetails;
  fleet: Fleet;
  createdBy: string;
}

export function buildVehicleDocument({ id, details, fleet, createdBy }: NewVehicle): Vehicle {
  return {
    ...details,
    revision: 0,
    lastEdit: null,
    id,
    fleetId: fleet.id,
    organizationId: fleet.organizationId,
    logisticsOrgId: fleet.logisticsOrgId,
    plateSearchKey: getPlateSearchKey(details),
    archivedAt: null,
    createdBy,
  };
}

const identitySchema = vehicleSchema.pick({ id: true, plate: true, vin: true });

/** Returns the id, plate and VIN of each of an organization's vehicles, archived ones included. */
export async function listVehicleIdentities(organizationId: string) {
  const snapshot = await firestore
    .collection('vehicles')
    .where('organizationId', '==', organizationId)
    .select(...identitySchema.keyof().options)
    .get();
  return snapshot.docs.map((document) => identitySchema.parse(document.data()));
}
