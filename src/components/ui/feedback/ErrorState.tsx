import { View } from 'react-native';
import { Button } from '../controls/Button';
import { IconTile } from '../display/Icon';
import { Text } from '../display/Text';
import { Card } from '../structure/Card';

interface ErrorStateProps {
  title: string;
  message: string;
  onRetry: () => void;
}

export function ErrorState({ title, message, onRetry }: ErrorStateProps) {
  return (
    <Card>
      <View accessible role="alert" className="flex-row items-center gap-3">
        <IconTile icon="alert-circle" color="danger" size="medium" />
        <View className="flex-1">
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="label" color="textMuted">
            {message}
          </Text>
        </View>
      </View>
      <Button label="Try again" icon="refresh" variant="secondary" size="small" onPress={onRetry} />
    </Card>
  );
}
