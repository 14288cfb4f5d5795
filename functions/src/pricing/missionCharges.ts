import type { Transaction } from 'firebase-admin/firestore';
import {
  createTransferCharge,
  getRateCardId,
  ratesSchema,
  setTransferPrice,
  waitingRateSchema,
  type Mission,
  type Organization,
  type RateCardKey,
  type Rates,
  type WaitingRate,
} from '@/domain';
import { findDocument, getCollection } from '../common/firestore';

// These read outside any transaction, so a caller may use them after its own writes.

async function findRates(key: RateCardKey): Promise<Rates | null> {
  const rateCard = await findDocument('rateCards', getRateCardId(key));
  return rateCard ? ratesSchema.parse(rateCard) : null;
}

/** Resolves to the client's own rates, or else to its logistics organization's default ones. */
export async function findClientRates(
  clientOrg: Pick<Organization, 'id' | 'logisticsOrgId'>,
): Promise<Rates | null> {
  return (
    (await findRates({ kind: 'client', organizationId: clientOrg.id })) ??
    findRates({ kind: 'client', organizationId: clientOrg.logisticsOrgId })
  );
}

/** The fee keeps this copy, because drivers cannot read rate cards. */
export async function findDriverWaitingRate(
  mission: Pick<Mission, 'logisticsOrgId' | 'currency'>,
): Promise<WaitingRate | null> {
  const rates = await findRates({ kind: 'driver', organizationId: mission.logisticsOrgId });
  const isApplicable = rates?.currency === mission.currency && rates.waitingPerHourCents > 0;
  return isApplicable ? waitingRateSchema.parse(rates) : null;
}

/** Stores the price of a new mission. Without `rates`, the mission has no price. */
export function storeTransferCharge(
  transaction: Transaction,
  mission: Mission,
  rates: Rates | null,
): void {
  if (!rates) return;
  const charge = createTransferCharge(mission, rates);
  transaction.set(getCollection('clientCharges').doc(charge.id), charge);
}

/** Replaces the price of a mission that a dispatcher closes. `null` charges nothing. */
export async function storeClosingCharge(
  transaction: Transaction,
  mission: Mission,
  chargeCents: number | null,
): Promise<void> {
  const storedCharge = await findDocument('clientCharges', mission.id);
  if (!storedCharge && !chargeCents) return;
  const change = { amountCents: chargeCents ?? 0, reason: 'The transfer ended early.' };
  const charge = setTransferPrice(mission, storedCharge, change);
  transaction.set(getCollection('clientCharges').doc(charge.id), charge);
}
