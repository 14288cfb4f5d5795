import type { Transaction } from 'firebase-admin/firestore';
import {
  formatCount,
  getPlateLabel,
  getRouteName,
  getTimeZone,
  getVehicleName,
  toWallTime,
  VehicleIndex,
  type Editor,
  type ImportedTransfer,
  type Mission,
  type Organization,
  type Trip,
} from '@/domain';
import { requireAdminOrDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection, listDocuments, requireDocument } from '../common/firestore';
import { formatDateTime } from '../common/formatDateTime';
import { splitIntoChunks } from '../common/splitIntoChunks';
import { queueNotification } from '../email/queueNotification';
import { createMissions } from '../missions/createMission';
import { assertCanRequestTransfers } from '../organizations/organizationAccess';
import { requireFleetManager } from '../vehicles/fleets';
import {
  buildPreview,
  IMPORT_OPTIONS,
  PREVIEW_OPTIONS,
  readRememberedColumns,
  rememberColumns,
} from './importPreview';
import { createVehicleMatcher, deriveId, listStoredVehicles, storeVehicles } from './storeVehicles';

/** A vehicle goes between two towns at most once a day, so a second import derives the same id. */
function deriveMissionId(vehicleId: string, trip: Trip): string {
  const [pickupDate = ''] = toWallTime(trip.earliestPickup, getTimeZone(trip.pickup)).split('T');
  return deriveId(vehicleId, getRouteName(trip), pickupDate);
}

/** Returns the reference of each of `missionIds` that exists. */
async function readMissionReferences(
  missionIds: readonly string[],
  transaction?: Transaction,
): Promise<Map<string, string>> {
  if (missionIds.length === 0) return new Map();
  const documents = missionIds.map((id) => firestore.collection('missions').doc(id));
  const snapshots = await (transaction ?? firestore).getAll(...documents, {
    fieldMask: ['reference'],
  });
  return new Map(
    snapshots
      .filter(({ exists }) => exists)
      .map((snapshot) => [snapshot.id, String(snapshot.get('reference'))]),
  );
}

function describeTrip(trip: Trip): string {
  return `${getRouteName(trip)} · ${formatDateTime(trip.earliestPickup, getTimeZone(trip.pickup))}`;
}

export const previewTransferImport = defineCallable(
  'previewTransferImport',
  async ({ organizationId, fileName, contentBase64, defaults, ...options }, { userId }) => {
    const organization = await requireDocument('organizations', organizationId);
    await requireAdminOrDispatcher(organization, userId);
    // Imported here, so that other functions start without the place list and the spreadsheet libraries.
    const [{ parseTransferFile }, storedVehicles, savedPlaces, rememberedColumns] =
      await Promise.all([
        import('./parseTransferFile'),
        listStoredVehicles(organizationId),
        listDocuments(getCollection('savedPlaces').where('organizationId', '==', organizationId)),
        readRememberedColumns(organizationId, 'transfer'),
      ]);

    const file = await parseTransferFile(
      Buffer.from(contentBase64, 'base64'),
      fileName,
      {
        storedVehicles: new VehicleIndex(storedVehicles),
        savedPlaces,
        timeZone: organization.timeZone,
        defaults,
        now: Date.now(),
      },
      { ...options, rememberedColumns },
    );
    const matchVehicle = createVehicleMatcher(organizationId, storedVehicles);
    const missionIds = new Map<ImportedTransfer, string>();
    for (const result of file.results) {
      if (!('value' in result)) continue;
      missionIds.set(
        result.value,
        deriveMissionId(matchVehicle(result.value.vehicle).vehicle.id, result.value.trip),
      );
    }
    const references = await readMissionReferences([...missionIds.values()]);

    const firstRowNumbers = new Map<string, number>();
    const preview = buildPreview(file, (transfer, rowNumber) => {
      const title = `${getPlateLabel(transfer.vehicle)} · ${getVehicleName(transfer.vehicle)}`;
      const missionId = missionIds.get(transfer) ?? '';
      const [reference, firstRowNumber] = [
        references.get(missionId),
        firstRowNumbers.get(missionId),
      ];
      if (reference)
        return { title, status: 'skipped', description: `Already imported as ${reference}` };
      if (firstRowNumber)
        return {
          title,
          status: 'skipped',
          description: `Same vehicle, route and day as row ${firstRowNumber}`,
        };
      firstRowNumbers.set(missionId, rowNumber);
      return { title, status: 'new', description: describeTrip(transfer.trip) };
    });
    const odometerUnit = organization.distanceUnit;
    const items = preview.items.map(({ vehicle, trip }) => ({
      vehicle: { ...vehicle, odometerUnit },
      trip,
    }));
    return { ...preview, items };
  },
  PREVIEW_OPTIONS,
);

interface ImportBatch {
  clientOrg: Organization;
  logisticsOrg: Organization;
  requester: Editor;
}

interface TransferEntry {
  id: string;
  vehicleId: string;
  trip: Trip;
}

/** Keeps a transaction, with each mission's search index entries, under Firestore's 10 MiB limit. */
const CHUNK_SIZE = 50;

async function createMissingMissions(
  transaction: Transaction,
  batch: ImportBatch,
  chunk: readonly TransferEntry[],
): Promise<Mission[]> {
  const references = await readMissionReferences(
    chunk.map(({ id }) => id),
    transaction,
  );
  const entries = await Promise.all(
    chunk
      .filter(({ id }) => !references.has(id))
      .map(async ({ id, vehicleId, trip }) => ({
        id,
        request: { ...trip, vehicleId },
        vehicle: await requireDocument('vehicles', vehicleId),
      })),
  );
  return entries.length === 0 ? [] : createMissions(transaction, { ...batch, entries });
}

const MAX_LISTED_MISSION_COUNT = 50;

function queueBatchEmails(
  transaction: Transaction,
  { clientOrg, logisticsOrg, requester }: ImportBatch,
  missions: readonly Mission[],
): void {
  const heading = `${formatCount(missions.length, 'transfer')} requested`;
  const paragraphs = [
    `${requester.fullName} imported ${formatCount(missions.length, 'transfer')} for ${clientOrg.name}.`,
  ];
  if (missions.length > MAX_LISTED_MISSION_COUNT) {
    paragraphs.push(
      `The first ${MAX_LISTED_MISSION_COUNT} are below, and all of them are in the app.`,
    );
  }
  const details = missions.slice(0, MAX_LISTED_MISSION_COUNT).map((mission) => ({
    label: mission.reference,
    value: `${getPlateLabel(mission.vehicle)} · ${describeTrip(mission)}`,
  }));
  const email = {
    logisticsOrgId: logisticsOrg.id,
    event: 'transfers_imported',
    subject: `${heading}: ${clientOrg.name}`,
    content: { heading, paragraphs, details },
  };
  queueNotification(transaction, {
    ...email,
    audience: { type: 'client_members', clientOrgId: clientOrg.id },
  });
  queueNotification(transaction, {
    ...email,
    audience: { type: 'dispatchers' },
    excludedUserId: requester.userId,
  });
}

/** Creates the vehicles and requests that do not exist yet, so repeating an interrupted import finishes it. */
export const importTransfers = defineCallable(
  'importTransfers',
  async ({ fleetId, columns, transfers }, { userId }) => {
    const fleet = await requireDocument('fleets', fleetId);
    const { fullName } = await requireFleetManager(fleet, userId);
    const batch = {
      clientOrg: await requireDocument('organizations', fleet.organizationId),
      logisticsOrg: await requireDocument('organizations', fleet.logisticsOrgId),
      requester: { userId, fullName },
    };

    assertCanRequestTransfers(batch.clientOrg);

    const matches = await storeVehicles(
      transfers.map(({ vehicle }) => vehicle),
      fleet,
      batch.requester,
    );
    const entriesById = new Map<string, TransferEntry>();
    transfers.forEach(({ trip }, index) => {
      const vehicleId = matches[index]?.vehicle.id ?? '';
      const id = deriveMissionId(vehicleId, trip);
      if (!entriesById.has(id)) entriesById.set(id, { id, vehicleId, trip });
    });

    const chunks = splitIntoChunks([...entriesById.values()], CHUNK_SIZE);
    let missions: Mission[] = [];
    for (const chunk of chunks) {
      missions = await firestore.runTransaction(async (transaction) => {
        const allMissions = [
          ...missions,
          ...(await createMissingMissions(transaction, batch, chunk)),
        ];
        if (chunk === chunks.at(-1) && allMissions.length > 0)
          queueBatchEmails(transaction, batch, allMissions);
        return allMissions;
      });
    }
    await rememberColumns(fleet.organizationId, 'transfer', columns);
    return { importedCount: missions.length };
  },
  IMPORT_OPTIONS,
);
