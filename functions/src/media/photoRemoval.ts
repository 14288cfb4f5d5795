import { onDocumentDeleted } from 'firebase-functions/firestore';
import { getPhotoKey, parseDocument, type PhotoIds } from '@/domain';
import { findDocument } from '../common/firestore';
import { region } from '../common/region';
import { skipPermanentFailures } from '../common/skipPermanentFailures';
import { mediaStore } from './mediaStore';

export async function removePhotoFiles(photo: PhotoIds): Promise<void> {
  await Promise.all([
    mediaStore.remove(getPhotoKey(photo, 'original')),
    mediaStore.remove(getPhotoKey(photo, 'thumbnail')),
  ]);
}

export const removeDeletedPhotoFiles = onDocumentDeleted(
  { document: 'photos/{photoId}', region, retry: true },
  skipPermanentFailures(async (event) => {
    const deletedPhoto = parseDocument('photos', event.data?.data());

    // Events can be late or repeated, and the files may belong to a new photo of the same id by now.
    const currentPhoto = await findDocument('photos', deletedPhoto.id);
    if (currentPhoto?.missionId === deletedPhoto.missionId && currentPhoto.sha256) return;

    await removePhotoFiles(deletedPhoto);
  }),
);
