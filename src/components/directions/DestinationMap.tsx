import { View } from 'react-native';
import { getDistanceMeters, type Place, type StopKind } from '../../../domain';
import { formatKilometers } from '../../formatting/formatKilometers';
import { useCurrentPosition } from '../../hooks/driver/useCurrentPosition';
import { useServices } from '../../hooks/useServices';
import { createStopMarker } from '../map/createStopMarker';
import { createVehicleMarker } from '../map/createVehicleMarker';
import { Text } from '../ui';

const MAP_INSETS = { top: 36, bottom: 24 };

function describeDistance(distanceMeters: number): string {
  const distanceKm = distanceMeters / 1000;
  return distanceKm < 1 ? 'Less than 1 km away' : `About ${formatKilometers(distanceKm)} away`;
}

/** Fills its parent. It owns the position, so that a new fix re-renders only the map. */
export function DestinationMap({ kind, place }: { kind: StopKind; place: Place }) {
  'use memo';
  const { MapView } = useServices();
  const position = useCurrentPosition();
  const stopMarker = createStopMarker(kind, place);
  const points = position ? [position, place] : [place];

  return (
    <>
      <MapView
        focusPoints={points}
        markers={
          position
            ? [stopMarker, createVehicleMarker({ position, destination: place })]
            : [stopMarker]
        }
        lines={position ? [{ id: 'remainder', pattern: 'dotted', points }] : []}
        insets={MAP_INSETS}
      />
      {position && (
        <View className="absolute left-4 top-3 rounded-full bg-paper px-3 py-1.5">
          <Text variant="captionStrong" color="ink">
            {describeDistance(getDistanceMeters(position, place))}
          </Text>
        </View>
      )}
    </>
  );
}
