import type { Transaction } from 'firebase-admin/firestore';
import {
  AppError,
  DAY_MS,
  findCustodyReport,
  getEndedAssignmentId,
  getFurthestAction,
  getMembershipId,
  putCustodyReport,
  type CustodyReport,
  type Mission,
} from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { findDocument, requireDocument } from '../common/firestore';
import { notifyCustodyReported } from './missionNotifications';
import { recordMissionEvent } from './recordMissionEvent';
import { storeMission } from './storeMission';

/** A settlement shortens it. */
export const UNSETTLED_REPORT_DEADLINE_MS = 365 * DAY_MS;

async function isOwnAssignment(
  transaction: Transaction,
  mission: Mission,
  assignmentId: string,
  driverId: string,
): Promise<boolean> {
  if (assignmentId === mission.assignmentId) return driverId === mission.driverId;
  const id = getEndedAssignmentId(mission.id, assignmentId);
  const endedAssignment = await findDocument('endedAssignments', id, transaction);
  if (endedAssignment) return endedAssignment.fee.driverId === driverId;
  // Format version 1 kept no ended assignments, so each driver may name one that is unknown.
  return mission.custodyReports.every(
    (report) => (report.driverId === driverId) === (report.assignmentId === assignmentId),
  );
}

function extendDeadline(mission: Mission, driverId: string): Mission {
  const { removedDriverDeadlines } = mission;
  if (!(driverId in removedDriverDeadlines)) return mission;
  const deadline = Date.now() + UNSETTLED_REPORT_DEADLINE_MS;
  return {
    ...mission,
    removedDriverDeadlines: { ...removedDriverDeadlines, [driverId]: deadline },
  };
}

/** Resolves to the report's current state, which a removed driver cannot read from the mission. */
export const reportCustody = defineCallable('reportCustody', async (input, { userId }) => {
  const { missionId, assignmentId, seenRevision, occurredAt } = input;
  const request = { input, userId, roles: ['driver', 'removed_driver'] } as const;

  await recordMissionEvent(request, async ({ transaction, mission, commonFields }) => {
    if (!(await isOwnAssignment(transaction, mission, assignmentId, userId))) {
      throw new AppError(
        'permission_denied',
        `Assignment ${assignmentId} is not of user ${userId}.`,
      );
    }
    const membershipId = getMembershipId(mission.logisticsOrgId, userId);
    const driver = await requireDocument('memberships', membershipId, transaction);
    const previousReport = findCustodyReport(mission, assignmentId);
    const action = getFurthestAction(input.action, previousReport?.action ?? input.action);

    if (previousReport?.state !== 'kept') {
      const report: CustodyReport = {
        eventId: input.eventId,
        assignmentId,
        driverId: userId,
        driverName: driver.fullName,
        driverPhone: driver.phone,
        action,
        occurredAt,
        seenRevision,
        state: 'open',
      };
      storeMission(transaction, extendDeadline(putCustodyReport(mission, report), userId));
      notifyCustodyReported(transaction, mission, report);
    }
    return { ...commonFields, type: 'custody_reported', reason: '', action, occurredAt };
  });

  const report = findCustodyReport(await requireDocument('missions', missionId), assignmentId);
  if (!report) throw new AppError('not_found', `Assignment ${assignmentId} has no custody report.`);
  return { state: report.state };
});
