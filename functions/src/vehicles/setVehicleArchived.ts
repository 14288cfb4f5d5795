import { defineCallable } from '../common/defineCallable';
import { getCollection, requireDocument } from '../common/firestore';
import { requireFleetManager } from './requireFleetManager';

/** An archived vehicle takes no new requests. Its missions, open ones too, are unaffected. */
export const setVehicleArchived = defineCallable(
  'setVehicleArchived',
  async ({ vehicleId, isArchived }, { userId }) => {
    const vehicle = await requireDocument('vehicles', vehicleId);
    await requireFleetManager(vehicle, userId);
    const archivedAt = isArchived ? (vehicle.archivedAt ?? Date.now()) : null;
    await getCollection('vehicles').doc(vehicleId).update({ archivedAt });
  },
);
