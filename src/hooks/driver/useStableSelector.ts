import { copyWithStructuralSharing } from '@reduxjs/toolkit/query/react';
import type { RootState } from '../../store/createStore';
import { useAppSelector } from '../useStore';

function isDeepEqual(previous: unknown, next: unknown): boolean {
  return copyWithStructuralSharing(previous, next) === previous;
}

/** Re-renders only when the selected content changes, not on each acknowledgement or snapshot. */
export function useStableSelector<Value>(selector: (state: RootState) => Value): Value {
  return useAppSelector(selector, isDeepEqual);
}
