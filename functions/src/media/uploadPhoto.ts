import { createHash } from 'node:crypto';
import { AppError, getPhotoKey, type Photo } from '@/domain';
import { findDocument, firestore, getCollection } from '../common/firestore';
import { settleIfEnded } from '../pricing/accountStore';
import { queueSignerCopies } from '../reports/signerCopies';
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

async function storePhotoFiles(photo: Photo, bytes: Buffer, sha256: string): Promise<void> {
  const key = getPhotoKey(photo);
  // Imported on first use, to keep sharp out of the other functions' cold starts.
  const { createThumbnail } = await import('./createThumbnail');
  const thumbnail = await createThumbnail(bytes);

  // A version 1 photo has no hash. Writing it first lets only one of two different uploads store files.
  if (photo.sha256 !== sha256) await writeUploadFields(photo.id, { sha256 });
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
}

/**
 * Stores a photo's original and thumbnail, even if it is locked, and resolves to its SHA-256. It
 * refuses bytes that differ from the hash on the photo's document.
 */
export async function uploadPhoto(key: string, bytes: Buffer, userId: string): Promise<string> {
  const { photo } = await requireOwnPhoto(key, userId);
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  const isStored = photo.uploadState === 'uploaded' && photo.sha256 === sha256;
  if (!isStored) await storePhotoFiles(photo, bytes, sha256);

  // These also run for a repeated upload, whose first attempt may have failed here.
  if (photo.inspectionId !== null) await queueSignerCopies(photo.missionId);
  // An expense counts as a cost only once its receipt has arrived.
  if (photo.expenseId !== null) await settleIfEnded(photo.missionId);
  return sha256;
}
