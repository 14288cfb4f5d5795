import {
  AppError,
  getMissionProgressId,
  isUnexpectedError,
  MINUTE_MS,
  SECOND_MS,
  toAppErrorData,
  type Track,
} from '@/domain';
import type { DocumentWrite } from '@/src/services/Database';
import { REQUEST_TIMEOUT_MS } from '@/src/services/runWithTimeout';
import type { CoreServices } from '@/src/services/Services';
import { createTrackStorage, type SendState } from './createTrackStorage';
import { readTrackingTarget, type TrackKey } from './trackingTarget';

/** Each position costs every viewer two or three reads. This keeps a marker under 15 s old. */
const POSITION_INTERVAL_MS = 12 * SECOND_MS;
/** No screen shows the points live, and each request costs the rules two reads. */
const POINTS_INTERVAL_MS = MINUTE_MS;
/** About 120 KB, which a 2G link delivers within the request timeout. */
const BATCH_POINT_COUNT = 200;

export type TrackingServices = Pick<CoreServices, 'auth' | 'createId' | 'database' | 'storage'>;

/** Empty before the first fix, so the write keeps a route that another phone stored. */
function getRouteFields(track: Track | undefined) {
  if (!track?.lastPoint) return {};
  const { lastPoint, routePolyline, distanceMeters } = track;
  return { lastPoint, routePolyline, distanceMeters, sentAt: Date.now() };
}

/** True if `time` is ahead by at most `maxWaitMs`. A longer wait means that the clock was set back. */
function isWithin(time: number, maxWaitMs: number): boolean {
  const waitMs = time - Date.now();
  return waitMs > 0 && waitMs <= maxWaitMs;
}

/** Sends a stored track. Every write is idempotent, so concurrent senders duplicate nothing. */
export function createTrackSender(services: TrackingServices, trackKey: TrackKey) {
  const { userId: ownerId, missionId } = trackKey;
  const trackStorage = createTrackStorage(services, trackKey);

  async function writeDocuments(writes: DocumentWrite[]): Promise<void> {
    if ((await services.auth.getUserId()) !== ownerId) {
      throw new AppError('unauthenticated', `The signed-in user is not ownerId ${ownerId}.`);
    }
    await services.database.writeDocuments(writes);
  }

  async function sendProgress(): Promise<void> {
    const target = await readTrackingTarget(services.storage);
    const track = await trackStorage.readTrack();
    const ownTarget = target?.missionId === missionId ? target : undefined;
    const trackingStatus = ownTarget?.trackingStatus ?? 'off';
    const version = `${trackingStatus}/${track?.lastPoint?.recordedAt ?? 0}`;
    if (version === (await trackStorage.readSentVersion())) return;

    const id = getMissionProgressId(missionId, ownerId);
    const fields = {
      id,
      missionId,
      ownerId,
      trackingStatus,
      ...ownTarget?.organizationIds,
      ...getRouteFields(track),
    };
    const serverTimeField = track?.lastPoint ? 'receivedAt' : undefined;
    try {
      await writeDocuments([{ collection: 'missionProgress', id, fields, serverTimeField }]);
      await trackStorage.writeSentVersion(version);
    } catch (error) {
      // Rules refuse a `lastPoint` that is older than the stored one. The points are still valid.
      if (toAppErrorData(error).code !== 'permission_denied') throw error;
    }
  }

  async function sendChunks(keys: readonly string[]): Promise<void> {
    const chunks = await trackStorage.readChunks(keys);
    const maxChunkLength = Math.max(...chunks.map((chunk) => chunk.points.length));
    while (chunks.length > 0) {
      const batch = chunks.splice(0, Math.ceil(BATCH_POINT_COUNT / maxChunkLength));
      const points = batch.flatMap((chunk) => chunk.points);
      await writeDocuments(
        points.map((point) => ({
          collection: 'trackPoints',
          id: point.id,
          fields: { ...point, missionId, ownerId },
        })),
      );
      await services.storage.multiRemove(batch.map((chunk) => chunk.key));
    }
  }

  /** Also runs between batches, so that the position stays live during a long backlog. */
  async function renewLeaseAndSendProgress(): Promise<void> {
    const nextSendAt = Date.now() + REQUEST_TIMEOUT_MS;
    await trackStorage.writeSendState({ nextSendAt, hasFailed: false });
    await sendProgress();
  }

  async function sendPoints(): Promise<void> {
    const keys = await trackStorage.findChunkKeys();
    while (keys.length > 0) {
      await sendChunks(keys.splice(0, BATCH_POINT_COUNT));
      if (keys.length > 0) await renewLeaseAndSendProgress();
    }
  }

  /** Sends the newest position first, then every stored point unless `pointsDueAt` is still ahead. */
  async function sendTrack(pointsDueAt = 0): Promise<void> {
    const startedAt = Date.now();
    const shouldSendPoints = !isWithin(pointsDueAt, POINTS_INTERVAL_MS);
    let sendState: SendState = { nextSendAt: startedAt + POSITION_INTERVAL_MS, hasFailed: true };
    try {
      await renewLeaseAndSendProgress();
      if (shouldSendPoints) await sendPoints();
      const nextPointsAt = shouldSendPoints ? startedAt + POINTS_INTERVAL_MS : pointsDueAt;
      sendState = { ...sendState, nextPointsAt, hasFailed: false };
    } finally {
      await trackStorage.writeSendState(sendState);
    }
  }

  /** Sends at most once in `POSITION_INTERVAL_MS`. A failed request leaves its points for the next. */
  async function sendTrackIfDue(): Promise<void> {
    const sendState = await trackStorage.readSendState();
    if (isWithin(sendState?.nextSendAt ?? 0, REQUEST_TIMEOUT_MS)) return;
    try {
      await sendTrack(sendState?.nextPointsAt);
    } catch (error) {
      if (isUnexpectedError(error) || toAppErrorData(error).code === 'storage_failed') throw error;
    }
  }

  return { sendProgress, sendTrack, sendTrackIfDue };
}
