import { z } from 'zod';
import { currencySchema, idSchema, timestampSchema } from '../common';
import type { Mission } from '../missions/mission';
import { getPricedDistanceKm, getQuote } from './quote';
import { ratesSchema, type Rates } from './rateCard';

/** One amount that a client owes, net of VAT. Drivers cannot read it. */
export const clientChargeSchema = z.object({
  id: idSchema,
  kind: z.enum(['transfer', 'waiting', 'expense']),
  missionId: idSchema,
  clientOrgId: idSchema,
  logisticsOrgId: idSchema,
  amountCents: z.int().min(0),
  currency: currencySchema,
  /** Set when a dispatcher has replaced the calculated amount. */
  correction: z.object({ originalAmountCents: z.int(), reason: z.string() }).nullable(),
  /** The mission's `endedAt` once the amount is due, and `null` until then. */
  billableAt: timestampSchema.nullable(),
  invoiceId: idSchema.nullable(),
  /** For `transfer`: the client's rates at the time of the request, if it had any. */
  rates: ratesSchema.nullable().default(null),
  /** For `transfer`: the estimated road distance that `amountCents` is for. */
  distanceKm: z.int().nullable().default(null),
  /** For `waiting`: the minutes beyond the grace period. */
  waitingMinutes: z.int().nullable().default(null),
  /** For `expense`. */
  expenseId: idSchema.nullable().default(null),
});
export type ClientCharge = z.infer<typeof clientChargeSchema>;

/** Creates a charge that is neither billable nor invoiced. */
export function createCharge(
  mission: Mission,
  fields: Pick<ClientCharge, 'id' | 'kind' | 'amountCents' | 'currency'> & Partial<ClientCharge>,
): ClientCharge {
  return {
    missionId: mission.id,
    clientOrgId: mission.clientOrgId,
    logisticsOrgId: mission.logisticsOrgId,
    correction: null,
    billableAt: null,
    invoiceId: null,
    rates: null,
    distanceKm: null,
    waitingMinutes: null,
    expenseId: null,
    ...fields,
  };
}

export function createTransferCharge(mission: Mission, rates: Rates): ClientCharge {
  const { priceCents: amountCents, distanceKm } = getQuote(rates, mission);
  const { currency } = rates;
  return createCharge(mission, {
    id: mission.id,
    kind: 'transfer',
    amountCents,
    currency,
    rates,
    distanceKm,
  });
}

/** Keeps the first amount through repeated corrections. Returning to it clears the correction. */
export function getCorrection(
  current: Pick<ClientCharge, 'amountCents' | 'correction'>,
  amountCents: number,
  reason: string,
): ClientCharge['correction'] {
  const originalAmountCents = current.correction?.originalAmountCents ?? current.amountCents;
  return amountCents === originalAmountCents ? null : { originalAmountCents, reason };
}

/** Replaces the price of `mission`, or sets its first one if `charge` is absent. */
export function setTransferPrice(
  mission: Mission,
  charge: ClientCharge | undefined,
  { amountCents, reason }: { amountCents: number; reason: string },
): ClientCharge {
  const distanceKm = getPricedDistanceKm(mission);
  if (!charge) {
    const { id, currency } = mission;
    return createCharge(mission, { id, kind: 'transfer', amountCents, currency, distanceKm });
  }
  if (amountCents === charge.amountCents && !charge.correction) return charge;
  const correction = getCorrection(charge, amountCents, reason);
  return { ...charge, amountCents, distanceKm, correction };
}

export function getExpenseChargeId(expenseId: string): string {
  return `${expenseId}_expense`;
}

/** True if the client's rates rebill an expense in `currency` only once a dispatcher converts it. */
export function needsRebilledAmount(
  currency: string,
  transferCharge: ClientCharge | undefined,
): boolean {
  const rates = transferCharge?.rates;
  return rates?.isRebillingExpenses === true && rates.currency !== currency;
}
