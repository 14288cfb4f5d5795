import type { RootState } from '../../store/createStore';
import { isDeepEqual } from '../../store/isDeepEqual';
import { useAppSelector } from '../useStore';

/** Re-renders only when the selected content changes, not on each acknowledgement or snapshot. */
export function useStableSelector<Value>(selector: (state: RootState) => Value): Value {
  return useAppSelector(selector, isDeepEqual);
}
