import { z } from 'zod';
import { MINUTE_MS } from '../common/durations';
import { coordinatesSchema, getDistanceMeters, type Coordinates } from '../places/coordinates';
import { isReachable, parseFix, shouldRecordTrackPoint } from './fixFilter';
import { appendToRoute, decodeRoute, encodeRoute } from './route';
import { positionSchema, type LocationFix, type Position } from './trackPoint';

/** This many consecutive outliers that agree with each other prove that `lastPoint` was wrong. */
const RECOVERY_OUTLIER_COUNT = 5;
/** A fix that precedes `lastPoint` by more than this is not late: the clock has been set back. */
const MAX_FIX_DELAY_MS = 10 * MINUTE_MS;
/** Receiver noise stays within this radius, so positions inside it add no lasting distance. */
const ANCHOR_RADIUS_METERS = 100;

/** The stored state of a trip. Its size is bounded for any trip length. */
export const trackSchema = z.object({
  /** The newest valid position, recorded or not. */
  lastPoint: positionSchema.nullable().default(null),
  lastRecordedPoint: positionSchema.nullable().default(null),
  /** The route's last point. `distanceMeters` ends with the line from it to `lastRecordedPoint`. */
  anchor: coordinatesSchema.nullable().default(null),
  outliers: z.array(positionSchema).default([]),
  routePolyline: z.string().default(''),
  distanceMeters: z.number().min(0).default(0),
});
export type Track = z.infer<typeof trackSchema>;

type DecodedTrack = Omit<Track, 'routePolyline'> & { route: Coordinates[] };

function acceptPosition(track: DecodedTrack, position: Position): DecodedTrack {
  const { lastRecordedPoint, route, distanceMeters } = track;
  const movedTrack = { ...track, lastPoint: position, outliers: [] };
  if (!shouldRecordTrackPoint(lastRecordedPoint, position)) return movedTrack;

  const recordedTrack = { ...movedTrack, lastRecordedPoint: position };
  const anchoredFields = {
    anchor: { lat: position.lat, lng: position.lng },
    route: appendToRoute(route, position),
  };
  if (!lastRecordedPoint) return { ...recordedTrack, ...anchoredFields };

  // Each recorded point replaces the last leg until one leaves the radius, so a parked car's noise
  // never accumulates, and a car in a traffic jam loses no distance.
  const anchor = track.anchor ?? lastRecordedPoint;
  const legMeters = getDistanceMeters(anchor, position);
  const anchorMeters = Math.max(distanceMeters - getDistanceMeters(anchor, lastRecordedPoint), 0);
  return {
    ...recordedTrack,
    ...(legMeters >= ANCHOR_RADIUS_METERS ? anchoredFields : { anchor }),
    distanceMeters: anchorMeters + legMeters,
  };
}

function addOutlier(track: DecodedTrack, position: Position): DecodedTrack {
  const lastOutlier = track.outliers.at(-1);
  const isConsistent = lastOutlier !== undefined && isReachable(lastOutlier, position);
  const outliers = isConsistent ? [...track.outliers, position] : [position];
  if (outliers.length < RECOVERY_OUTLIER_COUNT) return { ...track, outliers };

  // The jump to `position` adds no distance. A route that holds only the outlier is discarded.
  const route = track.route.length === 1 ? [] : track.route;
  return acceptPosition({ ...track, route, lastRecordedPoint: null }, position);
}

function addPosition(track: DecodedTrack, position: Position): DecodedTrack {
  const { lastPoint } = track;
  if (!lastPoint) return acceptPosition(track, position);

  const delayMs = lastPoint.recordedAt - position.recordedAt;
  if (delayMs > MAX_FIX_DELAY_MS) return addOutlier(track, position);
  if (delayMs >= 0) return track;
  return isReachable(lastPoint, position)
    ? acceptPosition(track, position)
    : addOutlier(track, position);
}

/** Filters and samples `fixes`. Returns the advanced track and the positions to store as points. */
export function advanceTrack(initialTrack: Track, fixes: readonly LocationFix[]) {
  let track: DecodedTrack = { ...initialTrack, route: decodeRoute(initialTrack.routePolyline) };
  const recordedPositions: Position[] = [];
  for (const position of fixes.flatMap((fix) => parseFix(fix) ?? [])) {
    track = addPosition(track, position);
    if (track.lastRecordedPoint === position) recordedPositions.push(position);
  }
  const { route, ...fields } = track;
  return { track: { ...fields, routePolyline: encodeRoute(route) }, recordedPositions };
}
