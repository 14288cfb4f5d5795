import { randomUUID } from 'node:crypto';
import type { DocumentReference } from 'firebase-admin/firestore';
import { firestore } from '../common/firestore';

/** Runs `refreshVehicle` once `writer`, a transaction or a batch, commits. It needs no read. */
export function requestVehicleRefresh(
  writer: { set: (reference: DocumentReference, data: object) => unknown },
  vehicleId: string,
): void {
  // A write that changes nothing would not fire the trigger.
  writer.set(firestore.collection('vehicleRefreshes').doc(vehicleId), { requestId: randomUUID() });
}
