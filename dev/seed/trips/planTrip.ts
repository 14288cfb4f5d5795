import { getDistanceMeters, HOUR_MS, type LocationFix, type Mission } from '@/domain';
import { interpolatePoint, parsePoints, smoothPath, type Point } from '../smoothPath';

const MAX_URBAN_TRIP_KM = 20;
const URBAN_SPEED_KMH = 25;
const HIGHWAY_SPEED_KMH = 85;

/** Approximate `lat,lng` waypoints of the main roads between two towns. */
const ROADS: Record<string, string> = {
  'Lille/Antwerp': `50.66,3.09 50.72,3.12 50.77,3.18 50.80,3.27 50.84,3.35 50.88,3.45 50.95,3.57
    51.01,3.70 51.04,3.80 51.07,3.97 51.12,4.08 51.15,4.18 51.19,4.30 51.20,4.38`,
  'Rotterdam/Ghent': `51.87,4.57 51.80,4.65 51.72,4.63 51.62,4.71 51.50,4.74 51.39,4.62 51.29,4.46
    51.22,4.45 51.19,4.40 51.19,4.30 51.15,4.18 51.12,4.08 51.07,3.97 51.04,3.80`,
  'Brussels/Cologne': `50.86,4.48 50.86,4.66 50.79,4.90 50.72,5.15 50.68,5.45 50.68,5.64 50.64,5.78
    50.66,5.98 50.72,6.12 50.80,6.17 50.84,6.42 50.88,6.66 50.93,6.83`,
  'Brussels/Zaventem':
    '50.853,4.369 50.850,4.402 50.865,4.410 50.877,4.425 50.885,4.450 50.888,4.470',
  'Reims/Lille': `49.29,3.97 49.44,3.92 49.59,3.70 49.70,3.45 49.83,3.24 50.00,3.20 50.16,3.15
    50.26,3.00 50.32,2.88 50.43,2.98 50.57,3.09`,
  'Reims/Basel': `49.19,4.12 49.04,4.33 49.07,4.88 49.11,5.40 49.19,5.90 49.20,6.17 49.12,6.35
    49.14,6.80 48.95,7.10 48.78,7.30 48.74,7.68 48.57,7.72 48.42,7.49 48.26,7.42 48.08,7.39
    47.77,7.39 47.61,7.53`,
  'Cologne/Frankfurt': `50.93,7.04 50.89,7.17 50.77,7.24 50.62,7.40 50.53,7.60 50.45,7.80 50.39,8.08
    50.22,8.24 50.07,8.39 50.04,8.50 50.06,8.61`,
};

/** Returns the waypoints in driving order, or none if `ROADS` does not link the two towns. */
function getRoadWaypoints(fromTown: string, toTown: string): Point[] {
  const outboundRoad = ROADS[`${fromTown}/${toTown}`];
  if (outboundRoad) return parsePoints(outboundRoad);
  return parsePoints(ROADS[`${toTown}/${fromTown}`] ?? '').reverse();
}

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
