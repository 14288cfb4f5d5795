import { View } from 'react-native';
import { Text } from '@/src/components/ui';
import { colors, withOpacity, type ColorName } from '@/src/theme/colors';

export interface DamageMarkerProps {
  number: number;
  /** `danger` for new damage, and `warning` for damage that was there at departure. */
  color: ColorName;
  hasHalo?: boolean;
}

export function DamageMarker({ number, color, hasHalo = true }: DamageMarkerProps) {
  const disc = (
    <View
      className="h-6 w-6 items-center justify-center rounded-full"
      style={{ backgroundColor: colors[color] }}
    >
      <Text variant="captionStrong" color="ink" maxFontSizeMultiplier={1.2}>
        {number}
      </Text>
    </View>
  );
  if (!hasHalo) return disc;
  return (
    <View
      className="h-9 w-9 items-center justify-center rounded-full border"
      style={{ backgroundColor: withOpacity(color, 0.25), borderColor: withOpacity(color, 0.6) }}
    >
      {disc}
    </View>
  );
}
