import { View } from 'react-native';
import Svg, { G, Path } from 'react-native-svg';
import carOutlines from '@/assets/carOutlines.json';
import { colors, type ColorName } from '@/src/theme/colors';

export type CarView = keyof typeof carOutlines;

interface CarOutlineProps {
  view: CarView;
  /** Side and quarter views show the car's left. Mirrored, they show its right. */
  isMirrored?: boolean;
  color?: ColorName;
}

/** Takes its parent's width, at a ratio of 8 to 5. */
export function CarOutline({ view, isMirrored = false, color = 'accent' }: CarOutlineProps) {
  return (
    <View className="w-full" style={{ aspectRatio: 8 / 5 }} aria-hidden>
      <Svg width="100%" height="100%" viewBox="0 0 320 200" fill="none">
        <G
          stroke={colors[color]}
          strokeLinecap="round"
          strokeLinejoin="round"
          transform={isMirrored ? 'translate(320 0) scale(-1 1)' : 'scale(1)'}
        >
          {carOutlines[view].map(({ d, strokeWidth }) => (
            <Path key={strokeWidth} d={d} strokeWidth={strokeWidth} />
          ))}
        </G>
      </Svg>
    </View>
  );
}
