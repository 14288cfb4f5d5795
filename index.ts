import { initializeApp } from 'firebase/app';
import { createPhoneServices } from './src/createPhoneServices';
import { registerPhoneApp } from './src/registerPhoneApp';
import { createFirebaseClients } from './src/services/firebase/createFirebaseClients';
import { phoneAuthPersistence } from './src/services/firebase/phoneAuthPersistence';
import { readBuildSettings } from './src/services/readBuildSettings';

const { apiKey, privacyPolicyUrl, projectId, region } = readBuildSettings();
const firebaseApp = initializeApp({ apiKey, projectId });
const clients = createFirebaseClients(firebaseApp, region, phoneAuthPersistence);
const functionsUrl = `https://${region}-${projectId}.cloudfunctions.net`;

registerPhoneApp(createPhoneServices(clients, { functionsUrl, privacyPolicyUrl }));
