import { ScrollView, View } from 'react-native';
import { Button } from '../controls/Button';
import { Text } from '../display/Text';
import type { OpenDialog } from './OverlayContext';

export function ConfirmDialog({
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  isDestructive = false,
  onAnswer,
}: OpenDialog) {
  return (
    <View
      role="alertdialog"
      aria-modal
      aria-label={title}
      className="absolute inset-0 justify-center bg-scrim/70 p-6"
    >
      <View className="shrink gap-5 rounded-sheet border border-borderStrong bg-sheet p-5">
        <ScrollView className="grow-0" contentContainerClassName="gap-2">
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{message}</Text>
        </ScrollView>
        <View className="gap-2">
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onAnswer(true)}
          />
          {cancelLabel !== null && (
            <Button label={cancelLabel} variant="secondary" onPress={() => onAnswer(false)} />
          )}
        </View>
      </View>
    </View>
  );
}
