import AsyncStorage from '@react-native-async-storage/async-storage';
import { randomUUID } from 'expo-crypto';
import { Platform } from 'react-native';
import { AndroidDateTimePicker } from './components/ui/dateTimePicker/AndroidDateTimePicker';
import { IosDateTimePicker } from './components/ui/dateTimePicker/IosDateTimePicker';
import { createErrorReporter } from './services/createErrorReporter';
import { backgroundSync } from './services/device/backgroundSync';
import { camera } from './services/device/camera';
import { documentPicker } from './services/device/documentPicker';
import { fileStore } from './services/device/fileStore';
import { imageCache } from './services/device/imageCache';
import { imageProcessor } from './services/device/imageProcessor';
import { links } from './services/device/links';
import { location } from './services/device/location';
import { PhoneMapView } from './services/device/map/PhoneMapView';
import { network } from './services/device/network';
import { notifications } from './services/device/notifications';
import { PhoneCameraView } from './services/device/PhoneCameraView';
import { sharing } from './services/device/sharing';
import { appState, clipboard, haptics } from './services/device/systemServices';
import { uploadFile } from './services/device/uploadFile';
import { addRequestTimeouts } from './services/firebase/addRequestTimeouts';
import type { FirebaseClients } from './services/firebase/createFirebaseClients';
import { createFirebaseServices } from './services/firebase/createFirebaseServices';
import { createHttpMediaStore } from './services/media/createHttpMediaStore';
import type { Services } from './services/Services';

/** The real adapter for every service, against the backend that the arguments address. */
export function createPhoneServices(
  clients: FirebaseClients,
  { functionsUrl, privacyPolicyUrl }: { functionsUrl: string; privacyPolicyUrl: string },
): Services {
  globalThis.fetch = addRequestTimeouts(globalThis.fetch, functionsUrl);
  const { auth, database, functions, serverClock } = createFirebaseServices(clients);
  return {
    appState,
    auth,
    backgroundSync,
    camera,
    clipboard,
    createId: randomUUID,
    database,
    documentPicker,
    errorReporter: createErrorReporter(functions, appState),
    fileStore,
    functions,
    haptics,
    imageCache,
    imageProcessor,
    links,
    location,
    mediaStore: createHttpMediaStore({ functionsUrl, getIdToken: auth.getIdToken, uploadFile }),
    network,
    notifications,
    privacyPolicyUrl,
    serverClock,
    sharing,
    storage: AsyncStorage,
    CameraView: PhoneCameraView,
    DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
    MapView: PhoneMapView,
  };
}
