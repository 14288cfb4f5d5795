import { fireEvent, screen } from '@testing-library/react-native';
import { getErrorMessage } from '@/domain';
import type { PermissionStatus } from '@/src/services/deviceServices';
import { renderStep } from '@/test/support/driverScreens';
import { createFakeServices } from '@/test/support/fakes/createFakeServices';
import { pressControl } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

async function renderCamera(permission: PermissionStatus = 'granted') {
  const services = createFakeServices();
  services.camera.getPermission.mockResolvedValue(permission);
  await renderStep('departureInspection', { services });
  await pressControl('Take photos');
  return services;
}

test('the shutter advances without waiting for storage', async () => {
  const services = await renderCamera();
  jest.spyOn(services.fileStore, 'importFile').mockReturnValue(new Promise(() => {}));

  await pressControl('Take photo');

  expect(screen.getByText('2 of 10')).toBeOnTheScreen();
});

test('the shutter gives haptic feedback', async () => {
  const services = await renderCamera();

  await pressControl('Take photo');

  expect(services.haptics.playFeedback).toHaveBeenCalledWith('impact');
});

test('a photo that cannot be stored returns to its angle with the reason', async () => {
  const services = await renderCamera();
  jest.spyOn(services.fileStore, 'importFile').mockRejectedValue(new Error('ENOSPC'));

  await pressControl('Take photo');

  expect(await screen.findByText(getErrorMessage('storage_failed'))).toBeOnTheScreen();
  expect(screen.getByText('1 of 10')).toBeOnTheScreen();
});

test('Retake returns to the last photographed angle', async () => {
  await renderCamera();
  await pressControl('Take photo');
  await pressControl('Skip');

  await pressControl('Retake front');

  expect(screen.getByText('1 of 10')).toBeOnTheScreen();
});

test('the torch stays on for the next angle', async () => {
  await renderCamera();
  await pressControl('Turn torch on');

  await pressControl('Take photo');

  expect(screen.getByTestId('camera')).toHaveProp('isTorchOn', true);
});

test('the camera permission is explained before the system prompts', async () => {
  const services = await renderCamera('undetermined');

  expect(await screen.findByText('Keyroute needs the camera')).toBeOnTheScreen();
  expect(services.camera.requestPermission).not.toHaveBeenCalled();
});

test('a denied permission points to Settings', async () => {
  await renderCamera('denied');

  expect(await screen.findByText('Enable camera in Settings')).toBeOnTheScreen();
});

test('the camera starts on return from Settings', async () => {
  const services = await renderCamera('denied');
  services.camera.getPermission.mockResolvedValue('granted');

  await runInAct(services.appState.enterForeground);

  expect(await screen.findByTestId('camera')).toBeOnTheScreen();
});

test('a camera that fails to start can be tried again', async () => {
  await renderCamera();
  fireEvent(await screen.findByTestId('camera'), 'error');
  await screen.findByText('The camera didn’t start');

  await pressControl('Try again');

  expect(screen.getByTestId('camera')).toBeOnTheScreen();
});

test('the preview has the sensor’s 3:4 shape, to which iOS crops the photo', async () => {
  await renderCamera();

  expect(await screen.findByTestId('camera-preview')).toHaveStyle({ aspectRatio: 3 / 4 });
});
