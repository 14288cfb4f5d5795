import type { FirebaseApp } from 'firebase/app';
import { initializeAuth, type Persistence } from 'firebase/auth';
import { getFirestore } from 'firebase/firestore';
import { getFirestore as getLiteFirestore } from 'firebase/firestore/lite';
import { getFunctions } from 'firebase/functions';

export function createFirebaseClients(app: FirebaseApp, region: string, persistence: Persistence) {
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    /** Writes use the lite SDK, which has no hidden retry queue that could reorder them. */
    liteFirestore: getLiteFirestore(app),
    functions: getFunctions(app, region),
  };
}

export type FirebaseClients = ReturnType<typeof createFirebaseClients>;
