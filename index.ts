import { initializeApp } from 'firebase/app';
import { createPhoneServices } from './src/createPhoneServices';
import { registerPhoneApp } from './src/registerPhoneApp';
import { createFirebaseClients } from './src/services/firebase/createFirebaseClients';
import { phoneAuthPersistence } from './src/services/firebase/phoneAuthPersistence';
import { readFirebaseSettings } from './src/services/firebase/readFirebaseSettings';

const { apiKey, projectId, region } = readFirebaseSettings();
const firebaseApp = initializeApp({ apiKey, projectId });
const clients = createFirebaseClients(firebaseApp, region, phoneAuthPersistence);

registerPhoneApp(createPhoneServices(clients, `https://${region}-${projectId}.cloudfunctions.net`));
