import type { Transaction } from 'firebase-admin/firestore';
import { AppError, MAX_SAVED_PLACE_COUNT } from '@/domain';
import { requireClientOrganization, requireMemberOrDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { findDocument, firestore, getCollection } from '../common/firestore';

async function assertBelowLimit(organizationId: string, transaction: Transaction): Promise<void> {
  const places = getCollection('savedPlaces').where('organizationId', '==', organizationId);
  const { count } = (await transaction.get(places.count())).data();
  if (count < MAX_SAVED_PLACE_COUNT) return;
  throw new AppError(
    'saved_place_limit',
    `Organization ${organizationId} has ${count} saved places.`,
  );
}

/** Creates the place `input.id` of a client organization, or replaces it. */
export const savePlace = defineCallable('savePlace', (input, { userId }) =>
  firestore.runTransaction(async (transaction) => {
    const organization = await requireClientOrganization(input.organizationId, userId, transaction);

    const existingPlace = await findDocument('savedPlaces', input.id, transaction);
    if (existingPlace && existingPlace.organizationId !== organization.id) {
      throw new AppError('permission_denied', `Place ${input.id} is in another organization.`);
    }
    if (!existingPlace) await assertBelowLimit(organization.id, transaction);

    transaction.set(getCollection('savedPlaces').doc(input.id), {
      ...input,
      logisticsOrgId: organization.logisticsOrgId,
      createdBy: existingPlace?.createdBy ?? userId,
    });
  }),
);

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
