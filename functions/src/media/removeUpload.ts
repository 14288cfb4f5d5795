import { AppError, isPhotoLocked } from '../../../domain';
import { findDocument, firestore, getCollection } from '../common/firestore';
import { removePhotoFiles } from './removePhotoFiles';
import { requireOwnPhoto } from './requireOwnPhoto';

/** Returns an unlocked photo to `pending`. It keeps its hash, so other bytes stay refused. */
export async function removeUpload(key: string, userId: string): Promise<void> {
  const pendingPhoto = await firestore.runTransaction(async (transaction) => {
    const { photo, mission } = await requireOwnPhoto(key, userId, transaction);
    const expense = photo.expenseId
      ? await findDocument('expenses', photo.expenseId, transaction)
      : undefined;
    if (isPhotoLocked(photo, mission, expense)) {
      throw new AppError('media_locked', `Photo ${photo.id} is locked.`);
    }
    const reference = getCollection('photos').doc(photo.id);
    transaction.update(reference, { storageKey: null, uploadState: 'pending' });
    return photo;
  });
  await removePhotoFiles(pendingPhoto);
}
