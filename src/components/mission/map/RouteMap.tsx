import {
  decodeRoute,
  getStaleTime,
  getTripProgress,
  hasStatus,
  type Coordinates,
  type Mission,
  type MissionProgress,
  type Place,
} from '@/domain';
import { useServices } from '@/src/hooks/useServices';
import type { MapLine, MapMarker, MapViewProps } from '@/src/services/MapViewProps';
import { createStopMarker, createVehicleMarker } from './mapMarkers';

interface RouteMapProps extends Pick<MapViewProps, 'insets'> {
  mission: Mission;
  /** One for each driver that the mission has had. */
  tracks: readonly MissionProgress[];
  now: number;
  /** Markers that are not the mission's own. The map frames them too. */
  otherMarkers?: readonly MapMarker[];
}

/** The polyline ends at the last recorded point, which can be older than `lastPoint`. */
function createTrackLine({ id, routePolyline, lastPoint }: MissionProgress): MapLine {
  const points: Coordinates[] = decodeRoute(routePolyline);
  return { id, pattern: 'solid', points: lastPoint ? [...points, lastPoint] : points };
}

function createEndpointMarkers(pickup: Place, drop: Place): MapMarker[] {
  const isNorthbound = drop.lat > pickup.lat;
  return [
    createStopMarker('pickup', pickup, isNorthbound ? 'below' : 'above'),
    createStopMarker('drop', drop, isNorthbound ? 'above' : 'below'),
  ];
}

/** Fills its parent with the endpoints, the driven track, the remainder and the vehicle. */
export function RouteMap({ mission, tracks, now, insets, otherMarkers = [] }: RouteMapProps) {
  const { MapView } = useServices();
  const { pickup } = mission;
  const drop = mission.closure?.place ?? mission.drop;
  const position =
    mission.status === 'in_transit' ? getTripProgress(mission, tracks)?.position : undefined;

  const lines = tracks.map(createTrackLine).filter((line) => line.points.length > 1);
  if (lines.length === 0 || !hasStatus(mission, ['delivered', 'completed', 'closed'])) {
    lines.push({ id: 'remainder', pattern: 'dotted', points: [position ?? pickup, drop] });
  }

  const markers = [...otherMarkers, ...createEndpointMarkers(pickup, drop)];
  if (position) {
    const isStale = getStaleTime(mission, tracks, now) !== null;
    markers.push(createVehicleMarker({ position, destination: drop, isStale }));
  }

  const focusPoints = [
    ...markers.map((marker) => marker.coordinates),
    ...lines.flatMap((line) => line.points),
  ];
  return <MapView focusPoints={focusPoints} markers={markers} lines={lines} insets={insets} />;
}
