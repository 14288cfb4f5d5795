import type { Transaction } from 'firebase-admin/firestore';
import {
  AppError,
  applyFeeChange,
  getStatusRefusal,
  missionPriceSchema,
  reviseDocument,
  type EditCommand,
  type Editor,
  type Mission,
  type MissionPrice,
} from '@/domain';
import { defineCallable } from '../common/defineCallable';
import { findDocument, firestore, getCollection, requireDocument } from '../common/firestore';
import { notifyFeeChanged } from './missionNotifications';
import { requireMissionRole } from './requireMissionRole';
import { storeMission } from './storeMission';

/** Builds the fee of `mission`, or with another `id` and `kind`, another amount for its driver. */
export function buildMissionPrice(
  { id, logisticsOrgId, currency }: Mission,
  fields: Partial<MissionPrice> & Pick<MissionPrice, 'driverId' | 'priceCents'>,
): MissionPrice {
  return missionPriceSchema.parse({
    id,
    missionId: id,
    logisticsOrgId,
    currency,
    invoiceId: null,
    ...fields,
  });
}

export function storeMissionPrice(transaction: Transaction, price: MissionPrice): void {
  transaction.set(getCollection('missionPrices').doc(price.id), price);
}

export function assertUninvoiced(
  amount: { id: string; invoiceId: string | null } | undefined,
): void {
  if (!amount?.invoiceId) return;
  throw new AppError('mission_invoiced', `Amount ${amount.id} is on invoice ${amount.invoiceId}.`);
}

/** Stores a new amount for the current fee, and returns the revised mission for the caller to store. */
export async function reviseFee(
  transaction: Transaction,
  mission: Mission,
  { priceCents, reason, ...command }: EditCommand & { priceCents: number; reason: string },
  editor: Editor,
): Promise<Mission> {
  const fee = await findDocument('missionPrices', mission.id, transaction);
  if (!fee) throw new AppError(getStatusRefusal(mission), `Mission ${mission.id} has no fee.`);
  const revisedFields = reviseDocument(
    {
      id: mission.id,
      revision: mission.revision,
      lastEdit: mission.lastEdit,
      priceCents: fee.priceCents,
    },
    { priceCents },
    command,
    editor,
  );
  if (!revisedFields) return mission;
  assertUninvoiced(fee);

  const { revision, lastEdit } = revisedFields;
  storeMissionPrice(transaction, applyFeeChange(fee, { revision, priceCents, reason }));
  notifyFeeChanged(transaction, mission, fee, { priceCents, reason });
  return { ...mission, revision, lastEdit };
}

export const correctFee = defineCallable('correctFee', ({ missionId, ...correction }, { userId }) =>
  firestore.runTransaction(async (transaction) => {
    const mission = await requireDocument('missions', missionId, transaction);
    const editor = await requireMissionRole(mission, userId, ['dispatcher'], transaction);
    const revisedMission = await reviseFee(transaction, mission, correction, editor);
    if (revisedMission !== mission) storeMission(transaction, revisedMission);
  }),
);
