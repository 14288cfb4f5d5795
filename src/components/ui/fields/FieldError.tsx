import { View } from 'react-native';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

/** Shown beside a form's submit button, for an invalid field that may be off screen. */
export const INVALID_FORM_MESSAGE = 'Check the marked fields.';

export function FieldError({ message }: { message: string | undefined }) {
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
