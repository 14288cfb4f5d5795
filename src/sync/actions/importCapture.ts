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
  return async (dispatch, getState, { createId, fileStore }) => {
    const capture: Capture = {
      id: createId(),
      missionId,
      ...getPhotoStamp(getState().tracking.currentPosition, Date.now()),
      state: 'raw',
      hasDocument: false,
      errorCode: null,
    };
    try {
      await fileStore.importFile(file, getRawFileName(capture.id));
    } catch {
      return null;
    }
    dispatch(captureAdded(capture));
    return capture;
  };
}
