import { z } from 'zod';
import { idSchema, MINUTE_MS, ownedDocumentSchema, SECOND_MS, timestampSchema } from '../common';
import { coordinatesSchema } from '../places/coordinates';
import { STEP_COUNT } from './missionStep';

export const MAX_ROUTE_POLYLINE_LENGTH = 10_000;
const POSITION_MAX_AGE_MS = 5 * MINUTE_MS;

export const positionSchema = coordinatesSchema.extend({
  speedKmh: z.number().min(0).nullable(),
  recordedAt: timestampSchema,
});
export type Position = z.infer<typeof positionSchema>;

/** An unfiltered reading from the phone's location service. */
export interface LocationFix extends Position {
  accuracyMeters: number | null;
}

export const trackPointSchema = positionSchema.extend({
  id: idSchema,
  missionId: idSchema,
  ownerId: idSchema,
});
export type TrackPoint = z.infer<typeof trackPointSchema>;

/** Firestore's own type, which is the only one that rules can compare with the request's time. */
const firestoreTimestampSchema = z
  .object({ seconds: z.int() })
  .transform(({ seconds }) => seconds * SECOND_MS);

/** Both writers merge their fields: the command queue sets `currentStep`, and tracking sets the rest. */
export const missionProgressSchema = ownedDocumentSchema.extend({
  revision: z.int().min(0).default(0),
  currentStep: z.int().min(0).max(STEP_COUNT).default(0),
  trackingStatus: z.enum(['off', 'background', 'foreground', 'unavailable']).default('off'),
  lastPoint: positionSchema.nullable().default(null),
  /** The phone's time and the server's for the write of `lastPoint`. */
  sentAt: timestampSchema.nullable().default(null),
  receivedAt: z.union([timestampSchema, firestoreTimestampSchema]).nullable().default(null),
  routePolyline: z.string().max(MAX_ROUTE_POLYLINE_LENGTH).default(''),
  distanceMeters: z.number().min(0).default(0),
});
export type MissionProgress = z.infer<typeof missionProgressSchema>;
export type TrackingStatus = MissionProgress['trackingStatus'];

export function getMissionProgressId(missionId: string, driverId: string): string {
  return `${missionId}_${driverId}`;
}

/** Returns when `lastPoint` was recorded, by the server's clock, however wrong the phone's is. */
export function getPositionTime({
  lastPoint,
  sentAt,
  receivedAt,
}: Pick<MissionProgress, 'lastPoint' | 'sentAt' | 'receivedAt'>): number | null {
  if (!lastPoint) return null;
  if (sentAt === null || receivedAt === null) return lastPoint.recordedAt;
  return receivedAt - Math.max(sentAt - lastPoint.recordedAt, 0);
}

export function isPositionStale(recordedAt: number, now: number): boolean {
  return now - recordedAt > POSITION_MAX_AGE_MS;
}
