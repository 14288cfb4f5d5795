import { useDispatch, useSelector, useStore } from 'react-redux';
import type { AppDispatch, AppStore, RootState } from '@/src/createStore';
import { selectIsOffline } from '@/src/store/connectivity/connectivitySlice';

export const useAppDispatch = useDispatch.withTypes<AppDispatch>();
export const useAppSelector = useSelector.withTypes<RootState>();
export const useAppStore = useStore.withTypes<AppStore>();

export function useIsOffline(): boolean {
  return useAppSelector(selectIsOffline);
}
