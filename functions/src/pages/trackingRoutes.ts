import type { HttpsFunction } from 'firebase-functions/https';
import { getConditionStatement, getPhotoKey, type Mission, type Photo } from '@/domain';
import { getCollection, listDocuments, requireDocument } from '../common/firestore';
import { mediaStore } from '../media/mediaStore';
import { readMissionRecords } from '../missions/readMissionRecords';
import { ensureConditionReport } from '../reports/conditionReportStore';
import { loadTrip } from './loadTrip';
import { renderMessagePage } from './pageLayout';
import { renderTrackingPage, type TrackingPage } from './renderTrackingPage';
import { findTrackedMission } from './trackingLinks';

type Response = Parameters<HttpsFunction>[1];

const PHOTO_FILE_NAME = 'car.jpg';
const REPORT_FILE_NAME = 'report.pdf';

async function findVehiclePhoto({
  id,
  departureInspectionId,
}: Mission): Promise<Photo | undefined> {
  if (!departureInspectionId) return undefined;
  const [photo] = await listDocuments(
    getCollection('photos')
      .where('missionId', '==', id)
      .where('inspectionId', '==', departureInspectionId)
      .where('angle', '==', 'front_left')
      .where('uploadState', '==', 'uploaded')
      .limit(1),
  );
  return photo;
}

function hasReport(mission: Mission): boolean {
  return mission.arrivalInspectionId !== null;
}

async function loadReportSummary(mission: Mission, token: string): Promise<TrackingPage['report']> {
  if (!hasReport(mission)) return null;
  const { findings } = getConditionStatement(
    mission,
    await readMissionRecords(mission.id),
    'arrival',
  );
  return { url: `${token}/${REPORT_FILE_NAME}`, findings: findings.map(({ text }) => text) };
}

/** The URLs are relative to the page's own, `track/{token}`. */
async function loadTrackingPage(mission: Mission, token: string): Promise<TrackingPage> {
  const now = Date.now();
  const [trip, photo, report, { distanceUnit }] = await Promise.all([
    loadTrip(mission, now),
    findVehiclePhoto(mission),
    loadReportSummary(mission, token),
    requireDocument('organizations', mission.clientOrgId),
  ]);
  const photoUrl = photo ? `${token}/${PHOTO_FILE_NAME}` : null;
  return { mission, trip, distanceUnit, photoUrl, report, now };
}

async function readVehiclePhoto(mission: Mission): Promise<Buffer | undefined> {
  const photo = await findVehiclePhoto(mission);
  // Unlike the original, a thumbnail has no metadata, which could hold coordinates.
  return photo && mediaStore.read(getPhotoKey(photo, 'thumbnail'));
}

export function sendUnavailablePage(response: Response): void {
  const title = 'This link no longer works';
  const message = 'It has expired, or it was revoked. Ask the person who sent it for a new one.';
  response.status(404).send(renderMessagePage({ title, message }));
}

/** Serves the page of `token`, or one of its files. */
export async function serveTrackingRoute(
  response: Response,
  token: string,
  fileName: string | undefined,
): Promise<void> {
  const mission = await findTrackedMission(token);
  const photo = mission && fileName === PHOTO_FILE_NAME && (await readVehiclePhoto(mission));

  if (mission && !fileName) {
    response.send(renderTrackingPage(await loadTrackingPage(mission, token)));
  } else if (photo) {
    response.type('jpg').send(photo);
  } else if (mission && fileName === REPORT_FILE_NAME && hasReport(mission)) {
    const report = await ensureConditionReport(mission, 'public');
    response.attachment(`${mission.reference}-condition-report.pdf`).send(report);
  } else {
    sendUnavailablePage(response);
  }
}
