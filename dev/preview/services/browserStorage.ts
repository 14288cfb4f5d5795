import AsyncStorage from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '@/src/services/storageServices';
import { requireFreeStorage } from './requireFreeStorage';

export const browserStorage: KeyValueStorage = {
  ...AsyncStorage,
  setItem: async (key, value) => {
    requireFreeStorage();
    await AsyncStorage.setItem(key, value);
  },
};
