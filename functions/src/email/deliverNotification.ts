import { setTimeout as delay } from 'node:timers/promises';
import * as logger from 'firebase-functions/logger';
import { HOUR_MS, SECOND_MS, type EmailFailure } from '@/domain';
import { findDocument, firestore, getCollection, listDocuments } from '../common/firestore';
import { flagMission } from '../missions/missionFlags';
import { createEmailLogs } from './createEmailLogs';
import { emailRetryDelayMs, SEND_TIMEOUT_SECONDS } from './emailParameters';
import {
  notificationSchema,
  storedEmailSchema,
  type Notification,
  type StoredEmail,
} from './notification';
import { sendEmails, type SendResult } from './sendEmails';

const RETRY_COUNT = 3;

/** The platform stops after 24 hours, and a last run must still log the failure. */
const MAX_OUTAGE_MS = 23 * HOUR_MS;

const notifications = firestore.collection('notifications');
const emailLogs = firestore.collection('emailLogs').withConverter<StoredEmail, StoredEmail>({
  toFirestore: (email: StoredEmail) => email,
  fromFirestore: (snapshot) => storedEmailSchema.parse(snapshot.data()),
});

/**
 * Claims the notification, because a trigger may run more than once, and creates its logs the first
 * time. It rejects while another run holds the claim, so the platform tries again if that one crashes.
 */
function claimNotification(notificationId: string): Promise<Notification | undefined> {
  return firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(notifications.doc(notificationId));
    const notification = notificationSchema.optional().parse(snapshot.data());
    if (!notification) return undefined;
    if (notification.claimExpiresAt > Date.now()) {
      throw new Error(`Notification ${notificationId} is claimed by another run.`);
    }

    if (!notification.hasEmailLogs) await createEmailLogs(transaction, notification);
    const claimExpiresAt = Date.now() + SEND_TIMEOUT_SECONDS * SECOND_MS;
    transaction.update(snapshot.ref, { hasEmailLogs: true, claimExpiresAt });
    return notification;
  });
}

function listQueuedEmails(notificationId: string): Promise<StoredEmail[]> {
  return listDocuments(
    emailLogs.where('notificationId', '==', notificationId).where('state', '==', 'queued'),
  );
}

async function recordAttempt(email: StoredEmail, { failure, errorCode }: SendResult) {
  if (failure) logger.warn('An email attempt failed.', { emailId: email.id, failure, errorCode });
  await emailLogs.doc(email.id).update({
    attemptCount: email.attemptCount + 1,
    failure,
    ...(!failure && { state: 'sent', sentAt: Date.now() }),
  });
}

/** Also shows the failure where the email was sent from: on its mission, or on its invite. */
function recordFailure(email: StoredEmail, failure: EmailFailure): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const invite =
      email.inviteId && (await findDocument('memberships', email.inviteId, transaction));
    transaction.update(emailLogs.doc(email.id), { state: 'failed', failure });
    if (email.missionId) flagMission(transaction, email.missionId, 'email_failed');
    if (invite) {
      transaction.update(getCollection('memberships').doc(invite.id), { hasEmailFailed: true });
    }
  });
}

/** Resolves to the emails that are still queued after the first attempt and every retry. */
async function sendWithRetries(notificationId: string): Promise<StoredEmail[]> {
  let emails = await listQueuedEmails(notificationId);
  for (let retryIndex = 0; retryIndex <= RETRY_COUNT && emails.length > 0; retryIndex++) {
    if (retryIndex > 0) await delay(emailRetryDelayMs.value() * 2 ** (retryIndex - 1));
    await sendEmails(emails, recordAttempt);
    emails = await listQueuedEmails(notificationId);
  }
  return emails;
}

/** Sends the emails of a notification, each once. It rejects while an outage delays any of them. */
export async function deliverNotification(notificationId: string): Promise<void> {
  const notification = await claimNotification(notificationId);
  if (!notification) return;
  const reference = notifications.doc(notificationId);

  try {
    const canWait = Date.now() - notification.createdAt < MAX_OUTAGE_MS;
    let delayedCount = 0;
    for (const email of await sendWithRetries(notificationId)) {
      if (email.failure && email.failure !== 'outage') await recordFailure(email, email.failure);
      else if (canWait) delayedCount++;
      else await recordFailure(email, 'outage');
    }
    if (delayedCount > 0) {
      throw new Error(`An outage delays ${delayedCount} emails of notification ${notificationId}.`);
    }
  } catch (error) {
    await reference.update({ claimExpiresAt: 0 });
    throw error;
  }
  await reference.delete();
}
