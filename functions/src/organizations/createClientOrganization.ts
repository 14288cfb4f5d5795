import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection } from '../common/firestore';
import { isRepeatedCreation } from './isRepeatedCreation';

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
