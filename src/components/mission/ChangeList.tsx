import { View } from 'react-native';
import type { ChangeDescription } from '@/domain';
import { Text } from '@/src/components/ui';

export function ChangeList({ changes }: { changes: readonly ChangeDescription[] }) {
  return (
    <View className="gap-1">
      {changes.map(({ label, previousText, newText }) => (
        <Text
          key={label}
          variant="label"
          color="textSecondary"
          aria-label={`${label} was ${previousText}, and is now ${newText}`}
        >
          {label}{' '}
          <Text variant="label" color="textMuted" className="line-through">
            {previousText}
          </Text>
          {' → '}
          <Text variant="labelStrong">{newText}</Text>
        </Text>
      ))}
    </View>
  );
}
