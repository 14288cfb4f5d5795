import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import Papa from 'papaparse';
import { readStoredDocuments, storeDocuments } from '@/dev/emulators/adminDatabase';
import { waitUntil } from '@/dev/waitUntil';
import {
  getLineId,
  getMoneyTotals,
  getUncreditedCents,
  isMissionLine,
  sumLineCents,
  sumVatCents,
  type Invoice,
  type InvoiceKind,
} from '@/domain';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import { storeBillingSettings, storeExpense } from '@/test/support/emulator/invoiceFixtures';
import { storeSettledMission, waitForDocument } from '@/test/support/emulator/pricingFixtures';
import {
  actionArbitrary,
  finishInvoicing,
  readInvoices,
  runAction,
  WHOLE_PERIOD,
} from './invoicingActions';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 4);
const RUN_TIMEOUT_MS = 90_000;
const KINDS: InvoiceKind[] = ['driver', 'client'];

const transferArbitrary = fc.record({
  /** Day 0 is the last of February, and day 32 the first of April. */
  dayOfMarch: fc.integer({ min: 0, max: 32 }),
  isOtherParty: fc.boolean(),
  priceCents: fc.integer({ min: 1, max: 90_000 }),
  expenseCents: fc.option(fc.integer({ min: 300, max: 9000 }), { freq: 3 }),
});
type Transfer = typeof transferArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** Stores two drivers, of whom one charges VAT, and two clients, of whom one has its own rate. */
async function storeMonth(company: TestCompany, transfers: Transfer[]): Promise<void> {
  const otherParties = { driverId: randomUUID(), clientOrgId: randomUUID() };
  await storeDocuments('organizations', [{ ...company.clientOrg, id: otherParties.clientOrgId }]);
  await storeBillingSettings(company);
  await storeBillingSettings(company, { partyId: otherParties.clientOrgId, vatRatePercent: 8.1 });
  await storeBillingSettings(company, { partyId: otherParties.driverId, vatRatePercent: 20 });

  for (const { dayOfMarch, isOtherParty, priceCents, expenseCents } of transfers) {
    const fields = {
      endedAt: Date.UTC(2026, 2, dayOfMarch, 12),
      ...(isOtherParty && otherParties),
    };
    const mission = await storeSettledMission(company, fields, { amountCents: priceCents });
    if (expenseCents === null) continue;
    const expense = await storeExpense(mission, { amountCents: expenseCents });
    await waitForDocument('expenseReviews', expense.id);
  }
}

/** Resolves to what the source documents say is owed, by the id of the line that bills it. */
async function readOwedCents({ logisticsOrg }: TestCompany, kind: InvoiceKind) {
  if (kind === 'client') {
    const charges = await readStoredDocuments('clientCharges', 'logisticsOrgId', logisticsOrg.id);
    return charges.map(({ id, kind: chargeKind, amountCents }) => ({
      lineId: getLineId({ kind: chargeKind === 'expense' ? 'expense' : 'fee', sourceId: id }),
      amountCents,
    }));
  }
  const prices = await readStoredDocuments('missionPrices', 'logisticsOrgId', logisticsOrg.id);
  const reviews = await readStoredDocuments('expenseReviews', 'logisticsOrgId', logisticsOrg.id);
  const fees = prices.map(({ id, priceCents }) => ({
    lineId: getLineId({ kind: 'fee', sourceId: id }),
    amountCents: priceCents,
  }));
  const expenses = reviews
    .filter(({ decision }) => decision !== 'rejected')
    .map(({ id, approvedAmountCents }) => ({
      lineId: getLineId({ kind: 'expense', sourceId: id }),
      amountCents: approvedAmountCents,
    }));
  return [...fees, ...expenses];
}

/** Lists each billed fee and expense, except where a credit note made it billable again. */
function listBilledCents(invoices: Invoice[]) {
  return invoices
    .filter(({ credit }) => !credit)
    .flatMap(({ id, lines }) => {
      const releasedIds = invoices
        .filter(({ credit }) => credit?.invoiceId === id && credit.isBillableAgain)
        .flatMap((creditNote) => creditNote.lines.map(getLineId));
      return lines
        .filter((line) => isMissionLine(line) && !releasedIds.includes(getLineId(line)))
        .map((line) => ({ lineId: getLineId(line), amountCents: line.amountCents }));
    });
}

function sortByLineId(amounts: { lineId: string }[]) {
  return amounts.sort((first, second) => first.lineId.localeCompare(second.lineId));
}

function sum(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

async function readExportedCents(company: TestCompany, kind: InvoiceKind): Promise<number> {
  const input = { ...WHOLE_PERIOD, kind, logisticsOrgId: company.logisticsOrg.id };
  const { csv } = await company.dispatcher.call('exportInvoiceLines', {
    ...input,
    decimalSeparator: '.',
  });
  const { data: rows } = Papa.parse<{ Amount: string }>(csv, { header: true });
  return sum(rows.map((row) => Math.round(Number(row.Amount) * 100)));
}

/** Resolves to the Money tab's revenue or driver cost, over all months. */
async function readLedgerCents({ logisticsOrg }: TestCompany, kind: InvoiceKind): Promise<number> {
  const months = await readStoredDocuments('monthlyTotals', 'logisticsOrgId', logisticsOrg.id);
  const rows = months.flatMap((month) =>
    Object.values(kind === 'client' ? month.clients : month.drivers),
  );
  const { revenueCents, costCents } = getMoneyTotals(rows, 'EUR');
  return kind === 'client' ? revenueCents : costCents;
}

async function checkInvariants(company: TestCompany, kind: InvoiceKind): Promise<void> {
  const invoices = await readInvoices(company, kind);

  // Nothing is billed twice or left out.
  expect(sortByLineId(listBilledCents(invoices))).toEqual(
    sortByLineId(await readOwedCents(company, kind)),
  );

  // The numbers have no gap and no repeat.
  const sequenceNumbers = invoices.map(({ invoiceNumber }) => Number(invoiceNumber?.slice(-4)));
  expect(new Set(sequenceNumbers)).toEqual(new Set(invoices.map((_, index) => index + 1)));

  // Every total agrees.
  for (const invoice of invoices) {
    expect(invoice.totalCents).toBe(
      sumLineCents(invoice.lines) + sumVatCents(invoice.vatBreakdown),
    );
    const isWhollyCredited = invoice.creditedLineIds.length === invoice.lines.length;
    if (isWhollyCredited) expect(getUncreditedCents(invoice)).toBe(0);
  }
  expect(await readExportedCents(company, kind)).toBe(
    sum(invoices.map(({ totalCents }) => totalCents)),
  );
  const netCents = sumLineCents(invoices.flatMap(({ lines }) => lines));
  await waitUntil(async () => (await readLedgerCents(company, kind)) === netCents);
}

test(
  'random edits, reviews and credit notes bill everything exactly once, with agreeing totals',
  async () => {
    const property = fc.asyncProperty(
      fc.array(transferArbitrary, { minLength: 4, maxLength: 7 }),
      fc.array(actionArbitrary, { minLength: 35, maxLength: 45 }),
      async (transfers, actions) => {
        const company = await createTestCompany();
        await storeMonth(company, transfers);

        for (const action of actions) await runAction(company, action);
        for (const kind of KINDS) await finishInvoicing(company, kind);

        for (const kind of KINDS) await checkInvariants(company, kind);
      },
    );

    await fc.assert(property, {
      seed: SEED,
      numRuns: RUN_COUNT,
      endOnFailure: true,
      unbiased: true,
    });
  },
  RUN_COUNT * RUN_TIMEOUT_MS,
);
