import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import {
  AppError,
  applyStatusChange,
  findTransition,
  getOpenCustodyReports,
  getStatusRefusal,
  putCustodyReport,
  type Editor,
  type Mission,
  type NewStatusChange,
  type ParsedCallableInput,
} from '@/domain';
import { findActiveMembership } from '../common/authorization';
import { findDocument } from '../common/firestore';
import { findDriverWaitingRate } from '../pricing/missionCharges';
import { buildMissionPrice, reviseFee, storeMissionPrice } from './missionFees';
import { notifyDriverAssigned } from './missionNotifications';
import { getCommonEventFields, storeEvent } from './recordMissionEvent';
import { createServerChange, storeMission, storeTransition } from './storeMission';

type AssignCommand = Extract<ParsedCallableInput<'transitionMission'>, { driverId: string }>;

async function requireNewDriver(transaction: Transaction, mission: Mission, driverId: string) {
  const driver = await findActiveMembership(mission.logisticsOrgId, driverId, transaction);
  if (!driver?.canDrive) {
    const message = `User ${driverId} is not an active driver of ${mission.logisticsOrgId}.`;
    throw new AppError('driver_unavailable', message, { field: 'driverId' });
  }
  if (driverId === mission.driverId) {
    const message = `User ${driverId} already drives mission ${mission.id}.`;
    throw new AppError('driver_already_assigned', message, { field: 'driverId' });
  }
  return driver;
}

/** A new assignment of a driver settles that driver's report about an earlier one. */
function settleOwnReports(mission: Mission): Mission {
  return getOpenCustodyReports(mission)
    .filter((report) => report.driverId === mission.driverId)
    .reduce((settled, report) => putCustodyReport(settled, { ...report, state: 'kept' }), mission);
}

/** Stores a new assignment with its fee, and resolves to the assigned mission. */
export async function assignDriver(
  transaction: Transaction,
  mission: Mission,
  change: NewStatusChange,
  { driverId, priceCents, plannedPickupAt }: AssignCommand,
): Promise<Mission> {
  const { fullName: driverName, phone } = await requireNewDriver(transaction, mission, driverId);
  const waitingRate = await findDriverWaitingRate(mission);
  const assignment = {
    assignmentId: randomUUID(),
    driverId,
    driverName,
    driverPhone: phone,
    plannedPickupAt,
  };
  const assignedMission = settleOwnReports(applyStatusChange(mission, change, assignment));
  const fee = buildMissionPrice(mission, { driverId, priceCents, waitingRate });

  await storeTransition(transaction, mission, assignedMission);
  storeMissionPrice(transaction, fee);
  notifyDriverAssigned(transaction, assignedMission, fee);
  if (mission.driverName !== null) {
    const actor = { userId: change.actorId, fullName: change.actorName };
    storeEvent(transaction, {
      ...getCommonEventFields(assignment.assignmentId, mission.id, actor),
      type: 'reassigned',
      previousDriverName: mission.driverName,
      driverName,
      reason: change.reason ?? '',
    });
  }
  return assignedMission;
}

/** Applies a corrected `command` to the assignment that its earlier attempt made. */
export async function correctAssignment(
  transaction: Transaction,
  mission: Mission,
  command: AssignCommand,
  actor: Editor,
): Promise<Mission> {
  const transition = findTransition(mission, 'reassign');
  if (!transition || mission.assignmentId === null) {
    throw new AppError(getStatusRefusal(mission), `Mission ${mission.id} is "${mission.status}".`);
  }
  const { reason } = command;
  if (command.driverId !== mission.driverId) {
    const status = transition.to ?? mission.status;
    const change = createServerChange(actor, { action: 'reassign', status, reason });
    return assignDriver(transaction, mission, change, command);
  }

  const event = await findDocument('missionEvents', mission.assignmentId, transaction);
  const feeCorrection = { ...command, reason: 'The offer had a mistyped fee.' };
  const revisedMission = await reviseFee(transaction, mission, feeCorrection, actor);
  const statusHistory = mission.statusHistory.map((change) =>
    change.commandId === command.commandId ? { ...change, reason } : change,
  );
  if (event) storeEvent(transaction, { ...event, reason: reason ?? '' });
  storeMission(transaction, { ...revisedMission, statusHistory });
  return revisedMission;
}
