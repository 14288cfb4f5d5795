import { getTripProgress, isPositionStale, type Mission } from '../../../../domain';
import { useMergedDocuments } from '../../../hooks/data/useMergedDocuments';
import { useQueriesByStatus } from '../../../hooks/dispatch/useQueriesByStatus';
import { useNow } from '../../../hooks/useNow';
import type { MapMarker } from '../../../services/MapViewProps';
import { queryMissionProgress } from '../../../store/queries/missionQueries';
import { RouteMap } from '../../map/RouteMap';
import { PlateMarker } from './PlateMarker';

interface TransitMapProps {
  missions: readonly Mission[];
  selectedMission: Mission;
  onSelect: (missionId: string) => void;
}

/** Draws the route of `selectedMission`, and a plate at the position of each other mission. */
export function TransitMap({ missions, selectedMission, onSelect }: TransitMapProps) {
  const now = useNow();
  const tracks = useMergedDocuments(
    useQueriesByStatus(missions, 'in_transit', queryMissionProgress),
  );
  const getTracks = ({ id }: Mission) => tracks.filter((track) => track.missionId === id);

  const otherMarkers = missions.flatMap((mission): MapMarker[] => {
    const position = getTripProgress(mission, getTracks(mission))?.position;
    if (!position || mission.id === selectedMission.id) return [];
    const isStale = isPositionStale(position.recordedAt, now);
    return [
      {
        id: `${mission.id}/${isStale}`,
        coordinates: position,
        accessibilityLabel: `Show ${mission.vehicle.plate}`,
        content: <PlateMarker plate={mission.vehicle.plate} isStale={isStale} />,
        onPress: () => onSelect(mission.id),
      },
    ];
  });

  return (
    <RouteMap
      mission={selectedMission}
      tracks={getTracks(selectedMission)}
      now={now}
      otherMarkers={otherMarkers}
    />
  );
}
