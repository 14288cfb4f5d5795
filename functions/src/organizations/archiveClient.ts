import { AppError } from '@/domain';
import { requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { firestore, getCollection, requireDocument } from '../common/firestore';
import { assertNoOpenMissions } from './organizationAccess';

export const archiveClient = defineCallable(
  'archiveClient',
  ({ organizationId, isArchived }, { userId }) =>
    firestore.runTransaction(async (transaction) => {
      const client = await requireDocument('organizations', organizationId, transaction);
      await requireDispatcher(client.logisticsOrgId, userId, transaction);
      if (client.kind !== 'client') {
        throw new AppError('invalid_input', `Organization ${organizationId} is not a client.`);
      }
      if (isArchived === (client.archivedAt !== null)) return;

      if (isArchived) await assertNoOpenMissions(transaction, 'clientOrgId', organizationId);
      transaction.update(getCollection('organizations').doc(organizationId), {
        archivedAt: isArchived ? Date.now() : null,
      });
    }),
);
