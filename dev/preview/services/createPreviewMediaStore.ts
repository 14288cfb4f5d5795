import { getFunctionsUrl } from '@/dev/emulators/emulatorSettings';
import { injectFaults } from '@/dev/fakes/injectFaults';
import { UPLOAD_FAULT_PRESETS } from '@/dev/fakes/uploadFaultPresets';
import type { MediaStore } from '@/src/services/backendServices';
import { createHttpMediaStore, type UploadFile } from '@/src/services/media/createHttpMediaStore';
import { devSettings } from '../devSettings';
import { fetchBlob } from './fetchBlob';
import { requireOnline } from './requireOnline';

const uploadFile: UploadFile = async (file, url, options) => {
  const response = await fetch(url, {
    ...options,
    method: 'POST',
    body: await fetchBlob(file.uri),
  });
  return { status: response.status, body: await response.text() };
};

export function createPreviewMediaStore(getIdToken: () => Promise<string>): MediaStore {
  const mediaStore = createHttpMediaStore({
    functionsUrl: getFunctionsUrl(),
    getIdToken,
    uploadFile,
  });
  return {
    ...injectFaults(mediaStore, () => UPLOAD_FAULT_PRESETS[devSettings.getValue().uploads]),
    // Images load without `fetch`, so `getUrl` rejects while the preview is offline.
    getUrl: async (key) => {
      requireOnline();
      return mediaStore.getUrl(key);
    },
  };
}
