import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';
import type { NetworkService } from '../deviceServices';

// An unknown state counts as a link, so that requests are attempted.
const hasLink = (state: NetworkState) => state.isConnected !== false;

export const network: NetworkService = {
  watchLink: (onChange) => {
    let shouldReportInitialState = true;
    void getNetworkStateAsync().then((state) => {
      if (shouldReportInitialState) onChange(hasLink(state));
    });
    const subscription = addNetworkStateListener((state) => {
      shouldReportInitialState = false;
      onChange(hasLink(state));
    });
    return () => {
      shouldReportInitialState = false;
      subscription.remove();
    };
  },
};
