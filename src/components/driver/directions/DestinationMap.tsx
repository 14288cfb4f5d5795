import { View } from 'react-native';
import {
  formatDistance,
  getDistanceMeters,
  type DistanceUnit,
  type Place,
  type StopKind,
} from '@/domain';
import { createStopMarker, createVehicleMarker } from '@/src/components/mission/map/mapMarkers';
import { Text } from '@/src/components/ui';
import { useServices } from '@/src/hooks/useServices';
import { useDistanceUnit } from '@/src/hooks/useSession';
import { useAppSelector } from '@/src/hooks/useStore';

/** Clears the distance label and the sheet. The map after an arrival is too short for insets. */
const MAP_INSETS = { top: 36, bottom: 24 };

function describeDistance(distanceMeters: number, unit: DistanceUnit): string {
  const distanceKm = distanceMeters / 1000;
  return distanceKm < 1 ? 'Almost there' : `About ${formatDistance(distanceKm, unit)} away`;
}

interface DestinationMapProps {
  kind: StopKind;
  place: Place;
  hasArrived?: boolean;
}

/** Fills its parent. Until the arrival it shows the phone's position, if its parent watches that. */
export function DestinationMap({ kind, place, hasArrived = false }: DestinationMapProps) {
  const { MapView } = useServices();
  const distanceUnit = useDistanceUnit();
  const position = useAppSelector((state) => (hasArrived ? null : state.tracking.currentPosition));
  const points = position ? [position, place] : [place];
  const vehicleMarkers = position ? [createVehicleMarker({ position, destination: place })] : [];
  const distanceText =
    position && describeDistance(getDistanceMeters(position, place), distanceUnit);
  const label = hasArrived ? 'You’re here' : distanceText;

  return (
    <>
      <MapView
        focusPoints={points}
        markers={[createStopMarker(kind, place), ...vehicleMarkers]}
        lines={position ? [{ id: 'remainder', pattern: 'dotted', points }] : []}
        insets={hasArrived ? undefined : MAP_INSETS}
      />
      {label !== null && (
        <View className="absolute left-4 top-3 rounded-full bg-paper px-3 py-1.5">
          <Text variant="captionStrong" color="ink">
            {label}
          </Text>
        </View>
      )}
    </>
  );
}
