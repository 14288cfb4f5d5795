import { View } from 'react-native';
import { Icon, Text } from '../ui';

const PLACEHOLDERS = {
  pending: { icon: 'time-outline', color: 'warning', label: 'Waiting to upload' },
  failed: { icon: 'close-circle-outline', color: 'danger', label: 'Marked as failed' },
  offline: { icon: 'cloud-offline-outline', color: 'textMuted', label: 'Not available offline' },
  error: { icon: 'alert-circle-outline', color: 'textMuted', label: 'Couldn’t load this photo' },
} as const;

interface PhotoPlaceholderProps {
  reason: keyof typeof PLACEHOLDERS;
  hasCaption: boolean;
}

export function PhotoPlaceholder({ reason, hasCaption }: PhotoPlaceholderProps) {
  const { icon, color, label } = PLACEHOLDERS[reason];
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="absolute inset-0 items-center justify-center gap-1 px-2"
    >
      <Icon name={icon} size={22} color={color} />
      {hasCaption && (
        <Text variant="caption" color={color} className="-mb-6 text-center">
          {label}
        </Text>
      )}
    </View>
  );
}
