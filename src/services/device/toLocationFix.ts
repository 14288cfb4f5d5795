import type { LocationObject } from 'expo-location';
import { convertSpeed } from 'geolib';
import type { LocationFix } from '../../../domain';

export function toLocationFix({ coords, timestamp }: LocationObject): LocationFix {
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyMeters: coords.accuracy,
    // iOS reports an unknown speed as -1, and timestamps with a fraction of a millisecond.
    speedKmh: coords.speed === null || coords.speed < 0 ? null : convertSpeed(coords.speed, 'kmh'),
    recordedAt: Math.round(timestamp),
  };
}
