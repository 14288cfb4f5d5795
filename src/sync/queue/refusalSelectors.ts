import { createSelector } from '@reduxjs/toolkit';
import { getLockReason, type ErrorCode } from '@/domain';
import type { RootState } from '@/src/createStore';
import { selectDriverMission } from '../missions/driverMissionSelectors';
import type { Capture } from '../outbox/capture';
import { getWriteId, type Command } from '../outbox/command';
import {
  selectServerRecord,
  selectStoredMissions,
  selectStoredRecords,
  selectUnsentCommands,
} from '../outbox/outboxSelectors';

/** Rules give no reason for a refusal, so this derives one from the server's snapshots. */
export function selectCommandError(state: RootState, command: Command): ErrorCode | null {
  const storedMission = selectStoredMissions(state)[command.missionId];
  if (command.errorCode !== 'permission_denied' || !storedMission) return command.errorCode;
  if (!storedMission.hasAccess) return 'driver_removed';
  if (command.type !== 'write') return command.errorCode;

  const { expenses } = selectStoredRecords(state, command.missionId);
  const lockReason = getLockReason(command.record, storedMission.mission, expenses);
  if (lockReason) return lockReason;
  if (storedMission.mission.status === 'completed') return 'mission_completed';

  const { collection, document } = command.record;
  const serverRevision = selectServerRecord(state, collection, document)?.revision ?? 0;
  if (serverRevision > document.revision) return 'record_outdated';

  // The outbox holds no reviews, and only a review locks an ended mission's uninvoiced expense.
  const isExpenseEdit = collection === 'expenses' && serverRevision > 0;
  return isExpenseEdit && storedMission.mission.endedAt !== null
    ? 'record_reviewed'
    : command.errorCode;
}

/** The driver can retake a photo whose file is missing, unless its record has locked. */
export function selectCaptureError(state: RootState, capture: Capture): ErrorCode | null {
  if (capture.errorCode !== 'file_missing') return capture.errorCode;
  const driverMission = selectDriverMission(state, capture.missionId);
  const document = driverMission?.records.photos.find((photo) => photo.id === capture.id);
  if (!driverMission || !document) return 'file_missing';

  const lockReason = getLockReason(
    { collection: 'photos', document },
    driverMission.mission,
    driverMission.expenses,
  );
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
