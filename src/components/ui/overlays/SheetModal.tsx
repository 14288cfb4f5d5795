import { use, useEffect, useRef, type PropsWithChildren } from 'react';
import { Modal, Pressable } from 'react-native';
import type FlashMessage from 'react-native-flash-message';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DialogContext, useOverlays } from './OverlayContext';
import { Toast } from './Toast';

type SheetModalProps = PropsWithChildren<{
  label: string;
  isFullHeight: boolean;
  onClose: () => void;
}>;

/** The window behind a sheet: scrim, entrance, keyboard avoidance, and its dialogs and toasts. */
export function SheetModal({ label, isFullHeight, onClose, children }: SheetModalProps) {
  const { top } = useSafeAreaInsets();
  const { registerSheet } = useOverlays();
  const { dialog, hostRef } = use(DialogContext);
  const toastRef = useRef<FlashMessage>(null);
  useEffect(() => registerSheet(toastRef), [registerSheet]);

  const offsetY = useSharedValue(64);
  const entranceStyle = useAnimatedStyle(() => ({ transform: [{ translateY: offsetY.get() }] }));
  useEffect(() => offsetY.set(withTiming(0, { duration: 180 })), [offsetY]);

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={label}
      onRequestClose={onClose}
    >
      <GestureHandlerRootView style={{ flex: 1 }}>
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
        {hostRef === toastRef && dialog}
        <Toast ref={toastRef} />
      </GestureHandlerRootView>
    </Modal>
  );
}
