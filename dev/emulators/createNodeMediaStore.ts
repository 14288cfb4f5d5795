import { readFile } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import type { MediaStore } from '@/src/services/backendServices';
import { createHttpMediaStore, type UploadFile } from '@/src/services/media/createHttpMediaStore';
import { getFunctionsUrl } from './emulatorSettings';

const uploadFile: UploadFile = async (file, url, options) => {
  const body = await readFile(fileURLToPath(file.uri));
  const response = await fetch(url, { method: 'POST', body, ...options });
  return { status: response.status, body: await response.text() };
};

/** The app's own media store for a Node process, whose files have `file://` URIs. */
export function createNodeMediaStore(
  getIdToken: () => Promise<string>,
  functionsUrl = getFunctionsUrl(),
): MediaStore {
  return createHttpMediaStore({ functionsUrl, getIdToken, uploadFile });
}
