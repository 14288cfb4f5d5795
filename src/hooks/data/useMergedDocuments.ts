import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { CollectionName, DocumentOf } from '../../../domain';
import type { DocumentQuery } from '../../services/Database';
import { api } from '../../store/api/api';
import { useAppDispatch, useAppSelector } from '../useStore';

const { initiate, select } = api.endpoints.watchDocuments;

/** Subscribes to each of the memoized `queries`, and returns the documents loaded so far. */
export function useMergedDocuments<Name extends CollectionName>(
  queries: readonly DocumentQuery<Name>[],
): DocumentOf<Name>[] {
  const dispatch = useAppDispatch();
  useEffect(() => {
    const subscriptions = queries.map((query) => dispatch(initiate({ query, retryCount: 0 })));
    return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
  }, [dispatch, queries]);

  const selectors = useMemo(
    () => queries.map((query) => select({ query, retryCount: 0 })),
    [queries],
  );
  return useAppSelector(
    (state) => selectors.flatMap((selectResult) => selectResult(state).data?.documents ?? []),
    shallowEqual,
  ) as DocumentOf<Name>[];
}
