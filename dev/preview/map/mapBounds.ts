import { toCoordinates, type Viewport } from './mapViewport';

export type Bounds = [[west: number, south: number], [east: number, north: number]];

export function getViewportBounds(viewport: Viewport, marginPx = 0): Bounds {
  // The projection's inverse wraps at the antimeridian, which would put `west` east of `east`.
  const getLongitude = (x: number) => ((x - viewport.origin[0]) / viewport.scale / Math.PI) * 180;
  const getLatitude = (y: number) => toCoordinates(viewport, [0, y]).lat;
  return [
    [getLongitude(-marginPx), getLatitude(viewport.height + marginPx)],
    [getLongitude(viewport.width + marginPx), getLatitude(-marginPx)],
  ];
}

export function hasOverlap([minA, maxA]: Bounds, [minB, maxB]: Bounds): boolean {
  return minA[0] <= maxB[0] && minB[0] <= maxA[0] && minA[1] <= maxB[1] && minB[1] <= maxA[1];
}
