import { View } from 'react-native';
import { Text } from './Text';

/** A label and its value on one line. It renders nothing without a value. */
export function DetailRow({ label, value }: { label: string; value: string | null | undefined }) {
  if (!value) return null;
  return (
    <View accessible className="flex-row justify-between gap-4">
      <Text variant="label" color="textMuted">
        {label}
      </Text>
      <Text variant="labelStrong" className="flex-1 text-right" selectable>
        {value}
      </Text>
    </View>
  );
}
