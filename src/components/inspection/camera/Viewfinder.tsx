import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useRef, useState, type ReactNode } from 'react';
import { Pressable, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { PHOTO_ANGLE_LABELS, type PhotoAngle } from '@/domain';
import { IconButton, Text, useAction } from '@/src/components/ui';
import { useServices } from '@/src/hooks/useServices';
import type { CameraHandle } from '@/src/services/CameraService';
import type { LocalFile } from '@/src/services/storageServices';
import { CameraOverlay } from './CameraOverlay';

/** iOS crops each photo to the preview's shape, so the preview has the sensor's own. */
const PREVIEW_STYLE = { width: '100%', aspectRatio: 3 / 4 } as const;

interface ShutterButtonProps {
  isDisabled: boolean;
  onPress: () => void;
}

function ShutterButton({ isDisabled, onPress }: ShutterButtonProps) {
  return (
    <Pressable
      role="button"
      aria-label="Take photo"
      disabled={isDisabled}
      onPress={() => onPress()}
      className="h-[84px] w-[84px] rounded-full border-4 border-text p-1 active:opacity-70"
    >
      <View className={`flex-1 rounded-full ${isDisabled ? 'bg-textMuted' : 'bg-text'}`} />
    </Pressable>
  );
}

export interface ViewfinderProps {
  angle: PhotoAngle;
  subtitle?: string;
  /** Drawn under the header. */
  progress?: ReactNode;
  /** The controls on either side of the shutter. */
  leading?: ReactNode;
  trailing?: ReactNode;
  /** The shutter stays disabled until a returned promise settles. */
  onCapture: (file: LocalFile) => unknown;
  onError: () => void;
}

export function Viewfinder(props: ViewfinderProps) {
  const { angle, subtitle, progress, leading, trailing, onCapture, onError } = props;
  const { CameraView, haptics } = useServices();
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const insets = useSafeAreaInsets();
  const cameraRef = useRef<CameraHandle>(null);
  const [isReady, setIsReady] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  const capture = useAction(async () => {
    haptics.playFeedback('impact');
    const file = await cameraRef.current?.takePicture();
    if (file) await onCapture(file);
  });

  return (
    <View className="flex-1 overflow-hidden bg-scrim">
      <View className="absolute inset-0 justify-center">
        <View testID="camera-preview" style={PREVIEW_STYLE}>
          {isFocused && (
            <CameraView
              ref={cameraRef}
              angle={angle}
              isTorchOn={isTorchOn}
              onReady={() => setIsReady(true)}
              onError={onError}
            />
          )}
        </View>
      </View>
      <View className="gap-3 bg-scrim/80 px-4 pb-3" style={{ paddingTop: insets.top + 8 }}>
        <View className="flex-row items-center gap-3">
          <IconButton icon="close" label="Close camera" onPress={() => navigation.goBack()} />
          <View accessible aria-live="polite" className="flex-1 items-center">
            <Text variant="heading" role="heading">
              {PHOTO_ANGLE_LABELS[angle]}
            </Text>
            {subtitle ? (
              <Text variant="label" color="textSecondary">
                {subtitle}
              </Text>
            ) : null}
          </View>
          <IconButton
            icon={isTorchOn ? 'flashlight' : 'flashlight-outline'}
            color={isTorchOn ? 'warning' : undefined}
            label={isTorchOn ? 'Turn torch off' : 'Turn torch on'}
            onPress={() => setIsTorchOn(!isTorchOn)}
          />
        </View>
        {progress}
      </View>
      <CameraOverlay angle={angle} />
      <View
        className="flex-row items-center gap-3 bg-scrim/80 px-6 pt-4"
        style={{ paddingBottom: insets.bottom + 16 }}
      >
        <View className="flex-1 items-start">{leading}</View>
        <ShutterButton isDisabled={!isReady || capture.isRunning} onPress={capture.run} />
        <View className="flex-1 items-end">{trailing}</View>
      </View>
    </View>
  );
}
