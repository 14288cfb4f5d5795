import { useEffect, useState } from 'react';
import { Marker } from 'react-native-maps';
import { SECOND_MS } from '../../../../domain';
import type { MapMarker } from '../../MapViewProps';
import { toLatLng } from './toLatLng';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

export function PhoneMapMarker({ marker }: { marker: MapMarker }) {
  // Android redraws a tracked marker continuously, so tracking stops once its icon has loaded.
  const [isDrawn, setIsDrawn] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setIsDrawn(true), SECOND_MS);
    return () => clearTimeout(timer);
  }, []);

  return (
    <Marker
      coordinate={toLatLng(marker.coordinates)}
      anchor={CENTER_ANCHOR}
      tracksViewChanges={!isDrawn}
      stopPropagation
      accessibilityLabel={marker.accessibilityLabel}
      onPress={marker.onPress}
    >
      {marker.content}
    </Marker>
  );
}
