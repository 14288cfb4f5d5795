import type { Transaction } from 'firebase-admin/firestore';
import {
  AppError,
  applyStatusChange,
  assertRevision,
  checkPreconditions,
  findTransition,
  getActionActors,
  getAssignmentRefusal,
  getStatusRefusal,
  type Editor,
  type ErrorCode,
  type Mission,
  type NewStatusChange,
  type ParsedCallableInput,
} from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { firestore, requireDocument } from '../common/firestore';
import { assignDriver, correctAssignment } from './assignDriver';
import { closeMission } from './closeMission';
import { findCorrectedReceipt, storeReceipt } from './commandReceipts';
import { assertNoConflictingEdit, storeDriverTransition } from './driverTransitions';
import { readMissionRecords } from './readMissionRecords';
import { requireMissionRole } from './requireMissionRole';
import { storeTransition } from './storeMission';

type Command = ParsedCallableInput<'transitionMission'>;

function createRefusal(code: ErrorCode, { missionId, action }: Command): AppError {
  return new AppError(code, `Mission ${missionId} refused "${action}".`);
}

function createStatusChange(mission: Mission, command: Command, actor: Editor): NewStatusChange {
  const { commandId, action, reason, occurredAt } = command;
  const transition = findTransition(mission, action);
  if (!transition) throw createRefusal(getStatusRefusal(mission), command);
  return {
    commandId,
    action,
    status: transition.to ?? mission.status,
    actorId: actor.userId,
    actorName: actor.fullName,
    reason,
    occurredAt,
    recordedAt: Date.now(),
  };
}

async function runDriverCommand(
  transaction: Transaction,
  mission: Mission,
  command: Command,
  actor: Editor,
) {
  const change = createStatusChange(mission, command, actor);
  await assertNoConflictingEdit(transaction, mission, command);
  const transition = findTransition(mission, command.action);
  if (transition?.preconditions) {
    const records = await readMissionRecords(mission.id, transaction);
    const refusal = checkPreconditions(transition, mission, records);
    if (refusal) throw createRefusal(refusal, command);
  }
  await storeDriverTransition(transaction, mission, change, command);
}

/** Runs a client's or a dispatcher's command, and resolves to the mission after it. */
async function runFormCommand(
  transaction: Transaction,
  mission: Mission,
  command: Command,
  actor: Editor,
): Promise<Mission> {
  const change = createStatusChange(mission, command, actor);
  if (command.action !== 'cancel') assertRevision(mission, command);
  if ('driverId' in command) return assignDriver(transaction, mission, change, command);
  if (command.action === 'close') return closeMission(transaction, mission, change, command);

  const cancelledMission = applyStatusChange(mission, change);
  await storeTransition(transaction, mission, cancelledMission);
  return cancelledMission;
}

/** A corrected cancellation or closure replaces the status change of its earlier attempt. */
function correctFormCommand(
  transaction: Transaction,
  mission: Mission,
  command: Command,
  actor: Editor,
): Promise<Mission> {
  if ('driverId' in command) return correctAssignment(transaction, mission, command, actor);
  const [previousChange, ownChange] = mission.statusHistory.slice(-2);
  if (!previousChange || ownChange?.commandId !== command.commandId) {
    throw createRefusal('status_changed', command);
  }
  const statusHistory = mission.statusHistory.slice(0, -1);
  const openMission = { ...mission, status: previousChange.status, statusHistory };
  return runFormCommand(transaction, openMission, command, actor);
}

/** Applies `command` of `userId` in a transaction of its own. */
export function runTransition(command: Command, userId: string): Promise<void> {
  const { missionId, commandId, action } = command;
  const submission = { commandId, userId, input: command };

  return firestore.runTransaction(async (transaction) => {
    const mission = await requireDocument('missions', missionId, transaction);
    // This precedes authorization, because a driver who declined no longer has a role.
    const isRepeated = mission.statusHistory.some(
      (change) => change.commandId === commandId && change.actorId === userId,
    );
    const receipt = isRepeated ? await findCorrectedReceipt(transaction, submission) : null;
    if (isRepeated && !receipt) return;

    const roles = getActionActors(action);
    const actor = await requireMissionRole(mission, userId, roles, transaction);
    if (actor.isRemovedDriver) throw createRefusal('driver_removed', command);

    if (receipt && receipt.assignmentId !== mission.assignmentId) {
      throw createRefusal('assignment_changed', command);
    }
    const refusal = receipt ? null : getAssignmentRefusal(mission, command, userId);
    if (refusal) throw createRefusal(refusal, command);

    if (roles.includes('driver')) return runDriverCommand(transaction, mission, command, actor);
    const runCommand = receipt ? correctFormCommand : runFormCommand;
    const { assignmentId } = await runCommand(transaction, mission, command, actor);
    storeReceipt(transaction, submission, assignmentId);
  });
}

export const transitionMission = defineCallable('transitionMission', (command, { userId }) =>
  runTransition(command, userId),
);
