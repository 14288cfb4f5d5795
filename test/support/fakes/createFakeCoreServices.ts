import { randomUUID } from 'node:crypto';
import { createMemoryMediaStore } from '@/dev/fakes/createMemoryMediaStore';
import { createMemoryStorage } from '@/dev/fakes/createMemoryStorage';
import { createObservable } from '@/dev/fakes/createObservable';
import type { LocationFix } from '@/domain';
import type { LocationPermission } from '@/src/services/LocationService';
import type { LocalFile } from '@/src/services/storageServices';
import { createMemoryDatabase } from './createMemoryDatabase';
import { createMemoryFileStore } from './createMemoryFileStore';

function createFakeAuth() {
  const userId = createObservable<string | null>(null);
  return {
    userId,
    signUp: jest.fn(),
    signIn: jest.fn(),
    signOut: jest.fn(() => Promise.resolve(userId.setValue(null))),
    sendPasswordReset: jest.fn().mockResolvedValue(undefined),
    sendEmailVerification: jest.fn().mockResolvedValue(undefined),
    reauthenticate: jest.fn().mockResolvedValue(undefined),
    deleteUser: jest.fn().mockResolvedValue(undefined),
    getIdToken: () => Promise.resolve('id-token'),
    getUserId: () => Promise.resolve(userId.getValue()),
    watchUserId: userId.watchValue,
  };
}

function createFakeLocation() {
  const permission = createObservable<LocationPermission>({
    foreground: 'granted',
    background: 'granted',
    isPrecise: true,
    isServiceEnabled: true,
  });
  const fix = createObservable<LocationFix | null>(null);
  return {
    permission,
    emitFix: (nextFix: LocationFix) => fix.setValue(nextFix),
    getPermission: () => Promise.resolve(permission.getValue()),
    requestPermission: jest.fn(() => Promise.resolve(permission.getValue())),
    watchFixes: (onFix: (nextFix: LocationFix) => void) =>
      Promise.resolve(fix.subscribe((nextFix) => onFix(nextFix!))),
    startBackgroundUpdates: jest.fn().mockResolvedValue(undefined),
    stopBackgroundUpdates: jest.fn().mockResolvedValue(undefined),
  };
}

/** Services in memory, each with the controls that a test needs. */
export function createFakeCoreServices() {
  const isNetworkConnected = createObservable(true);
  const foregroundEvent = createObservable(undefined);
  return {
    appState: {
      enterForeground: () => foregroundEvent.setValue(undefined),
      watchForeground: foregroundEvent.subscribe,
    },
    auth: createFakeAuth(),
    backgroundSync: {
      schedule: jest.fn().mockResolvedValue(undefined),
      cancel: jest.fn().mockResolvedValue(undefined),
    },
    createId: (): string => randomUUID(),
    database: createMemoryDatabase(),
    errorReporter: { reportError: jest.fn() },
    fileStore: createMemoryFileStore(),
    functions: { call: jest.fn().mockResolvedValue(null) },
    imageProcessor: { resizeImage: jest.fn((file: LocalFile) => Promise.resolve(file)) },
    location: createFakeLocation(),
    mediaStore: createMemoryMediaStore(),
    network: { isNetworkConnected, watchConnection: isNetworkConnected.watchValue },
    notifications: {
      requestPermission: jest.fn().mockResolvedValue(undefined),
      replaceScheduled: jest.fn().mockResolvedValue(undefined),
    },
    serverClock: { fetchTime: jest.fn(() => Promise.resolve(Date.now())) },
    storage: createMemoryStorage(),
  };
}
