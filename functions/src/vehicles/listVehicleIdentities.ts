import { vehicleSchema } from '../../../domain';
import { firestore } from '../common/firestore';

const identitySchema = vehicleSchema.pick({ id: true, plate: true, vin: true });

/** Returns the id, plate and VIN of each of an organization's vehicles, archived ones included. */
export async function listVehicleIdentities(organizationId: string) {
  const snapshot = await firestore
    .collection('vehicles')
    .where('organizationId', '==', organizationId)
    .select(...identitySchema.keyof().options)
    .get();
  return snapshot.docs.map((document) => identitySchema.parse(document.data()));
}
