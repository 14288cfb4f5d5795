import { useCameraPermission } from '../../hooks/driver/useCameraPermission';
import { useServices } from '../../hooks/useServices';
import { Button, Notice } from '../ui';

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
