import type { ErrorCode } from '../errors';
import type { Mission, MissionAction } from './mission';
import { hasStatus } from './missionStatus';
import { getActionActors } from './stateMachine';

const ENDED_STATUS_REFUSALS: Partial<Record<Mission['status'], ErrorCode>> = {
  cancelled: 'mission_cancelled',
  closed: 'mission_closed',
  completed: 'mission_completed',
};

const CONFLICT_CODES: readonly ErrorCode[] = [
  'mission_cancelled',
  'mission_closed',
  'mission_reassigned',
  'mission_changed',
  'driver_removed',
];

/** Whether `code` refuses a driver's transition because of someone else's change. */
export function isConflictCode(code: ErrorCode): boolean {
  return CONFLICT_CODES.includes(code);
}

/** Returns why the mission's status rules out an action that the caller's screen still offered. */
export function getStatusRefusal(mission: Pick<Mission, 'status'>): ErrorCode {
  return ENDED_STATUS_REFUSALS[mission.status] ?? 'status_changed';
}

/** Returns why the assignment that `userId` acted on no longer holds, or `null` if it does. */
export function getAssignmentRefusal(
  mission: Mission,
  command: { action: MissionAction; assignmentId: string | null },
  userId: string,
): ErrorCode | null {
  if (hasStatus(mission, ['cancelled', 'closed'])) return getStatusRefusal(mission);
  const isSameAssignment = command.assignmentId === mission.assignmentId;
  if (getActionActors(command.action).includes('driver')) {
    return isSameAssignment && mission.driverId === userId ? null : 'mission_reassigned';
  }
  return isSameAssignment ? null : 'assignment_changed';
}
