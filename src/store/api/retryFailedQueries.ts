import type { AppThunk } from '@/src/createStore';

/** A Firestore listener never recovers from an error, so this subscribes each failed one again. */
export function retryFailedQueries(): AppThunk {
  return (_dispatch, _getState, { queryRetries }) => {
    for (const resubscribe of [...queryRetries]) resubscribe();
  };
}
