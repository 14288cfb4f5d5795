export type Point = readonly [number, number];

const PASS_COUNT = 3;

export function interpolatePoint(from: Point, to: Point, fraction: number): Point {
  return [from[0] + (to[0] - from[0]) * fraction, from[1] + (to[1] - from[1]) * fraction];
}

/** Rounds the corners with Chaikin's algorithm. Endpoints and repeated points are preserved. */
export function smoothPath(points: readonly Point[], passCount = PASS_COUNT): readonly Point[] {
  if (passCount === 0) return points;
  const cutPoints = points.flatMap((point, index) => [
    interpolatePoint(point, points[index - 1] ?? point, 0.25),
    interpolatePoint(point, points[index + 1] ?? point, 0.25),
  ]);
  return smoothPath(cutPoints, passCount - 1);
}

/** Parses pairs in the form `1,2 3,4`. */
export function parsePoints(text: string): Point[] {
  return Array.from(text.matchAll(/(\S+),(\S+)/g), ([, first, second]) => [
    Number(first),
    Number(second),
  ]);
}
