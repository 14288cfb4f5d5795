import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@/src/services/storageServices';
import { requireFreeStorage } from './requireFreeStorage';

function waitForNextTask(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

/** As on a phone, a write is confirmed in a later task, so what follows it delays no input's frame. */
export const browserStorage: KeyValueStorage = {
  ...AsyncStorage,
  setItem: async (key, value) => {
    requireFreeStorage();
    await AsyncStorage.setItem(key, value);
    await waitForNextTask();
  },
  removeItem: async (key) => {
    await AsyncStorage.removeItem(key);
    await waitForNextTask();
  },
};
