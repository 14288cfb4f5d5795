import { View } from 'react-native';
import { getStatusTime, MINUTE_MS, type Mission, type StopKind } from '@/domain';
import { Text } from '@/src/components/ui';
import { formatRelativeDay, formatShortDateTime, formatTime } from '@/src/formatting/dates';
import { useNow } from '@/src/hooks/useNow';
import type { ColorName } from '@/src/theme/colors';

const MARKER_CLASSES = {
  pickup: 'rounded-full border-[3px] border-accent bg-background',
  drop: 'rounded-[3px] bg-text',
};

export function StopMarker({ kind }: { kind: StopKind }) {
  return <View className={`h-3 w-3 ${MARKER_CLASSES[kind]}`} />;
}

export interface StopTime {
  text: string;
  color?: ColorName;
}

function describePickupTime(mission: Mission, now: number): StopTime {
  const { earliestPickup, pickup } = mission;
  const leftAt = getStatusTime(mission, 'in_transit');
  if (leftAt !== null) return { text: `Left ${formatShortDateTime(leftAt, now, pickup)}` };
  const day = formatRelativeDay(earliestPickup, now, pickup);
  return { text: `${day} from ${formatTime(earliestPickup, pickup)}` };
}

/** Omits the day when it is the one on the pickup line above. */
function describeDropTime(mission: Mission): StopTime {
  const pickupTime = getStatusTime(mission, 'in_transit') ?? mission.earliestPickup;
  const arrivedAt = getStatusTime(mission, 'delivered');
  if (arrivedAt !== null)
    return { text: `Arrived ${formatShortDateTime(arrivedAt, pickupTime, mission.drop)}` };
  return { text: `By ${formatShortDateTime(mission.deadline, pickupTime, mission.drop)}` };
}

function StopLine({ kind, locality, time }: { kind: StopKind; locality: string; time: StopTime }) {
  return (
    <View className="flex-row items-center gap-3">
      <StopMarker kind={kind} />
      <Text variant="labelStrong" className="flex-1" numberOfLines={1}>
        {locality}
      </Text>
      <Text
        variant={time.color ? 'labelStrong' : 'label'}
        color={time.color ?? 'textMuted'}
        className="max-w-[60%] text-right"
      >
        {time.text}
      </Text>
    </View>
  );
}

interface RouteSummaryProps {
  mission: Mission;
  /** Replaces the deadline, for an estimated arrival or an overdue warning. */
  dropTime?: StopTime;
}

export function RouteSummary({ mission, dropTime = describeDropTime(mission) }: RouteSummaryProps) {
  const now = useNow(MINUTE_MS);
  return (
    <View>
      <StopLine
        kind="pickup"
        locality={mission.pickup.locality}
        time={describePickupTime(mission, now)}
      />
      <View className="-my-0.5 ml-[5px] h-3 w-0.5 rounded-full bg-borderStrong" />
      <StopLine kind="drop" locality={mission.drop.locality} time={dropTime} />
    </View>
  );
}
