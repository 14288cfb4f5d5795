import type { ErrorCode } from '../errors';
import {
  custodyActionSchema,
  toggleFlag,
  type CustodyAction,
  type CustodyReport,
  type Mission,
  type MissionAction,
} from './mission';
import { getConflictingFields, getRequestAtRevision } from './missionChanges';
import type { MissionEvent } from './missionEvent';
import type { EndedAssignment } from './missionPrice';
import { hasStatus, STARTED_STATUSES, type MissionStatus } from './missionStatus';

export const CUSTODY_ACTION_LABELS: Record<CustodyAction, string> = {
  pick_up: 'picked up the car',
  start: 'drove off with the car',
  deliver: 'delivered the car',
  complete: 'delivered the car and had it signed for',
};

export function isCustodyAction(action: string): action is CustodyAction {
  return custodyActionSchema.safeParse(action).success;
}

export function getFurthestAction(first: CustodyAction, second: CustodyAction): CustodyAction {
  const { options } = custodyActionSchema;
  return options.indexOf(first) > options.indexOf(second) ? first : second;
}

type ReportedMission = Pick<Mission, 'custodyReports'>;

export function findCustodyReport(mission: ReportedMission, assignmentId: string | null) {
  return mission.custodyReports.find((report) => report.assignmentId === assignmentId);
}

export function getOpenCustodyReports(mission: ReportedMission): CustodyReport[] {
  return mission.custodyReports.filter((report) => report.state === 'open');
}

/** Returns the newest open report, whose driver is the last one known to have the vehicle. */
export function findOpenCustodyReport(mission: ReportedMission): CustodyReport | undefined {
  return getOpenCustodyReports(mission).at(-1);
}

/** Returns `mission` with `report` as the report of its assignment, and the flag in step. */
export function putCustodyReport(mission: Mission, report: CustodyReport): Mission {
  const custodyReports = [
    ...mission.custodyReports.filter(({ assignmentId }) => assignmentId !== report.assignmentId),
    report,
  ];
  const hasOpenReport = getOpenCustodyReports({ custodyReports }).length > 0;
  const flags = toggleFlag(mission.flags, 'transition_refused', false);
  return {
    ...mission,
    custodyReports,
    flags: toggleFlag(flags, 'custody_reported', hasOpenReport),
  };
}

export function isCurrentAssignment(mission: Mission, report: CustodyReport): boolean {
  return mission.endedAt === null && mission.assignmentId === report.assignmentId;
}

function hasPerformed({ statusHistory }: Mission, action: MissionAction, driverId: string) {
  return statusHistory.some((change) => change.action === action && change.actorId === driverId);
}

/** Whether a driver has reported more than the status shows, which makes any estimate wrong. */
export function isStatusContradicted(mission: Mission): boolean {
  if (findOpenCustodyReport(mission)) return true;
  const report = findCustodyReport(mission, mission.assignmentId);
  const isAwaitingRetry = report?.state === 'accepted' && mission.endedAt === null;
  return isAwaitingRetry && !hasPerformed(mission, report.action, report.driverId);
}

/**
 * Returns why the work of `report` cannot be accepted, or `null`. `endedAssignment` is absent while
 * the assignment is current, and for one that format version 1 ended.
 */
export function getRestoreRefusal(
  mission: Mission,
  report: CustodyReport,
  endedAssignment: EndedAssignment | undefined,
): ErrorCode | null {
  if (mission.status === 'closed') return 'mission_closed';
  if (mission.status === 'completed') return 'mission_completed';
  if (report.assignmentId === mission.assignmentId) return null;
  const lastOwnChange = mission.statusHistory.findLast(
    ({ actorId }) => actorId === report.driverId,
  );
  const endedAt = endedAssignment?.endedAt ?? lastOwnChange?.recordedAt ?? 0;
  const hasLaterCustody = mission.statusHistory.some(
    ({ action, recordedAt }) => isCustodyAction(action) && recordedAt > endedAt,
  );
  return hasLaterCustody ? 'custody_superseded' : null;
}

/** Returns the status from which the phone's refused transitions continue. */
export function getRestoredStatus(
  mission: Mission,
  report: CustodyReport,
  endedAssignment: EndedAssignment | undefined,
): MissionStatus {
  if (isCurrentAssignment(mission, report) || hasStatus(mission, STARTED_STATUSES))
    return mission.status;
  if (endedAssignment) return endedAssignment.status;
  return hasPerformed(mission, 'accept', report.driverId) ? 'accepted' : 'assigned';
}

/** Returns `mission` without the edits that would refuse the driver's transitions from `status`. */
export function undoConflictingEdits(
  mission: Mission,
  events: readonly MissionEvent[],
  report: CustodyReport,
  status: MissionStatus,
): Mission {
  const seenRequest = getRequestAtRevision(mission, events, report.seenRevision);
  const action = status === 'assigned' ? 'accept' : report.action;
  const fields = getConflictingFields(action, seenRequest, mission);
  return {
    ...mission,
    ...Object.fromEntries(fields.map((field) => [field, seenRequest[field]])),
    vehicleId: seenRequest.vehicleId,
  };
}
