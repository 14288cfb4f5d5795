import { skipToken } from '@reduxjs/toolkit/query/react';
import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { CollectionName, DocumentOf } from '@/domain';
import type { CollectionQuery, DocumentQuery, IdQuery } from '@/src/services/Database';
import { api } from '@/src/store/api/api';
import { retryFailedQueries } from '@/src/store/api/retryFailedQueries';
import { selectCachedDocument } from '@/src/store/api/selectCachedDocument';
import { useAppDispatch, useAppSelector } from '../useStore';
import type { QueryResult } from './QueryResult';
import { useRefetch } from './useRefetch';

/** Subscribes to `query`, starting from its stored result. `null` skips the subscription. */
export function useDocuments<Name extends CollectionName>(
  query: DocumentQuery<Name> | null,
): QueryResult<DocumentOf<Name>[]> {
  const dispatch = useAppDispatch();
  const { currentData } = api.useWatchDocumentsQuery(query ? query : skipToken);
  const unreadableCount = currentData?.unreadableIds?.length ?? 0;
  const matchCount = (currentData?.documents?.length ?? 0) + unreadableCount;
  return {
    data: currentData?.documents as DocumentOf<Name>[] | undefined,
    error: currentData?.error,
    retry: () => dispatch(retryFailedQueries()),
    unreadableCount,
    isTruncated:
      currentData?.isPartial || (query !== null && 'limit' in query && matchCount >= query.limit),
  };
}

/** Subscribes to one document. A document that does not exist is a `not_found` error. */
export function useDocument<Name extends CollectionName>(
  query: IdQuery<Name> | null,
): QueryResult<DocumentOf<Name>> {
  const { data, error, retry, unreadableCount } = useDocuments(query);
  const isLoading = !data && !error;
  const cachedDocument = useAppSelector((state) =>
    query && isLoading ? selectCachedDocument(state, query) : undefined,
  );
  const missingCode = unreadableCount ? 'document_unreadable' : 'not_found';
  return {
    data: data?.[0] ?? cachedDocument,
    error: data?.length === 0 ? { code: missingCode, isRetryable: false } : error,
    retry,
  };
}

/**
 * Counts the matches of `query` on the server. An aggregation is not live, so it runs again whenever
 * `refreshKey` changes: pass something derived from a live list. Offline, it is the last count.
 */
export function useDocumentCount(query: CollectionQuery, refreshKey: unknown): number | undefined {
  const { currentData, isFetching, refetch } = api.useCountDocumentsQuery(query);
  const { currentData: storedCount } = api.useReadStoredCountQuery(query);
  useRefetch({ isFetching, refetch }, refreshKey);
  return currentData ?? storedCount ?? undefined;
}

const { initiate, select } = api.endpoints.watchDocuments;

/**
 * Subscribes to each of the memoized `queries`, and derives a value from the documents loaded so
 * far. The caller renders again only when that value's entries change.
 */
export function useMergedSelector<Name extends CollectionName, Value>(
  queries: readonly DocumentQuery<Name>[],
  selectValue: (documents: DocumentOf<Name>[]) => Value,
): Value {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const subscriptions = queries.map((query) => dispatch(initiate(query)));
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [dispatch, queries]);

  const selectors = useMemo(() => queries.map((query) => select(query)), [queries]);
  return useAppSelector((state) => {
    const documents = selectors.flatMap(
      (selectResult) => selectResult(state).data?.documents ?? [],
    );
    return selectValue(documents as DocumentOf<Name>[]);
  }, shallowEqual);
}

export function useMergedDocuments<Name extends CollectionName>(
  queries: readonly DocumentQuery<Name>[],
): DocumentOf<Name>[] {
  return useMergedSelector(queries, (documents) => documents);
}
