import { readStoredDocuments } from '../../../dev/emulators/adminDatabase';
import { EMULATOR_PORTS, LOOPBACK_HOST, PROJECT_ID } from '../../../dev/emulators/emulatorSettings';
import { waitUntil } from '../../../dev/waitUntil';
import { disconnectTestUsers } from '../../support/emulator/createTestUser';

const EMULATOR_URL = `http://${LOOPBACK_HOST}:${EMULATOR_PORTS.firestore}/emulator/v1`;

/** The emulator slows down as its collections grow, so a long run clears it between missions. */
export async function clearDatabase(): Promise<void> {
  await disconnectTestUsers();
  // The email trigger crashes its worker if its document disappears.
  await waitUntil(
    async () => (await readStoredDocuments('emailLogs', 'state', 'queued')).length === 0,
  );
  const url = `${EMULATOR_URL}/projects/${PROJECT_ID}/databases/(default)/documents`;
  await fetch(url, { method: 'DELETE' });
}
