import type { LatLng } from 'react-native-maps';
import type { Coordinates } from '../../../../domain';

export function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}
