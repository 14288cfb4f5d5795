import type { Position } from '../../../domain';
import { useAppSelector } from '../useStore';
import { usePositionWatch } from './usePositionWatch';

/** Re-renders the caller on each fix. It never asks for the permission. */
export function useCurrentPosition(): Position | null {
  usePositionWatch();
  return useAppSelector((state) => state.tracking.currentPosition);
}
