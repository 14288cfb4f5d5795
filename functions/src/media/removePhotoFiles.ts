import { getPhotoKey, type PhotoIds } from '../../../domain';
import { mediaStore } from './mediaStore';

export async function removePhotoFiles(photo: PhotoIds): Promise<void> {
  await Promise.all([
    mediaStore.remove(getPhotoKey(photo, 'original')),
    mediaStore.remove(getPhotoKey(photo, 'thumbnail')),
  ]);
}
