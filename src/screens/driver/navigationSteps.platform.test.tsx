import { act, screen, waitFor } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { MINUTE_MS } from '@/domain';
import type { LocationPermission } from '@/src/services/LocationService';
import { buildMission, buildStop } from '@/test/support/builders';
import { openMissionAction, renderStep } from '@/test/support/driverScreens';
import { createFakeServices } from '@/test/support/fakes/createFakeServices';
import { buildStatusHistory } from '@/test/support/missionDetailBuilders';
import { MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

const FULL_PERMISSION = {
  foreground: 'granted',
  background: 'granted',
  isPrecise: true,
  isServiceEnabled: true,
} as const;

function createServicesWith(permission: Partial<LocationPermission>) {
  const services = createFakeServices();
  services.location.permission.setValue({ ...FULL_PERMISSION, ...permission });
  return services;
}

afterEach(() => {
  jest.useRealTimers();
});

test('a deadline of tomorrow becomes today at midnight', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-12T23:59+01:00') });
  const deadline = Date.parse('2027-01-13T06:00+01:00');
  await renderStep('dropNavigation', { mission: { deadline } });
  expect(screen.getByText(/^Drop-off · Tomorrow by/)).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE_MS));

  expect(screen.getByText(/^Drop-off · Today by/)).toBeOnTheScreen();
});

test('a pickup time of tomorrow becomes today at midnight', async () => {
  jest.useFakeTimers({ now: Date.parse('2027-01-12T23:59+01:00') });
  const earliestPickup = Date.parse('2027-01-13T06:00+01:00');
  const missions = [buildMission({ status: 'assigned', earliestPickup })];
  await renderApp({ signedInAs: MEMBERS.driver, documents: { missions } });
  expect(await screen.findByText(/^Tomorrow from/)).toBeOnTheScreen();

  await act(() => jest.advanceTimersByTimeAsync(2 * MINUTE_MS));

  expect(screen.getByText(/^Today from/)).toBeOnTheScreen();
});

test('Google Maps opens with the drop-off in the scheme of the system', async () => {
  const services = await renderStep('dropNavigation');
  const expectedPrefix = Platform.OS === 'ios' ? 'comgooglemaps://?daddr' : 'google.navigation:q';

  await pressControl('Open in Google Maps');

  expect(services.links.openUrl).toHaveBeenCalledWith(
    expect.stringContaining(`${expectedPrefix}=51.2194,4.4025`),
  );
});

test('without Waze, the route can be opened on the web', async () => {
  const services = await renderStep('pickupNavigation');
  services.links.openUrl.mockResolvedValueOnce(false);
  await pressControl('Open in Waze');

  await pressControl('Open in browser');

  expect(services.links.openUrl).toHaveBeenLastCalledWith(
    'https://waze.com/ul?ll=50.6329,3.0586&navigate=yes',
  );
});

test('the drop-off contact can be called during an inspection', async () => {
  const services = await renderStep('departureInspection');

  await openMissionAction('Call Lotte Claes');

  expect(services.links.openUrl).toHaveBeenCalledWith('tel:+32470001826');
});

test('a reassignment replaces the open step', async () => {
  const services = await renderStep('pickupNavigation');
  const missions = [buildMission({ driverId: 'driver-2', assignmentId: 'assignment-2' })];

  await runInAct(() => services.database.storeDocuments({ missions }));

  expect(await screen.findByText('This mission is no longer assigned to you.')).toBeOnTheScreen();
});

test('starting the transfer starts background tracking', async () => {
  const services = await renderStep('startTransfer');

  await pressControl('Start transfer');

  await waitFor(() => expect(services.location.startBackgroundUpdates).toHaveBeenCalled());
});

test('the background permission is explained before the system prompts', async () => {
  const services = createServicesWith({ background: 'undetermined' });
  await renderStep('startTransfer', { services });

  await pressControl('Start transfer');

  expect(await screen.findByText('Keep tracking behind other apps?')).toBeOnTheScreen();
  expect(services.location.requestPermission).not.toHaveBeenCalled();
});

test.each([
  [{ foreground: 'denied' }, 'Location is off, so tracking is disabled'],
  [{ background: 'denied' }, 'Tracking works only while Keyroute is open'],
  [{ isPrecise: false }, 'Your location is only approximate'],
] as const)('with %j the transfer starts with the warning "%s"', async (permission, warning) => {
  await renderStep('startTransfer', { services: createServicesWith(permission) });

  await pressControl('Start transfer');

  await screen.findByText('Step 4 of 7');
  expect(screen.getByText(warning)).toBeOnTheScreen();
});

test('the location warning clears on return from Settings', async () => {
  const services = createServicesWith({ foreground: 'denied' });
  await renderStep('dropNavigation', { services });
  await pressControl('Open Settings');
  services.location.permission.setValue(FULL_PERMISSION);

  await runInAct(services.appState.enterForeground);

  expect(screen.queryByText(/Location is off/)).not.toBeOnTheScreen();
});

test('starting a second transfer asks before it takes over tracking', async () => {
  const pickup = buildStop({ locality: 'Ghent' });
  const other = buildMission({
    id: 'mission-2',
    reference: 'KR-1002',
    status: 'in_transit',
    pickup,
  });
  await renderStep('startTransfer', { documents: { missions: [other] } });

  await pressControl('Start transfer');

  expect(await screen.findByText('KR-1002 is still in transit')).toBeOnTheScreen();
});

test('the earlier of two transfers in transit says that it is not tracked', async () => {
  const laterMission = buildMission({
    id: 'mission-2',
    status: 'in_transit',
    statusHistory: buildStatusHistory('in_transit', Date.now()),
    pickup: buildStop({ locality: 'Ghent' }),
  });

  await renderStep('dropNavigation', { documents: { missions: [laterMission] } });

  expect(await screen.findByText('This mission isn’t being tracked')).toBeOnTheScreen();
});
