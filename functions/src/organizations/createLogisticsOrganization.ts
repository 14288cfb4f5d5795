import type { Organization } from '../../../domain';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection, requireDocument } from '../common/firestore';
import { buildActiveMembership } from './buildActiveMembership';
import { isRepeatedCreation } from './isRepeatedCreation';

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
