import type { LocalFile } from '../../services/FileStore';
import { getCurrentFileName } from '../../sync/outbox/capture';
import { selectCaptures } from '../../sync/outbox/outboxSelectors';
import { useServices } from '../useServices';
import { useAppSelector } from '../useStore';

/** Returns `null` if this phone does not hold the file of `photoId`. */
export function useLocalPhotoFile(photoId: string): LocalFile | null {
  const { fileStore } = useServices();
  const fileName = useAppSelector((state) => {
    const capture = selectCaptures(state)[photoId];
    return capture && getCurrentFileName(capture);
  });
  return fileName ? fileStore.getFile(fileName) : null;
}
