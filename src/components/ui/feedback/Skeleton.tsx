import { useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { Card } from '../structure/Card';

function SkeletonCard() {
  return (
    <Card>
      <View className="flex-row justify-between">
        <View className="h-6 w-28 rounded-plate bg-raised" />
        <View className="h-7 w-24 rounded-full bg-raised" />
      </View>
      <View className="h-4 w-36 rounded-full bg-raised" />
      <View className="h-3 w-2/3 rounded-full bg-raised" />
      <View className="h-3 w-1/2 rounded-full bg-raised" />
    </Card>
  );
}

export function Skeleton({ label }: { label: string }) {
  const opacity = useSharedValue(1);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: 900 }), -1, true));
  }, [opacity]);

  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label={label} className="gap-2">
        <SkeletonCard />
        <SkeletonCard />
        <SkeletonCard />
      </View>
    </Animated.View>
  );
}
