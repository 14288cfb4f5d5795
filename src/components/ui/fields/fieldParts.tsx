import { Pressable, View } from 'react-native';
import { Icon, type IconName } from '../display/Icon';
import { Text } from '../display/Text';
import { useAnnouncement } from '../feedback/useAnnouncement';

interface FieldButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** An icon button at the end of a text field. */
export function FieldButton({ icon, label, onPress }: FieldButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={onPress}
      className="-mr-3 h-12 w-12 items-center justify-center active:opacity-70"
    >
      <Icon name={icon} size={22} />
    </Pressable>
  );
}

/** Shown beside a form's submit button, for an invalid field that may be off screen. */
export const INVALID_FORM_MESSAGE = 'Check the marked fields.';

export function FieldError({ message }: { message: string | undefined }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <View accessible role="alert" aria-live="polite" className="flex-row gap-2">
      <Icon name="alert-circle" color="danger" />
      <Text variant="label" color="danger" className="shrink">
        {message}
      </Text>
    </View>
  );
}
