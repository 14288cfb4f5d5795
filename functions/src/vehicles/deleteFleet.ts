import { AppError } from '../../../domain';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection, listDocuments, requireDocument } from '../common/firestore';
import { requireFleetManager } from './requireFleetManager';

export const deleteFleet = defineCallable('deleteFleet', ({ fleetId }, { userId }) =>
  firestore.runTransaction(async (transaction) => {
    const fleet = await requireDocument('fleets', fleetId, transaction);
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
