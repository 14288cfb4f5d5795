import type { AppThunk, RootState } from '@/src/createStore';
import { selectUnsentTransitions } from '../missions/resolveConflicts';
import type { Command } from '../outbox/command';
import {
  selectCaptures,
  selectServerRecord,
  selectUnsentCommands,
} from '../outbox/outboxSelectors';
import { captureUpdated, commandDiscarded, commandRetried } from '../outbox/outboxSlice';
import type { QueueItem } from '../queue/selectQueueItems';
import { deletePhoto } from './inspectionActions';

function getExpenseId(command: Command | undefined): string | null {
  if (command?.type !== 'write') return null;
  const { collection, document } = command.record;
  if (collection === 'expenses') return document.id;
  return collection === 'photos' ? document.expenseId : null;
}

/** An expense and its receipt are retried or discarded together. */
function selectRefusedCommands(state: RootState, item: QueueItem): Command[] {
  const refused = selectUnsentCommands(state).filter((command) => command.state === 'refused');
  const expenseId = getExpenseId(refused.find((command) => command.id === item.id));
  return refused.filter((command) =>
    expenseId ? getExpenseId(command) === expenseId : command.id === item.id,
  );
}

function selectServerRevision(state: RootState, command: Command): number {
  if (command.type !== 'write') return 0;
  const { collection, document } = command.record;
  return selectServerRecord(state, collection, document)?.revision ?? 0;
}

/** A retried write supersedes a version that another phone has stored in the meantime. */
export function retryQueueItem(item: QueueItem): AppThunk {
  return (dispatch, getState) => {
    if (item.photoId) dispatch(captureUpdated({ id: item.photoId, errorCode: null }));
    for (const command of selectRefusedCommands(getState(), item)) {
      const minRevision = selectServerRevision(getState(), command) + 1;
      dispatch(commandRetried({ id: command.id, minRevision }));
    }
  };
}

function discardCommand(command: Command): AppThunk {
  return (dispatch, getState) => {
    if (command.type === 'transition' || command.type === 'custody') {
      // The assignment's other unsent transitions depend on this command.
      for (const { id } of selectUnsentTransitions(getState(), command))
        dispatch(commandDiscarded(id));
    }
    if (command.type === 'write') {
      const capture = selectCaptures(getState())[command.record.document.id];
      const isOrphaned = capture !== undefined && !capture.hasDocument;
      if (isOrphaned) dispatch(captureUpdated({ id: capture.id, state: 'discarded' }));
    }
    dispatch(commandDiscarded(command.id));
  };
}

function discardFailedUpload(photoId: string): AppThunk {
  return (dispatch, getState) => {
    const capture = selectCaptures(getState())[photoId];
    if (!capture?.errorCode) return;
    // A locked photo cannot be deleted. It stays pending until a dispatcher marks it as failed.
    dispatch(deletePhoto(capture.missionId, photoId));
    dispatch(captureUpdated({ id: photoId, state: 'discarded' }));
  };
}

/** Deletes a refused item. The screen asks for the driver's confirmation first. */
export function discardQueueItem(item: QueueItem): AppThunk {
  return (dispatch, getState) => {
    for (const command of selectRefusedCommands(getState(), item))
      dispatch(discardCommand(command));
    if (item.photoId) dispatch(discardFailedUpload(item.photoId));
  };
}
