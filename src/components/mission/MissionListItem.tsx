import { useNavigation } from '@react-navigation/native';
import { getOpenProblems, getVehicleName, PROBLEM_TYPE_LABELS, type Mission } from '@/domain';
import { Text } from '@/src/components/ui';
import { formatRelativeDay, formatTime } from '@/src/formatting/dates';
import { useActiveRole } from '@/src/hooks/useSession';
import type { Punctuality } from './detail/getTripHeadline';
import { StatusChip } from './StatusChip';
import { TransferRow } from './TransferRow';
import { useTripHeadline } from './useTripHeadline';

/** An open problem precedes `punctuality`, because it is usually the cause of a delay. */
function getWarning(mission: Mission, punctuality?: Punctuality): Punctuality | undefined {
  if (mission.endedAt !== null) return undefined;
  const problemType = getOpenProblems(mission).at(-1)?.problemType;
  if (!problemType) return punctuality?.color === 'success' ? undefined : punctuality;
  return {
    text: problemType === 'other' ? 'Problem' : PROBLEM_TYPE_LABELS[problemType],
    color: 'danger',
  };
}

interface MissionListItemProps {
  mission: Mission;
  /** For a dispatcher's list of one client. The row then names the vehicle, as a client's does. */
  isClientHidden?: boolean;
}

/** A row that opens its mission. It leads with the time that matters in the mission's status. */
export function MissionListItem({ mission, isClientHidden = false }: MissionListItemProps) {
  const navigation = useNavigation();
  const isClientShown = useActiveRole().appRole === 'dispatcher' && !isClientHidden;
  const { timestamp, stop, punctuality, isEstimate, now } = useTripHeadline(mission);
  const warning = getWarning(mission, punctuality);

  return (
    <TransferRow
      mission={mission}
      time={{
        text: `${isEstimate ? '~' : ''}${formatTime(timestamp, stop)}`,
        caption: formatRelativeDay(timestamp, now, stop),
      }}
      caption={isClientShown ? mission.clientOrgName : getVehicleName(mission.vehicle)}
      trailing={
        <>
          <StatusChip status={mission.status} />
          <Text variant="caption" color={warning?.color ?? 'textMuted'} numberOfLines={1}>
            {warning?.text ?? mission.reference}
          </Text>
        </>
      }
      onPress={() => navigation.navigate('MissionDetail', { missionId: mission.id })}
    />
  );
}
