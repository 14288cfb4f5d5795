import type { Transaction } from 'firebase-admin/firestore';
import {
  acknowledgeRevision,
  AppError,
  applyStatusChange,
  findCustodyReport,
  getConflictingFields,
  getFeeAtRevision,
  getRequestAtRevision,
  putCustodyReport,
  toggleFlag,
  type Mission,
  type MissionAction,
  type NewStatusChange,
} from '@/domain';
import { findDocument, getCollection } from '../common/firestore';
import { notifyDeclined } from './missionNotifications';
import { listMissionChildren } from './readMissionRecords';
import { storeTransition } from './storeMission';

/** Rejects if something that `action` confirms differs from what it was at `expectedRevision`. */
export async function assertNoConflictingEdit(
  transaction: Transaction,
  mission: Mission,
  { action, expectedRevision }: { action: MissionAction; expectedRevision: number },
): Promise<void> {
  // An acceptance restores the request as of the driver's furthest step, which may be the newest.
  const report = findCustodyReport(mission, mission.assignmentId);
  const acceptedRevision = report?.state === 'accepted' ? report.seenRevision : 0;
  const seenRevision = Math.max(expectedRevision, acceptedRevision);
  if (seenRevision === mission.revision) return;

  const [events, fee] = await Promise.all([
    listMissionChildren('missionEvents', mission.id, transaction),
    action === 'accept' ? findDocument('missionPrices', mission.id, transaction) : undefined,
  ]);
  const seenRequest = getRequestAtRevision(mission, events, seenRevision);
  const hasFeeChanged = fee && getFeeAtRevision(fee, seenRevision) !== fee.priceCents;
  if (hasFeeChanged || getConflictingFields(action, seenRequest, mission).length > 0) {
    const message = `Mission ${mission.id} has revision ${mission.revision}, expected ${seenRevision}.`;
    throw new AppError('mission_changed', message);
  }
}

function storeDeclineReason(
  transaction: Transaction,
  { id: missionId, logisticsOrgId }: Mission,
  { commandId, reason }: NewStatusChange,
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

/** A driver who was invited again, or whose conflict was undone, needs no dispatcher's decision. */
function clearResolvedConflict(mission: Mission, action: MissionAction): Mission {
  const resumedMission = { ...mission, flags: toggleFlag(mission.flags, 'driver_removed', false) };
  const report = findCustodyReport(mission, mission.assignmentId);
  if (report?.state !== 'open' || report.action !== action) return resumedMission;
  return putCustodyReport(resumedMission, { ...report, state: 'accepted' });
}

export async function storeDriverTransition(
  transaction: Transaction,
  mission: Mission,
  change: NewStatusChange,
  { action, expectedRevision }: { action: MissionAction; expectedRevision: number },
): Promise<void> {
  if (action === 'decline') {
    storeDeclineReason(transaction, mission, change);
    notifyDeclined(transaction, mission, change.reason);
  }
  // Clients read `statusHistory`, and a driver's reason may name their pay.
  const nextMission = applyStatusChange(mission, { ...change, reason: null });
  const acknowledgement = action === 'accept' && acknowledgeRevision(mission, expectedRevision);
  await storeTransition(transaction, mission, {
    ...clearResolvedConflict(nextMission, action),
    ...acknowledgement,
  });
}
