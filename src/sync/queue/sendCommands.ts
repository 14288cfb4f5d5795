import type { AppThunk, RootState } from '@/src/createStore';
import type { DocumentWrite } from '@/src/services/Database';
import { REQUEST_TIMEOUT_MS } from '@/src/services/runWithTimeout';
import type { Command, WriteCommand } from '../outbox/command';
import { selectCaptures, selectDriverId } from '../outbox/outboxSelectors';
import { commandRefused, commandsAcknowledged, custodyStateReceived } from '../outbox/outboxSlice';
import { createTrackSender } from '../track/createTrackSender';
import { getRefusalCode } from './startWorker';

function toDocumentWrite(state: RootState, { record, isDeletion }: WriteCommand): DocumentWrite {
  const { collection, document } = record;
  const { id } = document;
  if (isDeletion) return { collection, id, fields: null };
  // A photo's write is queued before its file has been resized and hashed.
  const sha256 = collection === 'photos' ? selectCaptures(state)[id]?.sha256 : null;
  return { collection, id, fields: sha256 ? { ...document, sha256 } : document };
}

function sendRequest(commands: Command[]): AppThunk<Promise<unknown>> {
  return async (dispatch, getState, services) => {
    const { database, functions } = services;
    const userId = selectDriverId(getState());
    const [command] = commands;
    if (!command || command.type === 'write') {
      const writes = commands.filter((write) => write.type === 'write');
      return database.writeDocuments(writes.map((write) => toDocumentWrite(getState(), write)));
    }

    const { id, missionId, queuedAt } = command;
    const event = { missionId, eventId: id, occurredAt: queuedAt };
    switch (command.type) {
      case 'acknowledgement': {
        const { assignmentId, revision } = command;
        return functions.call(
          'acknowledgeChanges',
          { missionId, assignmentId, revision },
          REQUEST_TIMEOUT_MS,
        );
      }
      case 'arrival': {
        const { stopKind, position } = command;
        return functions.call(
          'reportArrival',
          { ...event, stopKind, position },
          REQUEST_TIMEOUT_MS,
        );
      }
      case 'custody': {
        const { action, assignmentId, occurredAt, seenRevision } = command;
        const input = { ...event, action, assignmentId, occurredAt, seenRevision };
        const { state } = await functions.call('reportCustody', input, REQUEST_TIMEOUT_MS);
        return dispatch(custodyStateReceived({ id, reportState: state }));
      }
      case 'problem': {
        const { problemType, note } = command;
        return functions.call('reportProblem', { ...event, problemType, note }, REQUEST_TIMEOUT_MS);
      }
      case 'track':
        return createTrackSender(services, { userId, missionId }).sendTrack();
      case 'transition': {
        const { action, assignmentId, expectedRevision, reason } = command;
        const input = {
          missionId,
          commandId: id,
          action,
          assignmentId,
          expectedRevision,
          reason,
          occurredAt: queuedAt,
        };
        return functions.call('transitionMission', input, REQUEST_TIMEOUT_MS);
      }
    }
  };
}

/** Sends `commands` in one request. A refused batch is bisected to find the refused writes. */
export function sendCommands(commands: Command[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    try {
      await dispatch(sendRequest(commands));
      dispatch(commandsAcknowledged(commands));
    } catch (error) {
      const code = getRefusalCode(error, getState());
      if (!code) throw error;
      services.errorReporter.reportError(error, 'commandQueue');
      const [sent] = commands;
      if (sent && commands.length === 1) {
        dispatch(commandRefused({ sent, code }));
        return;
      }
      const middleIndex = Math.ceil(commands.length / 2);
      await dispatch(sendCommands(commands.slice(0, middleIndex)));
      await dispatch(sendCommands(commands.slice(middleIndex)));
    }
  };
}
