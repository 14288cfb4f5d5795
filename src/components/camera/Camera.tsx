import { useState } from 'react';
import { useCameraPermission } from '../../hooks/driver/useCameraPermission';
import { usePositionWatch } from '../../hooks/driver/usePositionWatch';
import { useServices } from '../../hooks/useServices';
import { CAMERA_DENIED_TEXT } from './CameraDeniedNotice';
import { CameraPrompt } from './CameraPrompt';
import { Viewfinder, type ViewfinderProps } from './Viewfinder';

/** A full-screen camera, with its permission and failure states. */
export function Camera(props: Omit<ViewfinderProps, 'onError'>) {
  const { links } = useServices();
  const { status, requestPermission } = useCameraPermission();
  const [hasFailed, setHasFailed] = useState(false);
  usePositionWatch();

  if (status === null) return null;
  if (status === 'undetermined') {
    return (
      <CameraPrompt
        title="Keyroute needs the camera"
        message="Your photos prove the vehicle’s condition and what you spent. Your phone asks for permission next."
        actionLabel="Continue"
        onPress={requestPermission}
      />
    );
  }
  if (status === 'denied') {
    return (
      <CameraPrompt
        {...CAMERA_DENIED_TEXT}
        actionLabel="Open Settings"
        onPress={links.openSettings}
      />
    );
  }
  if (hasFailed) {
    return (
      <CameraPrompt
        title="The camera didn’t start"
        message="Close other apps that use the camera, then try again."
        actionLabel="Try again"
        onPress={() => setHasFailed(false)}
      />
    );
  }
  return <Viewfinder {...props} onError={() => setHasFailed(true)} />;
}
