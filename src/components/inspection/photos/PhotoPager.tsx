import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { Photo } from '@/domain';
import { PhotoImage } from './PhotoImage';
import type { Size } from './zoom';
import { ZoomableView } from './ZoomableView';

/** A released swipe settles on the page that it would reach in this time. */
const MOMENTUM_SECONDS = 0.3;

interface PhotoPagerProps {
  photos: readonly Photo[];
  index: number;
  size: Size;
  onIndexChange: (index: number) => void;
}

/** Mounts only the current photo and its neighbours, since each is a full-size download. */
export function PhotoPager({ photos, index, size, onIndexChange }: PhotoPagerProps) {
  const [zoomedIndex, setZoomedIndex] = useState<number | null>(null);
  if (zoomedIndex !== null && zoomedIndex !== index) setZoomedIndex(null);

  const lastIndex = photos.length - 1;
  const pageOffset = useSharedValue(index);
  useEffect(() => pageOffset.set(withTiming(index)), [index, pageOffset]);

  const swipe = Gesture.Pan()
    .enabled(zoomedIndex === null)
    .maxPointers(1)
    .activeOffsetX([-12, 12])
    .onChange(({ translationX }) => {
      pageOffset.set(clamp(index - translationX / size.width, 0, lastIndex));
    })
    .onEnd(({ translationX, velocityX }, isCompleted) => {
      const pageCount = Math.round((translationX + velocityX * MOMENTUM_SECONDS) / size.width);
      const nextIndex = isCompleted ? clamp(index - Math.sign(pageCount), 0, lastIndex) : index;
      pageOffset.set(withTiming(nextIndex));
      scheduleOnRN(onIndexChange, nextIndex);
    });

  const rowStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -pageOffset.get() * size.width }],
  }));

  return (
    <GestureDetector gesture={swipe}>
      <View className="absolute inset-0 overflow-hidden" collapsable={false}>
        <Animated.View
          style={[{ flexDirection: 'row', width: size.width * photos.length }, rowStyle]}
        >
          {photos.map((photo, pageIndex) => (
            <View key={photo.id} style={size} aria-hidden={pageIndex !== index}>
              {Math.abs(pageIndex - index) <= 1 && (
                <ZoomableView
                  size={size}
                  isZoomed={pageIndex === zoomedIndex}
                  onZoomChange={(isZoomed) => setZoomedIndex(isZoomed ? pageIndex : null)}
                >
                  <PhotoImage photo={photo} size="original" hasCaption />
                </ZoomableView>
              )}
            </View>
          ))}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
