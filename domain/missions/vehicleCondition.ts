import type { DistanceUnit } from '../inspections/distance';
import type { Inspection, InspectionKind } from '../inspections/inspection';
import {
  getDamageRecords,
  getInspectionPhotos,
  omitFailedAngles,
  type DamageRecord,
} from '../inspections/inspectionRules';
import type { Photo } from '../inspections/photo';
import type { Mission } from './mission';
import type { MissionEvent } from './missionEvent';
import {
  findInspection,
  getLockedInspectionId,
  getOdometerKm,
  getOdometerUnit,
  type MissionRecords,
} from './missionRecords';

/** An inspection whose `odometerKm` includes the dispatcher's corrections. */
export interface InspectionDetails extends Inspection {
  enteredOdometerKm: number | null;
  inspectorName: string | null;
  isLocked: boolean;
  /** Server time, unlike `completedAt`. */
  lockedAt: number | null;
  photos: Photo[];
}

export interface NumberedDamage extends DamageRecord {
  number: number;
  isNew: boolean;
}

export interface VehicleCondition extends Record<InspectionKind, InspectionDetails | null> {
  damages: NumberedDamage[];
  odometerUnit: DistanceUnit;
}

function getInspectionDetails(
  mission: Mission,
  records: MissionRecords,
  kind: InspectionKind,
): InspectionDetails | null {
  const inspection = findInspection(mission, records.inspections, kind);
  if (!inspection) return null;

  const lockingAction = kind === 'departure' ? 'pick_up' : 'deliver';
  const isLocked = getLockedInspectionId(mission, kind) !== null;
  const lockingChange = mission.statusHistory.findLast(
    ({ action, actorId }) => action === lockingAction && actorId === inspection.ownerId,
  );
  const photos = getInspectionPhotos(inspection, records.photos);
  return {
    ...inspection,
    // A correction refers to the locked inspection, never to another driver's.
    odometerKm: isLocked ? getOdometerKm(mission, records, kind) : inspection.odometerKm,
    enteredOdometerKm: inspection.odometerKm,
    completedAt: lockingChange?.occurredAt ?? inspection.completedAt,
    inspectorName: lockingChange?.actorName ?? mission.driverName,
    isLocked,
    lockedAt: lockingChange?.recordedAt ?? null,
    photos: isLocked ? photos : omitFailedAngles(photos),
  };
}

/** Returns both inspections, and their damage in one numbering that starts with the departure's. */
export function getVehicleCondition(mission: Mission, records: MissionRecords): VehicleCondition {
  const departure = getInspectionDetails(mission, records, 'departure');
  const arrival = getInspectionDetails(mission, records, 'arrival');
  const existingDamages = getDamageRecords(departure?.photos ?? []);
  const damages = [...existingDamages, ...getDamageRecords(arrival?.photos ?? [])].map(
    (damage, index) => ({ ...damage, number: index + 1, isNew: index >= existingDamages.length }),
  );
  return {
    departure,
    arrival,
    damages,
    odometerUnit: getOdometerUnit(mission, records.inspections),
  };
}

/** Returns the photos that the event's actor attached to it, oldest first. */
export function getEventPhotos(event: MissionEvent, photos: readonly Photo[]): Photo[] {
  return photos
    .filter((photo) => photo.missionEventId === event.id && photo.ownerId === event.actorId)
    .sort((first, second) => first.takenAt - second.takenAt);
}

/** A confirmed inspection stays unlocked if its transition was refused. */
export function isInspectionConfirmed({ isLocked, completedAt }: InspectionDetails): boolean {
  return isLocked || completedAt !== null;
}
