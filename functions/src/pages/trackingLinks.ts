import { randomBytes } from 'node:crypto';
import { AppError, isTrackingLinkExpired, type Mission } from '@/domain';
import { requireMemberOrDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import {
  findDocument,
  firestore,
  getCollection,
  listDocuments,
  requireDocument,
} from '../common/firestore';
import { getTrackingUrl } from './pageUrls';

const TOKEN_BYTE_COUNT = 24;

/** Resolves to the URL of the mission's link, and creates the link if there is none. */
export function ensureTrackingUrl({ id, logisticsOrgId, clientOrgId }: Mission): Promise<string> {
  return firestore.runTransaction(async (transaction) => {
    const existingLink = await findDocument('trackingLinks', id, transaction);
    if (existingLink) return getTrackingUrl(existingLink.token);

    const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
    const link = { id, logisticsOrgId, clientOrgId, token, createdAt: Date.now() };
    transaction.create(getCollection('trackingLinks').doc(id), link);
    return getTrackingUrl(token);
  });
}

/** Resolves to `undefined` alike for an unknown, a revoked and an expired `token`. */
export async function findTrackedMission(token: string): Promise<Mission | undefined> {
  const [link] = await listDocuments(
    getCollection('trackingLinks').where('token', '==', token).limit(1),
  );
  const mission = link && (await findDocument('missions', link.id));
  return mission && !isTrackingLinkExpired(mission, Date.now()) ? mission : undefined;
}

async function requireShareableMission(missionId: string, userId: string): Promise<Mission> {
  const mission = await requireDocument('missions', missionId);
  const { clientOrgId, logisticsOrgId } = mission;
  await requireMemberOrDispatcher({ id: clientOrgId, logisticsOrgId }, userId);
  return mission;
}

export const shareTrackingLink = defineCallable(
  'shareTrackingLink',
  async ({ missionId }, { userId }) => {
    const mission = await requireShareableMission(missionId, userId);
    if (isTrackingLinkExpired(mission, Date.now())) {
      throw new AppError('tracking_link_expired', `Mission ${missionId} ended too long ago.`);
    }
    return { url: await ensureTrackingUrl(mission) };
  },
);

export const revokeTrackingLink = defineCallable(
  'revokeTrackingLink',
  async ({ missionId, token }, { userId }) => {
    await requireShareableMission(missionId, userId);
    await firestore.runTransaction(async (transaction) => {
      const link = await findDocument('trackingLinks', missionId, transaction);
      if (link?.token === token) transaction.delete(getCollection('trackingLinks').doc(missionId));
    });
  },
);
