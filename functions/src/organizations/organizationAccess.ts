import type { Transaction } from 'firebase-admin/firestore';
import {
  AppError,
  getRequestRefusal,
  OPEN_STATUSES,
  ROLES_BY_KIND,
  type Membership,
  type Organization,
  type Role,
} from '@/domain';
import { requireAdminOrDispatcher } from '../common/authorization';
import { getCollection, requireDocument } from '../common/firestore';

export interface ManagedOrganization {
  organization: Organization;
  admin: Membership & { userId: string };
}

/** Reads an organization, and rejects unless `userId` is its admin or its dispatcher. */
export async function requireManagedOrganization(
  transaction: Transaction,
  organizationId: string,
  userId: string,
): Promise<ManagedOrganization> {
  const organization = await requireDocument('organizations', organizationId, transaction);
  const membership = await requireAdminOrDispatcher(organization, userId, transaction);
  return { organization, admin: { ...membership, userId } };
}

export function assertRoleAvailable({ kind }: Organization, role: Role): void {
  if (ROLES_BY_KIND[kind].includes(role)) return;
  const message = `Role ${role} is not valid in a ${kind} organization.`;
  throw new AppError('role_unavailable', message, { field: 'role' });
}

/** Read `client` in the transaction that creates the request, so that archiving cannot race it. */
export function assertCanRequestTransfers(client: Organization): void {
  const code = getRequestRefusal(client);
  if (code) throw new AppError(code, `Organization ${client.id} cannot request transfers.`);
}

export async function assertNoOpenMissions(
  transaction: Transaction,
  field: 'clientOrgId' | 'logisticsOrgId',
  organizationId: string,
): Promise<void> {
  const query = getCollection('missions')
    .where(field, '==', organizationId)
    .where('status', 'in', OPEN_STATUSES)
    .limit(1);
  if ((await transaction.get(query)).empty) return;
  throw new AppError('open_transfers', `Organization ${organizationId} has an open mission.`);
}
