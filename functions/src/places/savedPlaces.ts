import type { Transaction } from 'firebase-admin/firestore';
import { AppError, getFirstRevision, MAX_SAVED_PLACE_COUNT, reviseDocument } from '@/domain';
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

/** Creates the place `id` of a client organization, or edits it. */
export const savePlace = defineCallable(
  'savePlace',
  ({ id, organizationId, name, stop, ...command }, { userId }) =>
    firestore.runTransaction(async (transaction) => {
      const organization = await requireClientOrganization(organizationId, userId, transaction);
      const { fullName } = await requireMemberOrDispatcher(organization, userId, transaction);
      const editor = { userId, fullName };
      const reference = getCollection('savedPlaces').doc(id);

      const existingPlace = await findDocument('savedPlaces', id, transaction);
      if (!existingPlace) {
        await assertBelowLimit(organizationId, transaction);
        const owner = {
          organizationId,
          logisticsOrgId: organization.logisticsOrgId,
          createdBy: userId,
        };
        transaction.create(reference, {
          ...owner,
          ...getFirstRevision(command, editor),
          id,
          name,
          stop,
        });
        return;
      }
      if (existingPlace.organizationId !== organizationId) {
        throw new AppError('permission_denied', `Place ${id} is in another organization.`);
      }
      const editedPlace = reviseDocument(existingPlace, { name, stop }, command, editor);
      if (editedPlace) transaction.set(reference, editedPlace);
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
