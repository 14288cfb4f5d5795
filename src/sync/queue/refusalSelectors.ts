import { createSelector } from '@reduxjs/toolkit';
import type { ErrorCode } from '@/domain';
import type { RootState } from '@/src/createStore';
import { queryExpenses } from '@/src/store/queries/missionQueries';
import { selectDriverMission } from '../missions/driverMissionSelectors';
import { getLockReason } from '../missions/getLockReason';
import { selectServerDocuments, selectServerRecord } from '../missions/snapshotSelectors';
import type { Capture } from '../outbox/capture';
import { getWriteId, type Command } from '../outbox/command';
import { selectStoredMissions, selectUnsentCommands } from '../outbox/outboxSelectors';

/** Rules give no reason for a refusal, so this derives one from the server's snapshots. */
export function selectCommandError(state: RootState, command: Command): ErrorCode | null {
  const stored = selectStoredMissions(state)[command.missionId];
  if (command.errorCode !== 'permission_denied' || !stored) return command.errorCode;
  if (!stored.hasAccess) return 'mission_reassigned';
  if (command.type !== 'write') return command.errorCode;

  const expenses = selectServerDocuments(state, queryExpenses(command.missionId));
  const lockReason = getLockReason(command.record, stored.mission, expenses);
  if (lockReason) return lockReason;
  if (stored.mission.status === 'completed') return 'mission_completed';

  const { collection, document } = command.record;
  const serverRevision = selectServerRecord(state, collection, document)?.revision ?? 0;
  return serverRevision > document.revision ? 'record_outdated' : command.errorCode;
}

/** The driver can retake a photo whose file is missing, unless its record has locked. */
export function selectCaptureError(state: RootState, capture: Capture): ErrorCode | null {
  if (capture.errorCode !== 'file_missing') return capture.errorCode;
  const view = selectDriverMission(state, capture.missionId);
  const document = view?.records.photos.find((photo) => photo.id === capture.id);
  if (!view || !document) return 'file_missing';

  const lockReason = getLockReason({ collection: 'photos', document }, view.mission, view.expenses);
  return lockReason ? 'locked_file_missing' : 'file_missing';
}

/** The write ids of receipts that were refused with their expense, whose item covers both. */
export const selectRefusedReceiptIds = createSelector([selectUnsentCommands], (commands) => {
  const refused = commands.filter((command) => command.state === 'refused');
  return refused
    .flatMap((command) =>
      command.type === 'write' && command.record.collection === 'expenses'
        ? [getWriteId('photos', command.record.document.receiptPhotoId)]
        : [],
    )
    .filter((receiptId) => refused.some((command) => command.id === receiptId));
});
