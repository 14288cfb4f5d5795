import { randomUUID } from 'node:crypto';
import { get } from 'node:http';
import { requireFreePorts } from './requireFreePorts';
import type { AddCleanup } from './runWithCleanup';
import { startProcess, type BackgroundProcess } from './startProcess';

export type EntryPoint = 'preview' | 'phone';

export const EXPO_PORT = 8081;
export const PREVIEW_URL = `http://localhost:${EXPO_PORT}`;

const EXPO_ARGS: Record<EntryPoint, string[]> = {
  preview: ['dev/preview', '--localhost'],
  phone: ['dev/phone', '--dev-client'],
};

/** Metro bundles on the first request, so this request prevents a blank page on the first visit. */
async function bundlePreview(expo: BackgroundProcess): Promise<void> {
  const page = await (await fetch(PREVIEW_URL)).text();
  const bundlePath = /<script src="([^"]+)"/.exec(page)?.[1];
  // `fetch` would time out after five minutes, which a first bundle can take on a busy machine.
  const statusCode = await new Promise((resolve, reject) => {
    get(`${PREVIEW_URL}${bundlePath}`, (response) => resolve(response.resume().statusCode)).on(
      'error',
      reject,
    );
  });
  if (statusCode !== 200) throw expo.createError('The preview did not bundle.');
}

export async function startExpo(
  addCleanup: AddCleanup,
  entryPoint: EntryPoint,
): Promise<BackgroundProcess> {
  await requireFreePorts({ expo: EXPO_PORT });
  const expo = startProcess({
    name: 'expo',
    command: 'expo',
    args: ['start', ...EXPO_ARGS[entryPoint], '--port', String(EXPO_PORT)],
    env: {
      // Without these, Expo needs the internet for its version check and its DevTools download.
      EXPO_OFFLINE: '1',
      EXPO_NO_TELEMETRY: '1',
      EXPO_UNSTABLE_HEADLESS: '1',
      EXPO_PUBLIC_DEV_RUN_ID: randomUUID(),
    },
  });
  addCleanup(expo.stop);
  await expo.waitForOutput('Waiting on');
  if (entryPoint === 'preview') await bundlePreview(expo);
  return expo;
}
