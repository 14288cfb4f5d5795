import type { LocationFix } from '../../domain';
import { createTrackSender, type TrackingServices } from './createTrackSender';
import { recordFixes } from './recordFixes';
import { readTrackingTarget } from './trackingTarget';

/** The body of the background task. It needs no store, because the app may not be mounted. */
export async function handleLocationFixes(
  services: TrackingServices,
  fixes: LocationFix[],
): Promise<void> {
  const target = await readTrackingTarget(services.storage);
  if (!target) return;
  await recordFixes(services, target, fixes);
  await createTrackSender(services, target).sendTrackIfDue();
}
