import {
  advanceTrack,
  getMissionProgressId,
  getStatusTime,
  MINUTE_MS,
  trackSchema,
} from '@/domain';
import { planTrip } from '../trips/planTrip';
import { getOwnerFields, type RecordContext } from './recordPhotos';

const FIX_INTERVAL_MS = MINUTE_MS;

/**
 * Writes the route that a started mission has covered by now. It leaves out the individual
 * `trackPoints`, which no screen reads.
 */
export async function recordTrack(context: RecordContext): Promise<void> {
  const { driver, mission } = context;
  const startedAt = getStatusTime(mission, 'in_transit');
  if (startedAt === null) return;

  const { durationMs, getFix } = planTrip(mission);
  const lastFixAt = Math.min(startedAt + durationMs, Date.now());
  const fixCount = Math.ceil((lastFixAt - startedAt) / FIX_INTERVAL_MS) + 1;
  const fixes = Array.from({ length: fixCount }, (_, index) =>
    getFix(startedAt, Math.min(startedAt + index * FIX_INTERVAL_MS, lastFixAt)),
  );
  const { lastPoint, routePolyline, distanceMeters } = advanceTrack(
    trackSchema.parse({}),
    fixes,
  ).track;

  const id = getMissionProgressId(mission.id, driver.id);
  const trackingStatus = mission.status === 'in_transit' ? 'background' : 'off';
  const fields = {
    ...getOwnerFields(context),
    id,
    trackingStatus,
    lastPoint,
    routePolyline,
    distanceMeters,
  };
  await driver.database.writeDocuments([{ collection: 'missionProgress', id, fields }]);
}
