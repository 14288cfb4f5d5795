import { isPositionStale, type Position, type TrackingStatus } from '../../../domain';
import { formatShortDateTime } from '../../formatting/dates';
import { useIsOffline } from '../../hooks/useIsOffline';
import { Notice } from '../ui';

interface TrackingNoticeProps {
  /** The current driver's. */
  trackingStatus: TrackingStatus | undefined;
  position: Position | undefined;
  now: number;
}

/** Says why the map of a mission in transit is not live. Renders nothing while it is. */
export function TrackingNotice({ trackingStatus, position, now }: TrackingNoticeProps) {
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
