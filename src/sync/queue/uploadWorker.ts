import { AppError, getPhotoKey } from '../../../domain';
import type { AppThunk, RootState } from '../../store/createStore';
import { getResizedFileName, type Capture } from '../outbox/capture';
import { selectCanSend, selectUnsentCaptures } from '../outbox/outboxSelectors';
import { captureUpdated } from '../outbox/outboxSlice';
import { getRefusalCode } from './getRefusalCode';
import type { Worker } from './startWorker';

function selectUploadableCaptures(state: RootState): Capture[] {
  // Uploads saturate the link, so after an outage the position goes first.
  if (!selectCanSend(state) || state.tracking.isPositionPending) return [];
  return selectUnsentCaptures(state).filter(
    (capture) => capture.state === 'resized' && capture.hasDocument && !capture.errorCode,
  );
}

function uploadCapture(capture: Capture): AppThunk<Promise<void>> {
  return async (dispatch, getState, { fileStore, mediaStore }) => {
    const fileName = getResizedFileName(capture.id);
    try {
      if (!(await fileStore.hasFile(fileName))) {
        throw new AppError('file_missing', `fileName ${fileName} is not in the file store.`);
      }
      await mediaStore.put(getPhotoKey(capture), fileStore.getFile(fileName));
      dispatch(captureUpdated({ id: capture.id, state: 'uploaded' }));
    } catch (error) {
      const errorCode = getRefusalCode(error, getState());
      if (!errorCode) throw error;
      dispatch(captureUpdated({ id: capture.id, errorCode }));
    }
  };
}

export const uploadWorker: Worker<Capture> = {
  concurrency: 3,
  selectTasks: selectUploadableCaptures,
  runTask: uploadCapture,
};
