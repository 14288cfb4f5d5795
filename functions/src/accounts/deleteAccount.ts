import { getAuth } from 'firebase-admin/auth';
import { onDocumentCreated } from 'firebase-functions/firestore';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection, listDocuments } from '../common/firestore';
import { region } from '../common/region';
import { draftOutstandingInvoices } from '../invoices/draftGeneration';
import { releaseDriverMissions } from '../missions/releaseDriverMissions';
import { endMemberships } from '../organizations/memberRemoval';
import { assertRecentAuthentication } from './assertRecentAuthentication';

function queryMemberships(userId: string) {
  return getCollection('memberships').where('userId', '==', userId);
}

function getDeletionReference(userId: string) {
  return firestore.collection('accountDeletions').doc(userId);
}

/** Refuses or commits to the deletion. A deletion that has started needs no new password. */
function startDeletion(userId: string, authenticatedAt: number): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const [deletion, user, memberships] = await Promise.all([
      transaction.get(getDeletionReference(userId)),
      transaction.get(getCollection('users').doc(userId)),
      listDocuments(queryMemberships(userId), transaction),
    ]);
    if (deletion.exists || (!user.exists && memberships.length === 0)) return;

    assertRecentAuthentication(authenticatedAt);
    await endMemberships(transaction, memberships);
    transaction.create(deletion.ref, { startedAt: Date.now() });
  });
}

/** Keeps pending invites, because nothing proves that the user owns their email address. */
function deleteUserDocuments(userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const memberships = await transaction.get(queryMemberships(userId));
    for (const { id, ref } of memberships.docs) {
      transaction.delete(ref);
      transaction.delete(getCollection('driverProfiles').doc(id));
    }
    transaction.delete(getCollection('users').doc(userId));
  });
}

/** Every step is idempotent, so the callable and the trigger can both run it. */
async function deleteUserData(userId: string): Promise<void> {
  const memberships = await listDocuments(queryMemberships(userId));
  for (const { organizationKind, logisticsOrgId, fullName } of memberships) {
    if (organizationKind !== 'logistics') continue;
    await releaseDriverMissions({ logisticsOrgId, driverId: userId, actor: { userId, fullName } });
    await draftOutstandingInvoices({ logisticsOrgId, driverId: userId });
  }
  await deleteUserDocuments(userId);
}

export const deleteAccount = defineCallable('deleteAccount', async (_input, caller) => {
  await startDeletion(caller.userId, caller.authenticatedAt);
  await deleteUserData(caller.userId);
});

/** Completes a deletion whose callable or whose phone stopped halfway. */
export const finishAccountDeletion = onDocumentCreated(
  { document: 'accountDeletions/{userId}', region, retry: true },
  async ({ params: { userId } }) => {
    await deleteUserData(userId);
    // Unlike `deleteUser`, this succeeds if the app has already deleted the user.
    const { failureCount } = await getAuth().deleteUsers([userId]);
    if (failureCount > 0) throw new Error(`Auth user ${userId} could not be deleted.`);
    await getDeletionReference(userId).delete();
  },
);
