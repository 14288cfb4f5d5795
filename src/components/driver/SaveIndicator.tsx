import { View } from 'react-native';
import { useSaveState } from '../../hooks/driver/useSaveState';
import { useDebouncedValue } from '../../hooks/useDebouncedValue';
import { Icon, Text } from '../ui';

/** The state is debounced, so that the few milliseconds of each write do not flicker. */
export function SaveIndicator({ savedLabel = 'Saved' }: { savedLabel?: string }) {
  const saveState = useDebouncedValue(useSaveState());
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
