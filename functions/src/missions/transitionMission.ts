import type { Transaction } from 'firebase-admin/firestore';
import {
  AppError,
  applyStatusChange,
  checkPreconditions,
  findTransition,
  getActionActors,
  getAssignmentRefusal,
  getStatusRefusal,
  type ErrorCode,
  type Mission,
  type MissionAction,
  type NewStatusChange,
  type ParsedCallableInput,
} from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection, requireDocument } from '../common/firestore';
import { createAssignment } from './createAssignment';
import { flagMission } from './missionFlags';
import { readMissionRecords } from './readMissionRecords';
import { requireMissionRole } from './requireMissionRole';
import { storeTransition } from './storeTransition';

type Command = ParsedCallableInput<'transitionMission'>;

/** These actions imply that the driver has the vehicle, so their refusal flags the mission. */
const CUSTODY_ACTIONS: readonly MissionAction[] = ['pick_up', 'start', 'deliver', 'complete'];

function isReplay(mission: Mission, command: Command, userId: string): boolean {
  return mission.statusHistory.some(
    (change) => change.commandId === command.commandId && change.actorId === userId,
  );
}

function storeDeclineReason(
  transaction: Transaction,
  { id: missionId, logisticsOrgId }: Mission,
  { commandId, reason }: { commandId: string; reason: string | null },
): void {
  if (!reason) return;
  const reference = getCollection('declineReasons').doc();
  transaction.create(reference, {
    id: reference.id,
    logisticsOrgId,
    missionId,
    commandId,
    text: reason,
  });
}

/** Resolves to the refusal, or `null`. Throwing it would roll back the `transition_refused` flag. */
async function runCommand(
  transaction: Transaction,
  command: Command,
  userId: string,
): Promise<ErrorCode | null> {
  const { missionId, action } = command;
  const mission = await requireDocument('missions', missionId, transaction);
  // This precedes authorization, because a driver who declined no longer has a role.
  if (isReplay(mission, command, userId)) return null;
  const actor = await requireMissionRole(mission, userId, getActionActors(action), transaction);

  const assignmentRefusal = getAssignmentRefusal(mission, command, userId);
  if (assignmentRefusal) {
    if (CUSTODY_ACTIONS.includes(action)) flagMission(transaction, missionId, 'transition_refused');
    return assignmentRefusal;
  }

  const transition = findTransition(mission, action);
  if (!transition) return getStatusRefusal(mission);
  if (transition.preconditions) {
    const records = await readMissionRecords(missionId, transaction);
    const preconditionRefusal = checkPreconditions(transition, mission, records);
    if (preconditionRefusal) return preconditionRefusal;
  }

  const change: NewStatusChange = {
    commandId: command.commandId,
    action,
    status: transition.to ?? mission.status,
    actorId: userId,
    actorName: actor.fullName,
    // Clients read `statusHistory`, so a decline's reason goes to `declineReasons`.
    reason: action === 'decline' ? null : command.reason,
    occurredAt: command.occurredAt,
    recordedAt: Date.now(),
  };
  const assignment =
    'driverId' in command
      ? await createAssignment(transaction, mission, change, command)
      : undefined;
  if (action === 'decline') storeDeclineReason(transaction, mission, command);
  await storeTransition(transaction, mission, applyStatusChange(mission, change, assignment));
  return null;
}

export const transitionMission = defineCallable('transitionMission', async (command, caller) => {
  const refusal = await firestore.runTransaction((transaction) =>
    runCommand(transaction, command, caller.userId),
  );
  if (refusal) {
    throw new AppError(refusal, `Mission ${command.missionId} refused "${command.action}".`);
  }
});
