import type { AppThunk } from '../../store/createStore';
import { selectWatchResults } from './snapshotSelectors';
import { queriesRetried } from './subscriptionsSlice';

export function retryFailedQueries(): AppThunk {
  return (dispatch, getState) => {
    const failedKeys = [...selectWatchResults(getState())]
      .filter(([, result]) => result?.error)
      .map(([key]) => key);
    if (failedKeys.length > 0) dispatch(queriesRetried(failedKeys));
  };
}
