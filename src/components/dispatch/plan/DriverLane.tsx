import dayjs from 'dayjs';
import { Pressable, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import {
  formatCount,
  getOpenProblems,
  type DriverDay,
  type ScheduledTrip,
  type Unavailability,
} from '@/domain';
import { STATUS_STYLES } from '@/src/components/mission/StatusChip';
import { Icon, Text, type PillProps } from '@/src/components/ui';
import { formatTime } from '@/src/formatting/dates';
import { colors, withOpacity } from '@/src/theme/colors';
import { getAxisPercent, isOnAxis, type TimeAxis } from './timeAxis';

export const UNAVAILABILITY_STYLES: Record<Unavailability, Required<PillProps>> = {
  day_off: { label: 'Day off', icon: 'cafe-outline', color: 'textSecondary' },
  licence_expired: { label: 'Licence expired', icon: 'card-outline', color: 'danger' },
  stuck: { label: 'Stuck', icon: 'warning', color: 'danger' },
};

const NAME_COLUMN_CLASS = 'w-[72px] pr-1';
/** A narrower bar has no room for its icon. */
const MIN_ICON_PERCENT = 6;
/** An hour label this close to the current time would be covered by it. */
const NOW_CLEARANCE_PERCENT = 13;
const HATCH_HEIGHT = 10;

export function isIdleAbsence({ unavailability, fixedTrips, plannedTrips }: DriverDay): boolean {
  return unavailability !== null && fixedTrips.length + plannedTrips.length === 0;
}

function getSpanStyle(axis: TimeAxis, startAt: number, endAt: number) {
  const left = getAxisPercent(axis, startAt);
  return { left: `${left}%`, width: `${getAxisPercent(axis, endAt) - left}%` } as const;
}

export function Hatch() {
  const y = HATCH_HEIGHT / 2;
  return (
    <Svg width="100%" height={HATCH_HEIGHT}>
      <Line
        x1="0"
        x2="100%"
        y1={y}
        y2={y}
        stroke={colors.hatch}
        strokeWidth={HATCH_HEIGHT}
        strokeDasharray="1.5 2"
      />
    </Svg>
  );
}

function TripBar({ trip, axis }: { trip: ScheduledTrip; axis: TimeAxis }) {
  const { mission, departAt, startAt, endAt } = trip;
  const hasProblem = mission.endedAt === null && getOpenProblems(mission).length > 0;
  const { color, icon } = hasProblem ? UNAVAILABILITY_STYLES.stuck : STATUS_STYLES[mission.status];
  const isSolid = hasProblem || mission.status === 'in_transit';
  const hasIcon = getAxisPercent(axis, endAt) - getAxisPercent(axis, startAt) >= MIN_ICON_PERCENT;
  return (
    <>
      {departAt < startAt && (
        <View className="absolute overflow-hidden" style={getSpanStyle(axis, departAt, startAt)}>
          <Hatch />
        </View>
      )}
      <View
        className="absolute h-7 min-w-1.5 rounded-[7px] bg-background"
        style={getSpanStyle(axis, startAt, endAt)}
      >
        <View
          className="flex-1 items-center justify-center rounded-[7px] border"
          style={{
            backgroundColor: withOpacity(color, isSolid ? 1 : 0.2),
            borderColor: withOpacity(color, 0.6),
          }}
        >
          {hasIcon && <Icon name={icon} size={14} color={isSolid ? 'ink' : color} />}
        </View>
      </View>
    </>
  );
}

function AxisLine({ percent, className }: { percent: number; className: string }) {
  return (
    <View className={`absolute bottom-0 top-0 w-px ${className}`} style={{ left: `${percent}%` }} />
  );
}

interface DriverLaneProps {
  driverDay: DriverDay;
  name: string;
  axis: TimeAxis;
  now: number;
  onPress: () => void;
}

export function DriverLane({ driverDay, name, axis, now, onPress }: DriverLaneProps) {
  const { driver, fixedTrips, plannedTrips, unavailability } = driverDay;
  const trips = [...fixedTrips, ...plannedTrips];
  const absence = unavailability && UNAVAILABILITY_STYLES[unavailability];
  const tripText = trips.length > 0 ? formatCount(trips.length, 'trip') : 'Free';
  const hasBanner = absence !== null && isIdleAbsence(driverDay);

  return (
    <Pressable
      role="button"
      aria-label={`${driver.fullName}: ${absence?.label ?? tripText}`}
      onPress={onPress}
      className="min-h-12 flex-row border-t border-divider active:opacity-70"
    >
      <View className={`justify-center ${NAME_COLUMN_CLASS}`}>
        <Text variant="labelStrong" color={hasBanner ? 'textMuted' : 'text'} numberOfLines={1}>
          {name}
        </Text>
        {!hasBanner && (
          <Text variant="caption" color={absence ? 'danger' : 'textMuted'} numberOfLines={2}>
            {absence?.label ?? tripText}
          </Text>
        )}
      </View>
      <View className="flex-1 justify-center">
        {axis.ticks.map((tick) => (
          <AxisLine key={tick} percent={getAxisPercent(axis, tick)} className="bg-divider" />
        ))}
        {isOnAxis(axis, now) && (
          <AxisLine percent={getAxisPercent(axis, now)} className="bg-text" />
        )}
        {trips.map((trip) => (
          <TripBar key={trip.mission.id} trip={trip} axis={axis} />
        ))}
        {hasBanner && (
          <View className="min-h-7 flex-row items-center justify-center gap-1.5 rounded-[7px] bg-field">
            <Icon name={absence.icon} size={14} color={absence.color} />
            <Text variant="caption" color={absence.color}>
              {absence.label}
            </Text>
          </View>
        )}
      </View>
    </Pressable>
  );
}

/** The hour labels above the lanes. */
export function LaneAxis({ axis, now }: { axis: TimeAxis; now: number }) {
  const nowPercent = isOnAxis(axis, now) ? getAxisPercent(axis, now) : Infinity;
  const ticks = axis.ticks.filter(
    (tick) => Math.abs(getAxisPercent(axis, tick) - nowPercent) > NOW_CLEARANCE_PERCENT,
  );
  return (
    <View className="h-6 flex-row px-4" aria-hidden>
      <View className={NAME_COLUMN_CLASS} />
      <View className="flex-1 justify-center">
        {ticks.map((tick) => (
          <View
            key={tick}
            className="absolute -ml-4 w-8 items-center"
            style={{ left: `${getAxisPercent(axis, tick)}%` }}
          >
            <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
              {dayjs(tick).format('HH')}
            </Text>
          </View>
        ))}
        {isOnAxis(axis, now) && (
          <View
            className="absolute -ml-11 w-[88px] items-center"
            style={{ left: `${Math.min(nowPercent, 92)}%` }}
          >
            <View className="rounded-full bg-text px-1.5 py-0.5">
              <Text variant="captionStrong" color="ink" maxFontSizeMultiplier={1.2}>
                {formatTime(now)}
              </Text>
            </View>
          </View>
        )}
      </View>
    </View>
  );
}
