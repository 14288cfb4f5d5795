import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { Keyboard } from 'react-native';
import { openMissionAction, renderStep } from '@/test/support/driverScreens';
import { createFakeServices } from '@/test/support/fakes/createFakeServices';
import { pressControl } from '@/test/support/renderApp';

const WITH_HIDDEN = { includeHiddenElements: true };

test('the next step is rendered ahead, and hidden', async () => {
  await renderStep('departureInspection');

  expect(await screen.findByText('Ready to drive', WITH_HIDDEN)).not.toBeVisible();
});

test('the next step receives no touch events', async () => {
  const services = await renderStep('startTransfer');

  await userEvent.press(await screen.findByLabelText('Call Lotte Claes', WITH_HIDDEN));

  expect(services.links.openUrl).not.toHaveBeenCalled();
});

test('the drop step’s hand-off is disabled before the transfer starts', async () => {
  await renderStep('startTransfer');

  expect(await screen.findByLabelText('Open in Waze', WITH_HIDDEN)).toBeDisabled();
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

test('a step mounts its map once it is shown', async () => {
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

test('the previous step unmounts', async () => {
  await renderStep('pickupNavigation');

  await pressControl('I’m at the pickup');

  expect(screen.queryByText('I’m at the pickup', WITH_HIDDEN)).toBeNull();
});

test('going back hides the inspection', async () => {
  await renderStep('departureInspection');

  await openMissionAction('Back to navigation');

  expect(screen.getByText('I’m at the pickup')).toBeVisible();
  expect(screen.getByText('Take photos', WITH_HIDDEN)).not.toBeVisible();
});

test('going back dismisses the keyboard of the hidden inspection', async () => {
  await renderStep('departureInspection');
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await openMissionAction('Back to navigation');

  expect(dismissKeyboard).toHaveBeenCalled();
});
