import type { Transaction } from 'firebase-admin/firestore';
import {
  AppError,
  applyStatusChange,
  DAY_MS,
  findCustodyReport,
  findTransition,
  getEndedAssignmentId,
  hasStatus,
  isCurrentAssignment,
  putCustodyReport,
  STARTED_STATUSES,
  toggleFlag,
  type CustodyReport,
  type Mission,
} from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { findDocument, getCollection } from '../common/firestore';
import { acceptWork } from './acceptWork';
import { assertUninvoiced, buildMissionPrice, storeMissionPrice } from './missionFees';
import { notifyCustodySettled } from './missionNotifications';
import { listMissionChildren } from './readMissionRecords';
import { recordMissionEvent, type EventContext } from './recordMissionEvent';
import { createServerChange, storeMission, storeTransition } from './storeMission';

/** Replaces any pay from an earlier attempt. It reads and then writes. */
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
    if (!report) throw new AppError('not_found', `Assignment ${assignmentId} has no report.`);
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
