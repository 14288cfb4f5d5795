import { useDispatch, useSelector } from 'react-redux';
import type { AppDispatch, RootState } from '@/src/createStore';
import { selectIsOffline } from '@/src/store/connectivity/connectivitySlice';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();

export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
