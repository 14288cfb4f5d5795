import type { FallbackProps } from 'react-error-boundary';
import { View } from 'react-native';
import { ActionBar, Button, EmptyState, Screen } from '@/src/components/ui';

export function CrashScreen({ resetErrorBoundary }: FallbackProps) {
  return (
    <Screen
      footer={
        <ActionBar variant="plain">
          <Button label="Reopen Keyroute" icon="refresh" onPress={() => resetErrorBoundary()} />
        </ActionBar>
      }
    >
      <View className="flex-1 justify-center">
        <EmptyState
          icon="construct-outline"
          title="Something went wrong"
          message="Your photos and entries are safe on this phone and will keep uploading."
        />
      </View>
    </Screen>
  );
}
