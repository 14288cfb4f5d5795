import { act, screen, waitFor } from '@testing-library/react-native';
import { AppError, type CallableInput, type Mission } from '@/domain';
import { buildMembership, buildMission, buildStop } from '@/test/support/builders';
import type { DocumentsByCollection } from '@/test/support/fakes/createMemoryDatabase';
import { buildDriverProfile, getTomorrowWindow, TOWNS } from '@/test/support/planBuilders';
import { buildClientCharge, buildRateCard } from '@/test/support/pricingBuilders';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

const REQUEST = buildMission({ status: 'requested', ...getTomorrowWindow(9, 13) });
const MARSEILLE = buildStop({ ...TOWNS.marseille, address: 'Marseille', locality: 'Marseille' });
const DRIVER_RATES = buildRateCard({ kind: 'driver' });

async function openSheet(documents: DocumentsByCollection = {}) {
  const { services } = await renderApp({
    signedInAs: MEMBERS.dispatcher,
    documents: { missions: [REQUEST], memberships: [MEMBERS.driver], ...documents },
  });
  await pressControl('Assign KR-1001');
  const storeChange = (changes: Partial<Mission>) =>
    act(() => services.database.storeDocuments({ missions: [{ ...REQUEST, ...changes }] }));
  const listCommands = () =>
    services.functions.call.mock.calls
      .filter(([name]) => name === 'transitionMission')
      .map(([, input]) => input as CallableInput<'transitionMission'>);
  return { call: services.functions.call, storeChange, listCommands };
}

async function chooseTomas(feeText = '130') {
  await pressControl(/Tomas Verbeke/, 'radio');
  await fillField('Driver fee', feeText);
}

const submitSheet = () => pressControl(/^Assign Tomas for/);

test('three taps and a fee assign a request', async () => {
  const { listCommands } = await openSheet();
  await chooseTomas('130,50');

  await submitSheet();

  expect(listCommands()).toMatchObject([
    { action: 'assign', missionId: 'mission-1', driverId: 'driver-1', priceCents: 13050 },
  ]);
});

test('the rate card prefills the fee', async () => {
  await openSheet({ rateCards: [DRIVER_RATES] });

  await waitFor(() =>
    expect(screen.getByLabelText('Driver fee')).toHaveDisplayValue(/^1\d\d\.00$/),
  );
});

test('the prefilled fee follows a changed route', async () => {
  const { storeChange } = await openSheet({ rateCards: [DRIVER_RATES] });

  storeChange({ drop: MARSEILLE, revision: 1 });

  await waitFor(() =>
    expect(screen.getByLabelText('Driver fee')).toHaveDisplayValue(/^1\d{3}\.00$/),
  );
});

test('a typed fee survives a changed route', async () => {
  const { storeChange } = await openSheet({ rateCards: [DRIVER_RATES] });
  await chooseTomas('99');

  storeChange({ drop: MARSEILLE, revision: 1 });

  expect(screen.getByLabelText('Driver fee')).toHaveDisplayValue('99');
});

test('the margin follows the typed fee', async () => {
  await openSheet({ clientCharges: [buildClientCharge()] });

  await chooseTomas('150');

  expect(await screen.findByText(/50 · 25%/)).toBeOnTheScreen();
});

test('a request that changed while the sheet was open is shown before it is assigned', async () => {
  const { call, storeChange, listCommands } = await openSheet();
  await chooseTomas();
  storeChange({ drop: MARSEILLE, revision: 1 });
  call.mockRejectedValueOnce(new AppError('revision_conflict', 'Stale expectedRevision.'));

  await submitSheet();
  await screen.findByLabelText(/^Drop-off was .*Antwerp, and is now Marseille/);
  await submitSheet();

  expect(listCommands()).toMatchObject([{ expectedRevision: 0 }, { expectedRevision: 1 }]);
});

test('a retry after a lost reply repeats the same command', async () => {
  const { call, storeChange, listCommands } = await openSheet();
  await chooseTomas();
  call.mockRejectedValueOnce(new AppError('timeout', 'No reply.'));
  await submitSheet();
  storeChange({ status: 'assigned', driverId: 'driver-1', assignmentId: 'assignment-1' });

  await submitSheet();

  const [first, second] = listCommands();
  expect(second).toMatchObject({
    action: 'assign',
    assignmentId: null,
    commandId: first?.commandId,
    attemptNumber: 2,
  });
});

test('a refused assignment shows the reason', async () => {
  const { call } = await openSheet();
  await chooseTomas();
  call.mockRejectedValueOnce(new AppError('assignment_changed', 'Stale assignmentId.'));

  await submitSheet();

  expect(await screen.findByText(/Someone else has just changed/)).toBeOnTheScreen();
});

test('the nearest driver is listed first', async () => {
  await openSheet({
    memberships: [MEMBERS.driver, buildMembership({ userId: 'driver-2', fullName: 'Zoe Maes' })],
    driverProfiles: [
      buildDriverProfile({ homeTown: TOWNS.ghent }),
      buildDriverProfile({ driverId: 'driver-2', homeTown: TOWNS.kortrijk }),
    ],
  });

  const [firstRow] = await screen.findAllByRole('radio', { name: /km from home/ });

  expect(firstRow).toHaveTextContent(/Zoe Maes/);
});

test('a driver’s overlapping mission is named', async () => {
  const accepted = buildMission({ id: 'other', reference: 'KR-1002', ...getTomorrowWindow(9, 13) });

  await openSheet({ missions: [REQUEST, accepted] });

  expect(await screen.findByText(/^Clashes with the .* pickup in Lille$/)).toBeOnTheScreen();
});

test.each([
  ['Day off', { weekdaysOff: [0, 1, 2, 3, 4, 5, 6] }],
  ['Licence expired', { licenceExpiryDate: '2020-01-01' }],
])('choosing an absent driver warns "%s"', async (warning, details) => {
  await openSheet({ driverProfiles: [buildDriverProfile(details)] });

  await chooseTomas();

  expect(screen.getByText(`Tomas: ${warning}`)).toBeOnTheScreen();
});
