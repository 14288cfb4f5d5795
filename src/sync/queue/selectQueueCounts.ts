import { createSelector } from '@reduxjs/toolkit';
import type { Capture } from '../outbox/capture';
import { getWriteId, type Command } from '../outbox/command';
import { selectUnsentCaptures, selectUnsentCommands } from '../outbox/outboxSelectors';

/** A photo's document and its upload count as one item. */
function countItems(commands: Command[], captures: Capture[]): number {
  const uploadIds = captures.map((capture) => getWriteId('photos', capture.id));
  return new Set([...commands.map((command) => command.id), ...uploadIds]).size;
}

export const selectQueueCounts = createSelector(
  [selectUnsentCommands, selectUnsentCaptures],
  (commands, captures) => ({
    itemCount: countItems(commands, captures),
    photoCount: captures.length,
    refusedCount: countItems(
      commands.filter((command) => command.state === 'refused'),
      captures.filter((capture) => capture.errorCode),
    ),
  }),
);
