import { View } from 'react-native';
import { MISSION_STATUS_LABELS, type MissionStatus } from '../../../domain';
import { useDocumentCount } from '../../hooks/data/useDocumentCount';
import { useActiveRole } from '../../hooks/useSession';
import { MISSION_COUNT_LIMIT, queryMissionCount } from '../../store/queries/missionListQueries';
import { StatTile, type IconName } from '../ui';
import { STATUS_STYLES } from './StatusChip';

interface MissionCountTilesProps {
  /** When any of the organization's missions last changed. A new value recounts. */
  lastChangedAt: number | undefined;
  onSelect: (status: MissionStatus) => void;
}

function CountTile({
  status,
  icon,
  lastChangedAt,
  onSelect,
}: MissionCountTilesProps & { status: MissionStatus; icon: IconName }) {
  const { membership } = useActiveRole();
  const count = useDocumentCount(queryMissionCount(membership, status), lastChangedAt);
  return (
    <StatTile
      label={MISSION_STATUS_LABELS[status]}
      value={count === MISSION_COUNT_LIMIT ? `${count - 1}+` : count}
      icon={icon}
      color={STATUS_STYLES[status].color}
      onPress={() => onSelect(status)}
    />
  );
}

export function MissionCountTiles(props: MissionCountTilesProps) {
  return (
    <View className="flex-row flex-wrap gap-2">
      <CountTile status="requested" icon="time-outline" {...props} />
      <CountTile status="in_transit" icon="navigate-outline" {...props} />
      <CountTile status="completed" icon="checkmark-done-outline" {...props} />
    </View>
  );
}
