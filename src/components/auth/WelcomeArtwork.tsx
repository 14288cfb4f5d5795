import { useWindowDimensions, View } from 'react-native';
import { gradients } from '../../theme/colors';
import { StopMarker } from '../mission/StopMarker';
import { CarOutline, GradientFill } from '../ui';

const REMAINING_DOT_COUNT = 6;

/** On a shorter screen, the artwork would push the password field out of view. */
const MIN_WINDOW_HEIGHT = 760;

/** A car on its way along a route. */
export function WelcomeArtwork() {
  if (useWindowDimensions().height < MIN_WINDOW_HEIGHT) return null;
  return (
    <View className="-mt-4 pb-2">
      <View className="-mb-[46px] w-[288px] self-center">
        <CarOutline view="side" isMirrored />
      </View>
      <View className="flex-row items-center gap-1.5">
        <StopMarker kind="pickup" />
        <View className="h-[3px] flex-1 overflow-hidden rounded-full">
          <GradientFill colors={gradients.brand} />
        </View>
        {Array.from({ length: REMAINING_DOT_COUNT }, (_, index) => (
          <View key={index} className="h-[3px] w-[3px] rounded-full bg-textMuted" />
        ))}
        <StopMarker kind="drop" />
      </View>
    </View>
  );
}
