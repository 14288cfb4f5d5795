import { selectIsOffline } from '../store/connectivity/connectivitySlice';
import { useAppSelector } from './useStore';

export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
