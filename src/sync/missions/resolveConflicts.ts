import { isConflictCode, isCustodyAction } from '@/domain';
import type { AppThunk, RootState } from '@/src/createStore';
import {
  isUnsent,
  type Command,
  type CustodyCommand,
  type TransitionCommand,
} from '../outbox/command';
import {
  selectCommands,
  selectDriverId,
  selectStoredMissions,
  selectUnsentCaptures,
  selectUnsentCommands,
} from '../outbox/outboxSelectors';
import {
  captureUpdated,
  commandDiscarded,
  commandRetried,
  commandsHeld,
  commandsQueued,
  custodyStateReceived,
  storedMissionUpdated,
} from '../outbox/outboxSlice';
import { getInterruption } from '../outbox/storedMission';
import { isBlocked } from '../queue/getNextCommands';

// A conflict is a cancellation, closure, reassignment, edit or removal that the server accepted
// while this phone held unsent transitions.

type AssignmentKey = Pick<TransitionCommand, 'missionId' | 'assignmentId'>;

function isOfAssignment(command: AssignmentKey, { missionId, assignmentId }: AssignmentKey) {
  return command.missionId === missionId && command.assignmentId === assignmentId;
}

export function selectUnsentTransitions(state: RootState, assignment: AssignmentKey) {
  return selectUnsentCommands(state)
    .filter((command) => command.type === 'transition')
    .filter((command) => isOfAssignment(command, assignment));
}

function selectCustodyCommands(state: RootState): CustodyCommand[] {
  return selectCommands(state).filter((command) => command.type === 'custody');
}

function selectIsConflicted(state: RootState, command: Command): boolean {
  if (command.type !== 'transition' || command.state === 'held') return false;
  const { state: commandState, errorCode, missionId, assignmentId } = command;
  if (commandState === 'refused' && errorCode && isConflictCode(errorCode)) return true;

  // The server never answers a blocked transition, so the snapshot has to show the conflict.
  const isStuck = commandState === 'refused' || isBlocked(command, selectUnsentCommands(state));
  const storedMission = selectStoredMissions(state)[missionId];
  if (!isStuck || !storedMission) return false;
  const isReplaced = storedMission.mission.assignmentId !== assignmentId;
  return isReplaced || getInterruption(storedMission, selectDriverId(state)) !== null;
}

/** Without a pickup, the refused answer to an offer is dropped. With one, dispatch is told. */
function reportConflict(conflicted: TransitionCommand): AppThunk {
  return (dispatch, getState, { createId }) => {
    const { missionId, assignmentId, expectedRevision, errorCode } = conflicted;
    const transitions = selectUnsentTransitions(getState(), conflicted);
    const furthest = transitions.at(-1);

    if (!assignmentId || !furthest || !isCustodyAction(furthest.action)) {
      // An edited mission is an offer again, whose withdrawal needs no notice.
      if (errorCode === 'mission_changed')
        dispatch(storedMissionUpdated({ id: missionId, isPinned: false }));
      for (const { id } of transitions) dispatch(commandDiscarded(id));
      return;
    }

    const isReported = selectCustodyCommands(getState()).some((report) =>
      isOfAssignment(report, conflicted),
    );
    if (!isReported) {
      const report = {
        action: furthest.action,
        occurredAt: furthest.queuedAt,
        seenRevision: expectedRevision,
      };
      dispatch(
        commandsQueued([
          {
            ...report,
            type: 'custody',
            id: createId(),
            missionId,
            assignmentId,
            reportState: 'open',
            queuedAt: Date.now(),
          },
        ]),
      );
    }
    dispatch(commandsHeld(transitions.map(({ id }) => id)));
  };
}

/** Sends again what the server refused for want of access to `missionId`. */
export function retryDeniedWork(missionId: string): AppThunk {
  return (dispatch, getState) => {
    for (const { id, ...command } of selectUnsentCommands(getState())) {
      const isDenied = command.state === 'refused' && command.errorCode === 'permission_denied';
      if (command.missionId === missionId && isDenied) dispatch(commandRetried({ id }));
    }
    for (const { id, ...capture } of selectUnsentCaptures(getState())) {
      const isDenied = capture.errorCode === 'permission_denied';
      if (capture.missionId === missionId && isDenied)
        dispatch(captureUpdated({ id, errorCode: null }));
    }
  };
}

function applySettlement(report: CustodyCommand): AppThunk {
  return (dispatch, getState) => {
    const { id, missionId } = report;
    const custodyReports = selectStoredMissions(getState())[missionId]?.mission.custodyReports;
    const snapshotState = custodyReports?.find(({ eventId }) => eventId === id)?.state;
    const reportState = report.reportState === 'open' ? snapshotState : report.reportState;
    const transitions = selectUnsentTransitions(getState(), report);

    if (reportState === 'accepted') {
      dispatch(retryDeniedWork(missionId));
      for (const transition of transitions) dispatch(commandRetried({ id: transition.id }));
      // A later conflict then gets a report of its own.
      dispatch(commandDiscarded(id));
    } else if (reportState === 'kept') {
      if (report.reportState !== 'kept') dispatch(custodyStateReceived({ id, reportState }));
      for (const transition of transitions) dispatch(commandDiscarded(transition.id));
    }
  };
}

/** Reports each new conflict, and applies each dispatcher's decision on a reported one. */
export function resolveConflicts(): AppThunk {
  return (dispatch, getState) => {
    for (const report of selectCustodyCommands(getState())) dispatch(applySettlement(report));

    const conflicted = selectUnsentCommands(getState())
      .filter((command) => command.type === 'transition')
      .find((command) => selectIsConflicted(getState(), command));
    if (conflicted) dispatch(reportConflict(conflicted));

    for (const { id, type, state } of selectUnsentCommands(getState())) {
      if (type === 'acknowledgement' && state === 'refused') dispatch(commandDiscarded(id));
    }
  };
}

/** A removed driver reads nothing, and learns a report's state only by sending it again. */
export function resendRemovedWork(): AppThunk {
  return (dispatch, getState) => {
    for (const { mission, hasAccess } of Object.values(selectStoredMissions(getState()))) {
      if (hasAccess) continue;
      dispatch(retryDeniedWork(mission.id));
      for (const report of selectCustodyCommands(getState())) {
        const isAwaitingDecision = !isUnsent(report) && report.reportState === 'open';
        if (report.missionId === mission.id && isAwaitingDecision)
          dispatch(commandRetried({ id: report.id }));
      }
    }
  };
}
