import { setImmediate } from 'node:timers/promises';
import { setLogLevel } from 'firebase/app';
import { deleteApp } from 'firebase-admin/app';
import { adminApp } from '@/dev/emulators/adminDatabase';
import { disconnectTestUsers } from './createTestUser';

// The SDK logs every refusal, and many tests expect one.
setLogLevel('silent');

// Loading a test file can block the event loop for longer than the emulators keep a socket open.
// Two iterations include a poll phase, in which `fetch` drops the sockets that have closed.
beforeAll(async () => {
  await setImmediate();
  await setImmediate();
});

afterAll(async () => {
  await disconnectTestUsers();
  await deleteApp(adminApp);
});
