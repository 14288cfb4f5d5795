import { getRhumbLineBearing } from 'geolib';
import { View } from 'react-native';
import type { Coordinates } from '../../../domain';
import type { MapMarker } from '../../services/MapViewProps';
import { withOpacity } from '../../theme/colors';
import { Icon } from '../ui';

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
