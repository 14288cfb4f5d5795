import { screen } from '@testing-library/react-native';
import { renderStep } from '../../../test/support/driverScreens';
import { createFakeServices } from '../../../test/support/fakes/createFakeServices';

const WITH_HIDDEN = { includeHiddenElements: true };

test('the next step is rendered ahead, and hidden', async () => {
  await renderStep('departureInspection');

  expect(await screen.findByText('Ready to drive', WITH_HIDDEN)).not.toBeVisible();
});

test('the next step mounts no map until it is shown', async () => {
  await renderStep('departureInspection');
  await screen.findByText('Ready to drive', WITH_HIDDEN);

  expect(screen.queryByTestId('map', WITH_HIDDEN)).toBeNull();
});

test('the next step starts no position watch until it is shown', async () => {
  const services = createFakeServices();
  const watchFixes = jest.spyOn(services.location, 'watchFixes');

  await renderStep('startTransfer', { services });
  await screen.findByText('I’m at the drop-off', WITH_HIDDEN);

  expect(watchFixes).not.toHaveBeenCalled();
});
