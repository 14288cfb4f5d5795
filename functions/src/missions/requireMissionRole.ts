import type { Transaction } from 'firebase-admin/firestore';
import { AppError, type Mission, type MissionActor } from '@/domain';
import { requireMissionParticipant, type MissionParticipant } from '../common/authorization';

export async function requireMissionRole(
  mission: Mission,
  userId: string,
  roles: readonly MissionActor[],
  transaction?: Transaction,
): Promise<MissionParticipant> {
  const participant = await requireMissionParticipant(mission, userId, transaction);
  if (participant.roles.some((role) => roles.includes(role))) return participant;
  throw new AppError(
    'permission_denied',
    `User ${userId} is not a ${roles.join(' or ')} of mission ${mission.id}.`,
  );
}
