import { SECOND_MS } from '@/domain';
import type { AppStartListening } from '@/src/createStore';
import type { KeyValueStorage } from '@/src/services/storageServices';
import { retryRequested } from '../queue/attemptsSlice';
import { startSerialListener } from '../startSerialListener';
import { createOutboxStorage } from './createOutboxStorage';
import { outboxRestored } from './outboxSlice';
import { outboxSaved, saveFailed } from './saveSlice';

const RETRY_DELAY_MS = 5 * SECOND_MS;

/** Saves the outbox after each change, and loads a user's outbox when they sign in. */
export function startPersistenceListener(
  startListening: AppStartListening,
  storage: KeyValueStorage,
): void {
  const outboxStorage = createOutboxStorage(storage);

  startSerialListener(startListening, {
    selectors: [(state) => state.outbox, (state) => state.session.user?.id],
    matcher: saveFailed.match,
    effect: async ({ dispatch, extra, getState, take }) => {
      const { outbox, session } = getState();
      try {
        await outboxStorage.writeOutbox(outbox);
        // The previous user's outbox leaves memory only after it has been saved.
        if (session.user && session.user.id !== outbox.userId) {
          dispatch(outboxRestored(await outboxStorage.readOutbox(session.user.id)));
        } else {
          dispatch(outboxSaved(outbox));
        }
      } catch (error) {
        extra.errorReporter.reportError(error, 'outbox');
        dispatch(saveFailed());
        await take(retryRequested.match, RETRY_DELAY_MS);
      }
    },
  });
}
