import { z } from 'zod';
import { idSchema } from '@/domain';
import { parseJson } from '@/src/services/parseJson';
import { runStorageOperation } from '@/src/services/runStorageOperation';
import type { KeyValueStorage } from '@/src/services/storageServices';
import { SESSION_STORAGE_KEY } from '@/src/store/storageKeys';

/** This key has no user id, because the background task reads `userId` from its value. */
const TARGET_STORAGE_KEY = `${SESSION_STORAGE_KEY}/tracking`;

const trackingTargetSchema = z.object({
  userId: idSchema,
  missionId: idSchema,
  /** Copied to `missionProgress`, so that its read rule need not look up the mission. */
  organizationIds: z.object({ logisticsOrgId: idSchema, clientOrgId: idSchema }).optional(),
  trackingStatus: z.enum(['background', 'foreground', 'unavailable']),
});

/** The one mission that receives this phone's location fixes. */
export type TrackingTarget = z.infer<typeof trackingTargetSchema>;
export type TrackKey = Pick<TrackingTarget, 'userId' | 'missionId'>;

export async function readTrackingTarget(storage: KeyValueStorage) {
  return parseJson(trackingTargetSchema, await storage.getItem(TARGET_STORAGE_KEY));
}

export function writeTrackingTarget(storage: KeyValueStorage, target: TrackingTarget) {
  return runStorageOperation(() => storage.setItem(TARGET_STORAGE_KEY, JSON.stringify(target)));
}

export function removeTrackingTarget(storage: KeyValueStorage) {
  return storage.removeItem(TARGET_STORAGE_KEY);
}
