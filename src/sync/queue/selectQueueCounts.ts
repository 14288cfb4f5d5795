import { createSelector } from '@reduxjs/toolkit';
import type { Capture } from '../outbox/capture';
import { getWriteId, type Command } from '../outbox/command';
import { selectUnsentCaptures, selectUnsentCommands } from '../outbox/outboxSelectors';
import { getNextCommands } from './getNextCommands';
import { selectRefusedReceiptIds } from './refusalSelectors';

/** A photo's document and its upload count as one item. */
function countItems(commands: Command[], captures: Capture[], excludedIds: string[]): number {
  const uploadIds = captures.map((capture) => getWriteId('photos', capture.id));
  const itemIds = [...commands.map((command) => command.id), ...uploadIds];
  return new Set(itemIds.filter((id) => !excludedIds.includes(id))).size;
}

export const selectQueueCounts = createSelector(
  [selectUnsentCommands, selectUnsentCaptures, selectRefusedReceiptIds],
  (commands, captures, refusedReceiptIds) => ({
    itemCount: countItems(commands, captures, refusedReceiptIds),
    /** The items that wait for a dispatcher's decision on a custody report. */
    heldCount: commands.filter((command) => command.state === 'held').length,
    photoCount: captures.length,
    refusedCount: countItems(
      commands.filter((command) => command.state === 'refused'),
      captures.filter((capture) => capture.errorCode),
      refusedReceiptIds,
    ),
  }),
);

/** False once all that remains waits for the driver or a dispatcher, not for the network. */
export const selectHasSendableWork = createSelector(
  [selectUnsentCommands, selectUnsentCaptures],
  (commands, captures) =>
    captures.some(({ hasDocument, errorCode }) => hasDocument && !errorCode) ||
    [...new Set(commands.map(({ missionId }) => missionId))].some((id) => {
      const missionCommands = commands.filter(({ missionId }) => missionId === id);
      const canComplete = !captures.some(({ missionId }) => missionId === id);
      return getNextCommands(missionCommands, canComplete).length > 0;
    }),
);
