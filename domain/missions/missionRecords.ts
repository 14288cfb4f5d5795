import type { DistanceUnit } from '../inspections/distance';
import type { Inspection, InspectionKind } from '../inspections/inspection';
import type { Photo } from '../inspections/photo';
import type { Signature, SignatureRole } from '../inspections/signature';
import type { Mission } from './mission';
import type { MissionEvent } from './missionEvent';

/** A mission's child documents, from all of its drivers. */
export interface MissionRecords {
  inspections: readonly Inspection[];
  photos: readonly Photo[];
  signatures: readonly Signature[];
  events: readonly MissionEvent[];
}

/** Returns `null` until the transition that locks the inspection of `kind` is accepted. */
export function getLockedInspectionId(mission: Mission, kind: InspectionKind): string | null {
  return kind === 'departure' ? mission.departureInspectionId : mission.arrivalInspectionId;
}

/** Returns the locked inspection of `kind`, or else the current driver's unfinished one. */
export function findInspection(
  mission: Mission,
  inspections: readonly Inspection[],
  kind: InspectionKind,
): Inspection | undefined {
  const lockedId = getLockedInspectionId(mission, kind);
  if (lockedId) return inspections.find((inspection) => inspection.id === lockedId);
  return inspections.find(
    (inspection) => inspection.kind === kind && inspection.ownerId === mission.driverId,
  );
}

/** Returns the effective reading: the dispatcher's last correction, or else the driver's. */
export function getOdometerKm(
  mission: Mission,
  records: Pick<MissionRecords, 'inspections' | 'events'>,
  kind: InspectionKind,
): number | null {
  const correction = records.events
    .filter((event) => event.type === 'odometer_corrected')
    .sort((first, second) => first.recordedAt - second.recordedAt)
    .findLast((event) => event.inspectionKind === kind);
  return (correction ?? findInspection(mission, records.inspections, kind))?.odometerKm ?? null;
}

/** Returns the vehicle's unit, unless the driver corrected it at departure. */
export function getOdometerUnit(
  mission: Mission,
  inspections: readonly Inspection[],
): DistanceUnit {
  const departure = findInspection(mission, inspections, 'departure');
  return departure?.odometerUnit ?? mission.vehicle.odometerUnit;
}

/**
 * Returns the recipients' signatures by precedence: the client's remote one, which no driver can
 * alter, then the one that the current driver collected, then those of replaced drivers.
 */
function getRecipientSignatures(mission: Mission, signatures: readonly Signature[]): Signature[] {
  function getRank({ ownerId }: Signature): number {
    if (ownerId === mission.driverId) return 1;
    return mission.driverIds.includes(ownerId) ? 2 : 0;
  }
  return signatures
    .filter((signature) => signature.role === 'recipient')
    .sort((first, second) => getRank(first) - getRank(second));
}

/** Returns the effective signature for `role`. The driver's must be the current driver's. */
export function findSignature(
  mission: Mission,
  signatures: readonly Signature[],
  role: Exclude<SignatureRole, 'releaser'>,
): Signature | undefined {
  if (role === 'recipient') return getRecipientSignatures(mission, signatures)[0];
  return signatures.find(
    (signature) => signature.role === role && signature.ownerId === mission.driverId,
  );
}

export function isAwaitingRecipient(mission: Mission, { signatures }: MissionRecords): boolean {
  return mission.status === 'delivered' && !findSignature(mission, signatures, 'recipient');
}

/** Returns the photos that `completed` waits for: the current driver's pending ones. */
export function getBlockingPhotos(mission: Mission, photos: readonly Photo[]): Photo[] {
  return photos.filter(
    (photo) => photo.ownerId === mission.driverId && photo.uploadState === 'pending',
  );
}

/** A closed mission has a report even without an inspection: it states the outcome. */
export function isReportAvailable(mission: Mission): boolean {
  return mission.departureInspectionId !== null || mission.status === 'closed';
}
