import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import {
  acknowledgeRevision,
  AppError,
  canEditPickup,
  canEditRequest,
  getConflictingFields,
  getStatusRefusal,
  isDispatcher,
  listRequestChanges,
  mergePendingChanges,
  reviseDocument,
  UNSTARTED_STATUSES,
  type EditCommand,
  type Editor,
  type Mission,
  type MissionRequest,
  type RequestChange,
  type Vehicle,
  type RequestField,
} from '@/domain';
import { findActiveMembership, requireMissionParticipant } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection, listDocuments, requireDocument } from '../common/firestore';
import type { Audience } from '../email/notification';
import { requestVehicleRefresh } from '../vehicles/requestVehicleRefresh';
import { getClientAudience } from './emails/queueMissionEmails';
import { notifyRequestChanged } from './missionNotifications';
import { getCommonEventFields, storeEvent } from './recordMissionEvent';
import { assertVehicleActive, getVehicleFields } from './requestFields';
import { requireMissionRole } from './requireMissionRole';
import { storeMission } from './storeMission';

/** Stores the event from which `getRequestAtRevision` rebuilds `before`, and returns its changes. */
export function storeEditEvent(
  transaction: Transaction,
  before: Mission,
  after: Mission,
  editor: Editor,
): RequestChange[] {
  const changes = listRequestChanges(before, after);
  const commonFields = getCommonEventFields(randomUUID(), after.id, editor);
  storeEvent(transaction, { ...commonFields, type: 'request_edited', reason: '', changes });
  return changes;
}

/** A change of any of these outdates `plannedPickupAt`. */
const PLANNED_FIELDS: readonly RequestField[] = ['pickup', 'drop', 'earliestPickup', 'deadline'];

/** `audience` is who is emailed besides the driver. */
function storeEdit(
  transaction: Transaction,
  before: Mission,
  after: Mission,
  editor: Editor,
  audience: Audience | null,
): void {
  const changes = storeEditEvent(transaction, before, after, editor);
  const pendingChanges = after.driverId ? mergePendingChanges(before.pendingChanges, changes) : [];
  const hasNewTrip = changes.some(({ field }) => PLANNED_FIELDS.includes(field));
  const plannedPickupAt = hasNewTrip ? null : after.plannedPickupAt;
  storeMission(transaction, { ...after, pendingChanges, plannedPickupAt });
  if (before.vehicleId !== after.vehicleId) requestVehicleRefresh(transaction, before.vehicleId);
  notifyRequestChanged(transaction, after, changes, editor, audience);
}

/** A mission keeps its copy of the vehicle unless the request names another one. */
async function readVehicleFields(transaction: Transaction, mission: Mission, vehicleId: string) {
  if (vehicleId === mission.vehicleId) return {};
  const vehicle = await requireDocument('vehicles', vehicleId, transaction);
  if (vehicle.organizationId !== mission.clientOrgId) {
    const message = `Vehicle ${vehicle.id} is not in organization ${mission.clientOrgId}.`;
    throw new AppError('permission_denied', message, { field: 'request.vehicleId' });
  }
  assertVehicleActive(vehicle);
  return getVehicleFields(vehicle);
}

/** Authorizes `userId`, and stores `request` as the mission's next revision if it differs. */
export async function editRequest(
  transaction: Transaction,
  mission: Mission,
  { request, ...command }: EditCommand & { request: MissionRequest },
  userId: string,
): Promise<void> {
  const editor = await requireMissionParticipant(mission, userId, transaction);
  if (editor.roles.every((role) => role === 'driver')) {
    throw new AppError('permission_denied', `Driver ${userId} cannot edit mission ${mission.id}.`);
  }
  const vehicleFields = await readVehicleFields(transaction, mission, request.vehicleId);
  const editedMission = reviseDocument(mission, { ...request, ...vehicleFields }, command, editor);
  if (!editedMission) return;

  const message = `Mission ${mission.id} refused the edit in status "${mission.status}".`;
  if (!editor.roles.some((role) => canEditRequest(mission, role))) {
    throw new AppError(getStatusRefusal(mission), message);
  }
  const hasNewPickup = getConflictingFields('pick_up', mission, editedMission).length > 0;
  if (hasNewPickup && !canEditPickup(mission)) throw new AppError('pickup_locked', message);
  const otherParty: Audience = editor.roles.includes('dispatcher')
    ? getClientAudience(mission)
    : { type: 'dispatchers' };
  storeEdit(transaction, mission, editedMission, editor, otherParty);
}

export const updateMissionRequest = defineCallable(
  'updateMissionRequest',
  ({ missionId, ...edit }, { userId }) =>
    firestore.runTransaction(async (transaction) => {
      const mission = await requireDocument('missions', missionId, transaction);
      await editRequest(transaction, mission, edit, userId);
    }),
);

/**
 * Copies `vehicle` into its unstarted missions as an edit, since a corrected plate must reach the
 * driver who has yet to find the car. It reads and then writes.
 */
export async function updateVehicleMissions(
  transaction: Transaction,
  vehicle: Vehicle,
  editor: Editor,
): Promise<void> {
  const missions = await listDocuments(
    getCollection('missions')
      .where('vehicleId', '==', vehicle.id)
      .where('status', 'in', UNSTARTED_STATUSES),
    transaction,
  );
  const { fleetId, ...changes } = getVehicleFields(vehicle);
  for (const mission of missions) {
    const command = { commandId: null, attemptNumber: 0, expectedRevision: mission.revision };
    const editedMission = reviseDocument(mission, changes, command, editor);
    if (editedMission) {
      const audience = mission.status === 'accepted' ? getClientAudience(mission) : null;
      storeEdit(transaction, mission, { ...editedMission, fleetId }, editor, audience);
    } else if (fleetId !== mission.fleetId) {
      storeMission(transaction, { ...mission, fleetId });
    }
  }
}

/** A dispatcher may acknowledge for a driver whom they have told by phone. */
export const acknowledgeChanges = defineCallable(
  'acknowledgeChanges',
  ({ missionId, assignmentId, revision }, { userId }) =>
    firestore.runTransaction(async (transaction) => {
      const mission = await requireDocument('missions', missionId, transaction);
      const membership = await findActiveMembership(mission.logisticsOrgId, userId, transaction);
      const isByDispatcher = membership !== undefined && isDispatcher(membership);
      if (!isByDispatcher) {
        await requireMissionRole(mission, userId, ['driver', 'removed_driver'], transaction);
      }

      // A queued acknowledgement can outlive its assignment, and must then not block the queue.
      const isReplacedDriver = !isByDispatcher && userId !== mission.driverId;
      if (isReplacedDriver || assignmentId !== mission.assignmentId) return;
      storeMission(transaction, { ...mission, ...acknowledgeRevision(mission, revision) });
    }),
);
