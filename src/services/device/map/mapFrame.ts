import { getBounds } from 'geolib';
import type { Coordinates } from '@/domain';

/** Padding around the framed points, for their markers. */
export const FRAME_PADDING = { top: 40, right: 64, bottom: 40, left: 64 };

// About 500 m. Without it, a single point would be framed at the maximum zoom.
const MARGIN_DEGREES = 0.005;

/** Returns the south-west and north-east corners of the area that a map of `points` shows. */
export function getFrameCorners(points: readonly Coordinates[]): [Coordinates, Coordinates] {
  const { minLat, minLng, maxLat, maxLng } = getBounds([...points]);
  return [
    { lat: minLat - MARGIN_DEGREES, lng: minLng - MARGIN_DEGREES },
    { lat: maxLat + MARGIN_DEGREES, lng: maxLng + MARGIN_DEGREES },
  ];
}
