import { createHash } from 'node:crypto';
import {
  getMissingDetails,
  getPlateIdentity,
  getPlateSearchKey,
  reviseDocument,
  vehicleDetailsSchema,
  VehicleIndex,
  vehicleSchema,
  type Editor,
  type Fleet,
  type VehicleDetails,
} from '@/domain';
import { firestore, getCollection, requireDocument } from '../common/firestore';
import { splitIntoChunks } from '../common/splitIntoChunks';
import { updateVehicleMissions } from '../missions/requestEdits';
import { buildVehicleDocument } from '../vehicles/vehicleDocuments';

const storedVehicleSchema = vehicleDetailsSchema.extend(
  vehicleSchema.pick({ id: true, archivedAt: true }).shape,
);
export type StoredVehicle = ReturnType<typeof storedVehicleSchema.parse>;

/** Returns each of an organization's vehicles, archived ones included, without its photo. */
export async function listStoredVehicles(organizationId: string): Promise<StoredVehicle[]> {
  const snapshot = await firestore
    .collection('vehicles')
    .where('organizationId', '==', organizationId)
    .select(...storedVehicleSchema.keyof().options)
    .get();
  return snapshot.docs.flatMap(
    (document) => storedVehicleSchema.safeParse(document.data()).data ?? [],
  );
}

export function deriveId(...parts: readonly string[]): string {
  return createHash('sha256').update(parts.join('/')).digest('hex').slice(0, 32);
}

export interface VehicleMatch {
  /** As it will be stored, with the details of every row so far. */
  vehicle: StoredVehicle;
  outcome: 'new' | 'update' | 'unchanged';
  addedDetails: Partial<VehicleDetails>;
}

/** Returns a function that matches a file's vehicles, in order, with stored ones and earlier rows. */
export function createVehicleMatcher(
  organizationId: string,
  storedVehicles: readonly StoredVehicle[],
) {
  const index = new VehicleIndex(storedVehicles.map((vehicle) => ({ ...vehicle })));
  const takenIds = new Set(storedVehicles.map(({ id }) => id));

  /** Concurrent imports derive the same id. It is taken if that vehicle's plate has since been edited. */
  function takeId({ plate, vin }: VehicleDetails): string {
    let id = deriveId(organizationId, getPlateIdentity(plate ?? vin ?? ''));
    while (takenIds.has(id)) id = deriveId(id);
    takenIds.add(id);
    return id;
  }

  return (details: VehicleDetails): VehicleMatch => {
    const [match] = index.findMatches(details);
    if (!match) {
      const vehicle = { ...details, id: takeId(details), archivedAt: null };
      index.add(vehicle);
      return { vehicle, outcome: 'new', addedDetails: {} };
    }
    const addedDetails = getMissingDetails(match, details);
    const isPlateTaken = index
      .findMatches({ ...details, vin: null })
      .some(({ id }) => id !== match.id);
    if (isPlateTaken) delete addedDetails.plate;
    if (Object.keys(addedDetails).length === 0)
      return { vehicle: match, outcome: 'unchanged', addedDetails };
    index.add(Object.assign(match, addedDetails));
    return { vehicle: match, outcome: 'update', addedDetails };
  };
}

/** Keeps a transaction and its index entries well under Firestore's 10 MiB limit. */
const CREATION_CHUNK_SIZE = 250;
const CONCURRENT_UPDATE_COUNT = 20;

function createVehicles(vehicles: readonly StoredVehicle[], fleet: Fleet, { userId }: Editor) {
  return firestore.runTransaction(async (transaction) => {
    const getReference = (id: string) => getCollection('vehicles').doc(id);
    const snapshots = await transaction.getAll(...vehicles.map(({ id }) => getReference(id)));
    const newVehicles = vehicles.filter((_, index) => !snapshots[index]?.exists);
    for (const { id, archivedAt, ...details } of newVehicles) {
      transaction.create(
        getReference(id),
        buildVehicleDocument({ id, details, fleet, createdBy: userId }),
      );
    }
  });
}

/** Reads the vehicle again, so that it overwrites nothing that someone has entered meanwhile. */
function completeVehicle(source: StoredVehicle, editor: Editor) {
  return firestore.runTransaction(async (transaction) => {
    const vehicle = await requireDocument('vehicles', source.id, transaction);
    const details = getMissingDetails(vehicle, source);
    const changes = { ...details, plateSearchKey: getPlateSearchKey({ ...vehicle, ...details }) };
    const command = { commandId: null, attemptNumber: 0, expectedRevision: vehicle.revision };
    const editedVehicle = reviseDocument(vehicle, changes, command, editor);
    if (!editedVehicle) return;
    await updateVehicleMissions(transaction, editedVehicle, editor);
    transaction.set(getCollection('vehicles').doc(vehicle.id), editedVehicle);
  });
}

/**
 * Adds the vehicles that the organization lacks and fills in the others, so repeating an interrupted
 * import finishes it. Returns the match of each of `vehicles`.
 */
export async function storeVehicles(
  vehicles: readonly VehicleDetails[],
  fleet: Fleet,
  editor: Editor,
): Promise<VehicleMatch[]> {
  const matchVehicle = createVehicleMatcher(
    fleet.organizationId,
    await listStoredVehicles(fleet.organizationId),
  );
  const matches = vehicles.map(matchVehicle);
  const listVehicles = (outcome: VehicleMatch['outcome']) => [
    ...new Set(matches.filter((match) => match.outcome === outcome).map(({ vehicle }) => vehicle)),
  ];

  for (const chunk of splitIntoChunks(listVehicles('new'), CREATION_CHUNK_SIZE)) {
    await createVehicles(chunk, fleet, editor);
  }
  for (const chunk of splitIntoChunks(listVehicles('update'), CONCURRENT_UPDATE_COUNT)) {
    await Promise.all(chunk.map((vehicle) => completeVehicle(vehicle, editor)));
  }
  return matches;
}
