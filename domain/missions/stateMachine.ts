import type { ErrorCode } from '../errors';
import type { InspectionKind } from '../inspections/inspection';
import { checkArrivalOdometer, getMissingItems } from '../inspections/inspectionRules';
import type { AppRole } from '../organizations/membership';
import type { Mission, MissionAction } from './mission';
import {
  findInspection,
  findSignature,
  getBlockingPhotos,
  getOdometerKm,
  type MissionRecords,
} from './missionRecords';
import {
  hasStatus,
  STARTED_STATUSES,
  UNSTARTED_STATUSES,
  type MissionStatus,
} from './missionStatus';

/** Returns the reason for refusing a transition, or `null` if the precondition holds. */
type Precondition = (mission: Mission, records: MissionRecords) => ErrorCode | null;

/** `system` is the server, acting on a driver's removal or on the settlement of a custody report. */
export type MissionActor = AppRole | 'system';

interface Transition {
  action: MissionAction;
  from: readonly MissionStatus[];
  /** `null` keeps the status. */
  to: MissionStatus | null;
  actors: readonly MissionActor[];
  preconditions?: readonly Precondition[];
}

function requireInspection(kind: InspectionKind): Precondition {
  return (mission, { inspections, photos }) => {
    const inspection = findInspection(mission, inspections, kind);
    const isComplete = inspection && getMissingItems(inspection, photos).length === 0;
    return isComplete ? null : 'inspection_incomplete';
  };
}

const requireOdometerOrder: Precondition = (mission, records) => {
  const departureKm = getOdometerKm(mission, records, 'departure') ?? 0;
  const arrivalKm = getOdometerKm(mission, records, 'arrival') ?? 0;
  const isBelowDeparture = checkArrivalOdometer(departureKm, arrivalKm) === 'below_departure';
  return isBelowDeparture ? 'odometer_below_departure' : null;
};

const requireSignatures: Precondition = (mission, { signatures }) => {
  const hasBothSignatures =
    findSignature(mission, signatures, 'driver') && findSignature(mission, signatures, 'recipient');
  return hasBothSignatures ? null : 'signatures_missing';
};

const requireUploads: Precondition = (mission, { photos }) =>
  getBlockingPhotos(mission, photos).length === 0 ? null : 'uploads_pending';

const TRANSITIONS: readonly Transition[] = [
  { action: 'assign', from: ['requested'], to: 'assigned', actors: ['dispatcher'] },
  { action: 'accept', from: ['assigned'], to: 'accepted', actors: ['driver'] },
  { action: 'decline', from: ['assigned'], to: 'requested', actors: ['driver'] },
  {
    action: 'pick_up',
    from: ['accepted'],
    to: 'picked_up',
    actors: ['driver'],
    preconditions: [requireInspection('departure')],
  },
  { action: 'start', from: ['picked_up'], to: 'in_transit', actors: ['driver'] },
  {
    action: 'deliver',
    from: ['in_transit'],
    to: 'delivered',
    actors: ['driver'],
    preconditions: [requireInspection('arrival'), requireOdometerOrder],
  },
  {
    action: 'complete',
    from: ['delivered'],
    to: 'completed',
    actors: ['driver'],
    preconditions: [requireSignatures, requireUploads],
  },
  { action: 'cancel', from: UNSTARTED_STATUSES, to: 'cancelled', actors: ['client', 'dispatcher'] },
  { action: 'reassign', from: ['assigned', 'accepted'], to: 'assigned', actors: ['dispatcher'] },
  { action: 'reassign', from: STARTED_STATUSES, to: null, actors: ['dispatcher'] },
  { action: 'unassign', from: ['assigned', 'accepted'], to: 'requested', actors: ['system'] },
  { action: 'unassign', from: STARTED_STATUSES, to: null, actors: ['system'] },
  {
    action: 'close',
    from: ['accepted', ...STARTED_STATUSES],
    to: 'closed',
    actors: ['dispatcher'],
  },
];

export function findTransition(mission: Pick<Mission, 'status'>, action: MissionAction) {
  return TRANSITIONS.find(
    (transition) => transition.action === action && hasStatus(mission, transition.from),
  );
}

/** Returns who may perform `action`, whatever the status. */
export function getActionActors(action: MissionAction): readonly MissionActor[] {
  return TRANSITIONS.find((transition) => transition.action === action)?.actors ?? [];
}

/** Checks status and actor only, which decides whether a screen offers the action. */
export function canPerformAction(
  mission: Pick<Mission, 'status'>,
  action: MissionAction,
  actor: MissionActor,
): boolean {
  return findTransition(mission, action)?.actors.includes(actor) ?? false;
}

/** Returns the error code of the first precondition that fails, or `null` if all hold. */
export function checkPreconditions(
  transition: Transition,
  mission: Mission,
  records: MissionRecords,
): ErrorCode | null {
  for (const precondition of transition.preconditions ?? []) {
    const errorCode = precondition(mission, records);
    if (errorCode) return errorCode;
  }
  return null;
}

/** A client edits until the driver accepts, and a dispatcher until delivery. */
export function canEditRequest(mission: Pick<Mission, 'status'>, role: AppRole): boolean {
  if (role === 'client') return hasStatus(mission, ['requested', 'assigned']);
  return (
    role === 'dispatcher' && hasStatus(mission, [...UNSTARTED_STATUSES, 'picked_up', 'in_transit'])
  );
}

/** Whether the vehicle and the pickup's address can still change. */
export function canEditPickup(mission: Pick<Mission, 'status'>): boolean {
  return hasStatus(mission, UNSTARTED_STATUSES);
}
