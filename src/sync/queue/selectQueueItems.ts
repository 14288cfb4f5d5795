import { createSelector } from '@reduxjs/toolkit';
import isDeepEqual from 'fast-deep-equal';
import type { ErrorCode, Mission } from '@/domain';
import type { RootState } from '@/src/createStore';
import type { Capture } from '../outbox/capture';
import { getWriteId, type Command } from '../outbox/command';
import {
  selectCommandsById,
  selectStoredMissions,
  selectUnsentCaptures,
  selectUnsentCommands,
} from '../outbox/outboxSelectors';
import type { Attempt } from './attemptsSlice';
import { describeCommand, type QueueItemLabel } from './describeCommand';
import { getNextCommands, isBlocked, isCompletion } from './getNextCommands';
import {
  selectCaptureError,
  selectCommandError,
  selectRefusedReceiptIds,
} from './refusalSelectors';

interface QueueItemStatus {
  /** A `blocked` item waits for the driver to resolve a `refused` one, and a `held` one for dispatch. */
  state: 'waiting' | 'sending' | 'retrying' | 'blocked' | 'held' | 'refused';
  /** Set while the state is `retrying` or `refused`. */
  errorCode: ErrorCode | null;
}

/** One row of the sync screen. A photo's document and its upload are one item. */
export interface QueueItem extends QueueItemLabel, QueueItemStatus {
  id: string;
  mission: Mission | null;
  /** Set if the item is a photo that waits to upload. */
  photoId: string | null;
  queuedAt: number;
}

function getAttemptStatus(attempt: Attempt | undefined): QueueItemStatus {
  if (!attempt) return { state: 'waiting', errorCode: null };
  // `complete` is sent after this phone's uploads, so a photo that is still pending is not here.
  const errorCode = attempt.errorCode === 'uploads_pending' ? 'upload_missing' : attempt.errorCode;
  return { state: attempt.phase === 'running' ? 'sending' : 'retrying', errorCode };
}

function createCommandItems(state: RootState, missionId: string): QueueItem[] {
  const commands = selectUnsentCommands(state).filter((command) => command.missionId === missionId);
  const nextCommands = getNextCommands(commands, true);
  const hasFailedUpload = selectUnsentCaptures(state).some(
    (capture) => capture.missionId === missionId && capture.errorCode,
  );

  function getStatus(command: Command): QueueItemStatus {
    if (command.state === 'held') return { state: 'held', errorCode: null };
    if (command.state === 'refused') {
      return { state: 'refused', errorCode: selectCommandError(state, command) };
    }
    if (isBlocked(command, commands) || (isCompletion(command) && hasFailedUpload)) {
      return { state: 'blocked', errorCode: null };
    }
    return getAttemptStatus(nextCommands.includes(command) ? state.attempts[missionId] : undefined);
  }

  return commands.map((command) => ({
    ...describeCommand(command),
    ...getStatus(command),
    id: command.id,
    mission: selectStoredMissions(state)[missionId]?.mission ?? null,
    photoId: null,
    queuedAt: command.queuedAt,
  }));
}

function createUploadItem(state: RootState, capture: Capture): QueueItem {
  const id = getWriteId('photos', capture.id);
  const write = selectCommandsById(state)[id];
  const status: QueueItemStatus = capture.errorCode
    ? { state: 'refused', errorCode: selectCaptureError(state, capture) }
    : getAttemptStatus(capture.state === 'resized' ? state.attempts[capture.id] : undefined);
  return {
    ...(write ? describeCommand(write) : { title: 'Photo' }),
    ...status,
    id,
    mission: selectStoredMissions(state)[capture.missionId]?.mission ?? null,
    photoId: capture.id,
    queuedAt: capture.takenAt,
  };
}

function listQueueItems(state: RootState): QueueItem[] {
  const missionIds = new Set(selectUnsentCommands(state).map((command) => command.missionId));
  const commandItems = [...missionIds].flatMap((id) => createCommandItems(state, id));
  const itemsById = new Map(commandItems.map((item) => [item.id, item]));

  for (const capture of selectUnsentCaptures(state)) {
    const upload = createUploadItem(state, capture);
    const write = itemsById.get(upload.id);
    const isWriteRefused = write?.state === 'refused';
    itemsById.set(upload.id, isWriteRefused ? { ...write, photoId: capture.id } : upload);
  }
  for (const receiptId of selectRefusedReceiptIds(state)) itemsById.delete(receiptId);
  return [...itemsById.values()].sort((first, second) => first.queuedAt - second.queuedAt);
}

/** All unsent work, oldest first. The list keeps its identity until an item changes. */
export const selectQueueItems = createSelector([(state: RootState) => state], listQueueItems, {
  memoizeOptions: { resultEqualityCheck: isDeepEqual },
});
