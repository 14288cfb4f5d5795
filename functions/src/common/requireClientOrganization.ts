import type { Transaction } from 'firebase-admin/firestore';
import { AppError, type Organization } from '../../../domain';
import { requireMemberOrDispatcher } from './authorization';
import { requireDocument } from './firestore';

/** Reads a client organization, and rejects unless `userId` is its member or its dispatcher. */
export async function requireClientOrganization(
  organizationId: string,
  userId: string,
  transaction: Transaction,
): Promise<Organization> {
  const organization = await requireDocument('organizations', organizationId, transaction);
  await requireMemberOrDispatcher(organization, userId, transaction);
  if (organization.kind === 'client') return organization;
  throw new AppError('permission_denied', `Organization ${organizationId} is not a client.`);
}
