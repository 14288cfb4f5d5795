import firebaseConfig from '@/firebase.json';

export const PROJECT_ID = 'demo-keyroute';
export const LOOPBACK_HOST = '127.0.0.1';

// These two repeat `functions/.env.demo-keyroute`, which only the Firebase CLI reads.
export const REGION = 'europe-west1';
export const SMTP_PORT = 1025;

export const EMULATOR_PORTS = {
  auth: firebaseConfig.emulators.auth.port,
  firestore: firebaseConfig.emulators.firestore.port,
  functions: firebaseConfig.emulators.functions.port,
};
export type EmulatorPorts = typeof EMULATOR_PORTS;

export function getFunctionsUrl(host = LOOPBACK_HOST, ports = EMULATOR_PORTS): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/${REGION}`;
}

export const SAMPLE_PRIVACY_POLICY_URL = 'https://keyroute.example/privacy';
