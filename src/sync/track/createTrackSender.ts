import {
  AppError,
  getMissionProgressId,
  isUnexpectedError,
  SECOND_MS,
  toAppErrorData,
  type Track,
} from '@/domain';
import type { DocumentWrite } from '@/src/services/Database';
import { REQUEST_TIMEOUT_MS } from '@/src/services/runWithTimeout';
import type { CoreServices } from '@/src/services/Services';
import { createTrackStorage } from './createTrackStorage';
import { readTrackingTarget, type TrackKey } from './trackingTarget';

const SEND_INTERVAL_MS = 10 * SECOND_MS;
/** About 120 KB, which a 2G link delivers within the request timeout. */
const BATCH_POINT_COUNT = 200;

export type TrackingServices = Pick<CoreServices, 'auth' | 'createId' | 'database' | 'storage'>;

/** Empty before the first fix, so the write keeps a route that another phone stored. */
function getRouteFields(track: Track | undefined) {
  if (!track?.lastPoint) return {};
  const { lastPoint, routePolyline, distanceMeters } = track;
  return { lastPoint, routePolyline, distanceMeters, sentAt: Date.now() };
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
    const trackingStatus = target?.missionId === missionId ? target.trackingStatus : 'off';
    const version = `${trackingStatus}/${track?.lastPoint?.recordedAt ?? 0}`;
    if (version === (await trackStorage.readSentVersion())) return;

    const id = getMissionProgressId(missionId, ownerId);
    const fields = { id, missionId, ownerId, trackingStatus, ...getRouteFields(track) };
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

  /** Sends the newest position first, then every stored point. */
  async function sendTrack(): Promise<void> {
    const nextSendAt = Date.now() + SEND_INTERVAL_MS;
    let hasFailed = true;
    try {
      await renewLeaseAndSendProgress();
      const keys = await trackStorage.findChunkKeys();
      while (keys.length > 0) {
        await sendChunks(keys.splice(0, BATCH_POINT_COUNT));
        if (keys.length > 0) await renewLeaseAndSendProgress();
      }
      hasFailed = false;
    } finally {
      await trackStorage.writeSendState({ nextSendAt, hasFailed });
    }
  }

  /** Sends at most once in `SEND_INTERVAL_MS`. A failed request leaves its points for the next. */
  async function sendTrackIfDue(): Promise<void> {
    const sendState = await trackStorage.readSendState();
    const waitMs = (sendState?.nextSendAt ?? 0) - Date.now();
    // A wait above `REQUEST_TIMEOUT_MS` means that the clock was set back.
    if (waitMs > 0 && waitMs <= REQUEST_TIMEOUT_MS) return;
    try {
      await sendTrack();
    } catch (error) {
      if (isUnexpectedError(error) || toAppErrorData(error).code === 'storage_failed') throw error;
    }
  }

  return { sendProgress, sendTrack, sendTrackIfDue };
}
