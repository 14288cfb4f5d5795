import * as Location from 'expo-location';
import { AppState } from 'react-native';
import { location, LOCATION_TASK_NAME } from './location';

jest.mock('expo-location', () => ({
  ...jest.requireActual('expo-location'),
  getBackgroundPermissionsAsync: jest.fn(),
  getForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(),
  hasStartedLocationUpdatesAsync: jest.fn(),
  startLocationUpdatesAsync: jest.fn(),
  stopLocationUpdatesAsync: jest.fn(),
}));
jest.mock('expo-task-manager', () => ({}));
const mockedLocation = jest.mocked(Location);

function grantPermissions(overrides: Partial<Location.LocationPermissionResponse>) {
  const status = Location.PermissionStatus.GRANTED;
  const response = { status, granted: true, canAskAgain: true, expires: 'never' } as const;
  mockedLocation.getForegroundPermissionsAsync.mockResolvedValue({ ...response, ...overrides });
  mockedLocation.getBackgroundPermissionsAsync.mockResolvedValue(response);
}

beforeEach(() => jest.clearAllMocks());

test.each([
  [{ ios: { scope: 'always', accuracy: 'full' } }, true],
  [{ ios: { scope: 'always', accuracy: 'reduced' } }, false],
  [{ android: { accuracy: 'fine' } }, true],
  [{ android: { accuracy: 'coarse' } }, false],
] as const)('the permission %j has isPrecise %s', async (details, isPrecise) => {
  grantPermissions(details);

  expect(await location.getPermission()).toMatchObject({ foreground: 'granted', isPrecise });
});

test.each([
  ['have no distance filter', { distanceInterval: 0, timeInterval: 2000 }],
  ['never pause', { pausesUpdatesAutomatically: false }],
  ['open no settings dialog', { mayShowUserSettingsDialog: false }],
  ['run in a foreground service', { foregroundService: expect.any(Object) }],
])('background updates %s', async (_title, expectedOptions) => {
  await location.startBackgroundUpdates();

  expect(mockedLocation.startLocationUpdatesAsync).toHaveBeenCalledWith(
    LOCATION_TASK_NAME,
    expect.objectContaining(expectedOptions),
  );
});

test('stopping ends running background updates', async () => {
  mockedLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await location.stopBackgroundUpdates();

  expect(mockedLocation.stopLocationUpdatesAsync).toHaveBeenCalledWith(LOCATION_TASK_NAME);
});

test('stopping does nothing when background updates never started', async () => {
  mockedLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(false);

  await location.stopBackgroundUpdates();

  expect(mockedLocation.stopLocationUpdatesAsync).not.toHaveBeenCalled();
});

test('the permission reports a Location switch that is off', async () => {
  grantPermissions({});
  mockedLocation.hasServicesEnabledAsync.mockResolvedValue(false);

  expect(await location.getPermission()).toMatchObject({ isServiceEnabled: false });
});

test('running updates are not restarted from the background', async () => {
  const currentState = AppState.currentState;
  AppState.currentState = 'background';
  mockedLocation.hasStartedLocationUpdatesAsync.mockResolvedValue(true);

  await location.startBackgroundUpdates().finally(() => (AppState.currentState = currentState));

  expect(mockedLocation.startLocationUpdatesAsync).not.toHaveBeenCalled();
});
