import { getPhotoStamp } from '@/domain';
import type { AppThunk } from '@/src/createStore';
import type { LocalFile } from '@/src/services/storageServices';
import { getRawFileName, type Capture } from '../outbox/capture';
import { captureAdded } from '../outbox/outboxSlice';

/** Stamps `file` and moves it out of the purgeable cache. Resolves to `null` if the move fails. */
export function importCapture(
  missionId: string,
  file: LocalFile,
): AppThunk<Promise<Capture | null>> {
  return async (dispatch, getState, { createId, errorReporter, fileStore }) => {
    const capture: Capture = {
      id: createId(),
      missionId,
      ...getPhotoStamp(getState().tracking.currentPosition, Date.now()),
      state: 'raw',
      sha256: null,
      hasDocument: false,
      errorCode: null,
    };
    try {
      await fileStore.importFile(file, getRawFileName(capture.id));
    } catch (error) {
      errorReporter.reportError(error, 'capture');
      return null;
    }
    dispatch(captureAdded(capture));
    return capture;
  };
}
