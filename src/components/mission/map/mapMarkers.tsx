import { getRhumbLineBearing } from 'geolib';
import { View } from 'react-native';
import { STOP_KIND_LABELS, type Coordinates, type Place, type StopKind } from '@/domain';
import { Icon, Text } from '@/src/components/ui';
import type { MapMarker } from '@/src/services/MapViewProps';
import { withOpacity } from '@/src/theme/colors';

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

/** The direction in which the unrotated `navigate` icon points. */
const ICON_BEARING_DEGREES = 45;
/** A new bearing redraws the native marker, so it changes in steps. */
const BEARING_STEP_DEGREES = 30;

interface VehicleMarkerOptions {
  position: Coordinates;
  /** The arrow points at this. */
  destination: Coordinates;
  isStale?: boolean;
}

export function createVehicleMarker({
  position,
  destination,
  isStale = false,
}: VehicleMarkerOptions): MapMarker {
  const stepCount = Math.round(getRhumbLineBearing(position, destination) / BEARING_STEP_DEGREES);
  const rotationDegrees = stepCount * BEARING_STEP_DEGREES - ICON_BEARING_DEGREES;
  const haloColor = isStale ? 'warning' : 'accent';
  return {
    id: `vehicle/${rotationDegrees}/${haloColor}`,
    coordinates: { lat: position.lat, lng: position.lng },
    accessibilityLabel: isStale ? 'Last known position' : 'Current position',
    content: (
      <View
        className="h-14 w-14 items-center justify-center rounded-full border"
        style={{
          backgroundColor: withOpacity(haloColor, 0.2),
          borderColor: withOpacity(haloColor, 0.45),
        }}
      >
        <View
          className={`h-8 w-8 items-center justify-center rounded-full border-[3px] border-text ${isStale ? 'bg-inkMuted' : 'bg-primaryDark'}`}
          style={{ transform: [{ rotate: `${rotationDegrees}deg` }] }}
        >
          <Icon name="navigate" size={14} color="text" />
        </View>
      </View>
    ),
  };
}
