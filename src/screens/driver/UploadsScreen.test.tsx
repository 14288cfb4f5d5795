import { screen } from '@testing-library/react-native';
import { AppError, getErrorMessage, type ErrorCode } from '@/domain';
import { renderStep } from '@/test/support/driverScreens';
import { createFakeServices, type FakeServices } from '@/test/support/fakes/createFakeServices';
import { pressControl } from '@/test/support/renderApp';

async function renderWithQueuedPhoto(services: FakeServices) {
  await renderStep('departureInspection', { services });
  await pressControl('Take photos');
  await pressControl('Take photo');
  await pressControl('Close camera');
  await pressControl('Back');
  await pressControl(/1 photo waiting to upload/);
}

async function renderWithFailedUpload(errorCode: ErrorCode) {
  const services = createFakeServices();
  const upload = jest.spyOn(services.mediaStore, 'put');
  upload.mockRejectedValue(new AppError(errorCode, 'Injected upload failure.'));
  await renderWithQueuedPhoto(services);
  await screen.findByText(getErrorMessage(errorCode));
  upload.mockRestore();
  return services;
}

test('"Try again now" sends a photo that waits for its next attempt', async () => {
  await renderWithFailedUpload('server');

  await pressControl('Try again now');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('Retry sends a refused photo', async () => {
  await renderWithFailedUpload('permission_denied');

  await pressControl('Retry');

  expect(await screen.findByText('Everything is sent')).toBeOnTheScreen();
});

test('Discard asks first', async () => {
  await renderWithFailedUpload('permission_denied');

  await pressControl('Discard');

  expect(await screen.findByText('Discard “Front”?')).toBeOnTheScreen();
});

test('a confirmed discard removes the item without sending it', async () => {
  const services = await renderWithFailedUpload('permission_denied');
  await pressControl('Discard');

  await pressControl('Discard it');

  await screen.findByText('Everything is sent');
  expect(services.mediaStore.files.size).toBe(0);
});

test('a refused item offers a call to dispatch', async () => {
  const services = await renderWithFailedUpload('permission_denied');

  await pressControl('Call dispatch');

  expect(services.links.openUrl).toHaveBeenCalledWith('tel:+3225550100');
});

test('a photo whose file is gone shows that reason', async () => {
  const services = createFakeServices();
  jest.spyOn(services.fileStore, 'hasFile').mockResolvedValue(false);

  await renderWithQueuedPhoto(services);

  expect(await screen.findByText(getErrorMessage('file_missing'))).toBeOnTheScreen();
});
