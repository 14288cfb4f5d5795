import { requireMemberOrDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { findDocument, firestore, getCollection } from '../common/firestore';

/** Deleting a place that no longer exists succeeds, so a retry is safe. */
export const deletePlace = defineCallable('deletePlace', ({ placeId }, { userId }) =>
  firestore.runTransaction(async (transaction) => {
    const place = await findDocument('savedPlaces', placeId, transaction);
    if (!place) return;
    const organization = { id: place.organizationId, logisticsOrgId: place.logisticsOrgId };
    await requireMemberOrDispatcher(organization, userId, transaction);
    transaction.delete(getCollection('savedPlaces').doc(placeId));
  }),
);
