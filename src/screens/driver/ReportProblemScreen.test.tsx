import { screen } from '@testing-library/react-native';
import { openMissionAction, renderStep } from '@/test/support/driverScreens';
import { pressControl } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

test('a report needs a problem type', async () => {
  await renderStep('pickupNavigation');
  await openMissionAction('Report a problem');

  await pressControl('Send report');

  expect(screen.getByText('Choose what happened.')).toBeOnTheScreen();
});

test('a problem reported offline is listed when the form is opened again', async () => {
  const services = await renderStep('pickupNavigation');
  await runInAct(() => services.network.isNetworkConnected.setValue(false));
  await openMissionAction('Report a problem');
  await pressControl('Breakdown', 'radio');
  await pressControl('Send report');

  await openMissionAction('Report a problem');

  expect(await screen.findByText('Already reported')).toBeOnTheScreen();
});
