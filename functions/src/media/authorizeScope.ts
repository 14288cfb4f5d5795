import { AppError, getConditionReportKey, getMediaScope, parsePhotoKey } from '@/domain';
import { requireMissionParticipant } from '../common/authorization';
import { findDocument, requireDocument } from '../common/firestore';
import { requireReadableInvoice } from '../invoices/invoiceStore';
import type { MediaGrant } from './mediaToken';

const SCOPE_PATTERN = /^(missions|invoices)\/([\w-]{1,200})$/;

/** Follows the read rules of photos and of invoices in `firestore.rules`. */
export async function authorizeScope(scope: string, userId: string): Promise<MediaGrant> {
  const [, collection, id] = SCOPE_PATTERN.exec(scope) ?? [];
  if (!id) throw new AppError('not_found', `Scope ${scope} is not a mission or an invoice.`);

  if (collection === 'invoices') {
    await requireReadableInvoice(id, userId);
    return { scope, photoOwnerId: null, isClient: false };
  }

  const mission = await requireDocument('missions', id);
  const { roles } = await requireMissionParticipant(mission, userId);
  const isClient =
    mission.driverId !== userId && !roles.includes('dispatcher') && roles.includes('client');
  const canReadAllFiles = mission.driverId === userId || roles.some((role) => role !== 'driver');
  return { scope, photoOwnerId: canReadAllFiles ? null : userId, isClient };
}

export async function isKeyGranted(key: string, grant: MediaGrant): Promise<boolean> {
  const [, collection, id = ''] = SCOPE_PATTERN.exec(grant.scope) ?? [];
  if (getMediaScope(key) !== grant.scope) return false;
  if (collection === 'invoices') return true;

  const photoIds = parsePhotoKey(key);
  // A version 1 report has another key, and prints the problem notes that clients may not read.
  if (!photoIds) return grant.photoOwnerId === null && key === getConditionReportKey(id);
  if (grant.photoOwnerId === null && !grant.isClient) return true;

  const photo = await findDocument('photos', photoIds.id);
  return grant.isClient ? photo?.angle !== 'problem' : photo?.ownerId === grant.photoOwnerId;
}
