import { useIsFocused } from '@react-navigation/native';
import { copyWithStructuralSharing } from '@reduxjs/toolkit/query';
import { useRef } from 'react';
import type { RootState } from '@/src/createStore';
import { useAppSelector } from '../useStore';

/**
 * Re-renders only when the selected content changes, not on each acknowledgement or snapshot, and
 * unchanged parts keep their identity. A covered screen keeps its value until it is focused again.
 */
export function useStableSelector<Value>(selector: (state: RootState) => Value): Value {
  const isFocused = useIsFocused();
  const previousRef = useRef<{ selected: Value; stable: Value }>(undefined);

  return useAppSelector((state) => {
    const previous = previousRef.current;
    if (previous && !isFocused) return previous.stable;

    const selected = selector(state);
    if (previous && selected === previous.selected) return previous.stable;

    const stable = copyWithStructuralSharing(previous?.stable, selected);
    previousRef.current = { selected, stable };
    return stable;
  });
}
