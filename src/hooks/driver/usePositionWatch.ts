import { useEffect } from 'react';
import { watcherAdded, watcherRemoved } from '@/src/tracking/trackingSlice';
import { useAppDispatch } from '../useStore';

/** Keeps the position current for photo stamps, without re-rendering the caller. */
export function usePositionWatch(): void {
  const dispatch = useAppDispatch();
  useEffect(() => {
    dispatch(watcherAdded());
    return () => void dispatch(watcherRemoved());
  }, [dispatch]);
}
