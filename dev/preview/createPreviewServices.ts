import { randomUUID } from 'expo-crypto';
import { browserLocalPersistence } from 'firebase/auth';
import { createErrorReporter } from '@/src/services/createErrorReporter';
import { clipboard } from '@/src/services/device/systemServices';
import { createFirebaseServices } from '@/src/services/firebase/createFirebaseServices';
import type { Services } from '@/src/services/Services';
import { handleLocationFixes } from '@/src/tracking/handleLocationFixes';
import { createEmulatorClients } from '../emulators/createEmulatorClients';
import { SAMPLE_PRIVACY_POLICY_URL } from '../emulators/emulatorSettings';
import { createLoggingDatabase, type DatabaseLog } from '../fakes/createLoggingDatabase';
import { inactiveServices } from '../fakes/inactiveServices';
import { PreviewMapView } from './map/PreviewMapView';
import { browserDocumentPicker } from './services/browserDocumentPicker';
import { browserImageProcessor } from './services/browserImageProcessor';
import { browserStorage } from './services/browserStorage';
import { createFakeLocation } from './services/createFakeLocation';
import { createPreviewMediaStore } from './services/createPreviewMediaStore';
import { fakeAppState } from './services/fakeAppState';
import { fakeCamera } from './services/fakeCamera';
import { FakeCameraView } from './services/FakeCameraView';
import { FakeDateTimePicker } from './services/FakeDateTimePicker';
import { fakeLinks } from './services/fakeLinks';
import { fakeNetwork } from './services/fakeNetwork';
import { fakeSharing } from './services/fakeSharing';
import { injectReadFaults } from './services/injectReadFaults';
import { openBrowserFileStore } from './services/openBrowserFileStore';

declare global {
  interface Window {
    /** A benchmark sets this before the page loads, to count the screens' reads. */
    databaseLog?: DatabaseLog;
  }
}

export async function createPreviewServices(): Promise<Services> {
  const { auth, database, functions, serverClock } = createFirebaseServices(
    createEmulatorClients({ appName: 'preview', persistence: browserLocalPersistence }),
  );
  const services: Services = {
    ...inactiveServices,
    appState: fakeAppState,
    auth,
    camera: fakeCamera,
    clipboard,
    createId: randomUUID,
    database: injectReadFaults(
      window.databaseLog ? createLoggingDatabase(database, window.databaseLog) : database,
    ),
    documentPicker: browserDocumentPicker,
    errorReporter: createErrorReporter(functions, fakeAppState),
    fileStore: await openBrowserFileStore(),
    functions,
    haptics: { playFeedback: () => {} },
    imageCache: { findFile: () => Promise.resolve(null) },
    imageProcessor: browserImageProcessor,
    links: fakeLinks,
    location: createFakeLocation((fixes) => handleLocationFixes(services, fixes)),
    mediaStore: createPreviewMediaStore(auth.getIdToken),
    network: fakeNetwork,
    privacyPolicyUrl: SAMPLE_PRIVACY_POLICY_URL,
    serverClock,
    sharing: fakeSharing,
    storage: browserStorage,
    CameraView: FakeCameraView,
    DateTimePicker: FakeDateTimePicker,
    MapView: PreviewMapView,
  };
  return services;
}
