import {
  AppError,
  getMissionSearchKeys,
  vehicleDetailsSchema,
  type MissionRequest,
  type Vehicle,
} from '@/domain';

export function assertVehicleActive(vehicle: Vehicle): void {
  if (vehicle.archivedAt === null) return;
  throw new AppError('vehicle_archived', `Vehicle ${vehicle.id} is archived.`, {
    field: 'request.vehicleId',
  });
}

/** Returns the fields of a mission that follow from its request. */
export function getRequestFields(reference: string, request: MissionRequest, vehicle: Vehicle) {
  const fields = {
    ...request,
    reference,
    fleetId: vehicle.fleetId,
    vehicle: vehicleDetailsSchema.parse(vehicle),
  };
  return { ...fields, searchKeys: getMissionSearchKeys(fields) };
}
