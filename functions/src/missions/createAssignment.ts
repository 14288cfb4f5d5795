import { randomUUID } from 'node:crypto';
import type { Transaction } from 'firebase-admin/firestore';
import { AppError, type Assignment, type Mission, type NewStatusChange } from '@/domain';
import { findActiveMembership } from '../common/authorization';
import { getCollection } from '../common/firestore';

/** Checks the driver, then writes their price and, if they replace another driver, that event. */
export async function createAssignment(
  transaction: Transaction,
  mission: Mission,
  change: NewStatusChange,
  { driverId, priceCents }: { driverId: string; priceCents: number },
): Promise<Assignment> {
  const { id: missionId, logisticsOrgId, currency } = mission;
  const driver = await findActiveMembership(logisticsOrgId, driverId, transaction);
  if (!driver?.canDrive) {
    const message = `User ${driverId} is not an active driver of organization ${logisticsOrgId}.`;
    throw new AppError('driver_unavailable', message, { field: 'driverId' });
  }
  if (driverId === mission.driverId) {
    const message = `User ${driverId} already drives mission ${missionId}.`;
    throw new AppError('driver_already_assigned', message, { field: 'driverId' });
  }

  transaction.set(getCollection('missionPrices').doc(missionId), {
    id: missionId,
    logisticsOrgId,
    driverId,
    priceCents,
    currency,
    invoiceId: null,
  });

  if (mission.driverName !== null) {
    const eventId = randomUUID();
    transaction.create(getCollection('missionEvents').doc(eventId), {
      id: eventId,
      missionId,
      type: 'reassigned',
      previousDriverName: mission.driverName,
      driverName: driver.fullName,
      actorId: change.actorId,
      actorName: change.actorName,
      reason: change.reason ?? '',
      occurredAt: change.occurredAt,
      recordedAt: change.recordedAt,
    });
  }

  return {
    assignmentId: randomUUID(),
    driverId,
    driverName: driver.fullName,
    driverPhone: driver.phone,
  };
}
