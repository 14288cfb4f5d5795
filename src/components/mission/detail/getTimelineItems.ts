import {
  getEventPhotos,
  getMissionHistory,
  hasStatus,
  MISSION_STATUS_LABELS,
  OPEN_STATUSES,
  type Mission,
  type MissionHistoryEntry,
  type MissionRecords,
  type MissionStatus,
  type Photo,
} from '@/domain';
import type { IconName } from '@/src/components/ui';
import { formatShortDateTime } from '@/src/formatting/dates';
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
  decline: { icon: 'arrow-undo-circle', iconColor: 'warning' },
  unassign: { icon: 'remove-circle', iconColor: 'warning' },
  problem_reported: { icon: 'alert-circle', iconColor: 'warning', titleColor: 'warning' },
  photos_marked_failed: { icon: 'alert-circle', iconColor: 'warning' },
  reassigned: { icon: 'person-circle', iconColor: 'violet' },
  odometer_corrected: { icon: 'information-circle', iconColor: 'periwinkle' },
  request_edited: { icon: 'information-circle', iconColor: 'periwinkle' },
  signed_remotely: PAST_STYLE,
};

const STATUS_SEQUENCE: readonly MissionStatus[] = [...OPEN_STATUSES, 'completed'];

function getRecordedItems(mission: Mission, { events, photos }: MissionRecords): TimelineItem[] {
  const currentChange = hasStatus(mission, OPEN_STATUSES)
    ? mission.statusHistory.findLast(
        (change, index, history) => change.status !== history[index - 1]?.status,
      )
    : undefined;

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
          photos: event && getEventPhotos(event, photos),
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
    picked_up: `From ${formatShortDateTime(mission.earliestPickup)}`,
    delivered: `Due by ${formatShortDateTime(mission.deadline)}`,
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
