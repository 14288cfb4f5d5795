import { screen, waitFor } from '@testing-library/react-native';
import { getUserStorageKey } from '@/src/store/storageKeys';
import { updateDraft } from '@/src/sync/actions';
import { buildMission, buildMissionPrice } from '@/test/support/builders';
import { renderStep } from '@/test/support/driverScreens';
import { createFakeServices } from '@/test/support/fakes/createFakeServices';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

async function renderOffer() {
  const { services } = await renderApp({
    signedInAs: MEMBERS.driver,
    documents: {
      missions: [buildMission({ status: 'assigned' })],
      missionPrices: [buildMissionPrice()],
    },
  });
  return services;
}

async function renderCancelledMission() {
  const services = await renderStep('pickupNavigation');
  await pressControl('Back');
  const missions = [buildMission({ status: 'cancelled', cancelReason: 'Sold on site' })];
  await runInAct(() => services.database.storeDocuments({ missions }));
  return services;
}

test('an offer shows the fee', async () => {
  await renderOffer();

  expect(await screen.findByText('€150')).toBeOnTheScreen();
});

test('an offer accepted offline joins the schedule at once', async () => {
  const services = await renderOffer();
  await runInAct(() => services.network.isNetworkConnected.setValue(false));

  await pressControl('Accept');

  expect(await screen.findByText('Lille to Antwerp')).toBeOnTheScreen();
});

test.each([
  ['Off sick', 'Off sick'],
  ['', null],
])('declining with the text %j sends the reason %j', async (text, reason) => {
  const services = await renderOffer();
  await pressControl('Decline');
  await fillField('Reason (optional)', text);

  await pressControl('Decline mission');

  await waitFor(() =>
    expect(services.functions.call.mock.lastCall?.[1]).toMatchObject({ action: 'decline', reason }),
  );
});

test('Resume opens the unfinished step', async () => {
  await renderStep('arrivalInspection');
  await pressControl('Back');

  await pressControl(/^Resume/);

  expect(await screen.findByText('Step 5 of 7')).toBeOnTheScreen();
});

test('a cancelled mission stays with its reason', async () => {
  await renderCancelledMission();

  expect(await screen.findByText('“Sold on site”')).toBeOnTheScreen();
});

test('a cancelled mission offers a call to dispatch', async () => {
  const services = await renderCancelledMission();

  await pressControl('Call Nordvia Transfers');

  expect(services.links.openUrl).toHaveBeenCalledWith('tel:+3225550100');
});

test('dismissing a cancelled mission removes it', async () => {
  await renderCancelledMission();

  await pressControl('Dismiss');

  expect(await screen.findByText('No missions right now')).toBeOnTheScreen();
});

test('dismissing a mission with an unfinished form asks first', async () => {
  const documents = { missions: [buildMission()] };
  const { services, store } = await renderApp({ signedInAs: MEMBERS.driver, documents });
  await screen.findByText('Lille to Antwerp');
  await runInAct(() => {
    store.dispatch(updateDraft({ missionId: 'mission-1', name: 'expense' }, { amount: '6.50' }));
    services.database.storeDocuments({ missions: [buildMission({ status: 'cancelled' })] });
  });

  await pressControl('Dismiss');

  expect(await screen.findByText('Discard what you haven’t saved?')).toBeOnTheScreen();
});

test('History lists an ended mission', async () => {
  const missions = [buildMission({ status: 'completed', endedAt: Date.now() })];
  await renderApp({ signedInAs: MEMBERS.driver, documents: { missions } });

  await pressControl('History', 'tab');

  expect(await screen.findByText('Completed')).toBeOnTheScreen();
});

test('a stored entry that cannot be parsed is reported', async () => {
  const services = createFakeServices();
  const key = getUserStorageKey('driver-1', 'outbox', 'commands', 'unreadable');
  services.storage.values.set(key, '{"type":"unknown"}');

  await renderApp({ signedInAs: MEMBERS.driver, services });

  expect(await screen.findByText('1 saved item can’t be read')).toBeOnTheScreen();
});
