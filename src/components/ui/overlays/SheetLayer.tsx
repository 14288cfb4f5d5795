import { useEffect, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

export interface SheetProps {
  label: string;
  isFullHeight: boolean;
  onClose: () => void;
  children: ReactNode;
}

/** One sheet's scrim, entrance animation and keyboard avoidance. */
export function SheetLayer({ sheet, isCovered }: { sheet: SheetProps; isCovered: boolean }) {
  const { isFullHeight, onClose, children } = sheet;
  const { top } = useSafeAreaInsets();
  const offsetY = useSharedValue(64);
  const entranceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => offsetY.set(withTiming(0, { duration: 180 })), [offsetY]);

  return (
    <View className="absolute inset-0" aria-hidden={isCovered} collapsable={false}>
      <Pressable
        aria-hidden
        tabIndex={-1}
        className="absolute inset-0 bg-scrim/70"
        onPress={onClose}
      />
      <KeyboardAvoidingView
        behavior="padding"
        pointerEvents="box-none"
        style={{ flex: 1, justifyContent: 'flex-end', paddingTop: top + 16 }}
      >
        <Animated.View style={[{ flexShrink: 1, flexGrow: isFullHeight ? 1 : 0 }, entranceStyle]}>
          {children}
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}
