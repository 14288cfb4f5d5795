import { View } from 'react-native';
import { Icon, Text } from '../../ui';

export function PlateMarker({ plate, isStale }: { plate: string; isStale: boolean }) {
  const borderClass = isStale ? 'border-warning' : 'border-accent';
  return (
    <View className="min-h-12 justify-center">
      <View
        className={`flex-row items-center gap-1 rounded-full border bg-background px-2 py-1 ${borderClass}`}
      >
        <Icon
          name={isStale ? 'time' : 'navigate'}
          size={12}
          color={isStale ? 'warning' : 'accent'}
        />
        <Text variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {plate}
        </Text>
      </View>
    </View>
  );
}
