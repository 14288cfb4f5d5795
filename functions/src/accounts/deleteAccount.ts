import type { Membership } from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection, listDocuments } from '../common/firestore';
import { draftOutstandingInvoices } from '../invoices/draftGeneration';
import { releaseDriverMissions } from '../missions/releaseDriverMissions';
import { endMemberships } from '../organizations/memberRemoval';
import { assertRecentAuthentication } from './assertRecentAuthentication';

function queryMemberships(userId: string) {
  return getCollection('memberships').where('userId', '==', userId);
}

function leaveOrganizations(userId: string): Promise<Membership[]> {
  return firestore.runTransaction(async (transaction) => {
    const memberships = await listDocuments(queryMemberships(userId), transaction);
    await endMemberships(transaction, memberships);
    return memberships;
  });
}

/** Keeps pending invites, because nothing proves that the user owns their email address. */
function deleteUserDocuments(userId: string): Promise<void> {
  return firestore.runTransaction(async (transaction) => {
    const memberships = await transaction.get(queryMemberships(userId));
    for (const { ref } of memberships.docs) transaction.delete(ref);
    transaction.delete(getCollection('users').doc(userId));
  });
}

/** Every step is idempotent, so a retry completes the deletion. The app then deletes the Auth user. */
export const deleteAccount = defineCallable('deleteAccount', async (_input, caller) => {
  assertRecentAuthentication(caller.authenticatedAt);
  const { userId } = caller;

  const memberships = await leaveOrganizations(userId);
  for (const { organizationKind, logisticsOrgId, fullName } of memberships) {
    if (organizationKind !== 'logistics') continue;
    await releaseDriverMissions({ logisticsOrgId, driverId: userId, actor: { userId, fullName } });
    await draftOutstandingInvoices({ logisticsOrgId, driverId: userId });
  }
  await deleteUserDocuments(userId);
});
