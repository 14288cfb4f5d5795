import dayjs from 'dayjs';
import { View } from 'react-native';
import {
  estimateArrival,
  getTripProgress,
  SECOND_MS,
  type Mission,
  type MissionProgress,
} from '../../../domain';
import { formatDuration, formatRelativeDay, formatTime } from '../../formatting/dates';
import { useNow } from '../../hooks/useNow';
import { StatusChip } from '../mission/StatusChip';
import { Text } from '../ui';
import { getTripHeadline } from './getTripHeadline';
import { TrackingNotice } from './TrackingNotice';
import { TripProgressBar } from './TripProgressBar';

function PositionAge({ recordedAt }: { recordedAt: number }) {
  const now = useNow(SECOND_MS);
  return (
    <Text variant="caption" color="textMuted">
      Updated {formatDuration(now - recordedAt)} ago
    </Text>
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
