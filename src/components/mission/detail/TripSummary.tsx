import dayjs from 'dayjs';
import { View } from 'react-native';
import {
  estimateArrival,
  getTripProgress,
  isPositionStale,
  SECOND_MS,
  type Mission,
  type MissionProgress,
  type Position,
  type TrackingStatus,
  type TripProgress,
} from '@/domain';
import { Notice, ProgressBar, Text } from '@/src/components/ui';
import {
  formatDuration,
  formatRelativeDay,
  formatShortDateTime,
  formatTime,
} from '@/src/formatting/dates';
import { formatKilometers } from '@/src/formatting/formatKilometers';
import { useNow } from '@/src/hooks/useNow';
import { useIsOffline } from '@/src/hooks/useStore';
import { StatusChip } from '../StatusChip';
import { getTripHeadline } from './getTripHeadline';

function PositionAge({ recordedAt }: { recordedAt: number }) {
  const now = useNow(SECOND_MS);
  return (
    <Text variant="caption" color="textMuted">
      Updated {formatDuration(now - recordedAt)} ago
    </Text>
  );
}

function TripProgressBar({ progress }: { progress: TripProgress }) {
  const remainingKm = progress.remainingMeters / 1000;
  return (
    <View className="gap-2">
      <ProgressBar label="Trip progress" fraction={progress.completedFraction} />
      <View className="flex-row flex-wrap justify-between gap-x-3">
        <Text variant="label" color="textMuted">
          {formatKilometers(progress.drivenMeters / 1000)} driven
        </Text>
        <Text variant="label" color="textMuted">
          {remainingKm < 1 ? 'Almost there' : `About ${formatKilometers(remainingKm)} to go`}
        </Text>
      </View>
    </View>
  );
}

interface TrackingNoticeProps {
  /** The tracking status of the current driver. */
  trackingStatus: TrackingStatus | undefined;
  position: Position | undefined;
  now: number;
}

/** Says why the map of a mission in transit is not live. Renders nothing while it is. */
function TrackingNotice({ trackingStatus, position, now }: TrackingNoticeProps) {
  const isOffline = useIsOffline();
  const staleText =
    position && isPositionStale(position.recordedAt, now)
      ? `Position not updated since ${formatShortDateTime(position.recordedAt)}`
      : undefined;

  if (trackingStatus === 'unavailable') {
    return (
      <Notice
        color="warning"
        icon="location"
        title="Live tracking unavailable"
        message={staleText ?? 'The driver’s phone isn’t sharing its location.'}
      />
    );
  }
  if (!position) {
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
  const isTracked = mission.status === 'in_transit' && tracks !== undefined;
  const progress = isTracked ? getTripProgress(mission, tracks) : null;
  const estimate = isTracked ? estimateArrival(mission, tracks, now) : null;
  const { label, timestamp, punctuality } = getTripHeadline(mission, estimate, now);

  return (
    <View className="gap-3">
      <View className="flex-row items-start gap-3">
        <View accessible className="flex-1">
          <Text variant="overline" color="textMuted">
            {label}
          </Text>
          <View className="flex-row flex-wrap items-baseline gap-x-2">
            <Text variant="display">{formatTime(timestamp)}</Text>
            {!dayjs(timestamp).isSame(now, 'day') && (
              <Text variant="labelStrong" color="textSecondary">
                {formatRelativeDay(timestamp)}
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
          {progress && <PositionAge recordedAt={progress.position.recordedAt} />}
        </View>
      </View>
      {progress && <TripProgressBar progress={progress} />}
      {isTracked && (
        <TrackingNotice
          trackingStatus={
            tracks.find(({ ownerId }) => ownerId === mission.driverId)?.trackingStatus
          }
          position={progress?.position}
          now={now}
        />
      )}
    </View>
  );
}
