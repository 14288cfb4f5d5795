import { z } from 'zod';
import { currencySchema, idSchema } from '../common';
import type { LedgerParty, LedgerRecord } from './ledger';

const moneyTotalsSchema = z.object({ revenueCents: z.int(), costCents: z.int() });
export type MoneyTotals = z.infer<typeof moneyTotalsSchema>;

const partyTotalsSchema = z.object({
  name: z.string(),
  transferCount: z.int(),
  deliveredCount: z.int(),
  onTimeCount: z.int(),
  currencies: z.record(currencySchema, moneyTotalsSchema),
});
export type PartyTotals = z.infer<typeof partyTotalsSchema>;

/** The sum of a month's ledger records. `clients` and `drivers` each add up to the whole. */
export const monthlyTotalsSchema = z.object({
  id: z.string(),
  logisticsOrgId: idSchema,
  /** `YYYY-MM` */
  month: z.string(),
  clients: z.record(z.string(), partyTotalsSchema),
  drivers: z.record(z.string(), partyTotalsSchema),
});
export type MonthlyTotals = z.infer<typeof monthlyTotalsSchema>;

/** Holds the amounts that belong to no client, or to no driver. No real id contains a space. */
export const NO_PARTY: LedgerParty = { id: 'no party', name: 'Other invoice lines' };

function getPartyTotals(
  totalsByParty: Record<string, PartyTotals>,
  party: LedgerParty | null,
  currency: string,
) {
  const { id, name } = party ?? NO_PARTY;
  const emptyTotals = { name, transferCount: 0, deliveredCount: 0, onTimeCount: 0, currencies: {} };
  const totals = (totalsByParty[id] ??= emptyTotals);
  totals.name = name;
  return { totals, money: (totals.currencies[currency] ??= { revenueCents: 0, costCents: 0 }) };
}

function addRecord({ clients, drivers }: MonthlyTotals, record: LedgerRecord, sign: 1 | -1): void {
  for (const { totals } of [
    getPartyTotals(clients, record.client, record.currency),
    getPartyTotals(drivers, record.driver, record.currency),
  ]) {
    if (record.isTransfer) totals.transferCount += sign;
    if (record.isOnTime !== null) totals.deliveredCount += sign;
    if (record.isOnTime) totals.onTimeCount += sign;
  }
  for (const { side, amountCents, currency, driver } of record.amounts) {
    const field = side === 'revenue' ? 'revenueCents' : 'costCents';
    getPartyTotals(clients, record.client, currency).money[field] += sign * amountCents;
    getPartyTotals(drivers, driver, currency).money[field] += sign * amountCents;
  }
}

/** Returns the totals of `addedRecords` minus those of `removedRecords`, one for each month. */
export function sumLedgerRecords(
  addedRecords: readonly LedgerRecord[],
  removedRecords: readonly LedgerRecord[] = [],
): MonthlyTotals[] {
  const totalsById = new Map<string, MonthlyTotals>();
  function getMonthlyTotals({ logisticsOrgId, date }: LedgerRecord): MonthlyTotals {
    const month = date.slice(0, 7);
    const id = `${logisticsOrgId}_${month}`;
    const totals = totalsById.get(id) ?? { id, logisticsOrgId, month, clients: {}, drivers: {} };
    totalsById.set(id, totals);
    return totals;
  }
  for (const record of removedRecords) addRecord(getMonthlyTotals(record), record, -1);
  for (const record of addedRecords) addRecord(getMonthlyTotals(record), record, 1);
  return [...totalsById.values()];
}

export function getMoneyTotals(parties: readonly PartyTotals[], currency: string): MoneyTotals {
  const sum = { revenueCents: 0, costCents: 0 };
  for (const { currencies } of parties) {
    sum.revenueCents += currencies[currency]?.revenueCents ?? 0;
    sum.costCents += currencies[currency]?.costCents ?? 0;
  }
  return sum;
}

/** Returns the currencies in which `parties` have a revenue or a cost, in alphabetical order. */
export function listUsedCurrencies(parties: readonly PartyTotals[]): string[] {
  const currencies = parties.flatMap((party) =>
    Object.entries(party.currencies)
      .filter(([, { revenueCents, costCents }]) => revenueCents !== 0 || costCents !== 0)
      .map(([currency]) => currency),
  );
  return [...new Set(currencies)].sort();
}

/**
 * False if the cost in `currency` may have earned a revenue in another one, or the reverse. A
 * foreign toll beside the costs in `currency` does not count.
 */
export function hasMargin(party: PartyTotals, currency: string): boolean {
  const own = getMoneyTotals([party], currency);
  return Object.entries(party.currencies).every(
    ([otherCurrency, other]) =>
      otherCurrency === currency ||
      (other.revenueCents === 0 && (other.costCents === 0 || own.costCents !== 0)),
  );
}
