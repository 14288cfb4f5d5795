import type { ErrorCode } from '../errors';
import type { Mission, MissionAction } from './mission';
import { getActionActors } from './stateMachine';

/** Returns why the mission's status rules out an action that the caller's screen still offered. */
export function getStatusRefusal(mission: Pick<Mission, 'status'>): ErrorCode {
  if (mission.status === 'cancelled') return 'mission_cancelled';
  return mission.status === 'completed' ? 'mission_completed' : 'status_changed';
}

/** Returns why the assignment that `userId` acted on no longer holds, or `null` if it does. */
export function getAssignmentRefusal(
  mission: Mission,
  command: { action: MissionAction; assignmentId: string | null },
  userId: string,
): ErrorCode | null {
  if (mission.status === 'cancelled') return 'mission_cancelled';
  const isSameAssignment = command.assignmentId === mission.assignmentId;
  if (getActionActors(command.action).includes('driver')) {
    return isSameAssignment && mission.driverId === userId ? null : 'mission_reassigned';
  }
  return isSameAssignment ? null : 'assignment_changed';
}
