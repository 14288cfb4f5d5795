import type { ErrorCode } from '../errors';
import type { InspectionKind } from '../inspections/inspection';
import { checkArrivalOdometer } from '../inspections/inspectionRules';
import type { Mission } from './mission';
import { getLockedInspectionId, getOdometerKm, type MissionRecords } from './missionRecords';

/** Returns the reason for refusing a dispatcher's correction, or `null` if it is valid. */
export function checkOdometerCorrection(
  mission: Mission,
  records: Pick<MissionRecords, 'inspections' | 'events'>,
  correction: { inspectionKind: InspectionKind; odometerKm: number },
): ErrorCode | null {
  const { inspectionKind, odometerKm } = correction;
  if (!getLockedInspectionId(mission, inspectionKind)) return 'inspection_not_locked';
  // An unlocked arrival reading may be half typed, and `deliver` checks it later.
  if (!mission.arrivalInspectionId) return null;

  const getCorrectedKm = (kind: InspectionKind) =>
    kind === inspectionKind ? odometerKm : (getOdometerKm(mission, records, kind) ?? 0);
  const result = checkArrivalOdometer(getCorrectedKm('departure'), getCorrectedKm('arrival'));
  if (result !== 'below_departure') return null;
  return inspectionKind === 'departure' ? 'odometer_above_arrival' : 'odometer_below_departure';
}
