import { getLockReason, type ErrorCode } from '@/domain';
import type { AppThunk, RootState } from '@/src/createStore';
import { selectDriverMission } from '../missions/driverMissionSelectors';
import {
  getWriteId,
  recordSchema,
  type CommandInput,
  type OwnedRecord,
  type RecordCollection,
} from '../outbox/command';
import { selectCommandsById, selectOutbox, selectServerRecord } from '../outbox/outboxSelectors';
import { commandsQueued } from '../outbox/outboxSlice';

/** A driver's action. It returns why it was refused, or `null`, and never waits for the network. */
export type DriverThunk = AppThunk<ErrorCode | null>;

/** A record without the fields that `createWriteCommands` assigns. */
export type RecordChange<Variant = OwnedRecord> = Variant extends OwnedRecord
  ? {
      collection: Variant['collection'];
      fields: Omit<Variant['document'], 'missionId' | 'ownerId' | 'revision'>;
      isDeletion?: boolean;
    }
  : never;

function selectRevision(
  state: RootState,
  collection: RecordCollection,
  documentKey: { id: string; missionId: string },
): number {
  const command = selectCommandsById(state)[getWriteId(collection, documentKey.id)];
  return Math.max(
    command?.type === 'write' ? command.record.document.revision : 0,
    selectServerRecord(state, collection, documentKey)?.revision ?? 0,
  );
}

/** Returns a command for each of `changes`, or why one is invalid, locked or another driver's. */
export function createWriteCommands(
  state: RootState,
  missionId: string,
  changes: RecordChange[],
): CommandInput[] | ErrorCode {
  const driverMission = selectDriverMission(state, missionId);
  if (!driverMission) return 'not_found';
  const ownerId = selectOutbox(state).userId;

  const commands: CommandInput[] = [];
  for (const { collection, fields, isDeletion = false } of changes) {
    const revision = selectRevision(state, collection, { id: fields.id, missionId }) + 1;
    const document = { missionId, ownerId, ...fields, revision };
    const record = recordSchema.safeParse({ collection, document }).data;
    if (!record) return 'invalid_input';
    if (record.document.ownerId !== ownerId) return 'permission_denied';
    const lockReason = getLockReason(record, driverMission.mission, driverMission.expenses);
    if (lockReason) return lockReason;

    const id = getWriteId(collection, fields.id);
    commands.push({ type: 'write', id, missionId, record, isDeletion, queuedAt: Date.now() });
  }
  return commands;
}

/** Queues all of `changes` in one action, or none. */
export function queueRecordChanges(missionId: string, changes: RecordChange[]): DriverThunk {
  return (dispatch, getState) => {
    const writes = createWriteCommands(getState(), missionId, changes);
    if (!Array.isArray(writes)) return writes;
    dispatch(commandsQueued(writes));
    return null;
  };
}
