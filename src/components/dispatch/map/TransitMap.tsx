import { View } from 'react-native';
import { getPlateLabel, getStaleTime, getTripProgress, type Mission } from '@/domain';
import { RouteMap } from '@/src/components/mission/map/RouteMap';
import { Icon, Text } from '@/src/components/ui';
import { useMergedDocuments } from '@/src/hooks/data/documentHooks';
import { useNow } from '@/src/hooks/useNow';
import type { MapMarker } from '@/src/services/MapViewProps';
import { queryLiveTracks } from '@/src/store/queries/missionQueries';
import { useQueriesByStatus } from '../dispatchHooks';

function PlateMarker({ plate, isStale }: { plate: string; isStale: boolean }) {
  const borderClass = isStale ? 'border-warning' : 'border-accent';
  return (
    <View className="min-h-12 justify-center">
      <View
        className={`flex-row items-center gap-1 rounded-full border bg-background px-2 py-1 ${borderClass}`}
      >
        <Icon
          name={isStale ? 'time' : 'navigate'}
          size={12}
          color={isStale ? 'warning' : 'accent'}
        />
        <Text variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.2}>
          {plate}
        </Text>
      </View>
    </View>
  );
}

interface TransitMapProps {
  missions: readonly Mission[];
  selectedMission: Mission;
  onSelect: (missionId: string) => void;
}

/** Draws the route of `selectedMission`, and a plate at the position of each other mission. */
export function TransitMap({ missions, selectedMission, onSelect }: TransitMapProps) {
  const now = useNow();
  const tracks = useMergedDocuments(useQueriesByStatus(missions, 'in_transit', queryLiveTracks));
  const getTracks = ({ id }: Mission) => tracks.filter((track) => track.missionId === id);

  const otherMarkers = missions.flatMap((mission): MapMarker[] => {
    const position = getTripProgress(mission, getTracks(mission))?.position;
    if (!position || mission.id === selectedMission.id) return [];
    const isStale = getStaleTime(mission, getTracks(mission), now) !== null;
    return [
      {
        id: `${mission.id}/${isStale}`,
        coordinates: position,
        accessibilityLabel: `Show ${getPlateLabel(mission.vehicle)}`,
        content: <PlateMarker plate={getPlateLabel(mission.vehicle)} isStale={isStale} />,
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
