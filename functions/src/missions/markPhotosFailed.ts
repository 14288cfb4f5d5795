import { AppError } from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { getCollection } from '../common/firestore';
import { queueSignerCopies } from '../reports/signerCopies';
import { listMissionChildren } from './readMissionRecords';
import { recordMissionEvent } from './recordMissionEvent';

/** Skips a photo whose upload finished while the dispatcher was deciding. */
export const markPhotosFailed = defineCallable('markPhotosFailed', async (input, { userId }) => {
  await recordMissionEvent(
    { input, userId, roles: ['dispatcher'] },
    async ({ transaction, commonFields, previousEvent }) => {
      const { missionId, photoIds, reason } = input;
      const markedIds =
        previousEvent?.type === 'photos_marked_failed' ? previousEvent.photoIds : [];
      const photos = await listMissionChildren('photos', missionId, transaction);
      const pendingIds = photos
        .filter((photo) => photoIds.includes(photo.id) && photo.uploadState === 'pending')
        .map((photo) => photo.id);
      if (pendingIds.length === 0 && markedIds.length === 0) {
        const message = `photoIds names no pending photo of mission ${missionId}.`;
        throw new AppError('photos_not_pending', message);
      }

      for (const photoId of pendingIds) {
        transaction.update(getCollection('photos').doc(photoId), { uploadState: 'failed' });
      }
      return {
        ...commonFields,
        type: 'photos_marked_failed',
        photoIds: [...markedIds, ...pendingIds],
        reason,
      };
    },
  );
  await queueSignerCopies(input.missionId);
});
