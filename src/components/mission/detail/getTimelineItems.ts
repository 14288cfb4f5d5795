import {
  formatCoordinates,
  getDistanceMeters,
  getEventPhotos,
  getMissionHistory,
  hasStatus,
  MISSION_STATUS_LABELS,
  OPEN_STATUSES,
  type ChangeDescription,
  type Mission,
  type MissionEvent,
  type MissionEventOf,
  type MissionHistoryEntry,
  type MissionRecords,
  type MissionStatus,
  type Photo,
} from '@/domain';
import type { IconName } from '@/src/components/ui';
import { formatShortDateTime } from '@/src/formatting/dates';
import { describeChanges } from '@/src/formatting/requestChanges';
import type { ColorName } from '@/src/theme/colors';

interface ItemStyle {
  icon: IconName;
  iconColor: ColorName;
  titleColor?: ColorName;
}

export interface TimelineItem extends ItemStyle {
  id: string;
  title: string;
  timeText?: string;
  actorName?: string;
  reason?: string | null;
  changes?: ChangeDescription[];
  photos?: Photo[];
}

const PAST_STYLE: ItemStyle = { icon: 'checkmark-circle', iconColor: 'success' };
const CURRENT_STYLE: ItemStyle = {
  icon: 'radio-button-on',
  iconColor: 'accent',
  titleColor: 'accent',
};
const UPCOMING_STYLE: ItemStyle = {
  icon: 'ellipse-outline',
  iconColor: 'outline',
  titleColor: 'textMuted',
};

/** Entries outside the normal sequence of statuses. Each shows its actor. */
const EXCEPTION_STYLES: Partial<Record<MissionHistoryEntry['kind'], ItemStyle>> = {
  cancel: { icon: 'close-circle', iconColor: 'danger', titleColor: 'danger' },
  close: { icon: 'stop-circle', iconColor: 'warning', titleColor: 'warning' },
  decline: { icon: 'arrow-undo-circle', iconColor: 'warning' },
  unassign: { icon: 'remove-circle', iconColor: 'warning' },
  problem_reported: { icon: 'alert-circle', iconColor: 'warning', titleColor: 'warning' },
  problem_replied: { icon: 'chatbubble-ellipses', iconColor: 'periwinkle' },
  custody_reported: { icon: 'key', iconColor: 'warning', titleColor: 'warning' },
  custody_settled: { icon: 'person-circle', iconColor: 'violet' },
  arrived: { icon: 'location', iconColor: 'success' },
  photos_marked_failed: { icon: 'alert-circle', iconColor: 'warning' },
  reassigned: { icon: 'person-circle', iconColor: 'violet' },
  odometer_corrected: { icon: 'information-circle', iconColor: 'periwinkle' },
  request_edited: { icon: 'information-circle', iconColor: 'periwinkle' },
  signed_remotely: PAST_STYLE,
};

/** By the stop's `precision`: a town's coordinates can be far from an address in that town. */
const MAX_ARRIVAL_DISTANCE_METERS = { exact: 1000, locality: 15_000 };

const STATUS_SEQUENCE: readonly MissionStatus[] = [...OPEN_STATUSES, 'completed'];

/** The stop may have changed since, so a position at any of its earlier places also counts. */
function describeArrival(
  mission: Mission,
  { stopKind, position }: MissionEventOf<'arrived'>,
  events: readonly MissionEvent[],
): string {
  if (!position) return 'The phone had no position.';
  const earlierStops = events
    .flatMap((event) => (event.type === 'request_edited' ? event.changes : []))
    .flatMap((change) => (change.field === stopKind ? [change.previousValue] : []));
  const isAtStop = [mission[stopKind], ...earlierStops].some(
    (stop) => getDistanceMeters(position, stop) < MAX_ARRIVAL_DISTANCE_METERS[stop.precision],
  );
  const coordinates = formatCoordinates(position);
  return isAtStop ? `At ${coordinates}` : `At ${coordinates}, away from the stop’s pin`;
}

function getEventDetails(
  mission: Mission,
  event: MissionEvent,
  { events, photos }: MissionRecords,
): Partial<TimelineItem> {
  if (event.type === 'request_edited') return { changes: describeChanges(mission, event.changes) };
  if (event.type === 'arrived') return { reason: describeArrival(mission, event, events) };
  return { photos: getEventPhotos(event, photos) };
}

/** Every change to `assigned` counts, because the title of an earlier one names a replaced driver. */
function findCurrentChange(mission: Mission) {
  if (!hasStatus(mission, OPEN_STATUSES)) return undefined;
  return mission.statusHistory.findLast(
    ({ status }, index, history) => status === 'assigned' || status !== history[index - 1]?.status,
  );
}

function getRecordedItems(mission: Mission, records: MissionRecords): TimelineItem[] {
  const { events } = records;
  const currentChange = findCurrentChange(mission);

  return getMissionHistory(mission, events).map(
    ({ id, kind, title, actorName, reason, occurredAt }) => {
      const item = { id, title, reason, timeText: formatShortDateTime(occurredAt) };
      const exceptionStyle = EXCEPTION_STYLES[kind];
      if (exceptionStyle) {
        const event = events.find((candidate) => candidate.id === id);
        return {
          ...item,
          ...exceptionStyle,
          actorName,
          ...(event && getEventDetails(mission, event, records)),
        };
      }
      return id === currentChange?.commandId
        ? { ...item, ...CURRENT_STYLE, timeText: `Since ${item.timeText}` }
        : { ...item, ...PAST_STYLE };
    },
  );
}

function getUpcomingItems(mission: Mission): TimelineItem[] {
  if (!hasStatus(mission, OPEN_STATUSES)) return [];
  const timeTexts: Partial<Record<MissionStatus, string>> = {
    picked_up: `From ${formatShortDateTime(mission.earliestPickup, Date.now(), mission.pickup)}`,
    delivered: `Due by ${formatShortDateTime(mission.deadline, Date.now(), mission.drop)}`,
  };
  return STATUS_SEQUENCE.slice(STATUS_SEQUENCE.indexOf(mission.status) + 1).map((status) => ({
    ...UPCOMING_STYLE,
    id: status,
    title: MISSION_STATUS_LABELS[status],
    timeText: timeTexts[status],
  }));
}

/** Returns what has happened, then the statuses that are still to come. */
export function getTimelineItems(mission: Mission, records: MissionRecords): TimelineItem[] {
  return [...getRecordedItems(mission, records), ...getUpcomingItems(mission)];
}
