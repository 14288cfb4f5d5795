import { extname } from 'node:path';
import { getAuth } from 'firebase-admin/auth';
import type { Transaction } from 'firebase-admin/firestore';
import { onRequest, type HttpsFunction, type Request } from 'firebase-functions/https';
import {
  AppError,
  getLockReason,
  isDecided,
  MEDIA_URL_LIFETIME_MS,
  parsePhotoKey,
  SECOND_MS,
  toAppErrorData,
  type ErrorCode,
  type Mission,
  type Photo,
} from '@/domain';
import { findDocument, firestore, getCollection } from '../common/firestore';
import { region } from '../common/region';
import { authorizeScope, isKeyGranted } from './authorizeScope';
import { mediaStore } from './mediaStore';
import { mediaUrlSecret, signMediaToken, verifyMediaToken, type MediaGrant } from './mediaToken';
import { removePhotoFiles } from './photoRemoval';
import { requireOwnPhoto } from './requireOwnPhoto';
import { uploadPhoto } from './uploadPhoto';

type Response = Parameters<HttpsFunction>[1];
type RouteHandler = (request: Request, response: Response, keyOrScope: string) => Promise<void>;

/** Splits `/files/{key}` or `/tokens/{scope}`. */
const PATH_PATTERN = /^(\/\w+)\/([\w./-]{1,450})$/;

const PHOTO_CACHE_CONTROL = `private, max-age=${MEDIA_URL_LIFETIME_MS / SECOND_MS}, immutable`;

const STATUS_BY_ERROR_CODE: Partial<Record<ErrorCode, number>> = {
  unauthenticated: 401,
  permission_denied: 403,
  not_found: 404,
  media_conflict: 409,
  media_locked: 409,
  media_too_large: 413,
  media_type_invalid: 415,
};

async function requireUserId(request: Request): Promise<string> {
  const idToken = request.get('Authorization')?.replace(/^Bearer /, '') ?? '';
  try {
    const { uid } = await getAuth().verifyIdToken(idToken);
    return uid;
  } catch (cause) {
    throw new AppError('unauthenticated', 'The request has no valid ID token.', { cause });
  }
}

async function isPhotoLocked(photo: Photo, mission: Mission, transaction: Transaction) {
  const record = { collection: 'photos', document: photo } as const;
  if (!photo.expenseId) return getLockReason(record, mission, []) !== null;

  const expense = await findDocument('expenses', photo.expenseId, transaction);
  const review = await findDocument('expenseReviews', photo.expenseId, transaction);
  return isDecided(review) || getLockReason(record, mission, expense ? [expense] : []) !== null;
}

/** Returns an unlocked photo to `pending`. It keeps its hash, so other bytes stay refused. */
async function removeUpload(key: string, userId: string): Promise<void> {
  const pendingPhoto = await firestore.runTransaction(async (transaction) => {
    const { photo, mission } = await requireOwnPhoto(key, userId, transaction);
    if (await isPhotoLocked(photo, mission, transaction)) {
      throw new AppError('media_locked', `Photo ${photo.id} is locked.`);
    }
    const reference = getCollection('photos').doc(photo.id);
    transaction.update(reference, { storageKey: null, uploadState: 'pending' });
    return photo;
  });
  await removePhotoFiles(pendingPhoto);
}

async function readGrantedFile(key: string, grant: MediaGrant): Promise<Buffer> {
  if (!(await isKeyGranted(key, grant))) {
    throw new AppError('permission_denied', `The grant for ${grant.scope} excludes ${key}.`);
  }
  const bytes = await mediaStore.read(key);
  if (!bytes) throw new AppError('not_found', `Nothing is stored under ${key}.`);
  return bytes;
}

const routeHandlers: Record<string, RouteHandler> = {
  'POST /tokens': async (request, response, scope) => {
    const grant = await authorizeScope(scope, await requireUserId(request));
    response.json({ token: await signMediaToken(grant) });
  },
  'GET /files': async (request, response, key) => {
    const { token } = request.query;
    const grant = await verifyMediaToken(typeof token === 'string' ? token : '');
    const bytes = await readGrantedFile(key, grant);
    // A photo's bytes never change, whereas a PDF is replaced under the same key.
    if (parsePhotoKey(key)) response.set('Cache-Control', PHOTO_CACHE_CONTROL);
    response.type(extname(key)).send(bytes);
  },
  'POST /files': async (request, response, key) => {
    const userId = await requireUserId(request);
    if (!request.is('image/jpeg')) {
      throw new AppError('media_type_invalid', 'The request needs a body of type image/jpeg.');
    }
    response.json({ key, sha256: await uploadPhoto(key, request.rawBody, userId) });
  },
  'DELETE /files': async (request, response, key) => {
    await removeUpload(key, await requireUserId(request));
    response.json({ key });
  },
};

// Any origin may call, since requests are authorized by tokens and never by cookies.
export const handleMediaRequest = onRequest(
  {
    region,
    cors: true,
    secrets: [mediaUrlSecret],
    memory: '1GiB',
    concurrency: 20,
    timeoutSeconds: 120,
  },
  async (request, response) => {
    response.set({ 'Cache-Control': 'no-store', 'X-Content-Type-Options': 'nosniff' });
    try {
      const [, resource, keyOrScope] = PATH_PATTERN.exec(request.path) ?? [];
      const handleRoute = routeHandlers[`${request.method} ${resource}`];
      if (!handleRoute || !keyOrScope) {
        throw new AppError('not_found', `No route matches ${request.method} ${request.path}.`);
      }
      await handleRoute(request, response, keyOrScope);
    } catch (error) {
      if (!(error instanceof AppError)) throw error;
      response.status(STATUS_BY_ERROR_CODE[error.code] ?? 400).json(toAppErrorData(error));
    }
  },
);
