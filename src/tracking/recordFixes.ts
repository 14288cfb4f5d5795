import { advanceTrack, trackSchema, type LocationFix } from '../../domain';
import type { CoreServices } from '../services/Services';
import { createTrackStorage } from './createTrackStorage';
import type { TrackKey } from './trackingTarget';

export async function recordFixes(
  services: Pick<CoreServices, 'createId' | 'storage'>,
  trackKey: TrackKey,
  fixes: readonly LocationFix[],
): Promise<void> {
  const trackStorage = createTrackStorage(services, trackKey);
  const storedTrack = (await trackStorage.readTrack()) ?? trackSchema.parse({});
  const { track, recordedPositions } = advanceTrack(storedTrack, fixes);
  await trackStorage.appendPoints(recordedPositions);
  await trackStorage.writeTrack(track);
}
