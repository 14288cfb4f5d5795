import { useCallback, useEffect } from 'react';
import { View } from 'react-native';
import FlashMessage, { type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../display/Icon';
import { Text } from '../display/Text';
import type { ToastRef } from './OverlayContext';

const SUCCESS_DURATION_MS = 2000;
const ERROR_DURATION_MS = 6000;

function ToastMessage({ message, toastRef }: MessageComponentProps & { toastRef: ToastRef }) {
  const { top } = useSafeAreaInsets();
  const isError = message.type === 'danger';

  // The library's own timer would outlive a sheet that closes while its toast is showing.
  useEffect(() => {
    const durationMs = isError ? ERROR_DURATION_MS : SUCCESS_DURATION_MS;
    const timer = setTimeout(() => toastRef.current?.hideMessage(), durationMs);
    return () => clearTimeout(timer);
  }, [isError, message, toastRef]);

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
  const renderMessage = useCallback(
    (props: MessageComponentProps) => <ToastMessage {...props} toastRef={ref} />,
    [ref],
  );
  return (
    <FlashMessage
      ref={ref}
      position="top"
      canRegisterAsDefault={false}
      autoHide={false}
      // The library's hide animation clears a message that is shown while it runs.
      animated={false}
      MessageComponent={renderMessage}
    />
  );
}
