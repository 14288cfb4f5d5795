import { useEffect, useState } from 'react';
import type { PermissionStatus } from '../../services/deviceServices';
import { useServices } from '../useServices';

/** `status` is `null` until it has been read. It is read again on each return to the app. */
export function useCameraPermission() {
  const { appState, camera } = useServices();
  const [status, setStatus] = useState<PermissionStatus | null>(null);

  useEffect(() => {
    const checkPermission = () => void camera.getPermission().then(setStatus);
    checkPermission();
    return appState.watchForeground(checkPermission);
  }, [appState, camera]);

  return { status, requestPermission: async () => setStatus(await camera.requestPermission()) };
}
