import type { Transaction } from 'firebase-admin/firestore';
import {
  AppError,
  applyFeeChange,
  applyStatusChange,
  DAY_MS,
  findCustodyReport,
  findTransition,
  getEndedAssignmentId,
  getFeeAtRevision,
  getFirstRevision,
  getRequestAtRevision,
  getRestoredStatus,
  getRestoreRefusal,
  hasStatus,
  isCurrentAssignment,
  listRequestChanges,
  putCustodyReport,
  STARTED_STATUSES,
  toggleFlag,
  undoConflictingEdits,
  type CustodyReport,
  type Mission,
  type MissionEvent,
  type MissionPrice,
} from '@/domain';
import { findActiveMembership } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { findDocument, getCollection, requireDocument } from '../common/firestore';
import { assertUninvoiced, buildMissionPrice, storeMissionPrice } from './missionFees';
import { notifyCustodySettled } from './missionNotifications';
import { listMissionChildren } from './readMissionRecords';
import { recordMissionEvent, type EventContext } from './recordMissionEvent';
import { storeEditEvent } from './requestEdits';
import { createServerChange, storeMission, storeTransition } from './storeMission';

/** Reads the server's copy of the assignment of `report`, and rejects unless it can be restored. */
async function readRestorableAssignment(
  { transaction, mission }: EventContext,
  report: CustodyReport,
) {
  const endedAssignmentId = getEndedAssignmentId(mission.id, report.assignmentId);
  const [endedAssignment, currentFee, charge, driver] = await Promise.all([
    findDocument('endedAssignments', endedAssignmentId, transaction),
    findDocument('missionPrices', mission.id, transaction),
    findDocument('clientCharges', mission.id, transaction),
    findActiveMembership(mission.logisticsOrgId, report.driverId, transaction),
  ]);
  const refusal =
    getRestoreRefusal(mission, report, endedAssignment) ??
    (driver?.canDrive ? null : 'custody_driver_removed');
  if (refusal) throw new AppError(refusal, `Assignment ${report.assignmentId} cannot be restored.`);
  assertUninvoiced(currentFee);
  assertUninvoiced(charge);
  return {
    status: getRestoredStatus(mission, report, endedAssignment),
    fee: isCurrentAssignment(mission, report) ? currentFee : endedAssignment?.fee,
  };
}

function restoreAssignment(
  { mission, actor }: EventContext,
  report: CustodyReport,
  status: Mission['status'],
): Mission {
  if (isCurrentAssignment(mission, report)) {
    return { ...mission, flags: toggleFlag(mission.flags, 'driver_removed', false) };
  }
  const { assignmentId, driverId, driverName, driverPhone } = report;
  const change = createServerChange(actor, { action: 'restore', status, reason: null });
  return applyStatusChange(mission, change, { assignmentId, driverId, driverName, driverPhone });
}

/** The driver's queued `accept` confirms the fee at `seenRevision`, so a later change is undone. */
function undoFeeChanges(fee: MissionPrice, seenRevision: number, revision: number): MissionPrice {
  const priceCents = getFeeAtRevision(fee, seenRevision);
  if (priceCents === fee.priceCents) return fee;
  return applyFeeChange(fee, { revision, priceCents, reason: 'The fee that you accepted.' });
}

/** Leaves the edits that were not undone for the driver to acknowledge. */
function getPendingFields(
  mission: Mission,
  events: MissionEvent[],
  original: Mission,
  seenRevision: number,
) {
  const pendingChanges = listRequestChanges(
    getRequestAtRevision(original, events, seenRevision),
    mission,
  );
  const acknowledgedRevision = pendingChanges.length > 0 ? seenRevision : mission.revision;
  return { pendingChanges, acknowledgedRevision };
}

async function acceptWork(
  context: EventContext,
  report: CustodyReport,
  enteredFeeCents: number | null,
) {
  const { transaction, mission, actor } = context;
  const { status, fee: storedFee } = await readRestorableAssignment(context, report);
  const events = await listMissionChildren('missionEvents', mission.id, transaction);
  const editedMission = undoConflictingEdits(
    restoreAssignment(context, report, status),
    events,
    report,
    status,
  );
  const { fleetId } = await requireDocument('vehicles', editedMission.vehicleId, transaction);

  // The new revision makes any form that was opened before the settlement show its effect.
  const { lastEdit } = getFirstRevision({ commandId: null, attemptNumber: 0 }, actor);
  const revisedMission = { ...editedMission, fleetId, revision: mission.revision + 1, lastEdit };
  const fee = storedFee ?? buildEnteredFee(mission, report, enteredFeeCents);

  if (listRequestChanges(mission, revisedMission).length > 0) {
    storeEditEvent(transaction, mission, revisedMission, actor);
  }
  await storeTransition(transaction, mission, {
    ...putCustodyReport(revisedMission, { ...report, state: 'accepted' }),
    ...getPendingFields(revisedMission, events, mission, report.seenRevision),
  });
  storeMissionPrice(
    transaction,
    status === 'assigned' ? undoFeeChanges(fee, report.seenRevision, revisedMission.revision) : fee,
  );
}

/** Format version 1 deleted the fee of an ended assignment, so the dispatcher enters it again. */
function buildEnteredFee(mission: Mission, { driverId }: CustodyReport, priceCents: number | null) {
  if (priceCents !== null) return buildMissionPrice(mission, { driverId, priceCents });
  const message = `Mission ${mission.id} has no copy of the fee of user ${driverId}.`;
  throw new AppError('fee_required', message, { field: 'amountCents' });
}

/** It reads and then writes. */
async function storePay(
  transaction: Transaction,
  mission: Mission,
  report: CustodyReport,
  priceCents: number | null,
) {
  const id = getEndedAssignmentId(mission.id, report.assignmentId);
  assertUninvoiced(await findDocument('missionPrices', id, transaction));
  if (!priceCents) {
    transaction.delete(getCollection('missionPrices').doc(id));
    return;
  }
  const fields = { id, driverId: report.driverId, priceCents, payableAt: Date.now() };
  storeMissionPrice(
    transaction,
    buildMissionPrice(mission, { ...fields, kind: 'ended_assignment' }),
  );
}

/** A removed driver whose phone is still uploading gets one more day for the rest of its queue. */
async function readSettledDeadlines({ transaction, mission }: EventContext, driverId: string) {
  const deadlines = mission.removedDriverDeadlines;
  if (!(driverId in deadlines)) return deadlines;
  const photos = await listMissionChildren('photos', mission.id, transaction);
  const isUploading = photos.some(
    (photo) => photo.ownerId === driverId && photo.uploadState === 'pending',
  );
  return { ...deadlines, [driverId]: Date.now() + (isUploading ? DAY_MS : 0) };
}

async function keepChange(context: EventContext, report: CustodyReport, payCents: number | null) {
  const { transaction, mission, actor } = context;
  const removedDriverDeadlines = await readSettledDeadlines(context, report.driverId);
  await storePay(transaction, mission, report, payCents);
  const settledMission = {
    ...putCustodyReport(mission, { ...report, state: 'kept' }),
    removedDriverDeadlines,
  };
  if (!isCurrentAssignment(mission, report)) return storeMission(transaction, settledMission);

  const status = findTransition(mission, 'unassign')?.to ?? mission.status;
  const change = createServerChange(actor, { action: 'unassign', status, reason: null });
  const flags = toggleFlag(
    settledMission.flags,
    'driver_removed',
    hasStatus(mission, STARTED_STATUSES),
  );
  await storeTransition(
    transaction,
    mission,
    applyStatusChange({ ...settledMission, flags }, change),
  );
}

export const settleCustody = defineCallable('settleCustody', (input, { userId }) =>
  recordMissionEvent({ input, userId, roles: ['dispatcher'] }, async (context) => {
    const { transaction, mission, commonFields, previousEvent } = context;
    const { assignmentId, decision, amountCents } = input;
    const report = findCustodyReport(mission, assignmentId);
    if (!report)
      throw new AppError('not_found', `Assignment ${assignmentId} has no custody report.`);
    const isPayCorrection =
      previousEvent !== undefined && report.state === 'kept' && decision === 'keep';
    if (report.state !== 'open' && !isPayCorrection) {
      throw new AppError('custody_settled', `The report of ${assignmentId} is "${report.state}".`);
    }

    const settle = decision === 'accept' ? acceptWork : keepChange;
    await settle(context, report, amountCents);
    const state = decision === 'accept' ? 'accepted' : 'kept';
    notifyCustodySettled(transaction, mission, { ...report, state }, amountCents);
    return {
      ...commonFields,
      type: 'custody_settled',
      reason: '',
      driverName: report.driverName,
      state,
    };
  }),
);
