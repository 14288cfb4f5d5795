import { AppError } from '@/domain';
import { devSettings } from '../devSettings';

export function requireFreeStorage(): void {
  if (devSettings.getValue().isStorageFull) {
    throw new AppError('storage_failed', 'isStorageFull is set.');
  }
}
