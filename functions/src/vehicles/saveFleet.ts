import { AppError } from '../../../domain';
import { requireAdminOrDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { findDocument, firestore, getCollection, listDocuments } from '../common/firestore';
import { requireClientOrganization } from '../common/requireClientOrganization';

/** Creates or renames a fleet. Any member may create the first one, which a first request needs. */
export const saveFleet = defineCallable('saveFleet', ({ id, organizationId, name }, { userId }) =>
  firestore.runTransaction(async (transaction) => {
    const organization = await requireClientOrganization(organizationId, userId, transaction);

    const existing = await findDocument('fleets', id, transaction);
    if (existing && existing.organizationId !== organizationId) {
      throw new AppError(
        'permission_denied',
        `Fleet ${id} is not in organization ${organizationId}.`,
      );
    }
    if (existing?.createdBy === userId && existing.name === name) return;

    const fleets = await listDocuments(
      getCollection('fleets').where('organizationId', '==', organizationId),
      transaction,
    );
    if (fleets.length > 0) await requireAdminOrDispatcher(organization, userId, transaction);
    if (
      fleets.some((fleet) => fleet.id !== id && fleet.name.toLowerCase() === name.toLowerCase())
    ) {
      throw new AppError('fleet_name_taken', `A fleet named "${name}" exists.`, { field: 'name' });
    }

    transaction.set(getCollection('fleets').doc(id), {
      id,
      organizationId,
      logisticsOrgId: organization.logisticsOrgId,
      name,
      createdBy: existing?.createdBy ?? userId,
    });
  }),
);
