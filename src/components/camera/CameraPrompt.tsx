import { View } from 'react-native';
import { ActionBar, Button, EmptyState, NavHeader, Screen } from '../ui';

interface CameraPromptProps {
  title: string;
  message: string;
  actionLabel: string;
  onPress: () => void;
}

/** Replaces the viewfinder while the camera cannot run. */
export function CameraPrompt({ title, message, actionLabel, onPress }: CameraPromptProps) {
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
