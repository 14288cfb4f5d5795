import {
  findInspectionKind,
  getInspectionStop,
  getSignedInspectionKind,
  getTimeZone,
  MINUTE_MS,
  type InspectionKind,
  type Mission,
  type Photo,
  type Signature,
  type VehicleCondition,
} from '@/domain';
import { formatDateTime } from '../common/formatDateTime';

/** Differences up to this are ordinary clock drift and network delay. */
export const CLOCK_TOLERANCE_MS = 10 * MINUTE_MS;

/** A time from a phone's clock, in its stop's time zone. */
export interface ReportTime {
  text: string;
  /** True if the time lies before the mission existed, or after the server received the record. */
  isImplausible: boolean;
}

export function getStopTimeZone(mission: Mission, kind: InspectionKind): string {
  return getTimeZone(getInspectionStop(mission, kind));
}

/** `receivedAt` is the latest server time at which the record can have arrived. */
export function getReportTime(
  mission: Mission,
  kind: InspectionKind,
  deviceTime: number,
  receivedAt: number | null | undefined,
): ReportTime {
  const isTooEarly = deviceTime < mission.createdAt - CLOCK_TOLERANCE_MS;
  const isTooLate = deviceTime > (receivedAt ?? Date.now()) + CLOCK_TOLERANCE_MS;
  return {
    text: formatDateTime(deviceTime, getStopTimeZone(mission, kind)),
    isImplausible: isTooEarly || isTooLate,
  };
}

export function getPhotoTime(mission: Mission, condition: VehicleCondition, photo: Photo) {
  const kind = findInspectionKind(photo) ?? 'departure';
  return getReportTime(mission, kind, photo.takenAt, condition[kind]?.lockedAt);
}

/** A phone sends a signature before the transition that follows it. */
export function getSignatureTime(mission: Mission, { role, ownerId, signedAt }: Signature) {
  const nextAction = role === 'releaser' ? 'start' : 'complete';
  const nextChange = mission.statusHistory.findLast(
    ({ action, actorId }) => action === nextAction && actorId === ownerId,
  );
  return getReportTime(mission, getSignedInspectionKind(role), signedAt, nextChange?.recordedAt);
}
