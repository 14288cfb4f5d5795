import { View } from 'react-native';
import {
  getExpectedPickupTime,
  getStatusTime,
  MINUTE_MS,
  type Mission,
  type StopKind,
} from '@/domain';
import { Text } from '@/src/components/ui';
import { formatRelativeDay, formatShortDateTime, formatTime } from '@/src/formatting/dates';
import { useNow } from '@/src/hooks/useNow';

const MARKER_CLASSES = {
  pickup: 'rounded-full border-[3px] border-accent bg-background',
  drop: 'rounded-[3px] bg-text',
};

export function StopMarker({ kind }: { kind: StopKind }) {
  return <View className={`h-3 w-3 ${MARKER_CLASSES[kind]}`} />;
}

/** `Today from 09:00`, or `Today around 11:30` if a plan set the time. */
export function formatPickupTime(mission: Mission, now: number): string {
  const time = getExpectedPickupTime(mission);
  const preposition = mission.plannedPickupAt === null ? 'from' : 'around';
  const day = formatRelativeDay(time, now, mission.pickup);
  return `${day} ${preposition} ${formatTime(time, mission.pickup)}`;
}

function describePickupTime(mission: Mission, now: number): string {
  const leftAt = getStatusTime(mission, 'in_transit');
  return leftAt === null
    ? formatPickupTime(mission, now)
    : `Left ${formatShortDateTime(leftAt, now, mission.pickup)}`;
}

/** Omits the day when it is the one on the pickup line above. */
function describeDropTime(mission: Mission): string {
  const pickupTime = getStatusTime(mission, 'in_transit') ?? getExpectedPickupTime(mission);
  const arrivedAt = getStatusTime(mission, 'delivered');
  return arrivedAt === null
    ? `By ${formatShortDateTime(mission.deadline, pickupTime, mission.drop)}`
    : `Arrived ${formatShortDateTime(arrivedAt, pickupTime, mission.drop)}`;
}

interface StopLineProps {
  kind: StopKind;
  locality: string;
  timeText: string;
}

function StopLine({ kind, locality, timeText }: StopLineProps) {
  return (
    <View className="flex-row items-center gap-3">
      <StopMarker kind={kind} />
      <Text variant="labelStrong" className="flex-1" numberOfLines={1}>
        {locality}
      </Text>
      <Text variant="label" color="textMuted" className="max-w-[60%] text-right">
        {timeText}
      </Text>
    </View>
  );
}

export function RouteSummary({ mission }: { mission: Mission }) {
  const now = useNow(MINUTE_MS);
  return (
    <View>
      <StopLine
        kind="pickup"
        locality={mission.pickup.locality}
        timeText={describePickupTime(mission, now)}
      />
      <View className="-my-0.5 ml-[5px] h-3 w-0.5 rounded-full bg-borderStrong" />
      <StopLine kind="drop" locality={mission.drop.locality} timeText={describeDropTime(mission)} />
    </View>
  );
}
