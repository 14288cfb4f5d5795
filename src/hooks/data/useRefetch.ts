import { useEffect, useRef } from 'react';
import { useIsOffline } from '../useStore';

interface RefetchableQuery {
  isFetching: boolean;
  refetch: () => unknown;
}

/** Repeats a query that is not live: on mount, on reconnection, and when `refreshKey` changes. */
export function useRefetch(
  { isFetching, refetch }: RefetchableQuery,
  refreshKey: unknown,
  isSkipped = false,
): void {
  const canFetch = !useIsOffline() && !isSkipped;
  useEffect(() => {
    if (canFetch) refetch();
  }, [canFetch, refetch]);

  // RTK Query ignores `refetch` during a request, whose result may predate the change.
  const fetchedKeyRef = useRef(refreshKey);
  useEffect(() => {
    if (!canFetch || isFetching || fetchedKeyRef.current === refreshKey) return;
    fetchedKeyRef.current = refreshKey;
    refetch();
  }, [canFetch, isFetching, refetch, refreshKey]);
}
