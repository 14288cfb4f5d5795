import type { NetworkService } from '@/src/services/deviceServices';
import { devSettings } from '../devSettings';

export const fakeNetwork: NetworkService = {
  watchConnection: (onChange) => devSettings.watchValue(({ isOffline }) => onChange(!isOffline)),
};
