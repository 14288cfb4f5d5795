import type { Transaction } from 'firebase-admin/firestore';
import {
  AppError,
  findDuplicateField,
  getFirstRevision,
  getPlateSearchKey,
  reviseDocument,
  type Vehicle,
} from '@/domain';
import { requireMemberOrDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import {
  findDocument,
  firestore,
  getCollection,
  listDocuments,
  requireDocument,
} from '../common/firestore';
import { updateVehicleMissions } from '../missions/requestEdits';
import { requireFleetManager } from './fleets';
import { buildVehicleDocument } from './vehicleDocuments';

async function assertVehicleUnique(transaction: Transaction, vehicle: Vehicle): Promise<void> {
  const vehicles = getCollection('vehicles').where('organizationId', '==', vehicle.organizationId);
  const matches = await Promise.all([
    listDocuments(vehicles.where('plateSearchKey', '==', vehicle.plateSearchKey), transaction),
    vehicle.vin ? listDocuments(vehicles.where('vin', '==', vehicle.vin), transaction) : [],
  ]);
  for (const otherVehicle of matches.flat()) {
    const field = findDuplicateField(vehicle, otherVehicle);
    if (!field || otherVehicle.id === vehicle.id) continue;
    const code =
      otherVehicle.archivedAt === null ? 'vehicle_duplicate' : 'vehicle_duplicate_archived';
    throw new AppError(code, `Vehicle ${otherVehicle.id} has the same ${field}.`, { field });
  }
}

/** Creates, edits or moves a vehicle. Editing another user's vehicle requires an admin. */
export const saveVehicle = defineCallable(
  'saveVehicle',
  ({ id, fleetId, commandId, attemptNumber, expectedRevision, ...details }, { userId }) =>
    firestore.runTransaction(async (transaction) => {
      const fleet = await requireDocument('fleets', fleetId, transaction);
      const { organizationId, logisticsOrgId } = fleet;
      const { fullName } = await requireMemberOrDispatcher(
        { id: organizationId, logisticsOrgId },
        userId,
        transaction,
      );
      const editor = { userId, fullName };
      const command = { commandId, attemptNumber, expectedRevision };

      const existingVehicle = await findDocument('vehicles', id, transaction);
      if (existingVehicle && existingVehicle.organizationId !== organizationId) {
        throw new AppError(
          'permission_denied',
          `Vehicle ${id} is not in organization ${organizationId}.`,
        );
      }
      if (existingVehicle && existingVehicle.createdBy !== userId) {
        await requireFleetManager(fleet, userId, transaction);
      }

      const changes = { ...details, fleetId, plateSearchKey: getPlateSearchKey(details) };
      const vehicle = existingVehicle
        ? reviseDocument(existingVehicle, changes, command, editor)
        : {
            ...buildVehicleDocument({ id, details, fleet, createdBy: userId }),
            ...getFirstRevision(command, editor),
          };
      if (!vehicle) return;
      await assertVehicleUnique(transaction, vehicle);
      if (existingVehicle) await updateVehicleMissions(transaction, vehicle, editor);
      transaction.set(getCollection('vehicles').doc(id), vehicle);
    }),
);

/** An archived vehicle cannot be used in a new request. Its existing missions are unaffected. */
export const setVehicleArchived = defineCallable(
  'setVehicleArchived',
  async ({ vehicleId, isArchived }, { userId }) => {
    const vehicle = await requireDocument('vehicles', vehicleId);
    await requireFleetManager(vehicle, userId);
    const archivedAt = isArchived ? (vehicle.archivedAt ?? Date.now()) : null;
    await getCollection('vehicles').doc(vehicleId).update({ archivedAt });
  },
);
