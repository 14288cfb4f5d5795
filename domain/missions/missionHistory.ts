import { formatCount } from '../common';
import { formatDistance, fromKm } from '../inspections/distance';
import { INSPECTION_KIND_LABELS } from '../inspections/inspection';
import { STOP_KIND_LABELS } from '../places/place';
import { CLOSURE_OUTCOME_LABELS } from './closure';
import { CUSTODY_ACTION_LABELS } from './custody';
import type { Mission, StatusChange } from './mission';
import type { MissionEvent } from './missionEvent';
import { MISSION_STATUS_LABELS } from './missionStatus';
import { PROBLEM_TYPE_LABELS, type ProblemType } from './problem';

export interface MissionHistoryEntry {
  id: string;
  kind: StatusChange['action'] | MissionEvent['type'];
  title: string;
  actorName: string;
  reason: string | null;
  occurredAt: number;
  recordedAt: number;
}

function getChangeTitle(
  { action, status, driverName }: StatusChange,
  { closure }: Mission,
): string {
  if (action === 'assign' || action === 'reassign') return `Assigned to ${driverName}`;
  if (action === 'decline') return 'Declined';
  if (action === 'close' && closure) {
    return `Closed: ${CLOSURE_OUTCOME_LABELS[closure.outcome].toLowerCase()}`;
  }
  return action === 'unassign' ? 'Driver removed' : MISSION_STATUS_LABELS[status];
}

function getProblemTitle(problemType: ProblemType): string {
  return `Problem reported: ${PROBLEM_TYPE_LABELS[problemType].toLowerCase()}`;
}

function getEventTitle(event: MissionEvent): string {
  switch (event.type) {
    case 'problem_reported':
      return getProblemTitle(event.problemType);
    case 'problem_replied':
      return 'Dispatch replied';
    case 'arrived':
      return `Arrived at the ${STOP_KIND_LABELS[event.stopKind].toLowerCase()}`;
    case 'custody_reported':
      return `${event.actorName} ${CUSTODY_ACTION_LABELS[event.action]} before hearing of a change`;
    case 'custody_settled':
      return event.state === 'accepted'
        ? `${event.driverName}’s work accepted`
        : `${event.driverName}’s part ended`;
    case 'reassigned':
      return `Reassigned from ${event.previousDriverName} to ${event.driverName}`;
    case 'odometer_corrected': {
      const { previousOdometerKm, odometerKm, odometerUnit = 'km' } = event;
      const readings = `${fromKm(previousOdometerKm, odometerUnit).toLocaleString()} to ${formatDistance(odometerKm, odometerUnit)}`;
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

/** A restoration, and the replacement of one driver by another, also have an event that says more. */
function isDescribedByEvent({ action }: StatusChange, previous: StatusChange | undefined): boolean {
  return action === 'restore' || (action === 'reassign' && previous?.driverName !== null);
}

/** Returns status changes and events in the order in which the server recorded them. */
export function getMissionHistory(
  mission: Mission,
  events: readonly MissionEvent[],
): MissionHistoryEntry[] {
  const changeEntries = mission.statusHistory
    .filter((change, index, history) => !isDescribedByEvent(change, history[index - 1]))
    .map((change) => ({
      ...change,
      id: change.commandId,
      kind: change.action,
      title: getChangeTitle(change, mission),
    }));
  // A client cannot read a problem's event, so its summary takes the event's position.
  const problemEntries = mission.problems
    .filter((problem) => !events.some((event) => event.id === problem.id))
    .map((problem) => ({
      ...problem,
      kind: 'problem_reported' as const,
      title: getProblemTitle(problem.problemType),
      actorName: problem.driverName,
      reason: null,
    }));
  const eventEntries = events.map((event) => ({
    ...event,
    kind: event.type,
    title: getEventTitle(event),
    reason: event.reason || null,
  }));
  return [...changeEntries, ...problemEntries, ...eventEntries].sort(
    (first, second) => first.recordedAt - second.recordedAt,
  );
}
