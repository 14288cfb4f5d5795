import { AppError } from '@/domain';
import { devSettings } from '../devSettings';

/** For requests that bypass `fetch`, and so `blockRequestsWhileOffline`. */
export function requireOnline(): void {
  if (devSettings.getValue().isOffline) throw new AppError('network', 'isOffline is set.');
}
