import type {
  CustodyReport,
  MissionEvent,
  MissionEventOf,
  MissionRecords,
  ProblemSummary,
  StatusChange,
} from '@/domain';
import { buildInspection, buildRequiredPhotos, buildSignature } from './builders';

/** The mission fields that lock the inspections of `buildCompleteRecords`. */
export const LOCKED_INSPECTION_IDS = {
  departureInspectionId: buildInspection({ kind: 'departure' }).id,
  arrivalInspectionId: buildInspection({ kind: 'arrival' }).id,
};

const DRIVER_ACTION = {
  actorId: 'driver-1',
  actorName: 'Tomas Verbeke',
  occurredAt: Date.UTC(2027, 0, 12, 9),
  recordedAt: Date.UTC(2027, 0, 12, 9),
};

export function buildStatusChange(overrides: Partial<StatusChange> = {}): StatusChange {
  return {
    ...DRIVER_ACTION,
    commandId: 'command-1',
    action: 'accept',
    status: 'accepted',
    driverName: 'Tomas Verbeke',
    reason: null,
    ...overrides,
  };
}

export function buildProblemEvent(
  overrides: Partial<MissionEventOf<'problem_reported'>> = {},
): MissionEvent {
  return {
    ...DRIVER_ACTION,
    id: 'problem-1',
    missionId: 'mission-1',
    type: 'problem_reported',
    problemType: 'breakdown',
    reason: 'Flat tyre near Ghent.',
    ...overrides,
  };
}

/** Builds the summary of `buildProblemEvent`'s default. */
export function buildProblemSummary(overrides: Partial<ProblemSummary> = {}): ProblemSummary {
  const { actorId, actorName, ...times } = DRIVER_ACTION;
  return {
    ...times,
    id: 'problem-1',
    problemType: 'breakdown',
    driverId: actorId,
    driverName: actorName,
    repliedAt: null,
    handledAt: null,
    ...overrides,
  };
}

export function buildCustodyReport(overrides: Partial<CustodyReport> = {}): CustodyReport {
  return {
    eventId: 'custody-1',
    assignmentId: 'assignment-1',
    driverId: 'driver-1',
    driverName: 'Tomas Verbeke',
    driverPhone: '+32 470 00 41 07',
    action: 'pick_up',
    occurredAt: DRIVER_ACTION.occurredAt,
    seenRevision: 0,
    state: 'open',
    ...overrides,
  };
}

export function buildCorrectionEvent(
  overrides: Partial<MissionEventOf<'odometer_corrected'>> = {},
): MissionEvent {
  return {
    ...DRIVER_ACTION,
    id: 'correction-1',
    missionId: 'mission-1',
    actorId: 'dispatcher-1',
    actorName: 'Nadia Benali',
    type: 'odometer_corrected',
    inspectionKind: 'departure',
    previousOdometerKm: 50_000,
    odometerKm: 49_990,
    reason: 'Read from the dashboard photo.',
    ...overrides,
  };
}

/** Builds the records with which `mission-1` passes every precondition. */
export function buildCompleteRecords(overrides: Partial<MissionRecords> = {}): MissionRecords {
  const inspections = [
    buildInspection({ kind: 'departure' }),
    buildInspection({ kind: 'arrival' }),
  ];
  return {
    inspections,
    photos: inspections.flatMap((inspection) =>
      buildRequiredPhotos(inspection, { uploadState: 'uploaded', sha256: '0'.repeat(64) }),
    ),
    signatures: [buildSignature({ role: 'driver' }), buildSignature({ role: 'recipient' })],
    events: [],
    ...overrides,
  };
}
