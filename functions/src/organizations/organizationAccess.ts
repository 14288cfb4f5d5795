import type { Transaction } from 'firebase-admin/firestore';
import { AppError, ROLES_BY_KIND, type Membership, type Organization, type Role } from '@/domain';
import { requireAdminOrDispatcher } from '../common/authorization';
import { requireDocument } from '../common/firestore';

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
