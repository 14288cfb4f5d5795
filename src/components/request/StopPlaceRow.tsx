import { Pressable, View } from 'react-native';
import type { Stop } from '../../../domain';
import { hasPlace } from '../place/emptyStop';
import { Icon, Text } from '../ui';

export interface StopRowProps {
  /** "Pickup" or "Drop-off". */
  label: string;
  stop: Stop;
  /** Turns the prompt of a row without a value into an error. */
  isInvalid: boolean;
  onPress: () => void;
}

function describePlace({ label, stop, isInvalid }: StopRowProps) {
  if (hasPlace(stop)) return { text: stop.address, color: 'text' } as const;
  if (isInvalid) {
    return { text: `Choose the ${label.toLowerCase()} address.`, color: 'danger' } as const;
  }
  return { text: 'Search for a place', color: 'textSecondary' } as const;
}

export function StopPlaceRow(props: StopRowProps) {
  const { label, stop, onPress } = props;
  const { text, color } = describePlace(props);
  return (
    <Pressable
      role="button"
      aria-label={`${label}: ${text}`}
      onPress={onPress}
      className="min-h-12 flex-row items-center gap-3 active:opacity-70"
    >
      <View className="flex-1">
        <Text variant="caption" color="textMuted">
          {label}
        </Text>
        <Text variant={hasPlace(stop) ? 'bodyStrong' : 'body'} color={color} numberOfLines={3}>
          {text}
        </Text>
      </View>
      <Icon name="search-outline" />
    </Pressable>
  );
}
