import { createHash } from 'node:crypto';
import { AppError, getPhotoKey, type Photo } from '@/domain';
import { findDocument, firestore, getCollection } from '../common/firestore';
import { settleIfEnded } from '../pricing/accountStore';
import { mediaStore } from './mediaStore';
import { removePhotoFiles } from './photoRemoval';
import { requireOwnPhoto } from './requireOwnPhoto';

type UploadFields = Pick<Photo, 'sha256'> & Partial<Pick<Photo, 'storageKey' | 'uploadState'>>;

/** Rejects if the photo holds another hash, and resolves to `false` if it has been deleted. */
function writeUploadFields(photoId: string, fields: UploadFields): Promise<boolean> {
  return firestore.runTransaction(async (transaction) => {
    const photo = await findDocument('photos', photoId, transaction);
    if (!photo) return false;
    if (photo.sha256 && photo.sha256 !== fields.sha256) {
      throw new AppError('media_conflict', `Photo ${photoId} already has sha256 ${photo.sha256}.`);
    }
    transaction.update(getCollection('photos').doc(photoId), fields);
    return true;
  });
}

/** Stores a photo's original and thumbnail, even if it is locked. Resolves to its SHA-256. */
export async function uploadPhoto(key: string, bytes: Buffer, userId: string): Promise<string> {
  const { photo } = await requireOwnPhoto(key, userId);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  if (photo.uploadState === 'uploaded' && photo.sha256 === sha256) return sha256;

  // Imported on first use, to keep sharp out of the other functions' cold starts.
  const { createThumbnail } = await import('./createThumbnail');
  const thumbnail = await createThumbnail(bytes);

  // The hash is written first, so that of two concurrent uploads that differ, only one stores files.
  await writeUploadFields(photo.id, { sha256 });
  await Promise.all([
    mediaStore.put(key, bytes),
    mediaStore.put(getPhotoKey(photo, 'thumbnail'), thumbnail),
  ]);

  const uploadedFields = { sha256, storageKey: key, uploadState: 'uploaded' } as const;
  const isRecorded = await writeUploadFields(photo.id, uploadedFields);
  if (!isRecorded) {
    await removePhotoFiles(photo);
    throw new AppError('not_found', `Photo ${photo.id} was deleted during its upload.`);
  }
  // An expense counts as a cost only once its receipt has arrived.
  if (photo.expenseId !== null) await settleIfEnded(photo.missionId);
  return sha256;
}
