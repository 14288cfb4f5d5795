import {
  checkPreconditions,
  findTransition,
  getPhotoStamp,
  isCustodyAction,
  STEPS,
  type ErrorCode,
  type Mission,
  type StopKind,
} from '@/domain';
import type { AppThunk } from '@/src/createStore';
import {
  selectDriverMission,
  selectMissionCommands,
  type DriverMission,
} from '../missions/driverMissionSelectors';
import type { DriverAction } from '../outbox/command';
import { selectStoredMissions } from '../outbox/outboxSelectors';
import { commandsQueued, storedMissionUpdated } from '../outbox/outboxSlice';
import type { Interruption } from '../outbox/storedMission';
import { queueRecordChanges, type DriverThunk } from './queueRecordChanges';
import { createStepChange, queueTransition, retryTransition } from './queueTransition';

export function setMissionStep(missionId: string, step: number): DriverThunk {
  return (dispatch, getState) =>
    dispatch(queueRecordChanges(missionId, [createStepChange(getState(), missionId, step)]));
}

const INTERRUPTION_ERRORS: Record<Interruption, ErrorCode> = {
  cancelled: 'mission_cancelled',
  changed: 'mission_changed',
  closed: 'mission_closed',
  reassigned: 'mission_reassigned',
  removed: 'driver_removed',
};

/** A transition confirms the vehicle and the stops, so the driver must have read a change of them. */
function hasUnreadChange({ pendingChanges }: Mission): boolean {
  return pendingChanges.some(({ field }) => ['vehicle', 'pickup', 'drop'].includes(field));
}

function checkTransition(driverMission: DriverMission, action: DriverAction): ErrorCode | null {
  if (driverMission.interruption) return INTERRUPTION_ERRORS[driverMission.interruption];
  if (isCustodyAction(action) && hasUnreadChange(driverMission.mission)) return 'change_unread';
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
    const { assignmentId, revision: expectedRevision } = storedMission.mission;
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
      expectedRevision,
      reason,
      queuedAt: Date.now(),
    };
    return dispatch(queueTransition(driverMission, { ...command, type: 'transition' }));
  };
}

/** Confirms that the driver has read the changes of `mission` up to `revision`. */
export function acknowledgeChanges(
  { id: missionId, assignmentId }: Mission,
  revision: number,
): AppThunk {
  return (dispatch) => {
    const command = { id: `acknowledgement/${missionId}`, missionId, assignmentId, revision };
    dispatch(commandsQueued([{ ...command, type: 'acknowledgement', queuedAt: Date.now() }]));
  };
}

/** Records the time and, if it is known, the position. It also marks the mission as started. */
export function reportArrival(missionId: string, stopKind: StopKind): DriverThunk {
  return (dispatch, getState, { createId }) => {
    const step = stopKind === 'pickup' ? STEPS.pickupNavigation : STEPS.dropNavigation;
    const errorCode = dispatch(setMissionStep(missionId, step));
    if (errorCode) return errorCode;

    const { takenAt, lat, lng } = getPhotoStamp(getState().tracking.currentPosition, Date.now());
    const position = lat === null || lng === null ? null : { lat, lng };
    dispatch(
      commandsQueued([
        { type: 'arrival', id: createId(), missionId, stopKind, position, queuedAt: takenAt },
      ]),
    );
    return null;
  };
}

/** Only hides an interrupted mission. Its records are still sent, and its custody report stands. */
export function dismissMission(missionId: string): AppThunk {
  return (dispatch) => void dispatch(storedMissionUpdated({ id: missionId, isPinned: false }));
}

export function hideAlert(missionId: string, alertId: string): AppThunk {
  return (dispatch, getState) => {
    const hiddenIds = selectStoredMissions(getState())[missionId]?.hiddenAlertIds ?? [];
    dispatch(storedMissionUpdated({ id: missionId, hiddenAlertIds: [...hiddenIds, alertId] }));
  };
}
