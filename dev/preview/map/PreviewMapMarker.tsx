import { Pressable, View } from 'react-native';
import type { MapMarker } from '@/src/services/MapViewProps';
import type { Pixel } from './mapViewport';

export function PreviewMapMarker({ marker, pixel }: { marker: MapMarker; pixel: Pixel }) {
  const { accessibilityLabel, content, coordinates, onPress } = marker;
  return (
    <div
      className="map-marker"
      style={{ left: pixel[0], top: pixel[1] }}
      data-coordinates={`${coordinates.lat},${coordinates.lng}`}
    >
      {onPress ? (
        <Pressable role="button" aria-label={accessibilityLabel} onPress={onPress}>
          {content}
        </Pressable>
      ) : (
        <View role="img" aria-label={accessibilityLabel}>
          {content}
        </View>
      )}
    </div>
  );
}
