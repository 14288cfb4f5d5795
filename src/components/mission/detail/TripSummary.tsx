import { View } from 'react-native';
import {
  estimateArrival,
  formatDistance,
  getStaleTime,
  getTripProgress,
  isStatusContradicted,
  isTrackingUnavailable,
  SECOND_MS,
  type Mission,
  type MissionProgress,
  type TripProgress,
} from '@/domain';
import { Notice, ProgressBar, Text } from '@/src/components/ui';
import {
  formatDuration,
  formatRelativeDay,
  formatShortDateTime,
  formatTime,
  toCalendarDate,
} from '@/src/formatting/dates';
import { useNow } from '@/src/hooks/useNow';
import { useDistanceUnit } from '@/src/hooks/useSession';
import { useIsOffline } from '@/src/hooks/useStore';
import { StatusChip } from '../StatusChip';
import { getTripHeadline } from './getTripHeadline';

function PositionAge({ positionTime }: { positionTime: number }) {
  const now = useNow(SECOND_MS);
  return (
    <Text variant="caption" color="textMuted">
      Updated {formatDuration(now - positionTime)} ago
    </Text>
  );
}

function TripProgressBar({ progress }: { progress: TripProgress }) {
  const distanceUnit = useDistanceUnit();
  const remainingKm = progress.remainingMeters / 1000;
  return (
    <View className="gap-2">
      <ProgressBar label="Trip progress" fraction={progress.completedFraction} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label" color="textMuted">
          {formatDistance(progress.drivenMeters / 1000, distanceUnit)} driven
        </Text>
        <Text variant="label" color="textMuted">
          {remainingKm < 1
            ? 'Almost there'
            : `About ${formatDistance(remainingKm, distanceUnit)} to go`}
        </Text>
      </View>
    </View>
  );
}

interface TrackingNoticeProps {
  mission: Mission;
  tracks: readonly MissionProgress[];
  now: number;
}

/** Says why the map of a mission in transit is not live. Renders nothing while it is. */
function TrackingNotice({ mission, tracks, now }: TrackingNoticeProps) {
  const isOffline = useIsOffline();
  const hasPosition = getTripProgress(mission, tracks) !== null;
  const staleTime = hasPosition ? getStaleTime(mission, tracks, now) : null;
  const staleText =
    staleTime === null
      ? undefined
      : `Position not updated since ${formatShortDateTime(staleTime, now)}`;

  if (isTrackingUnavailable(mission, tracks)) {
    return (
      <Notice
        color="warning"
        icon="location"
        title="Live tracking unavailable"
        message={staleText ?? 'The driver’s phone isn’t sharing its location.'}
      />
    );
  }
  if (!hasPosition) {
    return <Notice color="accent" icon="locate" title="Waiting for the first position" />;
  }
  if (!staleText) return null;
  return (
    <Notice
      color="warning"
      icon="cellular"
      title={staleText}
      message={
        isOffline ? 'It updates when you’re back online.' : 'The driver’s phone may have no signal.'
      }
    />
  );
}

interface TripSummaryProps {
  mission: Mission;
  /** `undefined` until loaded. */
  tracks: readonly MissionProgress[] | undefined;
  now: number;
}

export function TripSummary({ mission, tracks, now }: TripSummaryProps) {
  const isTracked =
    mission.status === 'in_transit' && tracks !== undefined && !isStatusContradicted(mission);
  const progress = isTracked ? getTripProgress(mission, tracks) : null;
  const estimate = isTracked ? estimateArrival(mission, tracks, now) : null;
  const isStale = isTracked && getStaleTime(mission, tracks, now) !== null;
  const { label, timestamp, stop, punctuality } = getTripHeadline(
    mission,
    { estimate, isStale },
    now,
  );

  return (
    <View className="gap-3">
      <View className="flex-row items-start gap-3">
        <View accessible className="flex-1">
          <Text variant="overline" color="textMuted">
            {label}
          </Text>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="display">{formatTime(timestamp, stop)}</Text>
            {toCalendarDate(timestamp, stop) !== toCalendarDate(now, stop) && (
              <Text variant="labelStrong" color="textSecondary">
                {formatRelativeDay(timestamp, now, stop)}
              </Text>
            )}
            {punctuality && (
              <Text variant="labelStrong" color={punctuality.color}>
                {punctuality.text}
              </Text>
            )}
          </View>
        </View>
        <View className="items-end gap-2">
          <StatusChip status={mission.status} />
          {progress && <PositionAge positionTime={progress.positionTime} />}
        </View>
      </View>
      {progress && <TripProgressBar progress={progress} />}
      {isTracked && <TrackingNotice mission={mission} tracks={tracks} now={now} />}
    </View>
  );
}
