import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkService } from '../deviceServices';

// An unknown state counts as connected, so that requests are attempted.
const isNetworkConnected = (state: NetworkState) => state.isConnected !== false;

export const network: NetworkService = {
  watchConnection: (onChange) => {
    let shouldReportInitialState = true;
    void getNetworkStateAsync().then((state) => {
      if (shouldReportInitialState) onChange(isNetworkConnected(state));
    });
    const subscription = addNetworkStateListener((state) => {
      shouldReportInitialState = false;
      onChange(isNetworkConnected(state));
    });
    return () => {
      shouldReportInitialState = false;
      subscription.remove();
    };
  },
};
