import { useState } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';
import type { MapViewProps } from '@/src/services/MapViewProps';
import { mapColors } from './mapColors';
import type { Size } from './mapViewport';
import { OfflineMap } from './OfflineMap';

export function PreviewMapView(props: MapViewProps) {
  const [size, setSize] = useState<Size>();

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    // A covered screen has a layout size of zero.
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View
      testID="map"
      style={[StyleSheet.absoluteFill, { overflow: 'hidden', backgroundColor: mapColors.land }]}
      onLayout={handleLayout}
    >
      {size && <OfflineMap {...props} size={size} />}
    </View>
  );
}
