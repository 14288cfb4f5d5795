import type { Transaction } from 'firebase-admin/firestore';
import { AppError, getPhotoKey, parsePhotoKey, type Mission, type Photo } from '@/domain';
import { requireDocument } from '../common/firestore';
import { requireMissionRole, type MissionRole } from '../missions/requireMissionRole';

/** Returns the photo whose original is `key`, if `userId` owns it and is a driver of its mission. */
export async function requireOwnPhoto(
  key: string,
  userId: string,
  transaction?: Transaction,
): Promise<{ photo: Photo; mission: Mission }> {
  const photoIds = parsePhotoKey(key);
  if (!photoIds || getPhotoKey(photoIds) !== key) {
    throw new AppError('permission_denied', `Key ${key} is not a photo's original.`);
  }

  const [photo, mission] = await Promise.all([
    requireDocument('photos', photoIds.id, transaction),
    requireDocument('missions', photoIds.missionId, transaction),
  ]);
  // A removed driver may always finish an upload.
  const roles: MissionRole[] =
    photo.uploadState === 'pending' ? ['driver', 'removed_driver'] : ['driver'];
  await requireMissionRole(mission, userId, roles, transaction);
  if (photo.ownerId !== userId || photo.missionId !== mission.id) {
    throw new AppError('permission_denied', `User ${userId} does not own ${key}.`);
  }
  return { photo, mission };
}
