import type { Transaction } from 'firebase-admin/firestore';
import { AppError, type Organization } from '@/domain';
import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { findDocument, firestore, getCollection, requireDocument } from '../common/firestore';
import { buildActiveMembership } from './membershipBuilders';

/** Resolves to whether `userId` has already created the organization, and rejects if another has. */
async function isRepeatedCreation(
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

export const createLogisticsOrganization = defineCallable(
  'createLogisticsOrganization',
  ({ canDrive, ...fields }, { userId }) =>
    firestore.runTransaction(async (transaction) => {
      if (await isRepeatedCreation(transaction, fields.id, userId)) return;
      const user = await requireDocument('users', userId, transaction);

      const organization: Organization = {
        ...fields,
        kind: 'logistics',
        logisticsOrgId: fields.id,
        createdBy: userId,
        createdAt: Date.now(),
      };
      const membership = buildActiveMembership(organization, user, { role: 'admin', canDrive });
      transaction.create(getCollection('organizations').doc(organization.id), organization);
      transaction.create(getCollection('memberships').doc(membership.id), membership);
    }),
);

export const createClientOrganization = defineCallable(
  'createClientOrganization',
  (fields, { userId }) =>
    firestore.runTransaction(async (transaction) => {
      await requireDispatcher(fields.logisticsOrgId, userId, transaction);
      if (await isRepeatedCreation(transaction, fields.id, userId)) return;

      transaction.create(getCollection('organizations').doc(fields.id), {
        ...fields,
        kind: 'client',
        createdBy: userId,
        createdAt: Date.now(),
      });
    }),
);
