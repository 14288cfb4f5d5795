import { setLogLevel } from 'firebase/app';
import { deleteApp } from 'firebase-admin/app';
import { adminApp } from '../../../dev/emulators/adminDatabase';
import { disconnectTestUsers } from './createTestUser';

// The SDK logs every refusal, and many tests expect one.
setLogLevel('silent');

afterAll(async () => {
  await disconnectTestUsers();
  await deleteApp(adminApp);
});
