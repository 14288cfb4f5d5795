import type { Damage } from './damage';
import type { Inspection } from './inspection';
import { REQUIRED_ANGLES, type Photo, type PhotoAngle } from './photo';

const ODOMETER_CONFIRMATION_KM = 2000;

export const INSPECTION_ITEMS = [...REQUIRED_ANGLES, 'odometer', 'fuel'] as const;
type InspectionItem = (typeof INSPECTION_ITEMS)[number];

/** Returns the photos that the inspection's own driver took for it, oldest first. */
export function getInspectionPhotos(inspection: Inspection, photos: readonly Photo[]): Photo[] {
  return photos
    .filter((photo) => photo.inspectionId === inspection.id && photo.ownerId === inspection.ownerId)
    .sort((first, second) => first.takenAt - second.takenAt);
}

/** Returns the newest photo of `angle`, given the result of `getInspectionPhotos`. */
export function findAnglePhoto(inspectionPhotos: readonly Photo[], angle: PhotoAngle) {
  return inspectionPhotos.findLast((photo) => photo.angle === angle);
}

/** A close-up is kept, because it stores its damage. */
export function omitFailedAngles(photos: readonly Photo[]): Photo[] {
  return photos.filter(({ uploadState, damage }) => uploadState !== 'failed' || damage !== null);
}

/** Returns the items that an unlocked inspection lacks, in checklist order. */
export function getMissingItems(inspection: Inspection, photos: readonly Photo[]) {
  const inspectionPhotos = omitFailedAngles(getInspectionPhotos(inspection, photos));
  const missingItems: InspectionItem[] = REQUIRED_ANGLES.filter(
    (angle) => !findAnglePhoto(inspectionPhotos, angle),
  );
  if (inspection.odometerKm === null) missingItems.push('odometer');
  if (inspection.fuelPercent === null) missingItems.push('fuel');
  return missingItems;
}

export function checkArrivalOdometer(departureKm: number, arrivalKm: number) {
  if (arrivalKm < departureKm) return 'below_departure';
  return arrivalKm - departureKm > ODOMETER_CONFIRMATION_KM ? 'needs_confirmation' : 'valid';
}

export interface DamageRecord extends Damage {
  photos: Photo[];
}

/** Groups the close-ups among `photos` by the damage that they show. */
export function getDamageRecords(photos: readonly Photo[]): DamageRecord[] {
  const recordsById = new Map<string, DamageRecord>();
  for (const photo of photos) {
    if (!photo.damage) continue;
    const earlierPhotos = recordsById.get(photo.damage.id)?.photos ?? [];
    recordsById.set(photo.damage.id, { ...photo.damage, photos: [...earlierPhotos, photo] });
  }
  return [...recordsById.values()];
}
