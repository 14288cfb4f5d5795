import type { Transaction } from 'firebase-admin/firestore';
import { onDocumentUpdated } from 'firebase-functions/firestore';
import { OPEN_STATUSES, parseDocument, type User } from '@/domain';
import { findDocument, firestore, getCollection, listDocuments } from '../common/firestore';
import { region } from '../common/region';
import { skipPermanentFailures } from '../common/skipPermanentFailures';
import { storeMission } from '../missions/storeMission';

async function writeCopies(transaction: Transaction, { id, fullName, phone }: User): Promise<void> {
  const membershipsQuery = getCollection('memberships')
    .where('userId', '==', id)
    .where('status', '==', 'active');
  const missionsQuery = getCollection('missions')
    .where('driverId', '==', id)
    .where('status', 'in', OPEN_STATUSES);
  const [memberships, openMissions] = await Promise.all([
    listDocuments(membershipsQuery, transaction),
    listDocuments(missionsQuery, transaction),
  ]);

  for (const membership of memberships) {
    transaction.update(getCollection('memberships').doc(membership.id), { fullName, phone });
  }
  // An organization that the user has left does not learn their new details.
  const organizationIds = new Set(memberships.map((membership) => membership.organizationId));
  for (const mission of openMissions) {
    if (!organizationIds.has(mission.logisticsOrgId)) continue;
    storeMission(transaction, { ...mission, driverName: fullName, driverPhone: phone });
  }
}

/** Only its user can read a profile, so memberships and open missions copy the name and phone. */
export const updateProfileCopies = onDocumentUpdated(
  { document: 'users/{userId}', region, retry: true },
  skipPermanentFailures(async (event) => {
    const before = parseDocument('users', event.data?.before.data());
    const after = parseDocument('users', event.data?.after.data());
    if (before.fullName === after.fullName && before.phone === after.phone) return;

    await firestore.runTransaction(async (transaction) => {
      // Events can arrive out of order, so the stored profile is copied, not the event's.
      const user = await findDocument('users', after.id, transaction);
      if (user) await writeCopies(transaction, user);
    });
  }),
);
