import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { NO_ZOOM, panZoom, scaleZoom, type Size } from './zoom';

const DOUBLE_TAP_SCALE = 2.5;
const MAX_SCALE = 6;

interface ZoomableViewProps {
  size: Size;
  /** Changing it to `false` zooms out. */
  isZoomed: boolean;
  onZoomChange: (isZoomed: boolean) => void;
  children: ReactNode;
}

export function ZoomableView({ size, isZoomed, onZoomChange, children }: ZoomableViewProps) {
  const zoom = useSharedValue(NO_ZOOM);
  useEffect(() => {
    if (!isZoomed) zoom.set(withTiming(NO_ZOOM));
  }, [isZoomed, zoom]);

  const pinch = Gesture.Pinch()
    .onChange(({ scaleChange, focalX, focalY }) => {
      const scale = clamp(zoom.get().scale * scaleChange, 1, MAX_SCALE);
      zoom.set(scaleZoom(zoom.get(), scale, { x: focalX, y: focalY }, size));
    })
    .onEnd(() => scheduleOnRN(onZoomChange, zoom.get().scale > 1));

  const pan = Gesture.Pan()
    .enabled(isZoomed)
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      zoom.set(panZoom(zoom.get(), { x: changeX, y: changeY }, size));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      if (!isZoomed) zoom.set(withTiming(scaleZoom(NO_ZOOM, DOUBLE_TAP_SCALE, { x, y }, size)));
      scheduleOnRN(onZoomChange, !isZoomed);
    });

  const zoomStyle = useAnimatedStyle(() => {
    const { x, y, scale } = zoom.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View className="overflow-hidden" style={size} collapsable={false}>
        <Animated.View style={[size, { pointerEvents: 'none' }, zoomStyle]}>
          {children}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
