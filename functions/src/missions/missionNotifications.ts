import type { Transaction } from 'firebase-admin/firestore';
import {
  CUSTODY_ACTION_LABELS,
  describeRequestChanges,
  formatMoney,
  getDistanceMeters,
  getTimeZone,
  hasStatus,
  PROBLEM_TYPE_LABELS,
  type CustodyReport,
  type Editor,
  type Mission,
  type MissionEventOf,
  type MissionPrice,
  type ProblemSummary,
  type RequestChange,
} from '@/domain';
import { DOCUMENT_LOCALE, formatDateTime } from '../common/formatDateTime';
import type { Audience } from '../email/notification';
import { getDriverEmailText, type MissionEmail } from './emails/missionEmailText';
import { queueMissionEmail } from './emails/queueMissionEmails';

function notifyDriver(
  transaction: Transaction,
  mission: Mission,
  userId: string | null,
  email: MissionEmail,
): void {
  if (userId !== null) queueMissionEmail(transaction, mission, { type: 'driver', userId }, email);
}

function formatAmount(amountCents: number, currency: string): string {
  return formatMoney(amountCents, currency, DOCUMENT_LOCALE);
}

export function notifyDriverAssigned(
  transaction: Transaction,
  mission: Mission,
  { priceCents, currency }: MissionPrice,
): void {
  notifyDriver(transaction, mission, mission.driverId, {
    ...getDriverEmailText('driver_assigned', mission),
    details: [{ label: 'Your fee', value: formatAmount(priceCents, currency) }],
  });
}

/** `mission` still names the driver who declined. */
export function notifyDeclined(
  transaction: Transaction,
  mission: Mission,
  reason: string | null,
): void {
  queueMissionEmail(
    transaction,
    mission,
    { type: 'dispatchers' },
    {
      event: 'declined',
      heading: 'Mission declined',
      paragraphs: [`${mission.driverName} has declined this transfer. It needs another driver.`],
      details: reason ? [{ label: 'Reason', value: reason }] : [],
      excludedUserId: mission.driverId,
    },
  );
}

function isStopMoved(change: RequestChange): boolean {
  const isStop = change.field === 'pickup' || change.field === 'drop';
  return isStop && getDistanceMeters(change.previousValue, change.newValue) > 0;
}

/** Tells the driver, and every member of `audience` but `editor`. */
export function notifyRequestChanged(
  transaction: Transaction,
  mission: Mission,
  changes: RequestChange[],
  editor: Editor,
  audience: Audience | null,
): void {
  const details = describeRequestChanges(changes, (timestamp, stopKind) =>
    formatDateTime(timestamp, getTimeZone(mission[stopKind])),
  ).map(({ label, previousText, newText }) => ({
    label: `Changed: ${label}`,
    value: `${previousText} → ${newText}`,
  }));
  const summary = `${editor.fullName} has changed this transfer.`;
  notifyDriver(transaction, mission, mission.driverId, {
    event: 'request_edited',
    heading: 'Mission changed',
    paragraphs: [summary, 'Open the app to confirm that you’ve seen the change.'],
    details,
  });
  if (!audience) return;
  const priceParagraphs = changes.some(isStopMoved)
    ? ['The route has changed, so check the price in the app.']
    : [];
  queueMissionEmail(transaction, mission, audience, {
    event: 'transfer_changed',
    heading: 'Transfer changed',
    paragraphs: [summary, ...priceParagraphs],
    details,
    excludedUserId: editor.userId,
  });
}

export function notifyFeeChanged(
  transaction: Transaction,
  mission: Mission,
  previousFee: MissionPrice,
  { priceCents, reason }: { priceCents: number; reason: string },
): void {
  const { driverId, currency } = previousFee;
  const amounts = [previousFee.priceCents, priceCents].map((cents) =>
    formatAmount(cents, currency),
  );
  notifyDriver(transaction, mission, driverId, {
    event: 'fee_changed',
    heading: 'Fee changed',
    paragraphs: [`${mission.logisticsOrgName} has changed your fee for this transfer.`, reason],
    details: [{ label: 'Changed: Fee', value: amounts.join(' → ') }],
  });
}

export function notifyReadyToComplete(
  transaction: Transaction,
  mission: Mission,
  signerName: string,
): void {
  notifyDriver(transaction, mission, mission.driverId, {
    event: 'ready_to_complete',
    heading: 'Ready to complete',
    paragraphs: [
      `${signerName} has signed for the delivery. Open the app to complete the mission.`,
    ],
  });
}

export function notifyProblemReported(
  transaction: Transaction,
  mission: Mission,
  event: MissionEventOf<'problem_reported'>,
): void {
  queueMissionEmail(
    transaction,
    mission,
    { type: 'dispatchers' },
    {
      event: 'problem_reported',
      heading: `Problem: ${PROBLEM_TYPE_LABELS[event.problemType].toLowerCase()}`,
      paragraphs: [
        `${event.actorName} has reported a problem. Reply in the app.`,
        event.reason,
      ].filter(Boolean),
      excludedUserId: event.actorId,
    },
  );
}

export function notifyProblemReplied(
  transaction: Transaction,
  mission: Mission,
  problem: ProblemSummary,
  reply: MissionEventOf<'problem_replied'>,
): void {
  notifyDriver(transaction, mission, problem.driverId, {
    event: 'problem_replied',
    heading: 'Dispatch replied',
    paragraphs: [`${reply.actorName} has replied to your report:`, reply.reason],
  });
}

/** Also warns a newer driver, who would otherwise travel to a vehicle that has gone. */
export function notifyCustodyReported(
  transaction: Transaction,
  mission: Mission,
  { driverId, driverName, driverPhone, action }: CustodyReport,
): void {
  const summary = `${driverName} ${CUSTODY_ACTION_LABELS[action]} without signal, before hearing of a change to this transfer.`;
  queueMissionEmail(
    transaction,
    mission,
    { type: 'dispatchers' },
    {
      event: 'custody_reported',
      heading: 'Check who has the car',
      paragraphs: [summary, 'Call them, then accept their work or keep the change in the app.'],
      details: driverPhone ? [{ label: `${driverName}’s phone`, value: driverPhone }] : [],
    },
  );
  if (mission.driverId === driverId || !hasStatus(mission, ['assigned', 'accepted'])) return;
  notifyDriver(transaction, mission, mission.driverId, {
    event: 'custody_warning',
    heading: 'Call dispatch before you travel',
    paragraphs: [summary, 'The car may no longer be at the pickup.'],
  });
}

export function notifyCustodySettled(
  transaction: Transaction,
  mission: Mission,
  report: CustodyReport,
  payCents: number | null,
): void {
  const { logisticsOrgName, currency } = mission;
  const email =
    report.state === 'accepted'
      ? {
          heading: 'Your work was accepted',
          paragraphs: [
            `${logisticsOrgName} has given this mission back to you. Open the app to send the rest of it.`,
          ],
        }
      : {
          heading: 'Your part has ended',
          paragraphs: [
            `${logisticsOrgName} has kept its change. Your photos and expenses are kept. If you still have the car or its keys, call dispatch.`,
          ],
          details: payCents ? [{ label: 'Your pay', value: formatAmount(payCents, currency) }] : [],
        };
  notifyDriver(transaction, mission, report.driverId, { ...email, event: 'custody_settled' });
}
