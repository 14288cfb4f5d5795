import { createHash } from 'node:crypto';
import { getPlateIdentity, markDuplicates, type Vehicle } from '@/domain';
import { requireAdminOrDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection, requireDocument } from '../common/firestore';
import { requireFleetManager } from './fleets';
import { buildVehicleDocument, listVehicleIdentities } from './vehicleDocuments';

export const previewVehicleImport = defineCallable(
  'previewVehicleImport',
  async ({ organizationId, fileName, contentBase64 }, { userId }) => {
    await requireAdminOrDispatcher(await requireDocument('organizations', organizationId), userId);

    // Loaded here, so that other functions start without the spreadsheet libraries.
    const { parseVehicleFile } = await import('./parseVehicleFile');
    const { vehicles, errors } = await parseVehicleFile(
      Buffer.from(contentBase64, 'base64'),
      fileName,
    );
    if (vehicles.length === 0) return { rows: [], errors };
    return { rows: markDuplicates(vehicles, await listVehicleIdentities(organizationId)), errors };
  },
  { memory: '1GiB', concurrency: 4 },
);

/** Keeps a batch and its index entries under Firestore's 10 MiB limit. */
const BATCH_SIZE = 500;

/**
 * Derives the id from the plate, so that concurrent imports write the same documents. The id is
 * already taken when an imported vehicle's plate has since been edited.
 */
function deriveVehicleId(seed: string, takenIds: ReadonlySet<string>): string {
  const id = createHash('sha256').update(seed).digest('hex').slice(0, 32);
  return takenIds.has(id) ? deriveVehicleId(id, takenIds) : id;
}

async function writeVehicles(vehicles: readonly Vehicle[]): Promise<void> {
  for (let start = 0; start < vehicles.length; start += BATCH_SIZE) {
    const batch = firestore.batch();
    for (const vehicle of vehicles.slice(start, start + BATCH_SIZE)) {
      batch.set(getCollection('vehicles').doc(vehicle.id), vehicle);
    }
    await batch.commit();
  }
}

/** Adds the vehicles that the organization lacks, so repeating an interrupted import finishes it. */
export const importVehicles = defineCallable(
  'importVehicles',
  async ({ fleetId, vehicles }, { userId }) => {
    const fleet = await requireDocument('fleets', fleetId);
    await requireFleetManager(fleet, userId);

    const existingVehicles = await listVehicleIdentities(fleet.organizationId);
    const takenIds = new Set(existingVehicles.map(({ id }) => id));
    const newVehicles = markDuplicates(vehicles, existingVehicles)
      .filter(({ duplicateField }) => duplicateField === null)
      .map(({ vehicle: details }) => {
        const seed = `${fleet.organizationId}/${getPlateIdentity(details.plate ?? details.vin)}`;
        const id = deriveVehicleId(seed, takenIds);
        return buildVehicleDocument({ id, details, fleet, createdBy: userId });
      });

    await writeVehicles(newVehicles);
    return { importedCount: newVehicles.length };
  },
  { memory: '512MiB', concurrency: 4 },
);
