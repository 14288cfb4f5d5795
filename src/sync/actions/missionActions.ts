import {
  checkPreconditions,
  findTransition,
  getMissionProgressId,
  type ErrorCode,
} from '../../../domain';
import type { AppThunk } from '../../store/createStore';
import {
  selectDriverMission,
  selectMissionCommands,
  selectMissionSummary,
  type DriverMission,
} from '../missions/driverMissionSelectors';
import type { DriverAction } from '../outbox/command';
import { selectDriverId, selectStoredMissions } from '../outbox/outboxSelectors';
import {
  commandDiscarded,
  commandRetried,
  commandsQueued,
  storedMissionUpdated,
} from '../outbox/outboxSlice';
import { updateInspection } from './inspectionActions';
import { queueRecordChanges, type DriverThunk } from './queueRecordChanges';

export function setMissionStep(missionId: string, currentStep: number): DriverThunk {
  return (dispatch, getState) => {
    const fields = { id: getMissionProgressId(missionId, selectDriverId(getState())), currentStep };
    return dispatch(queueRecordChanges(missionId, [{ collection: 'missionProgress', fields }]));
  };
}

function checkTransition(view: DriverMission, action: DriverAction): ErrorCode | null {
  if (view.interruption === 'cancelled') return 'mission_cancelled';
  if (view.interruption) return 'mission_reassigned';
  const transition = findTransition(view.mission, action);
  if (!transition) return 'status_changed';

  // The queue waits for the uploads, so the driver does not have to.
  const errorCode = checkPreconditions(transition, view.mission, view.records);
  return errorCode === 'uploads_pending' ? null : errorCode;
}

/** An action occurs once in an assignment. Repeating it does nothing, unless it was refused. */
export function transitionMission(
  missionId: string,
  action: DriverAction,
  reason: string | null = null,
): DriverThunk {
  return (dispatch, getState, { createId }) => {
    const view = selectDriverMission(getState(), missionId);
    const stored = selectStoredMissions(getState())[missionId];
    if (!view || !stored) return 'not_found';
    const { assignmentId } = stored.mission;
    const earlier = selectMissionCommands(getState(), missionId)
      .filter((command) => command.type === 'transition')
      .find((command) => command.action === action && command.assignmentId === assignmentId);
    if (earlier && earlier.state !== 'refused') return null;

    const errorCode = checkTransition(view, action);
    if (errorCode) return errorCode;

    const queuedAt = Date.now();
    if (action === 'accept') dispatch(storedMissionUpdated({ id: missionId, isPinned: true }));
    if (action === 'decline') dispatch(storedMissionUpdated({ id: missionId, isPinned: false }));
    if (action === 'pick_up' || action === 'deliver') {
      const kind = action === 'pick_up' ? 'departure' : 'arrival';
      dispatch(updateInspection(missionId, kind, { completedAt: queuedAt }));
    }
    const command = { id: createId(), missionId, action, assignmentId, reason, queuedAt };
    if (earlier) dispatch(commandRetried({ id: earlier.id }));
    else dispatch(commandsQueued([{ ...command, type: 'transition' }]));

    const nextStep = selectMissionSummary(getState(), missionId)?.currentStep ?? 0;
    if (nextStep > view.currentStep) dispatch(setMissionStep(missionId, nextStep));
    return null;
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
