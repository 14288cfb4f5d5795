import { screen, waitFor } from '@testing-library/react-native';
import { openMissionAction, renderStep } from '@/test/support/driverScreens';
import { createFakeServices } from '@/test/support/fakes/createFakeServices';
import { pressControl } from '@/test/support/renderApp';

const WITH_HIDDEN = { includeHiddenElements: true };

test('the next step is not mounted', async () => {
  await renderStep('departureInspection');

  expect(screen.queryByText('Ready to drive', WITH_HIDDEN)).toBeNull();
});

test('the previous step unmounts', async () => {
  await renderStep('pickupNavigation');

  await pressControl('I’m at the pickup');

  expect(screen.queryByText('I’m at the pickup', WITH_HIDDEN)).toBeNull();
});

test('starting the transfer opens the map of the drop-off', async () => {
  await renderStep('startTransfer');

  await pressControl('Start transfer');

  expect(await screen.findByText('Step 4 of 7')).toBeOnTheScreen();
  expect(await screen.findByTestId('map')).toBeVisible();
});

test('an inspection starts the position watch before the camera opens', async () => {
  const services = createFakeServices();
  const watchFixes = jest.spyOn(services.location, 'watchFixes');

  await renderStep('departureInspection', { services });

  await waitFor(() => expect(watchFixes).toHaveBeenCalled());
});

test('"Back to navigation" replaces the inspection with the previous step', async () => {
  await renderStep('departureInspection');

  await openMissionAction('Back to navigation');

  expect(screen.getByText('I’m at the pickup')).toBeVisible();
  expect(screen.queryByText('Take photos', WITH_HIDDEN)).toBeNull();
});
