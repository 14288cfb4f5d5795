import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Polyline } from 'react-native-maps';
import { colors } from '../../../theme/colors';
import type { MapViewProps } from '../../MapViewProps';
import { FRAME_PADDING, getFrameCorners } from './mapFrame';
import { PhoneMapMarker } from './PhoneMapMarker';
import { toLatLng } from './toLatLng';

const LINE_STYLES = {
  solid: { strokeColor: colors.accent, strokeWidth: 4 },
  dotted: { strokeColor: colors.textSecondary, strokeWidth: 3, lineDashPattern: [1, 8] },
};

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
