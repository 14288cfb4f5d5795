import {
  AppError,
  applyFeeChange,
  applyStatusChange,
  getEndedAssignmentId,
  getFeeAtRevision,
  getFirstRevision,
  getRequestAtRevision,
  getRestoredStatus,
  getRestoreRefusal,
  isCurrentAssignment,
  listRequestChanges,
  putCustodyReport,
  toggleFlag,
  undoConflictingEdits,
  type CustodyReport,
  type Mission,
  type MissionPrice,
  type MissionStatus,
  type RequestValues,
} from '@/domain';
import { findActiveMembership } from '../common/authorization';
import { findDocument, requireDocument } from '../common/firestore';
import { assertUninvoiced, buildMissionPrice, storeMissionPrice } from './missionFees';
import { listMissionChildren } from './readMissionRecords';
import type { EventContext } from './recordMissionEvent';
import { storeEditEvent } from './requestEdits';
import { createServerChange, storeTransition } from './storeMission';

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
  status: MissionStatus,
): Mission {
  if (isCurrentAssignment(mission, report)) {
    return { ...mission, flags: toggleFlag(mission.flags, 'driver_removed', false) };
  }
  const { assignmentId, driverId, driverName, driverPhone } = report;
  const change = createServerChange(actor, { action: 'restore', status, reason: null });
  return applyStatusChange(mission, change, {
    assignmentId,
    driverId,
    driverName,
    driverPhone,
    plannedPickupAt: null,
  });
}

/** The driver's queued `accept` confirms the fee at `seenRevision`, so a later change is undone. */
function undoFeeChanges(fee: MissionPrice, seenRevision: number, revision: number): MissionPrice {
  const priceCents = getFeeAtRevision(fee, seenRevision);
  if (priceCents === fee.priceCents) return fee;
  return applyFeeChange(fee, { revision, priceCents, reason: 'The fee that you accepted.' });
}

/** Leaves the edits that were not undone for the driver to acknowledge. */
function getPendingFields(mission: Mission, seenRequest: RequestValues, seenRevision: number) {
  const pendingChanges = listRequestChanges(seenRequest, mission);
  const acknowledgedRevision = pendingChanges.length > 0 ? seenRevision : mission.revision;
  return { pendingChanges, acknowledgedRevision };
}

/** Format version 1 deleted the fee of an ended assignment, so the dispatcher enters it again. */
function buildEnteredFee(mission: Mission, { driverId }: CustodyReport, priceCents: number | null) {
  if (priceCents !== null) return buildMissionPrice(mission, { driverId, priceCents });
  const message = `Mission ${mission.id} has no copy of the fee of user ${driverId}.`;
  throw new AppError('fee_required', message, { field: 'amountCents' });
}

/** Restores the assignment of `report`, so that the driver's refused commands succeed unchanged. */
export async function acceptWork(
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
  const seenRequest = getRequestAtRevision(mission, events, report.seenRevision);
  const fee = storedFee ?? buildEnteredFee(mission, report, enteredFeeCents);

  if (listRequestChanges(mission, revisedMission).length > 0) {
    storeEditEvent(transaction, mission, revisedMission, actor);
  }
  await storeTransition(transaction, mission, {
    ...putCustodyReport(revisedMission, { ...report, state: 'accepted' }),
    ...getPendingFields(revisedMission, seenRequest, report.seenRevision),
  });
  storeMissionPrice(
    transaction,
    status === 'assigned' ? undoFeeChanges(fee, report.seenRevision, revisedMission.revision) : fee,
  );
}
