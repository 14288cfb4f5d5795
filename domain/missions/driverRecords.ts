import type { Inspection } from '../inspections/inspection';
import {
  getSignedInspectionKind,
  SIGNATURE_ROLE_LABELS,
  type Signature,
  type SignatureRole,
} from '../inspections/signature';
import { getConditionStatement, type ConditionStatement } from './conditionStatement';
import type { Mission } from './mission';
import { findInspection, type MissionRecords } from './missionRecords';

/** The mission stores no list of names, so this reads them from what each driver did. */
export function getMissionDriverName(mission: Mission, driverId: string): string {
  const name =
    (mission.driverId === driverId ? mission.driverName : null) ??
    mission.statusHistory.find(({ actorId }) => actorId === driverId)?.actorName ??
    mission.custodyReports.find((report) => report.driverId === driverId)?.driverName;
  return name ?? 'Former driver';
}

/** Returns the inspections that are neither locked nor the current driver's unfinished ones. */
export function listOtherInspections(mission: Mission, records: MissionRecords): Inspection[] {
  return records.inspections.filter(
    ({ id, kind }) => findInspection(mission, records.inspections, kind)?.id !== id,
  );
}

/** Returns `mission` such that `getVehicleCondition` shows the inspections of `driverId`. */
export function focusOnDriver(
  mission: Mission,
  records: MissionRecords,
  driverId: string,
): Mission {
  const ownKinds = listOtherInspections(mission, records)
    .filter(({ ownerId }) => ownerId === driverId)
    .map(({ kind }) => kind);
  return {
    ...mission,
    driverId,
    driverName: getMissionDriverName(mission, driverId),
    departureInspectionId: ownKinds.includes('departure') ? null : mission.departureInspectionId,
    arrivalInspectionId: null,
  };
}

/** Returns what `role` signs on the phone of `driverId`, who may have been replaced meanwhile. */
export function getDriverStatement(
  mission: Mission,
  records: MissionRecords,
  driverId: string,
  role: SignatureRole,
): ConditionStatement {
  const ownMission = { ...mission, driverId, driverName: getMissionDriverName(mission, driverId) };
  return getConditionStatement(ownMission, records, getSignedInspectionKind(role));
}

function isRemoteSignature(mission: Mission, { ownerId }: Signature): boolean {
  return !mission.driverIds.includes(ownerId);
}

/** Returns a signature's role, and how it was collected unless by the driver of record. */
export function getSignatureLabel(mission: Mission, signature: Signature): string {
  const { role, ownerId } = signature;
  const label = SIGNATURE_ROLE_LABELS[role];
  if (isRemoteSignature(mission, signature)) return `${label}, signed remotely`;
  if (ownerId === mission.driverId) return label;
  if (role === 'driver') return 'Replaced driver';
  return `${label}, collected by ${getMissionDriverName(mission, ownerId)} (replaced)`;
}

const ROLE_ORDER = Object.keys(SIGNATURE_ROLE_LABELS);

/** Orders `signatures` by role, from the pickup to the drop-off, and then by time. */
export function sortSignatures(signatures: readonly Signature[]): Signature[] {
  return [...signatures].sort(
    (first, second) =>
      ROLE_ORDER.indexOf(first.role) - ROLE_ORDER.indexOf(second.role) ||
      first.signedAt - second.signedAt,
  );
}
