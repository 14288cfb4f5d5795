import type { Transaction } from 'firebase-admin/firestore';
import { OPEN_STATUSES, type Organization } from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection } from '../common/firestore';
import { requireManagedOrganization } from './organizationAccess';

/** Returns the fields of `organization` that each of its memberships stores. */
export function getOrganizationCopy({ id, name, kind, logisticsOrgId }: Organization) {
  return { organizationId: id, organizationName: name, organizationKind: kind, logisticsOrgId };
}

/** Updates memberships and open missions. Ended missions keep the details that they ended with. */
async function updateOrganizationCopies(
  transaction: Transaction,
  organization: Organization,
): Promise<void> {
  const { id, name, phone } = organization;
  const isClient = organization.kind === 'client';
  const [memberships, openMissions] = await Promise.all([
    transaction.get(getCollection('memberships').where('organizationId', '==', id)),
    transaction.get(
      getCollection('missions')
        .where(isClient ? 'clientOrgId' : 'logisticsOrgId', '==', id)
        .where('status', 'in', OPEN_STATUSES),
    ),
  ]);

  const missionFields = isClient
    ? { clientOrgName: name }
    : { logisticsOrgName: name, dispatchPhone: phone };
  for (const { ref } of memberships.docs) transaction.update(ref, { organizationName: name });
  for (const { ref } of openMissions.docs) {
    transaction.update(ref, { ...missionFields, updatedAt: Date.now() });
  }
}

export const updateOrganization = defineCallable(
  'updateOrganization',
  ({ id, ...details }, { userId }) =>
    firestore.runTransaction(async (transaction) => {
      const { organization } = await requireManagedOrganization(transaction, id, userId);
      if (details.name !== organization.name || details.phone !== organization.phone) {
        await updateOrganizationCopies(transaction, { ...organization, ...details });
      }
      transaction.update(getCollection('organizations').doc(id), details);
    }),
);
