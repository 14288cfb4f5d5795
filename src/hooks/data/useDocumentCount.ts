import { useEffect } from 'react';
import type { CollectionQuery } from '../../services/Database';
import { api } from '../../store/api/api';
import { useIsOffline } from '../useIsOffline';

/**
 * Counts the matches of `query` on the server. An aggregation is not live, so it runs again whenever
 * `refreshKey` changes: pass something derived from a live list.
 */
export function useDocumentCount(query: CollectionQuery, refreshKey: unknown): number | undefined {
  const isOffline = useIsOffline();
  const { currentData, refetch } = api.useCountDocumentsQuery(query);
  useEffect(() => {
    if (!isOffline) void refetch();
  }, [isOffline, refetch, refreshKey]);
  return currentData;
}
