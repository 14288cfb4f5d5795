import { z } from 'zod';
import { idSchema } from '@/domain';
import { parseJson } from '@/src/services/parseJson';
import type { KeyValueStorage } from '@/src/services/storageServices';
import { SESSION_STORAGE_KEY } from '@/src/store/storageKeys';

/** Not under a user's id, because the background task learns the user from it. */
const TARGET_STORAGE_KEY = `${SESSION_STORAGE_KEY}/tracking`;

const trackingTargetSchema = z.object({
  userId: idSchema,
  missionId: idSchema,
  trackingStatus: z.enum(['background', 'foreground', 'unavailable']),
});

/** The one mission that receives this phone's location fixes. */
export type TrackingTarget = z.infer<typeof trackingTargetSchema>;
export type TrackKey = Pick<TrackingTarget, 'userId' | 'missionId'>;

export async function readTrackingTarget(storage: KeyValueStorage) {
  return parseJson(trackingTargetSchema, await storage.getItem(TARGET_STORAGE_KEY));
}

export function writeTrackingTarget(storage: KeyValueStorage, target: TrackingTarget) {
  return storage.setItem(TARGET_STORAGE_KEY, JSON.stringify(target));
}

export function removeTrackingTarget(storage: KeyValueStorage) {
  return storage.removeItem(TARGET_STORAGE_KEY);
}
