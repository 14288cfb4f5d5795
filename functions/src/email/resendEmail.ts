import { FieldValue } from 'firebase-admin/firestore';
import { AppError } from '@/domain';
import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection } from '../common/firestore';
import { checkRateLimit } from '../organizations/checkRateLimit';
import { messageSchema, storedEmailSchema } from './notification';
import { queueNotification } from './queueNotification';

function queryFailedEmails(missionId: string) {
  return getCollection('emailLogs')
    .where('missionId', '==', missionId)
    .where('state', '==', 'failed');
}

/** Queues a failed email again. `resendInvite` does that for an invite, whose code may be stale. */
export const resendEmail = defineCallable('resendEmail', ({ emailId }, { userId }) =>
  firestore.runTransaction(async (transaction) => {
    const snapshot = await transaction.get(firestore.collection('emailLogs').doc(emailId));
    const email = storedEmailSchema.optional().parse(snapshot.data());
    if (!email) throw new AppError('not_found', `Email log ${emailId} does not exist.`);
    await requireDispatcher(email.logisticsOrgId, userId, transaction);
    if (email.event === 'invited') {
      throw new AppError('invalid_input', `Email log ${emailId} belongs to an invite.`);
    }
    if (email.state !== 'failed') return;

    const { missionId } = email;
    const recordUsage = await checkRateLimit(transaction, 'resentEmailsBySender', userId);
    const isLastFailure =
      missionId && (await transaction.get(queryFailedEmails(missionId).limit(2))).size === 1;

    recordUsage();
    transaction.update(snapshot.ref, { state: 'resent' });
    if (isLastFailure) {
      transaction.update(getCollection('missions').doc(missionId), {
        flags: FieldValue.arrayRemove('email_failed'),
        updatedAt: Date.now(),
      });
    }
    queueNotification(transaction, {
      ...messageSchema.parse(email),
      audience: { type: email.isOutsideAddress ? 'outside' : 'address', email: email.toEmail },
    });
  }),
);
