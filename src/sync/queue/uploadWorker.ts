import { AppError, getPhotoKey } from '@/domain';
import type { AppThunk, RootState } from '@/src/createStore';
import { getResizedFileName, type Capture } from '../outbox/capture';
import { selectCanSend, selectUnsentCaptures } from '../outbox/outboxSelectors';
import { captureUpdated } from '../outbox/outboxSlice';
import { getRefusalCode, type Worker } from './startWorker';

const MAX_CONCURRENCY = 3;

/** Concurrent uploads on a slow link all time out, so after a failure they run one at a time. */
function selectConcurrency(state: RootState): number {
  const hasFailure = selectUnsentCaptures(state).some(
    ({ id }) => (state.attempts[id]?.failureCount ?? 0) > 0,
  );
  return hasFailure ? 1 : MAX_CONCURRENCY;
}

function selectUploadableCaptures(state: RootState): Capture[] {
  // Uploads saturate the link, so after an outage the position goes first.
  if (!selectCanSend(state) || state.tracking.isPositionPending) return [];
  return selectUnsentCaptures(state).filter(
    (capture) => capture.state === 'resized' && capture.hasDocument && !capture.errorCode,
  );
}

function uploadCapture(capture: Capture, signal: AbortSignal): AppThunk<Promise<void>> {
  return async (dispatch, getState, { errorReporter, fileStore, mediaStore }) => {
    const fileName = getResizedFileName(capture.id);
    try {
      if (!(await fileStore.hasFile(fileName))) {
        throw new AppError('file_missing', `fileName ${fileName} is not in the file store.`);
      }
      await mediaStore.put(getPhotoKey(capture), fileStore.getFile(fileName), signal);
      dispatch(captureUpdated({ id: capture.id, state: 'uploaded' }));
    } catch (error) {
      const errorCode = getRefusalCode(error, getState());
      if (!errorCode) throw error;
      errorReporter.reportError(error, 'uploadQueue');
      dispatch(captureUpdated({ id: capture.id, errorCode }));
    }
  };
}

export const uploadWorker: Worker<Capture> = {
  selectConcurrency,
  selectTasks: selectUploadableCaptures,
  runTask: uploadCapture,
};
