import type { AppThunk } from '@/src/createStore';
import { getUserStorageKey } from '@/src/store/storageKeys';
import { selectOutbox } from '../outbox/outboxSelectors';
import { EMPTY_OUTBOX, outboxRestored } from '../outbox/outboxSlice';
import { deleteCapture } from '../queue/fileWorker';

/** Deletes all of the user's work on this phone, sent or not. Only account deletion calls it. */
export function deleteLocalWork(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { storage }) => {
    const { userId, captures } = selectOutbox(getState());
    if (!userId) return;
    dispatch(outboxRestored({ ...EMPTY_OUTBOX, userId }));
    for (const capture of Object.values(captures)) await dispatch(deleteCapture(capture));

    const prefix = getUserStorageKey(userId, '');
    await storage.multiRemove((await storage.getAllKeys()).filter((key) => key.startsWith(prefix)));
  };
}
