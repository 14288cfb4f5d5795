import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection } from '../common/firestore';
import { updateOrganizationCopies } from './organizationCopies';
import { requireManagedOrganization } from './requireManagedOrganization';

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
