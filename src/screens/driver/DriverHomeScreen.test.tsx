import { screen, waitFor } from '@testing-library/react-native';
import { getUserStorageKey } from '@/src/store/storageKeys';
import { updateDraft } from '@/src/sync/actions';
import { getDamageDraftKey, getProblemDraftKey } from '@/src/sync/outbox/draft';
import { buildMembership, buildMission, buildMissionPrice } from '@/test/support/builders';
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

test('an offer shows its status', async () => {
  await renderOffer();

  expect(await screen.findByText('Assigned')).toBeOnTheScreen();
});

test('offers with one window are listed by their planned pickup times', async () => {
  const buildOffer = (id: string, hourUtc: number) =>
    buildMission({ id, status: 'assigned', plannedPickupAt: Date.UTC(2027, 0, 12, hourUtc) });

  await renderApp({
    signedInAs: MEMBERS.driver,
    documents: { missions: [buildOffer('a', 10), buildOffer('b', 9)] },
  });

  const [firstTime, secondTime] = await screen.findAllByText(/around/);
  expect(firstTime).toHaveTextContent(/around 10:00/);
  expect(secondTime).toHaveTextContent(/around 11:00/);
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

test('Resume names the plate', async () => {
  await renderStep('arrivalInspection');

  await pressControl('Back');

  expect(await screen.findByText('GT-482-LM · Step 5 of 7')).toBeOnTheScreen();
});

test('an offer’s detail has the fee, the distance and both answers', async () => {
  await renderOffer();

  await pressControl(/Peugeot 308/);

  expect(await screen.findByText('New offer')).toBeOnTheScreen();
  for (const text of ['€150', /About \d+ km/, 'Accept', 'Decline']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('an unreadable mission costs only its own row', async () => {
  const unreadable = { ...buildMission({ id: 'mission-2' }), currency: 978 as never };

  await renderApp({
    signedInAs: MEMBERS.driver,
    documents: { missions: [buildMission(), unreadable] },
  });

  expect(await screen.findByText('Lille to Antwerp')).toBeOnTheScreen();
  expect(screen.getByText('1 item can’t be shown')).toBeOnTheScreen();
});

test('a long section shows its total, and its missions by page', async () => {
  const missions = Array.from({ length: 12 }, (_, index) =>
    buildMission({ id: `mission-${index}` }),
  );
  await renderApp({ signedInAs: MEMBERS.driver, documents: { missions } });

  await pressControl('Show 2 more');

  expect(screen.getAllByText('Lille to Antwerp')).toHaveLength(12);
});

test('a draft is marked on its mission’s row', async () => {
  const { store } = await renderApp({
    signedInAs: MEMBERS.driver,
    documents: { missions: [buildMission()] },
  });
  await screen.findByText('Lille to Antwerp');

  await runInAct(() =>
    store.dispatch(updateDraft(getProblemDraftKey('mission-1'), { note: 'Hit' })),
  );

  expect(await screen.findByText('Draft: a problem report')).toBeOnTheScreen();
});

test('a replaced driver’s mission moves to History on Dismiss, with no warning about a damage draft', async () => {
  const { services, store } = await renderApp({
    signedInAs: MEMBERS.driver,
    documents: { missions: [buildMission()] },
  });
  await screen.findByText('Lille to Antwerp');
  await runInAct(() => {
    store.dispatch(updateDraft(getDamageDraftKey('mission-1', 'departure'), {}));
    const missions = [buildMission({ driverId: 'driver-2', driverIds: ['driver-1', 'driver-2'] })];
    services.database.storeDocuments({ missions });
  });

  await pressControl('Dismiss');
  await pressControl('History', 'tab');

  expect(await screen.findByText('Reassigned')).toBeOnTheScreen();
});

test('a mission completed offline is in History, marked as waiting to send', async () => {
  const services = await renderStep('complete');
  await runInAct(() => services.network.isNetworkConnected.setValue(false));
  await pressControl('Complete mission');
  await pressControl('Yes, complete');
  await pressControl('Back to missions');

  await pressControl('History', 'tab');

  expect(await screen.findByText('Waiting to send')).toBeOnTheScreen();
});

test('a removed driver who has the vehicle is told so', async () => {
  const services = await renderStep('dropNavigation');

  await runInAct(() =>
    services.database.storeDocuments({ memberships: [buildMembership({ status: 'removed' })] }),
  );

  expect(
    await screen.findByText('Nordvia Transfers removed you during this mission'),
  ).toBeOnTheScreen();
});
