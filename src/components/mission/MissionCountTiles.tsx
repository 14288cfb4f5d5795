import { View } from 'react-native';
import { MISSION_STATUS_LABELS, type MissionStatus } from '../../../domain';
import { useActiveRole } from '../../hooks/useSession';
import { queryMissionCount } from '../../store/queries/missionListQueries';
import { CountTile } from '../ui';
import { STATUS_STYLES } from './StatusChip';

const TILES = [
  { status: 'requested', icon: 'time-outline' },
  { status: 'in_transit', icon: 'navigate-outline' },
  { status: 'completed', icon: 'checkmark-done-outline' },
] as const;

interface MissionCountTilesProps {
  /** When any of the organization's missions last changed. A new value recounts. */
  lastChangedAt: number | undefined;
  onSelect: (status: MissionStatus) => void;
}

export function MissionCountTiles({ lastChangedAt, onSelect }: MissionCountTilesProps) {
  const { membership } = useActiveRole();
  return (
    <View className="flex-row flex-wrap gap-2">
      {TILES.map(({ status, icon }) => (
        <CountTile
          key={status}
          label={MISSION_STATUS_LABELS[status]}
          icon={icon}
          color={STATUS_STYLES[status].color}
          query={queryMissionCount(membership, status)}
          refreshKey={lastChangedAt}
          onPress={() => onSelect(status)}
        />
      ))}
    </View>
  );
}
