import { Platform } from 'react-native';
import { useOverlays } from '@/src/components/ui';
import { useAppDispatch, useAppSelector } from '@/src/hooks/useStore';
import { checkLocationPermission, requestLocationPermission } from '@/src/tracking/trackingThunks';

/** Google Play requires the words "closed or not in use". Apple rejects "Allow" and a way to skip. */
const BACKGROUND_DISCLOSURE = {
  title: 'Keep tracking behind other apps?',
  message:
    'Keyroute collects location data in the background, even when the app is closed or not in use, to show the client and dispatch where the vehicle is during a transfer. It stops at delivery.',
  confirmLabel: 'Continue',
};

/** `permission` is `null` until it has been read. It is read again on each return to the app. */
export function useLocationPermission() {
  const dispatch = useAppDispatch();
  const { confirm } = useOverlays();

  async function requestBackgroundPermission(): Promise<void> {
    const cancelLabel = Platform.OS === 'ios' ? null : 'Not now';
    if (await confirm({ ...BACKGROUND_DISCLOSURE, cancelLabel })) {
      await dispatch(requestLocationPermission('background'));
    }
  }

  return {
    permission: useAppSelector((state) => state.tracking.permission),
    checkPermission: () => dispatch(checkLocationPermission()),
    requestForegroundPermission: () => dispatch(requestLocationPermission('foreground')),
    requestBackgroundPermission,
  };
}
