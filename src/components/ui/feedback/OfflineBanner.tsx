import { View } from 'react-native';
import { useIsOffline } from '@/src/hooks/useStore';
import { getTintStyle } from '@/src/theme/colors';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

export function OfflineBanner() {
  if (!useIsOffline()) return null;
  return (
    <View
      accessible
      role="status"
      aria-live="polite"
      className="mx-4 mb-2 flex-row items-center gap-2 rounded-thumbnail border px-3 py-1.5"
      style={getTintStyle('warning')}
    >
      <Icon name="cloud-offline" size={16} color="warning" />
      <Text variant="captionStrong" color="warning">
        Offline
      </Text>
      <Text variant="caption" color="textSecondary" className="flex-1">
        Showing saved data
      </Text>
    </View>
  );
}

/** Explains that the button below it is disabled because the app is offline. */
export function OfflineHint() {
  return (
    <Text variant="label" color="warning" className="text-center">
      Connect to the internet to continue.
    </Text>
  );
}
