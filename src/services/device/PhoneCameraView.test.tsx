import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';
import type { CameraHandle } from '../CameraService';
import { PhoneCameraView } from './PhoneCameraView';

function renderCamera() {
  const ref = createRef<CameraHandle>();
  render(
    <PhoneCameraView ref={ref} angle="front" isTorchOn onReady={jest.fn()} onError={jest.fn()} />,
  );
  return ref.current!;
}

test('pictures follow the way that the phone is held, despite the portrait lock', () => {
  renderCamera();

  const { props } = screen.UNSAFE_getByType(CameraView);
  expect(props.responsiveOrientationWhenOrientationLocked).toBe(true);
});

test('takePicture resolves to the captured file', async () => {
  const picture = { uri: 'file:///cache/1.jpg', width: 4000, height: 3000, format: 'jpg' } as const;
  jest.spyOn(CameraView.prototype, 'takePictureAsync').mockResolvedValue(picture);

  expect(await renderCamera().takePicture()).toEqual({ uri: picture.uri });
});
