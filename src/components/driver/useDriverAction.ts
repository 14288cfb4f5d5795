import { useCallback } from 'react';
import { useAppDispatch } from '../../hooks/useStore';
import type { DriverThunk } from '../../sync/actions/queueRecordChanges';
import { useOverlays } from '../ui';
import { toRefusalError } from './toRefusalError';

/** Returns a function that dispatches a driver's action, shows a refusal, and returns success. */
export function useDriverAction() {
  const dispatch = useAppDispatch();
  const { showError } = useOverlays();
  return useCallback(
    (action: DriverThunk): boolean => {
      const errorCode = dispatch(action);
      if (errorCode) showError(toRefusalError(errorCode));
      return errorCode === null;
    },
    [dispatch, showError],
  );
}
