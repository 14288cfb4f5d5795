import { copyWithStructuralSharing, createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import type { AppErrorData, CallableInput, CallableName } from '@/domain';
import type { CollectionQuery, DocumentQuery } from '@/src/services/Database';
import { getApiContext, runRequest } from './apiContext';
import { watchQuery, type WatchResult } from './watchQuery';

/** Components use these endpoints through the typed hooks in `hooks/data/`. */
export const api = createApi({
  baseQuery: fakeBaseQuery<AppErrorData>(),
  endpoints: (build) => ({
    watchDocuments: build.query<WatchResult, DocumentQuery>({
      queryFn: async (query, endpointApi) => {
        const { extra, getState } = getApiContext(endpointApi);
        const { user } = getState().session;
        return {
          data: (user && (await extra.queryCache.readResult(user.id, query))) ?? {},
        };
      },
      onCacheEntryAdded: async (query, entry) => {
        let { data: result } = await entry.cacheDataLoaded;
        const unsubscribe = watchQuery(query, getApiContext(entry), (getNextResult) => {
          // Unchanged documents keep their identity, so their rows do not render again.
          result = copyWithStructuralSharing(result, getNextResult(result));
          entry.updateCachedData(() => result);
        });
        await entry.cacheEntryRemoved;
        unsubscribe();
      },
    }),

    countDocuments: build.query<number, CollectionQuery>({
      queryFn: (query, endpointApi) =>
        runRequest(endpointApi, async ({ database, queryCache }) => {
          const { user } = getApiContext(endpointApi).getState().session;
          const count = await database.countDocuments(query);
          if (user) void queryCache.writeCount(user.id, query, count);
          return count;
        }),
    }),

    readStoredCount: build.query<number | null, CollectionQuery>({
      queryFn: async (query, endpointApi) => {
        const { extra, getState } = getApiContext(endpointApi);
        const { user } = getState().session;
        return { data: (user && (await extra.queryCache.readCount(user.id, query))) ?? null };
      },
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
