import type { Transaction } from 'firebase-admin/firestore';
import {
  AppError,
  assertRevision,
  getFirstRevision,
  getRateCardId,
  reviseDocument,
  type RateCardKey,
} from '@/domain';
import { requireClientOrganization, requireDispatcher } from '../common/authorization';
import { defineCallable } from '../common/defineCallable';
import { findDocument, firestore, getCollection, requireDocument } from '../common/firestore';
import { findClientRates } from './missionCharges';

async function authorizeRateCard(key: RateCardKey, userId: string, transaction: Transaction) {
  const organization = await requireDocument('organizations', key.organizationId, transaction);
  const { logisticsOrgId } = organization;
  const { fullName } = await requireDispatcher(logisticsOrgId, userId, transaction);
  if (key.kind === 'driver' && organization.kind === 'client') {
    throw new AppError('invalid_input', `Client ${organization.id} cannot have driver rates.`);
  }
  const id = getRateCardId(key);
  const storedCard = await findDocument('rateCards', id, transaction);
  return { id, logisticsOrgId, storedCard, editor: { userId, fullName } };
}

export const saveRateCard = defineCallable(
  'saveRateCard',
  ({ kind, organizationId, rates, ...command }, { userId }) =>
    firestore.runTransaction(async (transaction) => {
      const key = { kind, organizationId };
      const { storedCard, editor, ...ids } = await authorizeRateCard(key, userId, transaction);
      // Revision 0 stands for no card, so that two dispatchers who create one at once conflict.
      const rateCard = storedCard
        ? reviseDocument(storedCard, rates, command, editor)
        : { ...ids, ...key, ...rates, ...getFirstRevision(command, editor), revision: 1 };
      if (rateCard) transaction.set(getCollection('rateCards').doc(rateCard.id), rateCard);
    }),
);

export const deleteRateCard = defineCallable(
  'deleteRateCard',
  ({ kind, organizationId, ...command }, { userId }) =>
    firestore.runTransaction(async (transaction) => {
      const key = { kind, organizationId };
      const { storedCard } = await authorizeRateCard(key, userId, transaction);
      if (!storedCard) return;
      assertRevision(storedCard, command);
      transaction.delete(getCollection('rateCards').doc(storedCard.id));
    }),
);

/** Clients cannot read rate cards, which would show the default rates to one that has its own. */
export const getClientRates = defineCallable(
  'getClientRates',
  async ({ clientOrgId }, { userId }) => {
    const clientOrg = await firestore.runTransaction(
      (transaction) => requireClientOrganization(clientOrgId, userId, transaction),
      { readOnly: true },
    );
    return { rates: await findClientRates(clientOrg) };
  },
);
