import isDeepEqual from 'fast-deep-equal';
import type { Place } from '../places/place';
import type { Mission, MissionAction } from './mission';
import type { MissionEvent } from './missionEvent';
import {
  REQUEST_FIELD_LABELS,
  requestChangeSchema,
  type RequestChange,
  type RequestField,
} from './requestChange';

export type RequestValues = Pick<Mission, RequestField | 'vehicleId'>;

const REQUEST_FIELDS = Object.keys(REQUEST_FIELD_LABELS) as RequestField[];

export function listRequestChanges(previous: RequestValues, next: Mission): RequestChange[] {
  const changedFields = REQUEST_FIELDS.filter(
    (field) => !isDeepEqual(previous[field], next[field]),
  );
  return changedFields.map((field) =>
    requestChangeSchema.parse({
      field,
      previousValue: previous[field],
      newValue: next[field],
      revision: next.revision,
      previousVehicleId: previous.vehicleId,
    }),
  );
}

/** Keeps one change for each field, from the value that the driver last acknowledged. */
export function mergePendingChanges(
  pendingChanges: readonly RequestChange[],
  newChanges: readonly RequestChange[],
): RequestChange[] {
  const changesByField = new Map(pendingChanges.map((change) => [change.field, change]));
  for (const change of newChanges) {
    const { previousValue } = changesByField.get(change.field) ?? change;
    // The driver may have read the intermediate value, so a reverted edit is still a change.
    const isReverted = isDeepEqual(change.newValue, previousValue);
    const mergedChange = isReverted ? change : { ...change, previousValue };
    changesByField.set(change.field, requestChangeSchema.parse(mergedChange));
  }
  return [...changesByField.values()];
}

/** Returns the mission fields after its driver has seen everything up to `revision`. */
export function acknowledgeRevision(mission: Mission, revision: number) {
  const acknowledgedRevision = Math.max(
    mission.acknowledgedRevision,
    Math.min(revision, mission.revision),
  );
  return {
    acknowledgedRevision,
    pendingChanges: mission.pendingChanges.filter(
      (change) => change.revision > acknowledgedRevision,
    ),
  };
}

/** Includes a change of the fee, which raises `revision` but is absent from `pendingChanges`. */
export function hasUnacknowledgedChanges(mission: Mission): boolean {
  const hasActiveDriver = mission.driverId !== null && mission.endedAt === null;
  return hasActiveDriver && mission.acknowledgedRevision < mission.revision;
}

/** Returns the request as it was at `revision`, by undoing the later edits in `events`. */
export function getRequestAtRevision(
  mission: Mission,
  events: readonly MissionEvent[],
  revision: number,
): RequestValues {
  const laterChanges = events
    .flatMap((event) => (event.type === 'request_edited' ? event.changes : []))
    .filter((change) => change.revision > revision)
    .sort((first, second) => second.revision - first.revision);

  let request: RequestValues = mission;
  for (const change of laterChanges) {
    const vehicleId = change.field === 'vehicle' ? change.previousVehicleId : request.vehicleId;
    request = { ...request, vehicleId, [change.field]: change.previousValue };
  }
  return request;
}

const PLACE_KEYS = ['address', 'locality', 'lat', 'lng'] as const;
const VEHICLE_KEYS = ['plate', 'vin', 'make', 'model'] as const;

export function isSamePlace(first: Place, second: Place): boolean {
  return PLACE_KEYS.every((key) => first[key] === second[key]);
}

/** A colour or a contact can be corrected without sending the driver to another car or address. */
function isSameField(field: RequestField, first: RequestValues, second: RequestValues): boolean {
  if (field === 'pickup' || field === 'drop') return isSamePlace(first[field], second[field]);
  if (field !== 'vehicle') return first[field] === second[field];
  const hasSameDetails = VEHICLE_KEYS.every((key) => first.vehicle[key] === second.vehicle[key]);
  return hasSameDetails && first.vehicleId === second.vehicleId;
}

/** `pick_up` and `start` omit `drop`, because their driver can still drive to a new drop-off. */
const CONFIRMED_FIELDS: Partial<Record<MissionAction, readonly RequestField[]>> = {
  accept: ['vehicle', 'pickup', 'drop', 'earliestPickup', 'deadline'],
  pick_up: ['vehicle', 'pickup'],
  start: ['vehicle', 'pickup'],
  deliver: ['vehicle', 'pickup', 'drop'],
  complete: ['vehicle', 'pickup', 'drop'],
};

/** Returns the fields that `action` confirms and that differ between the two requests. */
export function getConflictingFields(
  action: MissionAction,
  seenRequest: RequestValues,
  currentRequest: RequestValues,
): RequestField[] {
  const fields = CONFIRMED_FIELDS[action] ?? [];
  return fields.filter((field) => !isSameField(field, seenRequest, currentRequest));
}
