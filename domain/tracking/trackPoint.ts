import { z } from 'zod';
import { idSchema, MINUTE_MS, ownedDocumentSchema, timestampSchema } from '../common';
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

/** Both writers merge their fields: the command queue sets `currentStep`, and tracking sets the rest. */
export const missionProgressSchema = ownedDocumentSchema.extend({
  revision: z.int().min(0).default(0),
  currentStep: z.int().min(0).max(STEP_COUNT).default(0),
  trackingStatus: z.enum(['off', 'background', 'foreground', 'unavailable']).default('off'),
  lastPoint: positionSchema.nullable().default(null),
  routePolyline: z.string().max(MAX_ROUTE_POLYLINE_LENGTH).default(''),
  distanceMeters: z.number().min(0).default(0),
});
export type MissionProgress = z.infer<typeof missionProgressSchema>;
export type TrackingStatus = MissionProgress['trackingStatus'];

export function getMissionProgressId(missionId: string, driverId: string): string {
  return `${missionId}_${driverId}`;
}

export function isPositionStale(recordedAt: number, now: number): boolean {
  return now - recordedAt > POSITION_MAX_AGE_MS;
}
