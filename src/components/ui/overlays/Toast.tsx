import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useReducedMotion } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import { useAnnouncement } from '../feedback/useAnnouncement';
import type { ToastContent, ToastRef } from './OverlayContext';

const SUCCESS_DURATION_MS = 2000;
const ERROR_DURATION_MS = 6000;

function ToastMessage({ message }: MessageComponentProps) {
  const { top } = useSafeAreaInsets();
  useAnnouncement(message.message);
  const isError = message.type === 'danger';

  return (
    <View
      accessible
      role="alert"
      aria-live="assertive"
      className="mx-4 min-h-14 flex-row items-center gap-3 rounded-field border border-borderStrong bg-raised px-4 py-3"
      style={{ marginTop: top + 4 }}
    >
      <Icon
        name={isError ? 'alert-circle' : 'checkmark-circle'}
        size={24}
        color={isError ? 'danger' : 'success'}
      />
      <Text variant="labelStrong" className="flex-1">
        {message.message}
      </Text>
    </View>
  );
}

export function Toast({ ref }: { ref: ToastRef }) {
  const flashRef = useRef<FlashMessage>(null);
  const isMotionReduced = useReducedMotion();
  const [toast, setToast] = useState<{ key: number; message: ToastContent }>();

  useImperativeHandle(ref, () => ({
    showMessage: (message) => setToast((previous) => ({ key: (previous?.key ?? 0) + 1, message })),
  }));
  useEffect(() => {
    if (toast) flashRef.current?.showMessage(toast.message);
  }, [toast]);

  return (
    <FlashMessage
      // A hide animation clears whichever message is current, so each message has its own instance.
      key={toast?.key}
      ref={flashRef}
      position="top"
      canRegisterAsDefault={false}
      animated={!isMotionReduced}
      duration={toast?.message.type === 'danger' ? ERROR_DURATION_MS : SUCCESS_DURATION_MS}
      MessageComponent={ToastMessage}
    />
  );
}
