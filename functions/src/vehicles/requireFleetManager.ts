import type { Transaction } from 'firebase-admin/firestore';
import type { Fleet, Vehicle } from '../../../domain';
import { requireAdminOrDispatcher } from '../common/authorization';

/** Accepts an admin of the organization that owns the fleet or vehicle, or one of its dispatchers. */
export function requireFleetManager(
  { organizationId, logisticsOrgId }: Fleet | Vehicle,
  userId: string,
  transaction?: Transaction,
) {
  return requireAdminOrDispatcher({ id: organizationId, logisticsOrgId }, userId, transaction);
}
