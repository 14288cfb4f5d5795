import { checkPreconditions, findTransition, type ErrorCode } from '@/domain';
import type { AppThunk } from '@/src/createStore';
import {
  selectDriverMission,
  selectMissionCommands,
  selectMissionSummary,
  type DriverMission,
} from '../missions/driverMissionSelectors';
import type { DriverAction } from '../outbox/command';
import { selectStoredMissions } from '../outbox/outboxSelectors';
import { commandDiscarded, storedMissionUpdated } from '../outbox/outboxSlice';
import { queueRecordChanges, type DriverThunk } from './queueRecordChanges';
import { createStepChange, queueTransition, retryTransition } from './queueTransition';

export function setMissionStep(missionId: string, step: number): DriverThunk {
  return (dispatch, getState) =>
    dispatch(queueRecordChanges(missionId, [createStepChange(getState(), missionId, step)]));
}

function checkTransition(driverMission: DriverMission, action: DriverAction): ErrorCode | null {
  if (driverMission.interruption === 'cancelled') return 'mission_cancelled';
  if (driverMission.interruption) return 'mission_reassigned';
  const transition = findTransition(driverMission.mission, action);
  if (!transition) return 'status_changed';

  // The queue waits for the uploads, so the driver does not have to.
  const errorCode = checkPreconditions(transition, driverMission.mission, driverMission.records);
  return errorCode === 'uploads_pending' ? null : errorCode;
}

/** An action occurs once in an assignment. Repeating it does nothing, unless it was refused. */
export function transitionMission(
  missionId: string,
  action: DriverAction,
  reason: string | null = null,
): DriverThunk {
  return (dispatch, getState, { createId }) => {
    const driverMission = selectDriverMission(getState(), missionId);
    const storedMission = selectStoredMissions(getState())[missionId];
    if (!driverMission || !storedMission) return 'not_found';
    const { assignmentId } = storedMission.mission;
    const earlier = selectMissionCommands(getState(), missionId)
      .filter((command) => command.type === 'transition')
      .find((command) => command.action === action && command.assignmentId === assignmentId);
    if (earlier && earlier.state !== 'refused') return null;

    const errorCode = checkTransition(driverMission, action);
    if (errorCode) return errorCode;

    if (action === 'accept') dispatch(storedMissionUpdated({ id: missionId, isPinned: true }));
    if (action === 'decline') dispatch(storedMissionUpdated({ id: missionId, isPinned: false }));
    if (earlier) return dispatch(retryTransition(earlier));

    const command = {
      id: createId(),
      missionId,
      action,
      assignmentId,
      reason,
      queuedAt: Date.now(),
    };
    return dispatch(queueTransition(driverMission, { ...command, type: 'transition' }));
  };
}

/** Discards the refused transitions of `missionId`, and the later ones that depended on them. */
export function discardRefusedTransitions(missionId: string): AppThunk {
  return (dispatch, getState) => {
    const history = selectMissionSummary(getState(), missionId)?.mission.statusHistory ?? [];
    const unapplied = selectMissionCommands(getState(), missionId)
      .filter((command) => command.type === 'transition')
      .filter((command) => !history.some(({ commandId }) => commandId === command.id));
    // Until one has been refused, the server has not flagged the mission for the dispatcher.
    if (!unapplied.some((command) => command.state === 'refused')) return;
    for (const command of unapplied) dispatch(commandDiscarded(command.id));
  };
}

/** Hides an interrupted mission. Its photos, expenses and other records are still sent. */
export function dismissMission(missionId: string): AppThunk {
  return (dispatch) => {
    dispatch(discardRefusedTransitions(missionId));
    dispatch(storedMissionUpdated({ id: missionId, isPinned: false }));
  };
}
