import { View } from 'react-native';
import { STOP_KIND_LABELS, type Place, type StopKind } from '../../../domain';
import type { MapMarker } from '../../services/MapViewProps';
import { Text } from '../ui';

const SYMBOL_CLASSES = {
  pickup: 'rounded-full border-4 border-accent bg-background',
  drop: 'rounded-plate border-2 border-background bg-text',
};

/** `labelSide` is where the town's name goes: choose the side that faces away from the route. */
export function createStopMarker(
  kind: StopKind,
  place: Place,
  labelSide: 'above' | 'below' = 'above',
): MapMarker {
  const directionClass = labelSide === 'above' ? 'flex-col' : 'flex-col-reverse';
  return {
    id: `${kind}/${place.locality}/${labelSide}`,
    coordinates: { lat: place.lat, lng: place.lng },
    accessibilityLabel: `${STOP_KIND_LABELS[kind]}: ${place.locality}`,
    content: (
      <View className={`items-center gap-1 ${directionClass}`}>
        <View className="h-6 max-w-[120px] justify-center rounded-plate border border-borderStrong bg-background px-2">
          <Text variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
            {place.locality}
          </Text>
        </View>
        <View className={`h-[18px] w-[18px] ${SYMBOL_CLASSES[kind]}`} />
        {/* A spacer of the label's height keeps the symbol centred on the coordinates. */}
        <View className="h-6" />
      </View>
    ),
  };
}
