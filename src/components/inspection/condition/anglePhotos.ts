import {
  CHECKLIST_ANGLES,
  findAnglePhoto,
  type ChecklistAngle,
  type DamageZone,
  type InspectionDetails,
  type InspectionKind,
  type Photo,
  type VehicleCondition,
} from '@/domain';

/** The angle that shows each zone best. */
const ZONE_ANGLES: Record<DamageZone, ChecklistAngle | null> = {
  front_bumper: 'front',
  bonnet: 'front',
  windscreen: 'front',
  roof: null,
  rear_window: 'rear',
  rear_bumper: 'rear',
  interior: 'interior',
  left_headlight: 'front_left',
  left_front_wing: 'front_left',
  left_front_wheel: 'front_left',
  left_mirror: 'front_left',
  left_front_door: 'left',
  left_side_window: 'left',
  left_rear_door: 'left',
  left_rear_wheel: 'rear_left',
  left_rear_wing: 'rear_left',
  left_tail_light: 'rear_left',
  right_headlight: 'front_right',
  right_front_wing: 'front_right',
  right_front_wheel: 'front_right',
  right_mirror: 'front_right',
  right_front_door: 'right',
  right_side_window: 'right',
  right_rear_door: 'right',
  right_rear_wheel: 'rear_right',
  right_rear_wing: 'rear_right',
  right_tail_light: 'rear_right',
};

/** Returns the photo of `inspection` that shows `zone` best. */
export function findZonePhoto(inspection: InspectionDetails | null, zone: DamageZone) {
  const angle = ZONE_ANGLES[zone];
  return inspection && angle ? findAnglePhoto(inspection.photos, angle) : undefined;
}

export interface PhotoPair extends Record<InspectionKind, Photo | undefined> {
  angle: ChecklistAngle;
  hasNewDamage: boolean;
}

/** Returns the newest photo of each angle, in walking order. */
export function getAnglePhotos({ photos }: InspectionDetails): Photo[] {
  return CHECKLIST_ANGLES.flatMap((angle) => findAnglePhoto(photos, angle) ?? []);
}

/** Returns a pair for each photographed angle. Angles with new damage come first. */
export function getPhotoPairs({ departure, arrival, damages }: VehicleCondition): PhotoPair[] {
  return CHECKLIST_ANGLES.map((angle) => ({
    angle,
    departure: findAnglePhoto(departure?.photos ?? [], angle),
    arrival: findAnglePhoto(arrival?.photos ?? [], angle),
    hasNewDamage: damages.some(({ isNew, zone }) => isNew && ZONE_ANGLES[zone] === angle),
  }))
    .filter((pair) => pair.departure ?? pair.arrival)
    .sort((first, second) => Number(second.hasNewDamage) - Number(first.hasNewDamage));
}
