import firebaseConfig from '@/firebase.json';
import secondFirebaseConfig from '@/firebase.second.json';

/**
 * `npm test` runs two sets of emulators at once. `smtpPort` and `REGION` repeat
 * `functions/.env.<projectId>`, which only the Firebase CLI reads.
 */
const EMULATOR_SETS = {
  first: {
    projectId: 'demo-keyroute',
    configPath: 'firebase.json',
    emulators: firebaseConfig.emulators,
    smtpPort: 1025,
    inboxPort: 1080,
    logName: 'emulators',
  },
  // Its config ignores `functions/lib`, so that the first set's build does not reload it.
  second: {
    projectId: 'demo-keyroute-second',
    configPath: 'firebase.second.json',
    emulators: secondFirebaseConfig.emulators,
    smtpPort: 11025,
    inboxPort: 11080,
    logName: 'second-emulators',
  },
};

export const EMULATOR_SET =
  process.env.EMULATOR_SET === 'second' ? EMULATOR_SETS.second : EMULATOR_SETS.first;

export const PROJECT_ID = EMULATOR_SET.projectId;
export const LOOPBACK_HOST = '127.0.0.1';
export const REGION = 'europe-west1';

export const EMULATOR_PORTS = {
  auth: EMULATOR_SET.emulators.auth.port,
  firestore: EMULATOR_SET.emulators.firestore.port,
  functions: EMULATOR_SET.emulators.functions.port,
};
export type EmulatorPorts = typeof EMULATOR_PORTS;

export function getFunctionsUrl(host = LOOPBACK_HOST, ports = EMULATOR_PORTS): string {
  return `http://${host}:${ports.functions}/${PROJECT_ID}/${REGION}`;
}

export const SAMPLE_PRIVACY_POLICY_URL = 'https://keyroute.example/privacy';
