import { onDocumentWritten } from 'firebase-functions/firestore';
import {
  getOdometerKm,
  getPhotoKey,
  getStatusTime,
  hasStatus,
  listFieldChanges,
  STARTED_STATUSES,
  UNSTARTED_STATUSES,
  vehicleActivitySchema,
  type Mission,
  type Photo,
  type Vehicle,
  type VehicleActivity,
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
import { region } from '../common/region';
import { skipPermanentFailures } from '../common/skipPermanentFailures';
import { splitIntoChunks } from '../common/splitIntoChunks';
import { mediaStore } from '../media/mediaStore';
import { requestVehicleRefresh } from './requestVehicleRefresh';

/** More than one, because a wasted trip records nothing about the vehicle. */
const RECENT_MISSION_COUNT = 2;
const PHOTO_SIZE_PX = { width: 192, height: 144 };
const PHOTO_QUALITY = 60;

function listRecentMissions(vehicleId: string): Promise<Mission[]> {
  return listDocuments(
    getCollection('missions')
      .where('vehicleId', '==', vehicleId)
      .where('status', 'in', [...STARTED_STATUSES, 'completed', 'closed'])
      .orderBy('earliestPickup', 'desc')
      .limit(RECENT_MISSION_COUNT),
  );
}

async function findNextMission(vehicleId: string): Promise<Mission | undefined> {
  const [mission] = await listDocuments(
    getCollection('missions')
      .where('vehicleId', '==', vehicleId)
      .where('status', 'in', UNSTARTED_STATUSES)
      .orderBy('earliestPickup', 'asc')
      .limit(1),
  );
  return mission;
}

function getParking(mission: Mission | undefined): VehicleActivity['parking'] {
  const since = mission && (getStatusTime(mission, 'delivered') ?? mission.endedAt);
  return mission && since
    ? { locality: (mission.closure?.place ?? mission.drop).locality, since }
    : null;
}

/** Returns the last locked reading of `recentMissions`, with any dispatcher's correction. */
async function readOdometerKm(recentMissions: readonly Mission[]): Promise<number | null> {
  const mission = recentMissions.find(
    ({ departureInspectionId }) => departureInspectionId !== null,
  );
  const inspectionId = mission?.arrivalInspectionId ?? mission?.departureInspectionId;
  const inspection = inspectionId ? await findDocument('inspections', inspectionId) : undefined;
  if (!mission || !inspection) return null;
  const events = await listDocuments(
    getCollection('missionEvents')
      .where('missionId', '==', mission.id)
      .where('type', '==', 'odometer_corrected'),
  );
  return getOdometerKm(mission, { inspections: [inspection], events }, inspection.kind);
}

async function findUploadedPhoto(inspectionIds: readonly string[]): Promise<Photo | undefined> {
  for (const inspectionId of inspectionIds) {
    const [photo] = await listDocuments(
      getCollection('photos')
        .where('inspectionId', '==', inspectionId)
        .where('angle', '==', 'front_left')
        .where('uploadState', '==', 'uploaded')
        .limit(1),
    );
    if (photo) return photo;
  }
  return undefined;
}

async function readLastPhoto(
  { lastPhoto }: Vehicle,
  inspectionIds: readonly string[],
): Promise<VehicleActivity['lastPhoto']> {
  const photo = await findUploadedPhoto(inspectionIds);
  if (!photo || photo.id === lastPhoto?.id) return lastPhoto;
  const thumbnail = await mediaStore.read(getPhotoKey(photo, 'thumbnail'));
  if (!thumbnail) return lastPhoto;

  // Imported here, so that other functions start without the image library.
  const { default: sharp } = await import('sharp');
  const jpeg = await sharp(thumbnail)
    .resize(PHOTO_SIZE_PX)
    .jpeg({ quality: PHOTO_QUALITY })
    .toBuffer();
  return { id: photo.id, jpegBase64: jpeg.toString('base64') };
}

async function readActivity(vehicle: Vehicle): Promise<VehicleActivity> {
  const recentMissions = await listRecentMissions(vehicle.id);
  const runningMission = recentMissions.find((mission) =>
    hasStatus(mission, ['picked_up', 'in_transit']),
  );
  const openMission = runningMission ?? (await findNextMission(vehicle.id));
  const inspectionIds = recentMissions
    .flatMap(({ arrivalInspectionId, departureInspectionId }) => [
      arrivalInspectionId,
      departureInspectionId,
    ])
    .filter((id) => id !== null);
  const restingState = openMission ? 'booked' : 'parked';

  return vehicleActivitySchema.parse({
    state: runningMission ? 'in_transit' : restingState,
    openTransfer: openMission,
    parking: getParking(recentMissions[0]),
    lastOdometerKm: (await readOdometerKm(recentMissions)) ?? vehicle.lastOdometerKm,
    lastPhoto: await readLastPhoto(vehicle, inspectionIds),
  });
}

/** Derives the activity from the current missions, so late, repeated and unordered events are harmless. */
export const refreshVehicle = onDocumentWritten(
  { document: 'vehicleRefreshes/{vehicleId}', region, retry: true },
  skipPermanentFailures(({ params: { vehicleId } }) =>
    // The transaction locks only the vehicle: it orders refreshes without blocking a driver's transition.
    firestore.runTransaction(async (transaction) => {
      const vehicle = await findDocument('vehicles', vehicleId, transaction);
      if (!vehicle) return;
      const activity = await readActivity(vehicle);
      if (listFieldChanges<VehicleActivity>(vehicle, activity).length === 0) return;
      transaction.update(getCollection('vehicles').doc(vehicleId), activity);
    }),
  ),
);

const BATCH_SIZE = 500;

/** Gives an organization's version 1 vehicles their activity. The app calls it when it lists one. */
export const refreshVehicles = defineCallable(
  'refreshVehicles',
  async ({ organizationId }, { userId }) => {
    await requireMemberOrDispatcher(await requireDocument('organizations', organizationId), userId);
    const snapshot = await firestore
      .collection('vehicles')
      .where('organizationId', '==', organizationId)
      .select('state')
      .get();
    const vehicleIds = snapshot.docs
      .filter((document) => !document.get('state'))
      .map(({ id }) => id);

    for (const chunk of splitIntoChunks(vehicleIds, BATCH_SIZE)) {
      const batch = firestore.batch();
      for (const vehicleId of chunk) requestVehicleRefresh(batch, vehicleId);
      await batch.commit();
    }
  },
);
