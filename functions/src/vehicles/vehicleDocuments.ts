import {
  getPlateSearchKey,
  NEW_VEHICLE_ACTIVITY,
  type Fleet,
  type Vehicle,
  type VehicleDetails,
} from '@/domain';

interface NewVehicle {
  id: string;
  details: VehicleDetails;
  fleet: Fleet;
  createdBy: string;
}

export function buildVehicleDocument({ id, details, fleet, createdBy }: NewVehicle): Vehicle {
  return {
    ...details,
    ...NEW_VEHICLE_ACTIVITY,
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
