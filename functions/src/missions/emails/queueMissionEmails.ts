import type { Transaction } from 'firebase-admin/firestore';
import {
  getConditionStatement,
  getFullAddress,
  getPlateLabel,
  getRouteName,
  getStatementSeverity,
  getTimeZone,
  getVehicleName,
  type ConditionStatement,
  type Mission,
  type StatusChange,
} from '@/domain';
import { formatDateTime } from '@/functions/src/common/formatDateTime';
import type { Audience, EmailContent } from '@/functions/src/email/notification';
import { queueNotification } from '@/functions/src/email/queueNotification';
import { ensureTrackingUrl } from '@/functions/src/pages/trackingLinks';
import { readMissionRecords } from '../readMissionRecords';
import {
  addConditionStatement,
  getCancellationText,
  getClientEmailText,
  getDriverChangeText,
  getDriverEmailText,
  getLossText,
  getNewRequestText,
  getRestoreText,
  getTrackingText,
  type DriverEmailEvent,
  type MissionEmail,
} from './missionEmailText';

// These functions read nothing in `transaction`, so they can run after its first write.

/** Someone without an account is not told the stops' addresses or the client's own fields. */
const OUTSIDE_DETAIL_LABELS = ['Reference', 'Vehicle', 'Plate', 'VIN'];

function listMissionDetails(mission: Mission, audience: Audience): EmailContent['details'] {
  const { pickup, drop } = mission;
  const valuesByLabel = {
    Reference: mission.reference,
    'Client reference': mission.clientReference,
    Vehicle: getVehicleName(mission.vehicle),
    Plate: mission.vehicle.plate,
    VIN: mission.vehicle.plate ? null : mission.vehicle.vin,
    Pickup: getFullAddress(pickup),
    'Earliest pickup': formatDateTime(mission.earliestPickup, getTimeZone(pickup)),
    'Drop-off': getFullAddress(drop),
    Deadline: formatDateTime(mission.deadline, getTimeZone(drop)),
    'Reason for cancelling': mission.cancelReason,
    Dispatch: mission.dispatchPhone,
  };
  return Object.entries(valuesByLabel)
    .filter(([label]) => audience.type !== 'outside' || OUTSIDE_DETAIL_LABELS.includes(label))
    .flatMap(([label, value]) => (value ? { label, value } : []));
}

/** Emails `audience` about `mission`. It adds the subject, and the trip after `email.details`. */
export function queueMissionEmail(
  transaction: Transaction,
  mission: Mission,
  audience: Audience,
  email: MissionEmail,
): void {
  const { event, attachments, excludedUserId, subjectPrefix = email.heading, ...content } = email;
  queueNotification(transaction, {
    logisticsOrgId: mission.logisticsOrgId,
    missionId: mission.id,
    audience,
    excludedUserId,
    event,
    subject: `${subjectPrefix}: ${mission.reference} · ${getPlateLabel(mission.vehicle)} · ${getRouteName(mission)}`,
    content: {
      ...content,
      details: [...(content.details ?? []), ...listMissionDetails(mission, audience)],
    },
    attachments,
  });
}

export function getClientAudience({ clientOrgId }: Mission): Audience {
  return { type: 'client_members', clientOrgId };
}

function queueClientEmail(transaction: Transaction, mission: Mission, email: MissionEmail): void {
  queueMissionEmail(transaction, mission, getClientAudience(mission), email);
}

/** Tells `mission.driverId` about `event`, if the mission has a driver who is still a member. */
function queueDriverEmail(
  transaction: Transaction,
  mission: Mission,
  event: DriverEmailEvent,
): void {
  if (!mission.driverId) return;
  const audience = { type: 'driver', userId: mission.driverId } as const;
  queueMissionEmail(transaction, mission, audience, getDriverEmailText(event, mission));
}

/** Tells the client's members, and every dispatcher but its author, about a new request. */
export function queueRequestEmails(transaction: Transaction, mission: Mission): void {
  queueClientEmail(transaction, mission, getClientEmailText(mission));
  const email = { ...getNewRequestText(mission), excludedUserId: mission.createdBy };
  queueMissionEmail(transaction, mission, { type: 'dispatchers' }, email);
}

/** Resolves to the statement for the email about the new status of `mission`, if it needs one. */
async function readStatement(mission: Mission): Promise<ConditionStatement | null> {
  if (!mission.departureInspectionId || mission.status === 'in_transit') return null;
  const kind = mission.arrivalInspectionId ? 'arrival' : 'departure';
  const statement = getConditionStatement(mission, await readMissionRecords(mission.id), kind);
  // A closure without an arrival inspection has no evidence that all is well.
  const isUninspected = mission.status === 'closed' && kind === 'departure';
  return isUninspected && statement.findings.length === 0 ? null : statement;
}

/** Tells the client of the new status, and the dispatchers of a delivery with a loss. */
async function queueStatusEmails(transaction: Transaction, before: Mission, after: Mission) {
  const email = getClientEmailText(after, before);
  const statement = await readStatement(after);
  queueClientEmail(transaction, after, statement ? addConditionStatement(email, statement) : email);
  if (after.status === 'delivered' && statement && getStatementSeverity(statement) === 'loss') {
    const alert = addConditionStatement(getLossText(after), statement);
    queueMissionEmail(transaction, after, { type: 'dispatchers' }, alert);
  }
}

function queueCancellationEmails(transaction: Transaction, mission: Mission, change: StatusChange) {
  queueDriverEmail(transaction, mission, 'driver_cancelled');
  const email = { ...getCancellationText(change), excludedUserId: change.actorId };
  queueMissionEmail(transaction, mission, { type: 'dispatchers' }, email);
}

/** The link has its own transaction. It stays unshared and unused if `transaction` fails. */
async function queueTrackingEmail(transaction: Transaction, mission: Mission): Promise<void> {
  const email = mission.drop.contactEmail;
  if (!email) return;
  const text = getTrackingText(mission, await ensureTrackingUrl(mission));
  queueMissionEmail(transaction, mission, { type: 'outside', email }, text);
}

/** An email with a fee or a decline's reason, which `after` lacks, is in `missionNotifications.ts`. */
export async function queueTransitionEmails(
  transaction: Transaction,
  before: Mission,
  after: Mission,
): Promise<void> {
  const change = after.statusHistory.at(-1);
  const action = change?.action;
  const hasNewDriver = after.driverId !== null && after.driverId !== before.driverId;
  if (action === 'restore') {
    queueClientEmail(transaction, after, getRestoreText(after));
  } else if (after.status !== before.status) {
    await queueStatusEmails(transaction, before, after);
  } else if (hasNewDriver) {
    queueClientEmail(transaction, after, getDriverChangeText(after));
  }

  if (hasNewDriver) queueDriverEmail(transaction, before, 'driver_replaced');
  if (change?.action === 'cancel') queueCancellationEmails(transaction, after, change);
  if (action === 'close') queueDriverEmail(transaction, after, 'driver_closed');
  if (action === 'pick_up') await queueTrackingEmail(transaction, after);
}
