import type { QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { adminFirestore } from '@/dev/emulators/adminDatabase';
import { waitUntil } from '@/dev/waitUntil';
import { SECOND_MS } from '@/domain';

const TRIGGER_TIMEOUT_MS = 10 * SECOND_MS;

/**
 * The emulator drops a commit's trigger events if a listener's stream closes during that commit.
 * Creating an unclaimed notification again fires its trigger, as the platform's retry would.
 */
async function repeatLostTrigger(notification: QueryDocumentSnapshot): Promise<void> {
  const { createTime, updateTime, ref } = notification;
  const isOverdue = Date.now() - createTime.toMillis() > TRIGGER_TIMEOUT_MS;
  if (!isOverdue || !updateTime.isEqual(createTime)) return;
  // The deletion fails if the trigger has claimed the notification in the meantime.
  await ref.delete({ lastUpdateTime: updateTime }).then(
    () => ref.create(notification.data()),
    () => undefined,
  );
}

/** Waits until every notification is sent, or with `filter`, those whose field has that value. */
export async function waitForEmailDelivery(filter?: [field: string, value: string]): Promise<void> {
  const collection = adminFirestore.collection('notifications');
  const query = filter ? collection.where(filter[0], '==', filter[1]) : collection;
  await waitUntil(async () => {
    const [notification] = (await query.limit(1).get()).docs;
    if (notification) await repeatLostTrigger(notification);
    return notification === undefined;
  });
}
