import type { Transaction } from 'firebase-admin/firestore';
import { firestore } from '../common/firestore';
import { notificationInputSchema, type Notification, type NotificationInput } from './notification';

/**
 * Emails `input.audience` once `transaction` commits. It costs the transaction one write and no
 * read, whatever the size of the audience: `sendNotification` finds the recipients.
 */
export function queueNotification(transaction: Transaction, input: NotificationInput): void {
  const reference = firestore.collection('notifications').doc();
  const notification: Notification = {
    ...notificationInputSchema.parse(input),
    id: reference.id,
    createdAt: Date.now(),
    hasEmailLogs: false,
    claimExpiresAt: 0,
  };
  transaction.create(reference, notification);
}
