import {
  checkArrivalOdometer,
  getMissingItems,
  getVehicleCondition,
  INSPECTION_ITEMS,
  type InspectionKind,
  type Mission,
  type MissionRecords,
} from '@/domain';

export type Checklist = ReturnType<typeof getChecklist>;

/** Derives what the inspection screen shows. `inspection` is `null` until its first input. */
export function getChecklist(mission: Mission, records: MissionRecords, kind: InspectionKind) {
  const condition = getVehicleCondition(mission, records);
  const inspection = condition[kind];
  const odometerKm = inspection?.odometerKm ?? null;
  const departureKm = kind === 'arrival' ? (condition.departure?.odometerKm ?? null) : null;
  const hasBothReadings = departureKm !== null && odometerKm !== null;

  return {
    mission,
    kind,
    inspection,
    odometerKm,
    departureKm,
    drivenKm: hasBothReadings ? odometerKm - departureKm : null,
    odometerCheck: hasBothReadings ? checkArrivalOdometer(departureKm, odometerKm) : null,
    photos: inspection?.photos ?? [],
    damages: condition.damages,
    missingItems: inspection ? getMissingItems(inspection, records.photos) : [...INSPECTION_ITEMS],
  };
}
