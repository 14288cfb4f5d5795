import { View } from 'react-native';
import { getErrorMessage } from '@/domain';
import { useDebouncedSaveState, useHasSaveFailed } from '@/src/hooks/driver/useSaveState';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Notice } from '../feedback/Notice';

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

export function SaveFailureNotice() {
  if (!useHasSaveFailed()) return null;
  return (
    <Notice
      color="danger"
      icon="alert-circle"
      title="Not saved yet: keep Keyroute open"
      message={getErrorMessage('storage_failed')}
    />
  );
}
