import { act, screen, waitFor } from '@testing-library/react-native';
import { HOUR_MS } from '@/domain';
import {
  buildFleet,
  buildMission,
  buildMissionProgress,
  buildVehicle,
} from '@/test/support/builders';
import { buildProblemSummary } from '@/test/support/missionBuilders';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

const REQUESTED = buildMission({
  id: 'requested',
  reference: 'KR-1003',
  status: 'requested',
  fleetId: 'fleet-2',
  earliestPickup: Date.now() + 2 * HOUR_MS,
  updatedAt: 3,
});
const IN_TRANSIT = buildMission({
  id: 'in-transit',
  reference: 'KR-1002',
  status: 'in_transit',
  earliestPickup: Date.now() - HOUR_MS,
  updatedAt: 2,
});
const COMPLETED = buildMission({
  id: 'completed',
  reference: 'KR-1001',
  status: 'completed',
  vehicle: buildVehicle({ plate: 'K AB 123' }),
  updatedAt: 1,
});

function renderTransfers() {
  return renderApp({
    signedInAs: MEMBERS.client,
    documents: {
      missions: [REQUESTED, IN_TRANSIT, COMPLETED],
      missionProgress: [buildMissionProgress({ missionId: IN_TRANSIT.id })],
      fleets: [buildFleet(), buildFleet({ id: 'fleet-2', name: 'Ghent branch' })],
    },
  });
}

function expectListedReferences(references: string[]) {
  return waitFor(() => {
    expect(screen.queryAllByText(/^KR-/).map((text) => text.props.children)).toEqual(references);
  });
}

test('an organization without missions sees "No transfers yet"', async () => {
  await renderApp({ signedInAs: MEMBERS.client });

  expect(await screen.findByText('No transfers yet')).toBeOnTheScreen();
});

test('the list opens on the active transfers, the soonest pickup first', async () => {
  await renderTransfers();

  await expectListedReferences(['KR-1002', 'KR-1003']);
});

test('a transfer in transit shows its estimated arrival', async () => {
  await renderTransfers();

  expect(await screen.findByText(/^~\d/)).toBeOnTheScreen();
});

test('a count tile filters by its status', async () => {
  await renderTransfers();

  await pressControl('Completed: 1');

  await expectListedReferences(['KR-1001']);
});

test('the tiles recount when a mission changes', async () => {
  const { services } = await renderTransfers();
  await screen.findByRole('button', { name: 'Completed: 1' });

  act(() =>
    services.database.storeDocuments({
      missions: [{ ...IN_TRANSIT, status: 'completed', updatedAt: 4 }],
    }),
  );

  expect(await screen.findByRole('button', { name: 'Completed: 2' })).toBeOnTheScreen();
});

test('the user’s new request clears a filter that would hide it', async () => {
  const { services } = await renderTransfers();
  await pressControl('Completed: 1');
  const newMission = buildMission({ id: 'new', reference: 'KR-1004', status: 'requested' });

  act(() => services.database.storeDocuments({ missions: [newMission] }));

  expect(await screen.findByText('KR-1004')).toBeOnTheScreen();
});

test('the fleet filter keeps that fleet’s transfers', async () => {
  await renderTransfers();
  await pressControl('All fleets');

  await pressControl('Ghent branch', 'radio');

  await expectListedReferences(['KR-1003']);
});

test('a search finds an ended transfer that the status filter hides', async () => {
  await renderTransfers();

  await fillField('Search transfers', 'kab1');

  await expectListedReferences(['KR-1001']);
});

test('a search without a match offers all transfers', async () => {
  await renderTransfers();
  await fillField('Search transfers', 'zz999');

  await pressControl('Show all transfers');

  await expectListedReferences(['KR-1003', 'KR-1002', 'KR-1001']);
});

test('offline, a filter applies to the transfers on the phone', async () => {
  const { services } = await renderTransfers();
  await screen.findByText('KR-1003');
  jest.spyOn(services.database, 'watchDocuments').mockReturnValue(() => {});
  act(() => services.network.isNetworkConnected.setValue(false));
  await pressControl('Status: active');

  await pressControl('Completed', 'radio');

  await expectListedReferences(['KR-1001']);
});

test('a search combines with a status that the user chose', async () => {
  await renderTransfers();
  await fillField('Search transfers', 'lille');
  await pressControl('Status: all');

  await pressControl(/^Active/, 'radio');

  await expectListedReferences(['KR-1002', 'KR-1003']);
});

test('a transfer with a stale position is marked as not live', async () => {
  const { services } = await renderTransfers();
  const lastPoint = { lat: 51, lng: 3.7, speedKmh: 0, recordedAt: Date.now() - HOUR_MS };

  act(() =>
    services.database.storeDocuments({
      missionProgress: [buildMissionProgress({ missionId: IN_TRANSIT.id, lastPoint })],
    }),
  );

  expect(await screen.findByText(/^Not live/)).toBeOnTheScreen();
});

test('a transfer with an open problem names it', async () => {
  const problems = [buildProblemSummary({ problemType: 'vehicle_not_ready' })];

  await renderApp({
    signedInAs: MEMBERS.client,
    documents: { missions: [buildMission({ problems })] },
  });

  expect(await screen.findByText('Vehicle not ready')).toBeOnTheScreen();
});
