import { screen } from '@testing-library/react-native';
import { AppError, DAY_MS } from '@/domain';
import { selectClockOffsetMs } from '@/src/store/connectivity/serverStatus';
import { createFakeServices } from '@/test/support/fakes/createFakeServices';
import { MEMBERS, renderApp } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

async function renderWithClockAhead() {
  const services = createFakeServices();
  services.serverClock.fetchTime.mockImplementation(() => Promise.resolve(Date.now() - DAY_MS));
  const app = await renderApp({ signedInAs: MEMBERS.driver, services });
  await screen.findByText('Wrong date or time');
  return app;
}

test('an app that the server refuses asks for an update', async () => {
  const services = createFakeServices();
  services.serverClock.fetchTime.mockRejectedValue(new AppError('app_outdated', 'appVersion 2.'));

  await renderApp({ signedInAs: MEMBERS.driver, services });

  expect(await screen.findByText('Update Keyroute')).toBeOnTheScreen();
});

test('a clock that is a day ahead is measured against the server’s', async () => {
  const { store } = await renderWithClockAhead();

  expect(selectClockOffsetMs(store.getState()) / DAY_MS).toBeCloseTo(-1);
});

test('the clock warning ends when the driver returns with a corrected clock', async () => {
  const { services } = await renderWithClockAhead();
  services.serverClock.fetchTime.mockImplementation(() => Promise.resolve(Date.now()));

  await runInAct(() => services.appState.enterForeground());

  expect(screen.queryByText('Wrong date or time')).toBeNull();
});

test('the offline banner promises no saved data to a signed-out user', async () => {
  const { services } = await renderApp();

  await runInAct(() => services.network.isNetworkConnected.setValue(false));

  expect(await screen.findByText('Connect to sign in')).toBeOnTheScreen();
});
