import { View } from 'react-native';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { colors, gradients } from '@/src/theme/colors';
import { GradientFill } from './GradientFill';

export function Logo({ size = 40 }: { size?: number }) {
  return (
    <View className="overflow-hidden" style={{ borderRadius: size * 0.28 }} aria-hidden>
      <GradientFill colors={gradients.brand} />
      <View>
        <Svg width={size} height={size} viewBox="0 0 64 64" fill="none">
          <G
            transform="translate(5.4 4.2) scale(.86)"
            stroke={colors.text}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          >
            <Circle cx={19.5} cy={19} r={6.5} />
            <Path d="M26 19h17a6.5 6.5 0 0 1 0 13H24a6.5 6.5 0 0 0 0 13h26v7M41.5 45v5" />
          </G>
        </Svg>
      </View>
    </View>
  );
}
