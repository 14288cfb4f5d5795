import type { AppThunk, RootState } from '@/src/createStore';
import type { DocumentWrite } from '@/src/services/Database';
import { REQUEST_TIMEOUT_MS } from '@/src/services/runWithTimeout';
import type { CoreServices } from '@/src/services/Services';
import type { Command, WriteCommand } from '../outbox/command';
import { selectDriverId } from '../outbox/outboxSelectors';
import { commandRefused, commandsAcknowledged } from '../outbox/outboxSlice';
import { createTrackSender } from '../track/createTrackSender';
import { getRefusalCode } from './startWorker';

function toDocumentWrite({
  record: { collection, document },
  isDeletion,
}: WriteCommand): DocumentWrite {
  return { collection, id: document.id, fields: isDeletion ? null : document };
}

function sendRequest(services: CoreServices, state: RootState, commands: Command[]) {
  const userId = selectDriverId(state);
  const [command] = commands;
  if (!command || command.type === 'write') {
    const writes = commands.filter((write) => write.type === 'write');
    return services.database.writeDocuments(writes.map(toDocumentWrite));
  }

  const { id, missionId, queuedAt: occurredAt } = command;
  switch (command.type) {
    case 'transition': {
      const { action, assignmentId, reason } = command;
      const input = { missionId, commandId: id, action, assignmentId, reason, occurredAt };
      return services.functions.call('transitionMission', input, REQUEST_TIMEOUT_MS);
    }
    case 'problem': {
      const { problemType, note } = command;
      const input = { missionId, eventId: id, problemType, note, occurredAt };
      return services.functions.call('reportProblem', input, REQUEST_TIMEOUT_MS);
    }
    case 'track':
      return createTrackSender(services, { userId, missionId }).sendTrack();
  }
}

/** Sends `commands` in one request. A refused batch is bisected to find the refused writes. */
export function sendCommands(commands: Command[]): AppThunk<Promise<void>> {
  return async (dispatch, getState, services) => {
    try {
      await sendRequest(services, getState(), commands);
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
