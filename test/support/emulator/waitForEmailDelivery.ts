import { readStoredDocuments } from '@/dev/emulators/adminDatabase';
import { waitUntil } from '@/dev/waitUntil';

export async function waitForEmailDelivery(): Promise<void> {
  await waitUntil(
    async () => (await readStoredDocuments('emailLogs', 'state', 'queued')).length === 0,
  );
}
