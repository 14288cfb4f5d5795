import { useEffect } from 'react';
import { watcherAdded, watcherRemoved } from '@/src/tracking/trackingSlice';
import { useAppDispatch } from '../useStore';

/** Keeps `tracking.currentPosition` current while the caller is mounted. It never prompts. */
export function usePositionWatch(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(watcherAdded());
    return () => void dispatch(watcherRemoved());
  }, [dispatch]);
}
