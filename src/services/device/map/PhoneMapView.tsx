import { useEffect, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import MapView, { Marker, Polyline, type LatLng } from 'react-native-maps';
import { SECOND_MS, type Coordinates } from '@/domain';
import type { MapMarker, MapViewProps } from '@/src/services/MapViewProps';
import { colors } from '@/src/theme/colors';
import { FRAME_PADDING, getFrameCorners } from './mapFrame';

const LINE_STYLES = {
  solid: { strokeColor: colors.accent, strokeWidth: 4 },
  dotted: { strokeColor: colors.textSecondary, strokeWidth: 3, lineDashPattern: [1, 8] },
};

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function toLatLng({ lat, lng }: Coordinates): LatLng {
  return { latitude: lat, longitude: lng };
}

function PhoneMapMarker({ marker }: { marker: MapMarker }) {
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
      {/* Fabric would flatten a layout-only root, and size the bitmap from its first child. */}
      <View collapsable={false}>{marker.content}</View>
    </Marker>
  );
}

export function PhoneMapView({ focusPoints, markers, lines, insets, onPress }: MapViewProps) {
  const mapRef = useRef<MapView>(null);
  const [isReady, setIsReady] = useState(false);
  const [hasPanned, setHasPanned] = useState(false);

  useEffect(() => {
    if (!isReady || hasPanned || focusPoints.length === 0) return;
    const corners = getFrameCorners(focusPoints).map(toLatLng);
    mapRef.current?.fitToCoordinates(corners, { edgePadding: FRAME_PADDING, animated: false });
  }, [focusPoints, hasPanned, isReady]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      userInterfaceStyle="dark"
      // Padding also moves the map provider's attribution out from under the overlays.
      mapPadding={{ top: 0, right: 0, bottom: 0, left: 0, ...insets }}
      pitchEnabled={false}
      rotateEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onPanDrag={() => setHasPanned(true)}
      onPress={({ nativeEvent: { coordinate } }) =>
        onPress?.({ lat: coordinate.latitude, lng: coordinate.longitude })
      }
    >
      {lines?.map(({ id, points, pattern }) => (
        <Polyline key={id} coordinates={points.map(toLatLng)} {...LINE_STYLES[pattern]} />
      ))}
      {markers.map((marker) => (
        <PhoneMapMarker key={marker.id} marker={marker} />
      ))}
    </MapView>
  );
}
