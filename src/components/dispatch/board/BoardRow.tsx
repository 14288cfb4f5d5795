import { useNavigation } from '@react-navigation/native';
import { View } from 'react-native';
import {
  getOpenProblems,
  getVehicleName,
  hasStatus,
  isAwaitingAcknowledgement,
  PROBLEM_TYPE_LABELS,
  UNSTARTED_STATUSES,
  URGENT_PICKUP_MS,
  type Mission,
} from '@/domain';
import { StatusChip } from '@/src/components/mission/StatusChip';
import { TransferRow, type RowTime } from '@/src/components/mission/TransferRow';
import { useTripHeadline } from '@/src/components/mission/useTripHeadline';
import { Button, ProgressBar, Text } from '@/src/components/ui';
import { formatDay, formatTime, toCalendarDate } from '@/src/formatting/dates';
import { formatBoardDuration } from '../planDay';

type Headline = ReturnType<typeof useTripHeadline>;

function getTimeCaption(mission: Mission, { isEstimate }: Headline): string {
  if (hasStatus(mission, UNSTARTED_STATUSES)) return 'pickup';
  if (mission.status === 'delivered') return 'arrived';
  return isEstimate ? 'arrival' : 'due';
}

function getRowTime(mission: Mission, headline: Headline, date: string, now: number): RowTime {
  const { timestamp, stop } = headline;
  const text = formatTime(timestamp, stop);
  const timeToPickupMs = mission.earliestPickup - now;
  const isUrgent = mission.status === 'requested' && timeToPickupMs < URGENT_PICKUP_MS;
  if (isUrgent && timeToPickupMs > 0) {
    return { text, caption: `in ${formatBoardDuration(timeToPickupMs)}`, color: 'warning' };
  }
  const isOnDate =
    toCalendarDate(timestamp, stop) === date || Math.abs(timestamp - now) < URGENT_PICKUP_MS;
  const caption = isOnDate ? getTimeCaption(mission, headline) : formatDay(timestamp, stop);
  return { text, caption, color: isUrgent ? 'warning' : undefined };
}

function describeMission(mission: Mission) {
  const problem = getOpenProblems(mission).at(-1);
  if (problem) {
    return { caption: PROBLEM_TYPE_LABELS[problem.problemType], captionColor: 'danger' } as const;
  }
  if (isAwaitingAcknowledgement(mission)) {
    return { caption: 'Change not seen', captionColor: 'warning' } as const;
  }
  return { caption: mission.driverName ?? getVehicleName(mission.vehicle) };
}

function RowStatus({ mission, headline }: { mission: Mission; headline: Headline }) {
  const { punctuality, completedFraction } = headline;
  if (mission.status !== 'in_transit' || !punctuality)
    return <StatusChip status={mission.status} />;
  return (
    <>
      <Text variant="captionStrong" color={punctuality.color}>
        {punctuality.text}
      </Text>
      {completedFraction !== undefined && (
        <View className="w-[72px] pt-1" aria-hidden>
          <ProgressBar label="Trip progress" fraction={completedFraction} />
        </View>
      )}
    </>
  );
}

interface BoardRowProps {
  mission: Mission;
  /** The board's day. A time on another day states its date. */
  date: string;
  now: number;
  onAssign: () => void;
}

export function BoardRow({ mission, date, now, onAssign }: BoardRowProps) {
  const navigation = useNavigation();
  const headline = useTripHeadline(mission);
  const isRequest = mission.status === 'requested';
  return (
    <TransferRow
      mission={mission}
      time={getRowTime(mission, headline, date, now)}
      {...describeMission(mission)}
      trailing={!isRequest && <RowStatus mission={mission} headline={headline} />}
      action={
        isRequest && (
          <Button
            label="Assign"
            accessibilityLabel={`Assign ${mission.reference}`}
            variant="secondary"
            size="small"
            onPress={onAssign}
          />
        )
      }
      onPress={() => navigation.navigate('MissionDetail', { missionId: mission.id })}
    />
  );
}
