import {
  EMULATOR_PORTS,
  getFunctionsUrl,
  LOOPBACK_HOST,
  PROJECT_ID,
} from '@/dev/emulators/emulatorSettings';
import { waitUntil } from '@/dev/waitUntil';
import { disconnectTestUsers } from './createTestUser';
import { waitForEmailDelivery } from './waitForEmailDelivery';

const EMULATOR_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}/emulator/v1`;

/** The Functions emulator runs requests sequentially, so this one resolves after all pending ones. */
export async function waitForPendingRequests(): Promise<void> {
  await fetch(`${getFunctionsUrl()}/handleMediaRequest`, { method: 'OPTIONS' });
}

/** The emulator slows down with every document, and with the queries of every closed page. */
export async function clearDatabase(): Promise<void> {
  await disconnectTestUsers();
  // A closed page's last request can still queue an email.
  await waitForPendingRequests();
  // The email trigger crashes its worker if its document disappears.
  await waitForEmailDelivery();
  const url = `${EMULATOR_URL}/projects/${PROJECT_ID}/databases/(default)/documents`;
  // The emulator aborts the deletion when it notifies a listener that has disconnected.
  await waitUntil(async () => (await fetch(url, { method: 'DELETE' })).ok);
}
