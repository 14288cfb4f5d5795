import { adminFirestore } from '@/dev/emulators/adminDatabase';
import { waitUntil } from '@/dev/waitUntil';

/** Waits until every notification is sent, or with `filter`, those whose field has that value. */
export async function waitForEmailDelivery(filter?: [field: string, value: string]): Promise<void> {
  const collection = adminFirestore.collection('notifications');
  const query = filter ? collection.where(filter[0], '==', filter[1]) : collection;
  await waitUntil(async () => (await query.limit(1).get()).empty);
}
