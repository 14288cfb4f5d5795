import { readFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { z } from 'zod';
import { PROJECT_ID } from './emulatorSettings';

/** The Firebase CLI writes the address of its emulator hub to this file. */
const HUB_LOCATOR_PATH = join(tmpdir(), `hub-${PROJECT_ID}.json`);
const hubLocatorSchema = z.object({ origins: z.tuple([z.url()], z.url()) });

async function sendHubCommand(command: string): Promise<void> {
  const { origins } = hubLocatorSchema.parse(JSON.parse(await readFile(HUB_LOCATOR_PATH, 'utf8')));
  const response = await fetch(`${origins[0]}/functions/${command}`, { method: 'PUT' });
  if (!response.ok) throw new Error(`Hub command ${command} returned status ${response.status}.`);
}

/** The documents that `task` writes fire no Firestore trigger. */
export async function runWithoutTriggers<Result>(task: () => Promise<Result>): Promise<Result> {
  await sendHubCommand('disableBackgroundTriggers');
  try {
    return await task();
  } finally {
    await sendHubCommand('enableBackgroundTriggers');
  }
}
