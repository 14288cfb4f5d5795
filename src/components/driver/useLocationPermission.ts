import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { checkLocationPermission, requestLocationPermission } from '@/src/tracking/trackingThunks';

/** `permission` is `null` until it has been read. It is read again on each return to the app. */
export function useLocationPermission() {
  const dispatch = useAppDispatch();
  return {
    permission: useAppSelector((state) => state.tracking.permission),
    checkPermission: () => dispatch(checkLocationPermission()),
    requestPermission: (scope: 'foreground' | 'background') =>
      dispatch(requestLocationPermission(scope)),
  };
}
