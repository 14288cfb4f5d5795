import { AppError } from '@/domain';
import { requireDispatcher, requireMissionParticipant } from '../common/authorization';
import { requireDocument } from '../common/firestore';
import type { MediaGrant } from './mediaToken';

const SCOPE_PATTERN = /^(missions|invoices)\/([\w-]{1,200})$/;

/** Follows the read rules of photos and of invoices in `firestore.rules`. */
export async function authorizeScope(scope: string, userId: string): Promise<MediaGrant> {
  const [, collection, id] = SCOPE_PATTERN.exec(scope) ?? [];
  if (!id) throw new AppError('not_found', `Scope ${scope} is not a mission or an invoice.`);

  if (collection === 'invoices') {
    const invoice = await requireDocument('invoices', id);
    const isIssuedToUser = invoice.driverId === userId && invoice.status !== 'draft';
    if (!isIssuedToUser) await requireDispatcher(invoice.logisticsOrgId, userId);
    return { scope, photoOwnerId: null };
  }

  const mission = await requireDocument('missions', id);
  const { roles } = await requireMissionParticipant(mission, userId);
  const canReadAllFiles = mission.driverId === userId || roles.some((role) => role !== 'driver');
  return { scope, photoOwnerId: canReadAllFiles ? null : userId };
}
