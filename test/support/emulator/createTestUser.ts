import { randomUUID } from 'node:crypto';
import { deleteApp, getApps } from 'firebase/app';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { createEmulatorClients } from '@/dev/emulators/createEmulatorClients';
import type { CollectionName, DocumentOf } from '@/domain';
import type { DocumentQuery } from '@/src/services/Database';
import { createFirebaseServices } from '@/src/services/firebase/createFirebaseServices';
import { buildUser } from '../builders';

export const TEST_PASSWORD = 'correct-horse-42';

export type TestUser = Awaited<ReturnType<typeof createTestUser>>;

export function createUniqueEmail(): string {
  return `${randomUUID().slice(0, 13)}@keyroute.example`;
}

/** Signs up a new user, who reaches the emulators through the app's own adapters. */
export async function createTestUser(fullName = 'Sam Okafor') {
  const services = createFirebaseServices(createEmulatorClients({ appName: randomUUID() }));
  const email = createUniqueEmail();
  const user = await services.auth.signUp({ fullName, email, password: TEST_PASSWORD });
  await storeDocuments('users', [buildUser(user)]);

  /** Resolves to the first result of `query`, or rejects with the rules' refusal. */
  function readDocuments<Name extends CollectionName>(query: DocumentQuery<Name>) {
    let unsubscribe = () => {};
    return new Promise<DocumentOf<Name>[]>((resolve, reject) => {
      unsubscribe = services.database.watchDocuments(query, resolve, reject);
    }).finally(() => unsubscribe());
  }

  return { ...user, ...services, call: services.functions.call, readDocuments };
}

export async function disconnectTestUsers(): Promise<void> {
  await Promise.all(getApps().map(deleteApp));
}
