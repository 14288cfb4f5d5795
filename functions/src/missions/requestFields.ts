import { AppError, vehicleDetailsSchema, type Vehicle } from '@/domain';

export function assertVehicleActive(vehicle: Vehicle): void {
  if (vehicle.archivedAt === null) return;
  throw new AppError('vehicle_archived', `Vehicle ${vehicle.id} is archived.`, {
    field: 'request.vehicleId',
  });
}

/** Returns a mission's copy of `vehicle`. */
export function getVehicleFields(vehicle: Vehicle) {
  return { fleetId: vehicle.fleetId, vehicle: vehicleDetailsSchema.parse(vehicle) };
}
