import { createSelector } from '@reduxjs/toolkit';
import { getWriteId, type Command } from '../outbox/command';
import {
  selectCanSend,
  selectStoredMissions,
  selectUnsentCaptures,
  selectUnsentCommands,
} from '../outbox/outboxSelectors';
import { selectHeldCommandId } from './editDebounce';
import { getNextCommands } from './getNextCommands';
import { sendCommands } from './sendCommands';
import type { Worker } from './startWorker';

/** Its `id` is the mission's, so a mission has one request in flight, independent of the others. */
interface CommandTask {
  id: string;
  commands: Command[];
}

/** The writes that are not ready: an inspection being typed, and photos that have no hash yet. */
const selectHeldWriteIds = createSelector(
  [selectHeldCommandId, selectUnsentCaptures],
  (heldCommandId, unsentCaptures) => [
    heldCommandId,
    ...unsentCaptures
      .filter(({ state, errorCode }) => state === 'raw' && !errorCode)
      .map(({ id }) => getWriteId('photos', id)),
  ],
);

const selectCommandTasks = createSelector(
  [selectUnsentCommands, selectUnsentCaptures, selectStoredMissions, selectHeldWriteIds],
  (unsentCommands, unsentCaptures, storedMissions, heldWriteIds): CommandTask[] =>
    [...new Set(unsentCommands.map((command) => command.missionId))]
      .map((id) => {
        const isUploading = unsentCaptures.some((capture) => capture.missionId === id);
        const canComplete = !isUploading && !storedMissions[id]?.isTracked;
        const missionCommands = unsentCommands.filter((command) => command.missionId === id);
        const commands = getNextCommands(missionCommands, canComplete);
        const heldIndex = commands.findIndex((command) => heldWriteIds.includes(command.id));
        return { id, commands: heldIndex === -1 ? commands : commands.slice(0, heldIndex) };
      })
      .filter((task) => task.commands.length > 0),
);

export const commandWorker: Worker<CommandTask> = {
  selectConcurrency: () => Infinity,
  selectTasks: (state) => (selectCanSend(state) ? selectCommandTasks(state) : []),
  runTask: (task) => sendCommands(task.commands),
};
