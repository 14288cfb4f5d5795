import {
  checkArrivalOdometer,
  getConditionStatement,
  getMissingItems,
  INSPECTION_ITEMS,
  type InspectionKind,
  type Mission,
  type MissionRecords,
} from '@/domain';

export type Checklist = ReturnType<typeof getChecklist>;

/** Derives what the inspection screen shows. `inspection` is `null` until its first input. */
export function getChecklist(mission: Mission, records: MissionRecords, kind: InspectionKind) {
  const statement = getConditionStatement(mission, records, kind);
  const inspection = statement[kind];
  const odometerKm = inspection?.odometerKm ?? null;
  const departureKm = kind === 'arrival' ? (statement.departure?.odometerKm ?? null) : null;
  const hasBothReadings = departureKm !== null && odometerKm !== null;
  const failedAnglePhotos = records.photos.filter(
    ({ inspectionId, uploadState, damage }) =>
      inspectionId === inspection?.id && uploadState === 'failed' && !damage,
  );

  return {
    mission,
    kind,
    statement,
    inspection,
    odometerKm,
    departureKm,
    drivenKm: hasBothReadings ? odometerKm - departureKm : null,
    odometerCheck: hasBothReadings ? checkArrivalOdometer(departureKm, odometerKm) : null,
    photos: inspection?.photos ?? [],
    damages: statement.damages,
    failedPhotoCount: failedAnglePhotos.length,
    missingItems: inspection ? getMissingItems(inspection, records.photos) : [...INSPECTION_ITEMS],
  };
}
