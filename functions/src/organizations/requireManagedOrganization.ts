import type { Transaction } from 'firebase-admin/firestore';
import type { Membership, Organization } from '../../../domain';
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
