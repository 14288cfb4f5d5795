import { View } from 'react-native';
import { getErrorMessage } from '@/domain';
import { useDebouncedValue } from '@/src/hooks/useDebouncedValue';
import { useAppSelector } from '@/src/hooks/useStore';
import { selectSaveState, type SaveState } from '@/src/sync/outbox/outboxSelectors';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { Notice } from '../feedback/Notice';

/** Covers both the outbox and the recorded track. */
export function useSaveState(): SaveState {
  return useAppSelector((state) =>
    state.tracking.hasStorageFailed ? 'failed' : selectSaveState(state),
  );
}

export function SaveIndicator({ savedLabel = 'Saved' }: { savedLabel?: string }) {
  // Debouncing hides the few milliseconds of `saving` after each keystroke.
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

export function SaveFailureNotice() {
  if (useSaveState() !== 'failed') return null;
  return (
    <Notice
      color="danger"
      icon="alert-circle"
      title="Not saved yet: keep Keyroute open"
      message={getErrorMessage('storage_failed')}
    />
  );
}
