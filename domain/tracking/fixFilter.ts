import { HOUR_MS, MINUTE_MS, SECOND_MS } from '../common';
import { getDistanceMeters } from '../places/coordinates';
import { positionSchema, type LocationFix, type Position } from './trackPoint';

const RECORD_INTERVAL_MS = 30 * SECOND_MS;
const RECORD_DISTANCE_METERS = 100;
const MAX_ACCURACY_METERS = 100;
const MAX_METERS_PER_HOUR = 300_000;
const STAMP_MAX_AGE_MS = MINUTE_MS;

/** Returns `null` for a fix that is at 0,0, inaccurate or out of range. */
export function parseFix(fix: LocationFix): Position | null {
  const isZero = fix.lat === 0 && fix.lng === 0;
  if (isZero || (fix.accuracyMeters ?? 0) > MAX_ACCURACY_METERS) return null;
  return positionSchema.safeParse({ ...fix, recordedAt: Math.round(fix.recordedAt) }).data ?? null;
}

/** True if a car can drive between the positions in the time between them, given both errors. */
export function isReachable(from: Position, to: Position): boolean {
  const elapsedHours = (to.recordedAt - from.recordedAt) / HOUR_MS;
  return (
    getDistanceMeters(from, to) <= elapsedHours * MAX_METERS_PER_HOUR + 2 * MAX_ACCURACY_METERS
  );
}

export function shouldRecordTrackPoint(lastRecorded: Position | null, position: Position): boolean {
  return (
    lastRecorded === null ||
    position.recordedAt - lastRecorded.recordedAt >= RECORD_INTERVAL_MS ||
    getDistanceMeters(lastRecorded, position) >= RECORD_DISTANCE_METERS
  );
}

/** Returns a photo's time and coordinates. The coordinates are `null` unless `position` is recent. */
export function getPhotoStamp(position: Position | null, takenAt: number) {
  const isFresh = position !== null && Math.abs(takenAt - position.recordedAt) <= STAMP_MAX_AGE_MS;
  return { takenAt, lat: isFresh ? position.lat : null, lng: isFresh ? position.lng : null };
}
