import { toRefusalError } from '@/src/hooks/driver/toRefusalError';
import { useAppDispatch } from '@/src/hooks/useStore';
import type { DriverThunk } from '@/src/sync/actions/queueRecordChanges';
import { useOverlays } from '../overlays/OverlayContext';

/** Returns a function that dispatches a driver's action, shows a refusal, and returns success. */
export function useDriverAction() {
  const dispatch = useAppDispatch();
  const { showError } = useOverlays();
  return (action: DriverThunk): boolean => {
    const errorCode = dispatch(action);
    if (errorCode) showError(toRefusalError(errorCode));
    return errorCode === null;
  };
}
