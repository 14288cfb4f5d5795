import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { createMemoryStorage } from '@/dev/fakes/createMemoryStorage';
import { inactiveServices } from '@/dev/fakes/inactiveServices';
import type { CoreServices } from '@/src/services/Services';
import { createMemoryFileStore } from '@/test/support/fakes/createMemoryFileStore';

export interface Disk {
  fileStore: ReturnType<typeof createMemoryFileStore>;
  storage: ReturnType<typeof createMemoryStorage>;
}
type DeviceServices = Disk &
  typeof inactiveServices &
  Pick<
    CoreServices,
    'appState' | 'createId' | 'errorReporter' | 'imageProcessor' | 'location' | 'serverClock'
  >;

const GRANTED = {
  foreground: 'granted',
  background: 'granted',
  isPrecise: true,
  isServiceEnabled: true,
} as const;

/** Starts with a copy of `previousDisk`. It needs no Jest, so scripts can use it. */
export function createDeviceServices(previousDisk?: Disk): DeviceServices {
  const fileStore = createMemoryFileStore(({ uri }) => readFileSync(fileURLToPath(uri)));
  const storage = createMemoryStorage();
  previousDisk?.fileStore.files.forEach((file, fileName) => fileStore.files.set(fileName, file));
  previousDisk?.storage.values.forEach((value, key) => storage.values.set(key, value));

  return {
    ...inactiveServices,
    fileStore,
    storage,
    appState: { watchForeground: () => () => {} },
    createId: randomUUID,
    errorReporter: { reportError: () => {} },
    serverClock: { fetchTime: () => Promise.resolve(Date.now()) },
    imageProcessor: { resizeImage: (file) => Promise.resolve(file) },
    location: {
      getPermission: () => Promise.resolve(GRANTED),
      requestPermission: () => Promise.resolve(GRANTED),
      watchFixes: () => Promise.resolve(() => {}),
      startBackgroundUpdates: () => Promise.resolve(),
      stopBackgroundUpdates: () => Promise.resolve(),
    },
  };
}
