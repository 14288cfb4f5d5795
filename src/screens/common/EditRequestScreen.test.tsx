import { screen } from '@testing-library/react-native';
import { AppError, HOUR_MS, missionRequestSchema } from '@/domain';
import { buildMission, buildStop } from '@/test/support/builders';
import { openRoute } from '@/test/support/openRoute';
import { buildClientCharge, buildRates } from '@/test/support/pricingBuilders';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

const MISSION = buildMission({ status: 'requested', clientReference: 'PO-88' });

async function editNotes(mission = MISSION) {
  const { services } = await renderApp({
    signedInAs: MEMBERS.client,
    documents: { missions: [mission] },
  });
  await openRoute('MissionDetail', { missionId: mission.id });
  await pressControl('Edit request');
  await fillField('Notes for the driver', 'Gate code 4821');
  return services;
}

test('saving changes only the edited field', async () => {
  const { functions } = await editNotes();

  await pressControl('Save changes');

  expect(functions.call.mock.lastCall[1].request).toEqual({
    ...missionRequestSchema.parse(MISSION),
    notes: 'Gate code 4821',
  });
});

test('a reply that arrives after the form was closed leaves the transfer open', async () => {
  const { functions } = await editNotes();
  let sendReply = () => {};
  functions.call.mockReturnValue(new Promise((resolve) => (sendReply = () => resolve(null))));
  await pressControl('Save changes');
  await pressControl('Close');

  await runInAct(sendReply);

  expect(screen.getByRole('radio', { name: 'Timeline' })).toBeOnTheScreen();
});

test('a request that was accepted meanwhile says why it can’t be saved', async () => {
  const { functions } = await editNotes();
  functions.call.mockRejectedValue(new AppError('status_changed', 'Status is "accepted".'));

  await pressControl('Save changes');

  expect(screen.getByText(/has moved on/)).toBeOnTheScreen();
});

test('resubmitting after a conflict keeps the other user’s drop-off and deadline', async () => {
  const { database, functions } = await editNotes();
  const changes = {
    drop: buildStop({ address: 'Vieux Port', locality: 'Marseille', lat: 43.3, lng: 5.37 }),
    deadline: MISSION.deadline + 24 * HOUR_MS,
  };
  await runInAct(() =>
    database.storeDocuments({ missions: [{ ...MISSION, ...changes, revision: 1 }] }),
  );
  functions.call.mockRejectedValueOnce(new AppError('revision_conflict', 'Revision 1.'));
  await pressControl('Save changes');

  await pressControl('Save my changes');

  expect(functions.call.mock.lastCall[1]).toMatchObject({
    expectedRevision: 1,
    request: { ...changes, notes: 'Gate code 4821' },
  });
});

test('a request whose deadline has passed can still be edited', async () => {
  const times = { earliestPickup: Date.now() - 3 * HOUR_MS, deadline: Date.now() - HOUR_MS };
  const { functions } = await editNotes({ ...MISSION, ...times });

  await pressControl('Save changes');

  expect(functions.call.mock.lastCall[1].request).toMatchObject(times);
});

test('a dispatcher cannot change the pickup address after pickup', async () => {
  await renderApp({
    signedInAs: MEMBERS.dispatcher,
    documents: { missions: [buildMission({ status: 'in_transit' })] },
  });

  await openRoute('EditRequest', { missionId: 'mission-1' });

  expect(await screen.findByRole('button', { name: /^Pickup:/ })).toBeDisabled();
});

test('a route that changes the price shows the previous price too', async () => {
  const charge = buildClientCharge({ amountCents: 9_900, distanceKm: 10, rates: buildRates() });
  await renderApp({
    signedInAs: MEMBERS.client,
    documents: { missions: [MISSION], clientCharges: [charge] },
  });

  await openRoute('EditRequest', { missionId: MISSION.id });

  expect(await screen.findByText('Was €99.00')).toBeOnTheScreen();
});

test('a dispatcher who changes the distance is told that the fee stays', async () => {
  await renderApp({ signedInAs: MEMBERS.dispatcher, documents: { missions: [buildMission()] } });
  await openRoute('EditRequest', { missionId: 'mission-1' });
  await pressControl(/^Drop-off:/);
  await fillField('Search places', 'koln');
  await pressControl('Köln');

  await pressControl('Use this place');

  expect(screen.getByText('The driver’s fee stays the same')).toBeOnTheScreen();
});
