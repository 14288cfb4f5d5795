import { getInspectionId } from '../inspections/inspection';
import { toggleFlag, type Mission, type MissionFlag, type StatusChange } from './mission';
import { acknowledgeRevision } from './missionChanges';
import { getOpenProblems, type ProblemType } from './problem';

export interface Assignment {
  assignmentId: string;
  driverId: string;
  driverName: string;
  driverPhone: string | null;
  plannedPickupAt: number | null;
}

export type NewStatusChange = Omit<StatusChange, 'driverName'>;

const NO_ASSIGNMENT = {
  assignmentId: null,
  driverId: null,
  driverName: null,
  driverPhone: null,
  plannedPickupAt: null,
};

/** Assigning a driver, or ending the mission, clears these flags. */
export const DRIVER_NEEDED_FLAGS: readonly MissionFlag[] = ['declined', 'driver_removed'];

/**
 * `endedAt` selects the invoice period. The device time counts, so that a mission completed offline
 * is billed on its true day, unless it lies in the future, before the assignment that the driver
 * acted on, or before the previous step.
 */
function getCompletionTime({ statusHistory }: Mission, change: NewStatusChange): number {
  const assignment = statusHistory.findLast(
    ({ action }) => action === 'assign' || action === 'reassign',
  );
  const earliestTime = Math.max(assignment?.recordedAt ?? 0, statusHistory.at(-1)?.occurredAt ?? 0);
  const isPlausible = change.occurredAt >= earliestTime && change.occurredAt <= change.recordedAt;
  return isPlausible ? change.occurredAt : change.recordedAt;
}

/** A driver who may have records from an earlier assignment keeps access to them. */
function getDriverIdsAfterDecline(mission: Mission, driverId: string): string[] {
  const hasWorked =
    mission.statusHistory.some(
      ({ action, actorId }) => action === 'accept' && actorId === driverId,
    ) || mission.custodyReports.some((report) => report.driverId === driverId);
  return mission.driverIds.filter((id) => hasWorked || id !== driverId);
}

/** The type of problem that each action disproves. A completion has the recipient's signature. */
const RESOLVED_PROBLEM_TYPES: Partial<Record<StatusChange['action'], ProblemType>> = {
  pick_up: 'vehicle_not_ready',
  complete: 'recipient_absent',
};

/** Marks the problems that `change` resolves as handled. `close` resolves every problem. */
function resolveProblems(mission: Mission, { action, recordedAt }: NewStatusChange): Mission {
  const resolvedProblems = getOpenProblems(mission).filter(
    ({ problemType }) => action === 'close' || problemType === RESOLVED_PROBLEM_TYPES[action],
  );
  // A version 1 mission can have the flag without `problems`, and only `close` clears that.
  if (resolvedProblems.length === 0 && action !== 'close') return mission;

  const problems = mission.problems.map((problem) =>
    resolvedProblems.includes(problem) ? { ...problem, handledAt: recordedAt } : problem,
  );
  const hasOpenProblem = getOpenProblems({ problems }).length > 0;
  const flags = toggleFlag(mission.flags, 'problem_reported', hasOpenProblem);
  return { ...mission, problems, flags };
}

function getActionFields(mission: Mission, change: NewStatusChange): Partial<Mission> {
  const flags = mission.flags.filter((flag) => !DRIVER_NEEDED_FLAGS.includes(flag));
  switch (change.action) {
    case 'assign':
    case 'reassign':
      return { flags };
    case 'restore':
      return { flags, endedAt: null, cancelReason: null };
    case 'decline':
      return {
        ...NO_ASSIGNMENT,
        driverIds: getDriverIdsAfterDecline(mission, change.actorId),
        flags: [...flags, 'declined'],
      };
    case 'unassign':
      return NO_ASSIGNMENT;
    case 'pick_up':
      return { departureInspectionId: getInspectionId(mission.id, 'departure', change.actorId) };
    case 'deliver':
      return { arrivalInspectionId: getInspectionId(mission.id, 'arrival', change.actorId) };
    case 'complete':
      return { flags, endedAt: getCompletionTime(mission, change) };
    case 'cancel':
      return { flags, endedAt: change.recordedAt, cancelReason: change.reason };
    case 'close':
      return { flags, endedAt: change.recordedAt };
    default:
      return {};
  }
}

/** Returns the mission after an accepted `change`. A change of driver takes an `assignment`. */
export function applyStatusChange(
  mission: Mission,
  change: NewStatusChange,
  assignment?: Assignment,
): Mission {
  const assignmentFields = assignment && {
    ...assignment,
    ...acknowledgeRevision(mission, mission.revision),
    driverIds: [...new Set([...mission.driverIds, assignment.driverId])],
  };
  const nextMission = { ...mission, ...getActionFields(mission, change), ...assignmentFields };
  return {
    ...resolveProblems(nextMission, change),
    status: change.status,
    statusHistory: [...mission.statusHistory, { ...change, driverName: nextMission.driverName }],
    updatedAt: change.recordedAt,
  };
}
