import { createSelector } from '@reduxjs/toolkit';
import { PHOTO_LONG_EDGE_PX } from '@/domain';
import type { AppThunk } from '@/src/createStore';
import { getRawFileName, getResizedFileName, type Capture } from '../outbox/capture';
import { selectCaptures } from '../outbox/outboxSelectors';
import { captureDeleted, captureUpdated } from '../outbox/outboxSlice';
import type { Worker } from './startWorker';

const selectFileTasks = createSelector([selectCaptures], (captures) =>
  Object.values(captures).filter(
    ({ state, errorCode }) => state === 'discarded' || (state === 'raw' && !errorCode),
  ),
);

function resizeCapture({ id }: Capture): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { errorReporter, fileStore, imageProcessor }) => {
    const rawFileName = getRawFileName(id);
    const resizedFileName = getResizedFileName(id);
    try {
      // The resized file already exists if the app was killed before it saved the new state.
      if (!(await fileStore.hasFile(resizedFileName))) {
        const rawFile = fileStore.getFile(rawFileName);
        const resizedFile = await imageProcessor.resizeImage(rawFile, PHOTO_LONG_EDGE_PX);
        await fileStore.importFile(resizedFile, resizedFileName);
      }
      const sha256 = await fileStore.hashFile(resizedFileName);
      dispatch(captureUpdated({ id, state: 'resized', sha256 }));
    } catch (error) {
      errorReporter.reportError(error, 'resize');
      const hasRawFile = await fileStore.hasFile(rawFileName);
      dispatch(captureUpdated({ id, errorCode: hasRawFile ? 'resize_failed' : 'file_missing' }));
      return;
    }
    await fileStore.deleteFile(rawFileName);
  };
}

export function deleteCapture({ id }: Capture): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { fileStore }) => {
    await fileStore.deleteFile(getRawFileName(id));
    await fileStore.deleteFile(getResizedFileName(id));
    dispatch(captureDeleted(id));
  };
}

/** Resizes new captures and deletes discarded ones. A concurrency of 1 bounds decoding memory. */
export const fileWorker: Worker<Capture> = {
  selectConcurrency: () => 1,
  selectTasks: selectFileTasks,
  runTask: (capture) => (capture.state === 'raw' ? resizeCapture(capture) : deleteCapture(capture)),
};
