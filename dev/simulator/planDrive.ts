import { convertSpeed } from 'geolib';
import { getDistanceMeters, SECOND_MS, type Coordinates } from '@/domain';
import type { GpxPoint } from './parseGpx';

const DEFAULT_METERS_PER_SECOND = 15;

export interface DriveStep extends Coordinates {
  /** The time since the previous step. */
  durationMs: number;
  speedKmh: number | null;
}

function toStep(point: GpxPoint, previous: GpxPoint): DriveStep {
  const distanceMeters = getDistanceMeters(previous, point);
  const seconds =
    point.recordedAt === null || previous.recordedAt === null
      ? distanceMeters / DEFAULT_METERS_PER_SECOND
      : Math.max(0, point.recordedAt - previous.recordedAt) / SECOND_MS;
  const speedKmh = seconds > 0 ? convertSpeed(distanceMeters / seconds, 'kmh') : null;
  return { lat: point.lat, lng: point.lng, durationMs: seconds * SECOND_MS, speedKmh };
}

/** Times each of `points`. Given a `start`, it shifts them all so that the first is there. */
export function planDrive(points: readonly GpxPoint[], start?: Coordinates): DriveStep[] {
  const steps = points.map((point, index) => toStep(point, points[index - 1] ?? point));
  const [first] = points;
  if (!first || !start) return steps;
  return steps.map((step) => ({
    ...step,
    lat: start.lat + (step.lat - first.lat),
    lng: start.lng + (step.lng - first.lng),
  }));
}
