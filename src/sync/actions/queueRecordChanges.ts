import type { ErrorCode } from '../../../domain';
import type { AppThunk, RootState } from '../../store/createStore';
import { selectDriverMission } from '../missions/driverMissionSelectors';
import { getLockReason } from '../missions/getLockReason';
import { selectServerRecord } from '../missions/snapshotSelectors';
import {
  getWriteId,
  recordSchema,
  type CommandInput,
  type OwnedRecord,
  type RecordCollection,
} from '../outbox/command';
import { selectCommandsById, selectOutbox } from '../outbox/outboxSelectors';
import { commandsQueued } from '../outbox/outboxSlice';

/** A driver's action. It returns why it was refused, or `null`, and never waits for the network. */
export type DriverThunk = AppThunk<ErrorCode | null>;

/** A record without the fields that `queueRecordChanges` assigns. */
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

/** Queues all of `changes` in one action, or none if any is invalid, locked or another driver's. */
export function queueRecordChanges(missionId: string, changes: RecordChange[]): DriverThunk {
  return (dispatch, getState) => {
    const view = selectDriverMission(getState(), missionId);
    if (!view) return 'not_found';
    const ownerId = selectOutbox(getState()).userId;

    const commands: CommandInput[] = [];
    for (const { collection, fields, isDeletion = false } of changes) {
      const revision = selectRevision(getState(), collection, { id: fields.id, missionId }) + 1;
      const document = { missionId, ownerId, ...fields, revision };
      const record = recordSchema.safeParse({ collection, document }).data;
      if (!record) return 'invalid_input';
      if (record.document.ownerId !== ownerId) return 'permission_denied';
      const lockReason = getLockReason(record, view.mission, view.expenses);
      if (lockReason) return lockReason;

      const id = getWriteId(collection, fields.id);
      commands.push({ type: 'write', id, missionId, record, isDeletion, queuedAt: Date.now() });
    }
    dispatch(commandsQueued(commands));
    return null;
  };
}
