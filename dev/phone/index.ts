import Constants from 'expo-constants';
import { registerDevMenuItems } from 'expo-dev-client';
import { createPhoneServices } from '@/src/createPhoneServices';
import { registerPhoneApp } from '@/src/registerPhoneApp';
import { phoneAuthPersistence } from '@/src/services/firebase/phoneAuthPersistence';
import { createEmulatorClients } from '../emulators/createEmulatorClients';
import { getFunctionsUrl, SAMPLE_PRIVACY_POLICY_URL } from '../emulators/emulatorSettings';
import { injectFaults } from '../fakes/injectFaults';
import { UPLOAD_FAULT_PRESETS } from '../fakes/uploadFaultPresets';

// The emulators run on the computer that serves this bundle.
const host = Constants.expoConfig?.hostUri?.split(':')[0];
if (!host) throw new Error('expoConfig.hostUri is not set. Start with "npm run dev:phone".');

let uploadFaults = UPLOAD_FAULT_PRESETS.normal;
void registerDevMenuItems(
  Object.entries(UPLOAD_FAULT_PRESETS).map(([presetName, faults]) => ({
    name: `Photo uploads: ${presetName}`,
    callback: () => {
      uploadFaults = faults;
    },
  })),
);

const clients = createEmulatorClients({
  appName: 'phone',
  host,
  persistence: phoneAuthPersistence,
});
const services = createPhoneServices(clients, {
  functionsUrl: getFunctionsUrl(host),
  privacyPolicyUrl: SAMPLE_PRIVACY_POLICY_URL,
});

registerPhoneApp({
  ...services,
  mediaStore: injectFaults(services.mediaStore, () => uploadFaults),
});
