import { View } from 'react-native';
import { useDebouncedSaveState } from '../../hooks/driver/useSaveState';
import { Icon, Text } from '../ui';

export function SaveIndicator({ savedLabel = 'Saved' }: { savedLabel?: string }) {
  const saveState = useDebouncedSaveState();
  const appearances = {
    saved: { icon: 'checkmark-circle', color: 'success', label: savedLabel },
    saving: { icon: 'sync', color: 'textMuted', label: 'Saving' },
    failed: { icon: 'alert-circle', color: 'danger', label: 'Not saved' },
  } as const;
  const { icon, color, label } = appearances[saveState];

  return (
    <View className="flex-row items-center gap-1">
      <Icon name={icon} size={16} color={color} />
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </View>
  );
}
