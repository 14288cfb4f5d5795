import { addNetworkStateListener, getNetworkStateAsync } from 'expo-network';
import { network } from './network';

jest.mock('expo-network', () => ({
  addNetworkStateListener: jest.fn(),
  getNetworkStateAsync: jest.fn(),
}));

function watchFromOfflineStart() {
  const initialState = Promise.resolve({ isConnected: false });
  jest.mocked(getNetworkStateAsync).mockReturnValue(initialState);
  const reportedValues: boolean[] = [];
  network.watchConnection((isNetworkConnected) => reportedValues.push(isNetworkConnected));
  return { initialState, reportedValues };
}

test('the initial state is reported', async () => {
  const { initialState, reportedValues } = watchFromOfflineStart();

  await initialState;

  expect(reportedValues).toEqual([false]);
});

test('a late initial state does not replace a newer change', async () => {
  const { initialState, reportedValues } = watchFromOfflineStart();
  const [emitState] = jest.mocked(addNetworkStateListener).mock.lastCall!;

  emitState({ isConnected: true });
  await initialState;

  expect(reportedValues).toEqual([true]);
});
