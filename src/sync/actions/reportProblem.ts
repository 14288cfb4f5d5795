import type { ProblemType } from '@/domain';
import type { DraftKey } from '../outbox/draft';
import { commandsQueued } from '../outbox/outboxSlice';
import { submitDraft } from './draftActions';
import { createPhotoChange } from './photoChanges';
import { queueRecordChanges, type DriverThunk } from './queueRecordChanges';

/** Attaches the draft's photos to the report. */
export function reportProblem(
  draftKey: DraftKey,
  report: { problemType: ProblemType; note: string },
): DriverThunk {
  const { missionId } = draftKey;
  return submitDraft(draftKey, (id, captures) => (dispatch) => {
    const photos = captures.map((capture) =>
      createPhotoChange(capture, { angle: 'problem', missionEventId: id }),
    );
    const errorCode = dispatch(queueRecordChanges(missionId, photos));
    if (errorCode) return errorCode;
    dispatch(commandsQueued([{ ...report, type: 'problem', id, missionId, queuedAt: Date.now() }]));
    return null;
  });
}
