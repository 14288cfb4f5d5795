import { useEffect, useState } from 'react';
import { Button, Notice } from '@/src/components/ui';
import { useServices } from '@/src/hooks/useServices';
import type { PermissionStatus } from '@/src/services/deviceServices';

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

export const CAMERA_DENIED_TEXT = {
  title: 'Enable camera in Settings',
  message: 'Keyroute can’t take photos until you allow it to use the camera.',
};

export function CameraDeniedNotice() {
  const { links } = useServices();
  if (useCameraPermission().status !== 'denied') return null;
  return (
    <Notice color="warning" icon="camera" {...CAMERA_DENIED_TEXT}>
      <Button label="Open Settings" variant="secondary" size="small" onPress={links.openSettings} />
    </Notice>
  );
}
