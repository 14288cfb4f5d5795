import { advanceTrack, trackSchema, type LocationFix } from '@/domain';
import type { CoreServices } from '@/src/services/Services';
import { createTrackSender, type TrackingServices } from '@/src/sync/track/createTrackSender';
import { createTrackStorage } from '@/src/sync/track/createTrackStorage';
import {
  readTrackingTarget,
  writeTrackingTarget,
  type TrackKey,
} from '@/src/sync/track/trackingTarget';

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

/** The body of the background task. It needs no store, because the app may not be mounted. */
export async function handleLocationFixes(
  services: TrackingServices,
  fixes: LocationFix[],
): Promise<void> {
  const target = await readTrackingTarget(services.storage);
  if (!target) return;
  // A background fix proves that the Location switch is on again.
  if (target.trackingStatus === 'unavailable') {
    await writeTrackingTarget(services.storage, { ...target, trackingStatus: 'background' });
  }
  await recordFixes(services, target, fixes);
  await createTrackSender(services, target).sendTrackIfDue();
}
