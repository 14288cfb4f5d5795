import type { Transaction } from 'firebase-admin/firestore';
import {
  AppError,
  getFirstRevision,
  organizationDetailsSchema,
  type EditCommand,
  type Editor,
  type Organization,
  type OrganizationDetails,
} from '@/domain';
import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { findDocument, firestore, getCollection, requireDocument } from '../common/firestore';
import { buildActiveMembership } from './membershipBuilders';
import { reviseOrganization } from './updateOrganization';

/** Finds the result of an earlier attempt by `userId`, and rejects if another user has the id. */
async function findOwnOrganization(
  transaction: Transaction,
  organizationId: string,
  userId: string,
): Promise<Organization | undefined> {
  const organization = await findDocument('organizations', organizationId, transaction);
  if (organization && organization.createdBy !== userId) {
    const message = `Organization ${organizationId} was created by another user.`;
    throw new AppError('permission_denied', message);
  }
  return organization;
}

function buildOrganization(
  input: OrganizationDetails & EditCommand & Pick<Organization, 'id' | 'kind' | 'logisticsOrgId'>,
  creator: Editor,
): Organization {
  const { id, kind, logisticsOrgId } = input;
  return {
    ...organizationDetailsSchema.parse(input),
    ...getFirstRevision(input, creator),
    id,
    kind,
    logisticsOrgId,
    createdBy: creator.userId,
    createdAt: Date.now(),
    archivedAt: null,
    closedAt: null,
  };
}

// A retry after a lost reply is an edit, so that it stores what the user has corrected meanwhile.

export const createLogisticsOrganization = defineCallable(
  'createLogisticsOrganization',
  (input, { userId }) =>
    firestore.runTransaction(async (transaction) => {
      const { id, canDrive } = input;
      const existingOrganization = await findOwnOrganization(transaction, id, userId);
      const user = await requireDocument('users', userId, transaction);
      const creator = { userId, fullName: user.fullName };

      if (existingOrganization) {
        const membership = await requireDispatcher(id, userId, transaction);
        await reviseOrganization(transaction, existingOrganization, input, creator);
        if (membership.revision === 0 && membership.canDrive !== canDrive) {
          transaction.update(getCollection('memberships').doc(membership.id), { canDrive });
        }
        return;
      }

      const fields = { ...input, kind: 'logistics', logisticsOrgId: id } as const;
      const organization = buildOrganization(fields, creator);
      const membership = buildActiveMembership(organization, user, { role: 'admin', canDrive });
      transaction.create(getCollection('organizations').doc(id), organization);
      transaction.create(getCollection('memberships').doc(membership.id), membership);
    }),
);

export const createClientOrganization = defineCallable(
  'createClientOrganization',
  (input, { userId }) =>
    firestore.runTransaction(async (transaction) => {
      const existingClient = await findOwnOrganization(transaction, input.id, userId);
      const { logisticsOrgId } = existingClient ?? input;
      const { fullName } = await requireDispatcher(logisticsOrgId, userId, transaction);

      if (existingClient) {
        await reviseOrganization(transaction, existingClient, input, { userId, fullName });
        return;
      }
      const client = buildOrganization({ ...input, kind: 'client' }, { userId, fullName });
      transaction.create(getCollection('organizations').doc(client.id), client);
    }),
);
