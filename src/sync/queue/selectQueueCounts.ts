import { createSelector } from '@reduxjs/toolkit';
import type { RootState } from '@/src/createStore';
import type { Capture } from '../outbox/capture';
import { getWriteId, type Command } from '../outbox/command';
import { selectUnsentCaptures, selectUnsentCommands } from '../outbox/outboxSelectors';
import { selectRefusedReceiptIds } from './refusalSelectors';
import { selectQueueItems } from './selectQueueItems';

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
    photoCount: captures.length,
    refusedCount: countItems(
      commands.filter((command) => command.state === 'refused'),
      captures.filter((capture) => capture.errorCode),
      refusedReceiptIds,
    ),
  }),
);

/** False once all that remains waits for the driver or a dispatcher, not for the network. */
export function selectHasSendableWork(state: RootState): boolean {
  return selectQueueItems(state).some(
    (item) => !['blocked', 'held', 'refused'].includes(item.state),
  );
}
