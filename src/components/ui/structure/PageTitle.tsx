import { View } from 'react-native';
import { Text } from '../display/Text';

export function PageTitle({ title, message }: { title: string; message: string }) {
  return (
    <View className="gap-1">
      <Text variant="display" role="heading">
        {title}
      </Text>
      <Text color="textMuted">{message}</Text>
    </View>
  );
}
