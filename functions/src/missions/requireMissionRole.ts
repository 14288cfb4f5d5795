import type { Transaction } from 'firebase-admin/firestore';
import { AppError, getMembershipId, type Editor, type Mission, type MissionActor } from '@/domain';
import { requireMissionParticipant } from '../common/authorization';
import { findDocument } from '../common/firestore';

/**
 * `driver` includes a removed driver until their entry in `removedDriverDeadlines` expires, and
 * `removed_driver` includes them afterwards too.
 */
export type MissionRole = MissionActor | 'removed_driver';

interface MissionCaller extends Editor {
  isRemovedDriver: boolean;
}

async function findRemovedDriver(mission: Mission, userId: string, transaction?: Transaction) {
  const deadline = mission.removedDriverDeadlines[userId];
  if (deadline === undefined) return undefined;
  const membershipId = getMembershipId(mission.logisticsOrgId, userId);
  const membership = await findDocument('memberships', membershipId, transaction);
  return membership?.status === 'removed' ? { ...membership, deadline } : undefined;
}

export async function requireMissionRole(
  mission: Mission,
  userId: string,
  roles: readonly MissionRole[],
  transaction?: Transaction,
): Promise<MissionCaller> {
  const isDriverOnly = roles.every((role) => role === 'driver' || role === 'removed_driver');
  const removedDriver = isDriverOnly && (await findRemovedDriver(mission, userId, transaction));
  if (removedDriver) {
    if (roles.includes('removed_driver') || Date.now() < removedDriver.deadline) {
      return { userId, fullName: removedDriver.fullName, isRemovedDriver: true };
    }
    throw new AppError('driver_removed', `User ${userId} has left mission ${mission.id}.`);
  }

  const participant = await requireMissionParticipant(mission, userId, transaction);
  if (participant.roles.some((role) => roles.includes(role))) {
    return { userId, fullName: participant.fullName, isRemovedDriver: false };
  }
  throw new AppError(
    'permission_denied',
    `User ${userId} is not a ${roles.join(' or ')} of mission ${mission.id}.`,
  );
}
