import { CameraView } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';
import { StyleSheet } from 'react-native';
import { AppError } from '@/domain';
import type { CameraViewProps } from '../CameraService';

export function PhoneCameraView({ ref, isTorchOn, onReady, onError }: CameraViewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    takePicture: async () => {
      // `skipProcessing` would be faster, but some phones then return a rotated picture.
      const picture = await cameraRef.current?.takePictureAsync();
      if (!picture) throw new AppError('unexpected', 'takePicture was called after unmounting.');
      return { uri: picture.uri };
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={StyleSheet.absoluteFill}
      facing="back"
      enableTorch={isTorchOn}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={onReady}
      onMountError={onError}
    />
  );
}
