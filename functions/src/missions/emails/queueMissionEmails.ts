import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import type { Mission } from '@/domain';
import { findActiveMembership } from '@/functions/src/common/authorization';
import {
  findDocument,
  getCollection,
  listDocuments,
  requireDocument,
} from '@/functions/src/common/firestore';
import { queueEmail } from '@/functions/src/email/queueEmail';
import {
  getClientEmailText,
  getDriverEmailText,
  type DriverEmailEvent,
  type EmailText,
} from './missionEmailText';

// Recipients are read outside the transaction. That locks no profile, and lets these functions run
// after the transaction's first write.

async function queueUserEmail(
  transaction: Transaction,
  mission: Mission,
  userId: string,
  text: EmailText,
): Promise<void> {
  const user = await findDocument('users', userId);
  if (!user?.emailNotifications) return;
  queueEmail(transaction, {
    ...text,
    id: randomUUID(),
    logisticsOrgId: mission.logisticsOrgId,
    missionId: mission.id,
    toEmail: user.email,
  });
}

/** Tells the client organization's members the mission's current status. */
export async function queueClientEmails(transaction: Transaction, mission: Mission): Promise<void> {
  const [clientOrg, memberships] = await Promise.all([
    requireDocument('organizations', mission.clientOrgId),
    listDocuments(
      getCollection('memberships')
        .where('organizationId', '==', mission.clientOrgId)
        .where('status', '==', 'active'),
    ),
  ]);
  const text = getClientEmailText(mission, clientOrg.timeZone);
  const userIds = memberships.flatMap((membership) => membership.userId ?? []);
  await Promise.all(userIds.map((userId) => queueUserEmail(transaction, mission, userId, text)));
}

/** Tells `mission.driverId` about `event`, if the mission has a driver who is still a member. */
export async function queueDriverEmail(
  transaction: Transaction,
  mission: Mission,
  event: DriverEmailEvent,
): Promise<void> {
  if (!mission.driverId) return;
  const [logisticsOrg, membership] = await Promise.all([
    requireDocument('organizations', mission.logisticsOrgId),
    findActiveMembership(mission.logisticsOrgId, mission.driverId),
  ]);
  if (!membership) return;
  const text = getDriverEmailText(event, mission, logisticsOrg.timeZone);
  await queueUserEmail(transaction, mission, mission.driverId, text);
}

export async function queueTransitionEmails(
  transaction: Transaction,
  before: Mission,
  after: Mission,
): Promise<void> {
  if (after.status !== before.status) await queueClientEmails(transaction, after);
  if (after.status === 'cancelled') await queueDriverEmail(transaction, after, 'driver_cancelled');
  if (after.driverId && after.driverId !== before.driverId) {
    await queueDriverEmail(transaction, after, 'driver_assigned');
    await queueDriverEmail(transaction, before, 'driver_replaced');
  }
}
