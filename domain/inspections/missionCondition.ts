import type { Mission } from '../missions/mission';
import { findInspection, type MissionRecords } from '../missions/missionRecords';
import { inspectionKindSchema, type InspectionKind } from './inspection';
import { getDamageRecords, getInspectionPhotos, type DamageRecord } from './inspectionRules';
import type { Photo } from './photo';

type InspectionRecords = Pick<MissionRecords, 'inspections' | 'photos'>;

export interface MissionDamage extends DamageRecord {
  /** Counts from 1 through both inspections. */
  number: number;
  /** True if it was first recorded at arrival. */
  isNew: boolean;
}

/** Returns the photos of the inspection of `kind` that counts for the mission, oldest first. */
export function findInspectionPhotos(
  mission: Mission,
  records: InspectionRecords,
  kind: InspectionKind,
): Photo[] {
  const inspection = findInspection(mission, records.inspections, kind);
  return inspection ? getInspectionPhotos(inspection, records.photos) : [];
}

/** Returns the departure damage, then the damage added at arrival. */
export function getMissionDamage(mission: Mission, records: InspectionRecords): MissionDamage[] {
  return inspectionKindSchema.options
    .flatMap((kind) =>
      getDamageRecords(findInspectionPhotos(mission, records, kind)).map((damage) => ({
        ...damage,
        isNew: kind === 'arrival',
      })),
    )
    .map((damage, index) => ({ ...damage, number: index + 1 }));
}
