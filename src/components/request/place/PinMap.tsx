import { getBoundsOfDistance } from 'geolib';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import type { Coordinates } from '@/domain';
import { FieldError, Icon, IconText } from '@/src/components/ui';
import { useServices } from '@/src/hooks/useServices';
import type { MapMarker } from '@/src/services/MapViewProps';
import type { Pin } from './placeDraft';

const TOWN_RADIUS_METERS = 3000;
const EUROPE_CORNERS: Coordinates[] = [
  { lat: 41, lng: -4 },
  { lat: 55, lng: 18 },
];

const CAPTIONS = {
  none: {
    icon: 'hand-left-outline',
    iconColor: 'textMuted',
    text: 'Zoom in and tap the map to drop a pin.',
  },
  locality: {
    icon: 'information-circle-outline',
    iconColor: 'textMuted',
    text: 'The driver navigates to the address below. For an exact spot, tap the map.',
  },
  exact: {
    icon: 'checkmark-circle',
    iconColor: 'success',
    text: 'The driver navigates to this pin. Tap the map to move it.',
  },
} as const;

function getFocusPoints(pin: Pin | null): Coordinates[] {
  if (!pin) return EUROPE_CORNERS;
  if (pin.precision === 'exact') return [pin];
  return getBoundsOfDistance(pin, TOWN_RADIUS_METERS).map(({ latitude, longitude }) => ({
    lat: latitude,
    lng: longitude,
  }));
}

/** A town's position is drawn as an area, so that it isn't mistaken for the address. */
function createPinMarker(pin: Pin): MapMarker {
  const isExact = pin.precision === 'exact';
  return {
    id: pin.precision,
    coordinates: pin,
    accessibilityLabel: isExact ? 'Pin' : 'Town centre',
    content: isExact ? (
      <View className="pb-9">
        <Icon name="location" size={40} color="accent" />
      </View>
    ) : (
      <View className="h-10 w-10 rounded-full border-2 border-dashed border-accent bg-accent/20" />
    ),
  };
}

interface PinMapProps {
  pin: Pin | null;
  /** Replaces the caption. */
  error?: string;
  onPress: (position: Coordinates) => void;
}

export function PinMap({ pin, error, onPress }: PinMapProps) {
  const { MapView } = useServices();
  // A pin that the user placed is not framed, so the map stays still under their finger.
  const [framedPin, setFramedPin] = useState(pin);
  const [pressedPosition, setPressedPosition] = useState<Coordinates | null>(null);
  if (pin?.lat !== framedPin?.lat && pin?.lat !== pressedPosition?.lat) setFramedPin(pin);
  const focusPoints = useMemo(() => getFocusPoints(framedPin), [framedPin]);
  const caption = CAPTIONS[pin?.precision ?? 'none'];
  return (
    <View className="gap-2">
      <View className="h-60 overflow-hidden rounded-tile border border-border">
        <MapView
          focusPoints={focusPoints}
          markers={pin ? [createPinMarker(pin)] : []}
          onPress={(position) => {
            setPressedPosition(position);
            onPress(position);
          }}
        />
      </View>
      {error ? <FieldError message={error} /> : <IconText {...caption} />}
    </View>
  );
}
