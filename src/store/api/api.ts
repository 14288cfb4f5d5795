import { copyWithStructuralSharing, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import {
  SECOND_MS,
  toAppErrorData,
  type AppErrorData,
  type CallableInput,
  type CallableName,
  type CollectionName,
  type DocumentOf,
} from '../../../domain';
import type { DocumentQuery, CollectionQuery } from '../../services/Database';
import { requestFailed } from '../connectivity/connectivitySlice';
import { selectIsAuthenticated } from '../session/sessionSlice';
import { getApiContext, type StoreExtra } from './apiContext';

const FIRST_RESULT_TIMEOUT_MS = 8 * SECOND_MS;

export interface WatchRequest {
  query: DocumentQuery;
  /** A failed listener never recovers, so a retry subscribes under a new cache key. */
  retryCount: number;
}

export interface WatchResult {
  /** Absent until the query cache or the server provides a result. */
  documents?: DocumentOf<CollectionName>[];
  error?: AppErrorData;
}

interface EndpointApi {
  extra: unknown;
  getState: () => unknown;
  dispatch: (action: ReturnType<typeof requestFailed>) => unknown;
}

async function runRequest<Data>(
  endpointApi: EndpointApi,
  request: (extra: StoreExtra) => Promise<Data>,
) {
  try {
    return { data: await request(getApiContext(endpointApi).extra) };
  } catch (cause) {
    const error = toAppErrorData(cause);
    if (error.isRetryable) endpointApi.dispatch(requestFailed());
    return { error };
  }
}

/** Components use these endpoints through the typed hooks in `hooks/data/`. */
export const api = createApi({
  baseQuery: fakeBaseQuery<AppErrorData>(),
  endpoints: (build) => ({
    watchDocuments: build.query<WatchResult, WatchRequest>({
      queryFn: async ({ query }, endpointApi) => {
        const { extra, getState } = getApiContext(endpointApi);
        const { user } = getState().session;
        return {
          data: user ? { documents: await extra.queryCache.readResult(user.id, query) } : {},
        };
      },
      onCacheEntryAdded: async ({ query }, entry) => {
        const { extra, getState } = getApiContext(entry);
        const { user } = getState().session;
        if (!user) return;
        await entry.cacheDataLoaded;

        const timer = setTimeout(() => entry.dispatch(requestFailed()), FIRST_RESULT_TIMEOUT_MS);
        const unsubscribe = extra.database.watchDocuments(
          query,
          (documents) => {
            clearTimeout(timer);
            const result = copyWithStructuralSharing(entry.getCacheEntry().data, { documents });
            entry.updateCachedData(() => result);
            void extra.queryCache.writeResult(user.id, query, documents);
          },
          (error) => {
            clearTimeout(timer);
            // An expired session is refused everything, which says nothing about the user's access.
            const isRevoked =
              error.code === 'permission_denied' && selectIsAuthenticated(getState());
            entry.updateCachedData((result) => {
              result.error = toAppErrorData(error);
              if (isRevoked) delete result.documents;
            });
            if (isRevoked) void extra.queryCache.removeResult(user.id, query);
          },
        );

        await entry.cacheEntryRemoved;
        clearTimeout(timer);
        unsubscribe();
      },
    }),

    countDocuments: build.query<number, CollectionQuery>({
      queryFn: (query, endpointApi) =>
        runRequest(endpointApi, ({ database }) => database.countDocuments(query)),
    }),

    getMediaUrl: build.query<string, string>({
      queryFn: (key, endpointApi) =>
        runRequest(endpointApi, ({ mediaStore }) => mediaStore.getUrl(key)),
    }),

    callFunction: build.mutation<
      unknown,
      { name: CallableName; input: CallableInput<CallableName> }
    >({
      queryFn: ({ name, input }, endpointApi) =>
        runRequest(endpointApi, ({ functions }) => functions.call(name, input)),
    }),
  }),
});
