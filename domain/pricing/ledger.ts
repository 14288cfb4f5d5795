import { z } from 'zod';
import { calendarDateSchema, currencySchema, idSchema } from '../common';
import type { Invoice } from '../invoices/invoice';
import { getLineId, isMissionLine } from '../invoices/invoiceLine';
import { createCalendarDateFormat } from '../invoices/invoicePeriod';
import { getMissionDriverName } from '../missions/driverRecords';
import { getStatusTime, type Mission } from '../missions/mission';
import { getExpenseCostCents, isMissionBillable, type MissionAccounts } from './missionAccounts';

const partySchema = z.object({ id: idSchema, name: z.string() });
export type LedgerParty = z.infer<typeof partySchema>;

const ledgerAmountSchema = z.object({
  side: z.enum(['revenue', 'cost']),
  /** An `adjustment` is an invoice's manual lines, or a credit note. */
  kind: z.enum(['transfer', 'waiting', 'expense', 'adjustment']),
  amountCents: z.int(),
  currency: currencySchema,
  /** Who is paid a cost, or who drove for a revenue. */
  driver: partySchema.nullable(),
});
export type LedgerAmount = z.infer<typeof ledgerAmountSchema>;

/**
 * What one ended mission or one issued invoice adds to `monthlyTotals`, net of VAT. The transfer
 * export lists these same records, so the two always agree. Only the server reads it.
 */
export const ledgerRecordSchema = z.object({
  id: z.string(),
  logisticsOrgId: idSchema,
  /** `null` for an invoice. */
  missionId: idSchema.nullable(),
  /** The mission's reference, or the invoice's number. */
  reference: z.string(),
  /** The day on which the mission ended, in the company's time zone, or the invoice's last day. */
  date: calendarDateSchema,
  /** The mission's or the invoice's currency. Expenses and prices can have others. */
  currency: currencySchema,
  client: partySchema.nullable(),
  driver: partySchema.nullable(),
  /** True for a completed or closed mission. */
  isTransfer: z.boolean(),
  /** `null` if the vehicle was not delivered. */
  isOnTime: z.boolean().nullable(),
  amounts: z.array(ledgerAmountSchema),
});
export type LedgerRecord = z.infer<typeof ledgerRecordSchema>;

export function getMissionRecordId(missionId: string): string {
  return `mission_${missionId}`;
}

function getDriverParty(mission: Mission, driverId: string): LedgerParty {
  return { id: driverId, name: getMissionDriverName(mission, driverId) };
}

function listCosts(accounts: MissionAccounts): LedgerAmount[] {
  const { mission, fees, expenses } = accounts;
  const feeCosts = fees
    .filter((fee) => fee.kind !== 'transfer' || isMissionBillable(mission))
    .map((fee): LedgerAmount => ({
      side: 'cost',
      kind: fee.kind === 'waiting' ? 'waiting' : 'transfer',
      amountCents: fee.priceCents,
      currency: fee.currency,
      driver: getDriverParty(mission, fee.driverId),
    }));
  const expenseCosts = expenses.map((expense): LedgerAmount => ({
    side: 'cost',
    kind: 'expense',
    amountCents: getExpenseCostCents(accounts, expense),
    currency: expense.currency,
    driver: getDriverParty(mission, expense.ownerId),
  }));
  return [...feeCosts, ...expenseCosts];
}

/** Every amount of a mission counts on the day of its end. An open mission has no record. */
export function createMissionRecord(
  accounts: MissionAccounts,
  timeZone: string,
): LedgerRecord | null {
  const { mission } = accounts;
  if (mission.endedAt === null) return null;

  const driver = mission.driverId === null ? null : getDriverParty(mission, mission.driverId);
  const revenues = accounts.charges
    .filter((charge) => charge.billableAt !== null)
    .map(({ kind, amountCents, currency }): LedgerAmount => ({
      side: 'revenue',
      kind,
      amountCents,
      currency,
      driver,
    }));
  const deliveredAt = getStatusTime(mission, 'delivered');
  return {
    id: getMissionRecordId(mission.id),
    logisticsOrgId: mission.logisticsOrgId,
    missionId: mission.id,
    reference: mission.reference,
    date: createCalendarDateFormat(timeZone).format(mission.endedAt),
    currency: mission.currency,
    client: { id: mission.clientOrgId, name: mission.clientOrgName },
    driver,
    isTransfer: isMissionBillable(mission),
    isOnTime: deliveredAt === null ? null : deliveredAt <= mission.deadline,
    amounts: [...revenues, ...listCosts(accounts)].filter(({ amountCents }) => amountCents !== 0),
  };
}

/**
 * Lists the missions whose amounts a write to an invoice has changed: by correcting a line, by
 * issuing a corrected one, or by adding or removing an expense that has no receipt.
 */
export function listRepricedMissionIds(before: Invoice | null, after: Invoice | null): string[] {
  const [previousLines, lines] = [before?.lines ?? [], after?.lines ?? []];
  const previousAmounts = new Map(previousLines.map((line) => [getLineId(line), line.amountCents]));
  const amounts = new Map(lines.map((line) => [getLineId(line), line.amountCents]));
  const isIssuing = before?.status === 'draft' && after?.status === 'issued';

  const repricedLines = [...previousLines, ...lines].filter(isMissionLine).filter((line) => {
    const previousCents = previousAmounts.get(getLineId(line));
    const amountCents = amounts.get(getLineId(line));
    if (previousCents === undefined || amountCents === undefined) {
      return line.kind === 'expense' && line.isReceiptMissing;
    }
    return previousCents !== amountCents || (isIssuing && line.correction !== null);
  });
  return [...new Set(repricedLines.map((line) => line.missionId))];
}

/** Records only `adjustmentCents`, since the invoice's other lines are in their missions' records. */
export function createInvoiceRecord(invoice: Invoice): LedgerRecord | null {
  const { adjustmentCents: amountCents, currency, invoiceNumber } = invoice;
  if (amountCents === 0 || invoiceNumber === null) return null;

  const isDriverInvoice = invoice.kind === 'driver';
  const driver = isDriverInvoice ? { id: invoice.driverId, name: invoice.driver.name } : null;
  const side = isDriverInvoice ? 'cost' : 'revenue';
  return {
    id: `invoice_${invoice.id}`,
    logisticsOrgId: invoice.logisticsOrgId,
    missionId: null,
    reference: invoiceNumber,
    date: invoice.periodEnd,
    currency,
    client: isDriverInvoice ? null : { id: invoice.clientOrgId, name: invoice.client.name },
    driver,
    isTransfer: false,
    isOnTime: null,
    amounts: [{ side, kind: 'adjustment', amountCents, currency, driver }],
  };
}

/** How far `backfillLedger` has got through an organization's ended missions, newest first. */
export const ledgerBackfillSchema = z.object({
  id: idSchema,
  /** The id of the last mission added, or `null` once none is left. */
  cursor: idSchema.nullable(),
});
