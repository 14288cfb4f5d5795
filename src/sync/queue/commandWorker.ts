import { createSelector } from '@reduxjs/toolkit';
import type { Command } from '../outbox/command';
import {
  selectCanSend,
  selectStoredMissions,
  selectUnsentCaptures,
  selectUnsentCommands,
} from '../outbox/outboxSelectors';
import { getNextCommands } from './getNextCommands';
import { sendCommands } from './sendCommands';
import type { Worker } from './startWorker';

/** Its `id` is the mission's, so a mission has one request in flight, independent of the others. */
interface CommandTask {
  id: string;
  commands: Command[];
}

const selectCommandTasks = createSelector(
  [selectUnsentCommands, selectUnsentCaptures, selectStoredMissions],
  (unsentCommands, unsentCaptures, storedMissions): CommandTask[] =>
    [...new Set(unsentCommands.map((command) => command.missionId))]
      .map((id) => {
        const isUploading = unsentCaptures.some((capture) => capture.missionId === id);
        const canComplete = !isUploading && !storedMissions[id]?.isTracked;
        const missionCommands = unsentCommands.filter((command) => command.missionId === id);
        return { id, commands: getNextCommands(missionCommands, canComplete) };
      })
      .filter((task) => task.commands.length > 0),
);

export const commandWorker: Worker<CommandTask> = {
  selectConcurrency: () => Infinity,
  selectTasks: (state) => (selectCanSend(state) ? selectCommandTasks(state) : []),
  runTask: (task) => sendCommands(task.commands),
};
