import { useState } from 'react';
import { View } from 'react-native';
import { ActionBar, Button, EmptyState, NavHeader, Screen } from '@/src/components/ui';
import { usePositionWatch } from '@/src/hooks/driver/usePositionWatch';
import { useServices } from '@/src/hooks/useServices';
import { CAMERA_DENIED_TEXT, useCameraPermission } from './cameraPermission';
import { Viewfinder, type ViewfinderProps } from './Viewfinder';

interface CameraPromptProps {
  title: string;
  message: string;
  actionLabel: string;
  onPress: () => void;
}

/** Replaces the viewfinder while the camera cannot run. */
function CameraPrompt({ title, message, actionLabel, onPress }: CameraPromptProps) {
  return (
    <Screen
      header={<NavHeader title="Camera" backAction="close" />}
      footer={
        <ActionBar>
          <Button label={actionLabel} onPress={onPress} />
        </ActionBar>
      }
    >
      <View className="grow justify-center">
        <EmptyState icon="camera-outline" title={title} message={message} />
      </View>
    </Screen>
  );
}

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
