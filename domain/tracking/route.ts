import { decode, encode } from '@mapbox/polyline';
import simplify from 'simplify-js';
import type { Coordinates } from '../places/coordinates';

const MAX_ROUTE_POINT_COUNT = 500;
/** Below the maximum, so that simplification runs at most once in 100 appends. */
const SIMPLIFIED_POINT_COUNT = 400;
/** About 1 m, which is the precision of an encoded polyline. */
const MIN_TOLERANCE_DEGREES = 0.00001;

export function encodeRoute(points: readonly Coordinates[]): string {
  return encode(points.map(({ lat, lng }) => [lat, lng]));
}

export function decodeRoute(routePolyline: string): Coordinates[] {
  return decode(routePolyline).map(([lat, lng]) => ({ lat, lng }));
}

function simplifyRoute(points: Coordinates[], tolerance = MIN_TOLERANCE_DEGREES): Coordinates[] {
  const vertices = points.map(({ lat, lng }) => ({ x: lng, y: lat }));
  const simplified = simplify(vertices, tolerance).map(({ x, y }) => ({ lat: y, lng: x }));
  return simplified.length <= SIMPLIFIED_POINT_COUNT
    ? simplified
    : simplifyRoute(points, tolerance * 2);
}

/** The result has at most `MAX_ROUTE_POINT_COUNT` points, and keeps both ends. */
export function appendToRoute(route: readonly Coordinates[], point: Coordinates): Coordinates[] {
  const points = [...route, point];
  return points.length > MAX_ROUTE_POINT_COUNT ? simplifyRoute(points) : points;
}
