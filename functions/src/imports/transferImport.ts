import type { Transaction } from 'firebase-admin/firestore';
import {
  formatCount,
  getPlateLabel,
  getRouteName,
  getTimeZone,
  getVehicleName,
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
  type RowDescription,
} from './importPreview';
import {
  createVehicleMatcher,
  deriveId,
  listStoredVehicles,
  storeVehicles,
  type StoredVehicle,
} from './storeVehicles';
import { getPickupDate, isSameTransfer } from './transferIdentity';

interface TransferEntry {
  id: string;
  vehicleId: string;
  trip: Trip;
}

/** A vehicle goes between two towns at most once a day, so a second import derives the same id. */
function deriveMissionId(vehicleId: string, trip: Trip): string {
  return deriveId(vehicleId, getRouteName(trip), getPickupDate(trip));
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

/** Firestore's limit for the values of an `in` filter. */
const MAX_FILTER_VALUE_COUNT = 30;

async function listOpenMissions(vehicleIds: readonly string[]): Promise<Mission[]> {
  const lists = await Promise.all(
    splitIntoChunks([...new Set(vehicleIds)], MAX_FILTER_VALUE_COUNT).map((chunk) =>
      listDocuments(
        getCollection('missions').where('vehicleId', 'in', chunk).where('endedAt', '==', null),
      ),
    ),
  );
  return lists.flat();
}

/** An import never edits a request, so a row whose times differ from `mission`'s says so. */
function describeOpenMission(mission: Mission, trip: Trip): string {
  const hasSameTimes =
    mission.earliestPickup === trip.earliestPickup && mission.deadline === trip.deadline;
  const text = `Already requested as ${mission.reference}`;
  return hasSameTimes ? text : `${text}, with other times. Edit it to change them.`;
}

/** Returns a function that describes each of `transfers`, called in row order, as new or skipped. */
async function createTransferDescriber(
  transfers: readonly ImportedTransfer[],
  organizationId: string,
  storedVehicles: readonly StoredVehicle[],
) {
  const matchVehicle = createVehicleMatcher(organizationId, storedVehicles);
  const entries = new Map(
    transfers.map((transfer) => {
      const { vehicle, outcome } = matchVehicle(transfer.vehicle);
      const id = deriveMissionId(vehicle.id, transfer.trip);
      return [transfer, { id, vehicleId: vehicle.id, isNewVehicle: outcome === 'new' }];
    }),
  );
  const knownEntries = [...entries.values()].filter(({ isNewVehicle }) => !isNewVehicle);
  const [references, openMissions] = await Promise.all([
    readMissionReferences(knownEntries.map(({ id }) => id)),
    listOpenMissions(knownEntries.map(({ vehicleId }) => vehicleId)),
  ]);
  const firstRowNumbers = new Map<string, number>();

  return (transfer: ImportedTransfer, rowNumber: number): RowDescription => {
    const { vehicle, trip } = transfer;
    const { id = '', vehicleId } = entries.get(transfer) ?? {};
    const title = `${getPlateLabel(vehicle)} · ${getVehicleName(vehicle)}`;
    const skipRow = (description: string) => ({ title, status: 'skipped', description }) as const;

    const openMission = openMissions.find(
      (mission) =>
        mission.id === id || (mission.vehicleId === vehicleId && isSameTransfer(mission, trip)),
    );
    if (openMission) return skipRow(describeOpenMission(openMission, trip));
    if (references.has(id))
      return skipRow(`Already imported as ${references.get(id)}, which has ended`);
    if (firstRowNumbers.has(id)) {
      return skipRow(`Same vehicle, route and day as row ${firstRowNumbers.get(id)}`);
    }
    firstRowNumbers.set(id, rowNumber);
    return { title, status: 'new', description: describeTrip(trip) };
  };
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
    const transfers = file.results.flatMap((result) => ('value' in result ? result.value : []));
    const preview = buildPreview(
      file,
      await createTransferDescriber(transfers, organizationId, storedVehicles),
    );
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
