import { View } from 'react-native';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';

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
