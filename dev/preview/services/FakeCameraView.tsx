import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import type { CameraViewProps } from '@/src/services/CameraService';
import { getSamplePhoto } from './getSamplePhoto';

export function FakeCameraView({ ref, angle, isTorchOn, onReady }: CameraViewProps) {
  useImperativeHandle(ref, () => ({ takePicture: () => Promise.resolve(getSamplePhoto(angle)) }));
  const photo = getSamplePhoto(angle);

  const reportReady = useEffectEvent(onReady);
  useEffect(() => reportReady(), []);

  // A blurred copy fills the part of a portrait viewfinder that the landscape photo leaves empty.
  return (
    <div className="fake-camera" data-torch={isTorchOn}>
      <img className="fake-camera-backdrop" src={photo.uri} alt="" />
      <img className="fake-camera-photo" src={photo.uri} alt="" />
    </div>
  );
}
