import { render } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import { createFakeServices } from '@/test/support/fakes/createFakeServices';
import { createStore } from './createStore';
import { registerPhoneApp } from './registerPhoneApp';
import { defineSyncTask } from './services/device/backgroundSync';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('./App', () => ({ App: () => null }));
jest.mock('./createStore', () => ({ createStore: jest.fn(() => ({ dispatch: jest.fn() })) }));
jest.mock('./services/device/backgroundSync', () => ({ defineSyncTask: jest.fn() }));
jest.mock('./services/device/location', () => ({ defineLocationTask: jest.fn() }));

function registerApp() {
  jest.clearAllMocks();
  registerPhoneApp(createFakeServices());
  return {
    Root: jest.mocked(registerRootComponent).mock.lastCall![0] as React.ComponentType,
    runSyncTask: jest.mocked(defineSyncTask).mock.lastCall![0],
  };
}

test('a remounted root component keeps the store', () => {
  const { Root } = registerApp();
  render(<Root />).unmount();

  render(<Root />);

  expect(createStore).toHaveBeenCalledTimes(1);
});

test('the sync task uses the store of the open app', async () => {
  const { Root, runSyncTask } = registerApp();
  render(<Root />);

  await runSyncTask();

  expect(createStore).toHaveBeenCalledTimes(1);
});

test('a start for the location task alone creates no store', () => {
  registerApp();

  expect(createStore).not.toHaveBeenCalled();
});
