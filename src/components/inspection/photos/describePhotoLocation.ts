import {
  formatDistance,
  getDistanceMeters,
  type DistanceUnit,
  type Mission,
  type Photo,
} from '@/domain';

const AT_STOP_METERS = 500;

/** Gives the photo's coordinates, after their relation to the nearer stop if `mission` is loaded. */
export function describePhotoLocation(
  { lat, lng }: Photo,
  mission: Mission | undefined,
  unit: DistanceUnit,
): string {
  if (lat === null || lng === null) return 'Location not recorded';
  const coordinatesText = `${lat.toFixed(4)}, ${lng.toFixed(4)}`;
  if (!mission) return coordinatesText;

  const pickupMeters = getDistanceMeters({ lat, lng }, mission.pickup);
  const dropMeters = getDistanceMeters({ lat, lng }, mission.drop);
  const { locality } = pickupMeters <= dropMeters ? mission.pickup : mission.drop;
  const distanceMeters = Math.min(pickupMeters, dropMeters);
  return distanceMeters <= AT_STOP_METERS
    ? `${locality} · ${coordinatesText}`
    : `${formatDistance(distanceMeters / 1000, unit)} from ${locality} · ${coordinatesText}`;
}
