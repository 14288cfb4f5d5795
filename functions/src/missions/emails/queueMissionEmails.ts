import getTimeZone from '@photostructure/tz-lookup';
import type { Transaction } from 'firebase-admin/firestore';
import { getFullAddress, getRouteName, getVehicleName, type Mission } from '@/domain';
import { formatDateTime } from '@/functions/src/common/formatDateTime';
import type { Audience, EmailContent } from '@/functions/src/email/notification';
import { queueNotification } from '@/functions/src/email/queueNotification';
import {
  getClientEmailText,
  getDeclineText,
  getDriverChangeText,
  getDriverEmailText,
  getNewRequestText,
  type DriverEmailEvent,
  type MissionEmail,
} from './missionEmailText';

// These functions read nothing in `transaction`, so they can run after its first write.

function listMissionDetails(mission: Mission): EmailContent['details'] {
  const { pickup, drop } = mission;
  const valuesByLabel = {
    Reference: mission.reference,
    'Client reference': mission.clientReference,
    Vehicle: getVehicleName(mission.vehicle),
    Plate: mission.vehicle.plate,
    Pickup: getFullAddress(pickup),
    'Earliest pickup': formatDateTime(mission.earliestPickup, getTimeZone(pickup.lat, pickup.lng)),
    'Drop-off': getFullAddress(drop),
    Deadline: formatDateTime(mission.deadline, getTimeZone(drop.lat, drop.lng)),
    'Reason for cancelling': mission.cancelReason,
    Dispatch: mission.dispatchPhone,
  };
  return Object.entries(valuesByLabel).flatMap(([label, value]) => (value ? { label, value } : []));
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
    subject: `${subjectPrefix}: ${mission.reference} · ${mission.vehicle.plate} · ${getRouteName(mission)}`,
    content: { ...content, details: [...(content.details ?? []), ...listMissionDetails(mission)] },
    attachments,
  });
}

function queueClientEmail(transaction: Transaction, mission: Mission, email: MissionEmail): void {
  const audience = { type: 'client_members', clientOrgId: mission.clientOrgId } as const;
  queueMissionEmail(transaction, mission, audience, email);
}

/** Tells `mission.driverId` about `event`, if the mission has a driver who is still a member. */
export function queueDriverEmail(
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

export function queueTransitionEmails(
  transaction: Transaction,
  before: Mission,
  after: Mission,
): Promise<void> {
  const hasNewDriver = after.driverId !== null && after.driverId !== before.driverId;
  if (after.status !== before.status) {
    queueClientEmail(transaction, after, getClientEmailText(after));
  } else if (hasNewDriver) {
    queueClientEmail(transaction, after, getDriverChangeText(after));
  }

  if (after.status === 'cancelled') queueDriverEmail(transaction, after, 'driver_cancelled');
  if (hasNewDriver) {
    queueDriverEmail(transaction, after, 'driver_assigned');
    queueDriverEmail(transaction, before, 'driver_replaced');
  }
  if (after.statusHistory.at(-1)?.action === 'decline') {
    const email = { ...getDeclineText(before), excludedUserId: before.driverId };
    queueMissionEmail(transaction, after, { type: 'dispatchers' }, email);
  }
  return Promise.resolve();
}
