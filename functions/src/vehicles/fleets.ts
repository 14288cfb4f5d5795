import type { Transaction } from 'firebase-admin/firestore';
import {
  AppError,
  getFirstRevision,
  MAX_FLEET_COUNT,
  reviseDocument,
  type Fleet,
  type Vehicle,
} from '@/domain';
import {
  requireAdminOrDispatcher,
  requireClientOrganization,
  requireMemberOrDispatcher,
} from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { findDocument, firestore, getCollection, listDocuments } from '../common/firestore';

/** Accepts an admin of the organization that owns the fleet or vehicle, or one of its dispatchers. */
export function requireFleetManager(
  { organizationId, logisticsOrgId }: Fleet | Vehicle,
  userId: string,
  transaction?: Transaction,
) {
  return requireAdminOrDispatcher({ id: organizationId, logisticsOrgId }, userId, transaction);
}

/** Creates or renames a fleet. Any member may create the first one, which a first request needs. */
export const saveFleet = defineCallable(
  'saveFleet',
  ({ id, organizationId, name, ...command }, { userId }) =>
    firestore.runTransaction(async (transaction) => {
      const organization = await requireClientOrganization(organizationId, userId, transaction);
      const { fullName } = await requireMemberOrDispatcher(organization, userId, transaction);
      const editor = { userId, fullName };

      const existingFleet = await findDocument('fleets', id, transaction);
      if (existingFleet && existingFleet.organizationId !== organizationId) {
        throw new AppError(
          'permission_denied',
          `Fleet ${id} is not in organization ${organizationId}.`,
        );
      }
      const owner = {
        organizationId,
        logisticsOrgId: organization.logisticsOrgId,
        createdBy: userId,
      };
      const fleet = existingFleet
        ? reviseDocument(existingFleet, { name }, command, editor)
        : { ...owner, ...getFirstRevision(command, editor), id, name };
      if (!fleet) return;

      const fleets = await listDocuments(
        getCollection('fleets').where('organizationId', '==', organizationId),
        transaction,
      );
      if (fleets.length > 0) await requireAdminOrDispatcher(organization, userId, transaction);
      if (!existingFleet && fleets.length >= MAX_FLEET_COUNT) {
        throw new AppError(
          'fleet_limit',
          `Organization ${organizationId} has ${fleets.length} fleets.`,
        );
      }
      if (
        fleets.some((other) => other.id !== id && other.name.toLowerCase() === name.toLowerCase())
      ) {
        throw new AppError('fleet_name_taken', `Another fleet has the name of fleet ${id}.`, {
          field: 'name',
        });
      }
      transaction.set(getCollection('fleets').doc(id), fleet);
    }),
);

/** Deleting a fleet that no longer exists succeeds, so a retry is safe. */
export const deleteFleet = defineCallable('deleteFleet', ({ fleetId }, { userId }) =>
  firestore.runTransaction(async (transaction) => {
    const fleet = await findDocument('fleets', fleetId, transaction);
    if (!fleet) return;
    await requireFleetManager(fleet, userId, transaction);

    const [vehicle] = await listDocuments(
      getCollection('vehicles').where('fleetId', '==', fleetId).limit(1),
      transaction,
    );
    if (vehicle)
      throw new AppError('fleet_not_empty', `Fleet ${fleetId} contains vehicle ${vehicle.id}.`);
    transaction.delete(getCollection('fleets').doc(fleetId));
  }),
);
