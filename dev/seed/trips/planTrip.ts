import { getDistanceMeters, HOUR_MS, type LocationFix, type Mission } from '@/domain';
import { interpolatePoint, smoothPath, type Point } from '../smoothPath';
import { getRoadWaypoints } from './getRoadWaypoints';

const MAX_URBAN_TRIP_KM = 20;
const URBAN_SPEED_KMH = 25;
const HIGHWAY_SPEED_KMH = 85;

const toCoordinates = ([lat, lng]: Point) => ({ lat, lng });

/** Plans a drive at constant speed along the road between two stops. */
export function planTrip({ pickup, drop }: Pick<Mission, 'pickup' | 'drop'>) {
  const waypoints = getRoadWaypoints(pickup.locality, drop.locality);
  const path = smoothPath([[pickup.lat, pickup.lng], ...waypoints, [drop.lat, drop.lng]]);

  let totalKm = 0;
  const segments = path.map((from, index) => {
    const to = path[index + 1] ?? from;
    const startKm = totalKm;
    totalKm += getDistanceMeters(toCoordinates(from), toCoordinates(to)) / 1000;
    return { from, to, startKm, endKm: totalKm };
  });
  const speedKmh = totalKm > MAX_URBAN_TRIP_KM ? HIGHWAY_SPEED_KMH : URBAN_SPEED_KMH;

  function getFix(startedAt: number, recordedAt: number): LocationFix {
    const drivenKm = ((recordedAt - startedAt) / HOUR_MS) * speedKmh;
    const segment = segments.find(({ endKm }) => endKm > drivenKm);
    const commonFields = { accuracyMeters: null, recordedAt };
    if (!segment) return { ...commonFields, lat: drop.lat, lng: drop.lng, speedKmh: 0 };

    const { from, to, startKm, endKm } = segment;
    const point = interpolatePoint(from, to, (drivenKm - startKm) / (endKm - startKm));
    return { ...commonFields, ...toCoordinates(point), speedKmh };
  }

  const durationMs = Math.round((totalKm / speedKmh) * HOUR_MS);
  return { distanceKm: Math.round(totalKm), durationMs, getFix };
}
