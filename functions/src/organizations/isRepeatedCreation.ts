import type { Transaction } from 'firebase-admin/firestore';
import { AppError } from '../../../domain';
import { findDocument } from '../common/firestore';

/** Resolves to whether `userId` has already created the organization, and rejects if another has. */
export async function isRepeatedCreation(
  transaction: Transaction,
  organizationId: string,
  userId: string,
): Promise<boolean> {
  const organization = await findDocument('organizations', organizationId, transaction);
  if (organization && organization.createdBy !== userId) {
    const message = `Organization ${organizationId} was created by another user.`;
    throw new AppError('permission_denied', message);
  }
  return organization !== undefined;
}
