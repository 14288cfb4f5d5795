import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import type { CollectionName, DocumentOf } from '../../../domain';
import type { DocumentQuery } from '../../services/Database';
import { api } from '../../store/api/api';
import { useAppDispatch, useAppSelector } from '../useStore';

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
