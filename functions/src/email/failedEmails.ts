import { FieldValue, type Transaction } from 'firebase-admin/firestore';
import { AppError } from '@/domain';
import { requireDispatcher } from '../common/authorization';
import { checkRateLimit } from '../common/checkRateLimit';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection } from '../common/firestore';
import { messageSchema, storedEmailSchema, type StoredEmail } from './notification';
import { queueNotification } from './queueNotification';

/** Resolves to `null` for an email that is not failed, such as on a replay. */
async function findFailedEmail(
  transaction: Transaction,
  emailId: string,
  userId: string,
): Promise<StoredEmail | null> {
  const snapshot = await transaction.get(firestore.collection('emailLogs').doc(emailId));
  const email = storedEmailSchema.optional().parse(snapshot.data());
  if (!email) throw new AppError('not_found', `Email log ${emailId} does not exist.`);
  await requireDispatcher(email.logisticsOrgId, userId, transaction);
  return email.state === 'failed' ? email : null;
}

/** Also clears the mission's flag with its last failure. It reads and then writes. */
async function settleFailure(
  transaction: Transaction,
  { id, missionId }: StoredEmail,
  state: 'resent' | 'dismissed',
): Promise<void> {
  if (missionId) {
    const failures = await transaction.get(
      getCollection('emailLogs')
        .where('missionId', '==', missionId)
        .where('state', '==', 'failed')
        .limit(2),
    );
    if (failures.size === 1) {
      transaction.update(getCollection('missions').doc(missionId), {
        flags: FieldValue.arrayRemove('email_failed'),
        updatedAt: Date.now(),
      });
    }
  }
  transaction.update(getCollection('emailLogs').doc(id), { state });
}

/** Refuses an invite, whose code may be stale: `resendInvite` renews it. */
export const resendEmail = defineCallable('resendEmail', ({ emailId }, { userId }) =>
  firestore.runTransaction(async (transaction) => {
    const email = await findFailedEmail(transaction, emailId, userId);
    if (!email) return;
    if (email.event === 'invited') {
      throw new AppError('invalid_input', `Email log ${emailId} belongs to an invite.`);
    }

    const recordUsage = await checkRateLimit(transaction, 'resentEmailsBySender', userId);
    await settleFailure(transaction, email, 'resent');
    recordUsage();
    queueNotification(transaction, {
      ...messageSchema.parse(email),
      audience: { type: email.isOutsideAddress ? 'outside' : 'address', email: email.toEmail },
    });
  }),
);

export const dismissEmail = defineCallable('dismissEmail', ({ emailId }, { userId }) =>
  firestore.runTransaction(async (transaction) => {
    const email = await findFailedEmail(transaction, emailId, userId);
    if (email) await settleFailure(transaction, email, 'dismissed');
  }),
);
