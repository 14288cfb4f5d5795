import {
  SECOND_MS,
  toAppErrorData,
  type AppError,
  type AppErrorData,
  type CollectionName,
  type DocumentOf,
} from '@/domain';
import type { DocumentQuery } from '@/src/services/Database';
import type { Unsubscribe } from '@/src/services/deviceServices';
import { requestFailed } from '../connectivity/connectivitySlice';
import { selectIsAuthenticated } from '../session/sessionSlice';
import type { ApiContext } from './apiContext';

const RESULT_TIMEOUT_MS = 8 * SECOND_MS;

export interface WatchResult {
  /** Absent until the query cache or the server provides a result. */
  documents?: DocumentOf<CollectionName>[];
  /** True while `documents` is a stored result that was too large to store whole. */
  isPartial?: boolean;
  /** The matches that this version of the app cannot parse. */
  unreadableIds?: string[];
  error?: AppErrorData;
}

/** Feeds the server's results for `query` to `updateResult` and to the query cache. */
export function watchQuery(
  query: DocumentQuery,
  { dispatch, extra, getState }: ApiContext,
  updateResult: (getNextResult: (result: WatchResult) => WatchResult) => void,
): Unsubscribe {
  const { database, queryCache, queryRetries } = extra;
  const { user } = getState().session;
  let unsubscribe: Unsubscribe = () => {};
  if (!user) return unsubscribe;

  let timer: ReturnType<typeof setTimeout> | undefined;
  const startResultTimer = () => {
    clearTimeout(timer);
    timer = setTimeout(() => dispatch(requestFailed()), RESULT_TIMEOUT_MS);
  };

  const handleResult = (documents: DocumentOf<CollectionName>[], unreadableIds: string[] = []) => {
    clearTimeout(timer);
    for (const id of unreadableIds) {
      const error = new Error(`Document ${query.collection}/${id} fails its schema.`);
      extra.errorReporter.reportError(error, 'query');
    }
    updateResult(() => ({ documents, unreadableIds }));
    void queryCache.writeResult(user.id, query, documents);
  };

  const handleError = (cause: AppError) => {
    clearTimeout(timer);
    extra.errorReporter.reportError(cause, 'query');
    queryRetries.add(resubscribe);
    // An expired session also gets `permission_denied`, which then does not prove a revocation.
    const isRevoked = cause.code === 'permission_denied' && selectIsAuthenticated(getState());
    const error = toAppErrorData(cause);
    updateResult((result) => (isRevoked ? { error } : { ...result, error }));
    if (isRevoked) void queryCache.removeResult(user.id, query);
  };

  const resubscribe = () => {
    queryRetries.delete(resubscribe);
    updateResult(({ error: _error, ...result }) => result);
    unsubscribe = database.watchDocuments(query, handleResult, handleError, startResultTimer);
  };

  startResultTimer();
  unsubscribe = database.watchDocuments(query, handleResult, handleError, startResultTimer);
  return () => {
    clearTimeout(timer);
    queryRetries.delete(resubscribe);
    unsubscribe();
  };
}
