import { formatCount } from '../common';
import { INSPECTION_KIND_LABELS } from '../inspections/inspection';
import type { Mission, StatusChange } from './mission';
import { PROBLEM_TYPE_LABELS, type MissionEvent } from './missionEvent';
import { MISSION_STATUS_LABELS } from './missionStatus';

export interface MissionHistoryEntry {
  id: string;
  kind: StatusChange['action'] | MissionEvent['type'];
  title: string;
  actorName: string;
  reason: string | null;
  occurredAt: number;
  recordedAt: number;
}

function getChangeTitle({ action, status, driverName }: StatusChange): string {
  if (action === 'assign') return `Assigned to ${driverName}`;
  if (action === 'decline') return 'Declined';
  return action === 'unassign' ? 'Driver removed' : MISSION_STATUS_LABELS[status];
}

function getEventTitle(event: MissionEvent): string {
  switch (event.type) {
    case 'problem_reported':
      return `Problem reported: ${PROBLEM_TYPE_LABELS[event.problemType].toLowerCase()}`;
    case 'reassigned':
      return `Reassigned from ${event.previousDriverName} to ${event.driverName}`;
    case 'odometer_corrected': {
      const readings = `${event.previousOdometerKm.toLocaleString()} to ${event.odometerKm.toLocaleString()} km`;
      return `${INSPECTION_KIND_LABELS[event.inspectionKind]} odometer corrected from ${readings}`;
    }
    case 'photos_marked_failed':
      return `${formatCount(event.photoIds.length, 'photo')} marked as failed`;
    case 'request_edited':
      return 'Request edited';
    case 'signed_remotely':
      return 'Delivery signed remotely';
  }
}

/** Returns status changes and events in the order in which the server recorded them. */
export function getMissionHistory(
  mission: Pick<Mission, 'statusHistory'>,
  events: readonly MissionEvent[],
): MissionHistoryEntry[] {
  const changeEntries = mission.statusHistory
    // A reassignment also has an event, which names both drivers.
    .filter((change) => change.action !== 'reassign')
    .map((change) => ({
      ...change,
      id: change.commandId,
      kind: change.action,
      title: getChangeTitle(change),
    }));
  const eventEntries = events.map((event) => ({
    ...event,
    kind: event.type,
    title: getEventTitle(event),
    reason: event.reason || null,
  }));
  return [...changeEntries, ...eventEntries].sort(
    (first, second) => first.recordedAt - second.recordedAt,
  );
}
