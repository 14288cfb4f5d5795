import { initializeApp } from 'firebase/app';
import { connectAuthEmulator, inMemoryPersistence, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore';
import { connectFirestoreEmulator as connectLiteEmulator } from 'firebase/firestore/lite';
import { connectFunctionsEmulator } from 'firebase/functions';
import {
  createFirebaseClients,
  type FirebaseClients,
} from '@/src/services/firebase/createFirebaseClients';
import {
  EMULATOR_PORTS,
  LOOPBACK_HOST,
  PROJECT_ID,
  REGION,
  type EmulatorPorts,
} from './emulatorSettings';

interface EmulatorClientOptions {
  /** Unique within the process, which can then hold several signed-in users. */
  appName: string;
  host?: string;
  ports?: EmulatorPorts;
  persistence?: Persistence;
}

export function createEmulatorClients({
  appName,
  host = LOOPBACK_HOST,
  ports = EMULATOR_PORTS,
  persistence = inMemoryPersistence,
}: EmulatorClientOptions): FirebaseClients {
  const app = initializeApp({ projectId: PROJECT_ID, apiKey: 'emulator' }, appName);
  const clients = createFirebaseClients(app, REGION, persistence);
  connectAuthEmulator(clients.auth, `http://${host}:${ports.auth}`, { disableWarnings: true });
  connectFirestoreEmulator(clients.firestore, host, ports.firestore);
  connectLiteEmulator(clients.liteFirestore, host, ports.firestore);
  connectFunctionsEmulator(clients.functions, host, ports.functions);
  return clients;
}
