import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import {
  getEndedAssignmentId,
  getMissionSearchKeys,
  type Editor,
  type Mission,
  type NewStatusChange,
} from '@/domain';
import { findDocument, getCollection } from '../common/firestore';
import { requestVehicleRefresh } from '../vehicles/requestVehicleRefresh';
import { queueTransitionEmails } from './emails/queueMissionEmails';

export function storeMission(transaction: Transaction, mission: Mission): void {
  requestVehicleRefresh(transaction, mission.vehicleId);
  transaction.set(getCollection('missions').doc(mission.id), {
    ...mission,
    searchKeys: getMissionSearchKeys(mission),
    updatedAt: Date.now(),
  });
}

/** Builds a status change that no command states, such as the result of a driver's removal. */
export function createServerChange(
  actor: Editor,
  fields: Pick<NewStatusChange, 'action' | 'status' | 'reason'>,
): NewStatusChange {
  const now = Date.now();
  return {
    ...fields,
    commandId: randomUUID(),
    actorId: actor.userId,
    actorName: actor.fullName,
    occurredAt: now,
    recordedAt: now,
  };
}

/** A cancelled mission still names its last assignment, which has ended. */
function getActiveAssignmentId(mission: Mission): string | null {
  return mission.status === 'cancelled' ? null : mission.assignmentId;
}

async function storeEndedAssignment(
  transaction: Transaction,
  mission: Mission,
  assignmentId: string,
) {
  // Every change of the fee also writes the mission, which `transaction` has locked.
  const fee = await findDocument('missionPrices', mission.id);
  if (!fee) return;
  const id = getEndedAssignmentId(mission.id, assignmentId);
  transaction.set(getCollection('endedAssignments').doc(id), {
    id,
    missionId: mission.id,
    logisticsOrgId: mission.logisticsOrgId,
    status: mission.status,
    fee,
    endedAt: Date.now(),
  });
}

/** Writes the mission as it is `after` a transition, any assignment that it ends, and its emails. */
export async function storeTransition(
  transaction: Transaction,
  before: Mission,
  after: Mission,
): Promise<void> {
  const previousAssignmentId = getActiveAssignmentId(before);
  const assignmentId = getActiveAssignmentId(after);
  if (previousAssignmentId !== null && previousAssignmentId !== assignmentId) {
    await storeEndedAssignment(transaction, before, previousAssignmentId);
    if (assignmentId === null) transaction.delete(getCollection('missionPrices').doc(after.id));
  }
  storeMission(transaction, after);
  await queueTransitionEmails(transaction, before, after);
}
