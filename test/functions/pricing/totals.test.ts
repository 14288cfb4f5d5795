import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { adminFirestore } from '@/dev/emulators/adminDatabase';
import { waitUntil } from '@/dev/waitUntil';
import {
  createCalendarDateFormat,
  getLineId,
  getMissionRecordId,
  type CallableInput,
} from '@/domain';
import { advanceMission } from '@/test/support/emulator/advanceMission';
import {
  createTestCompany,
  createTestMember,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import type { TestUser } from '@/test/support/emulator/createTestUser';
import {
  BILLING_PERIOD,
  generateDrafts,
  storeBillingSettings,
  storeEndedMission,
  storeExpense,
} from '@/test/support/emulator/invoiceFixtures';
import {
  readMonthFigures,
  storeSettledMission,
  waitForDocument,
} from '@/test/support/emulator/pricingFixtures';

let company: TestCompany;
beforeEach(async () => {
  company = await createTestCompany();
});

async function waitForCostChange(previousCents: number): Promise<number> {
  await waitUntil(async () => (await readMonthFigures(company)).costCents !== previousCents);
  return (await readMonthFigures(company)).costCents;
}

async function exportRows(
  user: TestUser,
  overrides: Partial<CallableInput<'exportTransfers'>> = {},
) {
  const { csv } = await user.call('exportTransfers', {
    ...BILLING_PERIOD,
    logisticsOrgId: company.logisticsOrg.id,
    audience: 'dispatcher',
    clientOrgId: null,
    driverId: null,
    decimalSeparator: '.',
    distanceUnit: 'km',
    ...overrides,
  });
  return Papa.parse<Record<string, string>>(csv, { header: true }).data;
}

/** Issues the driver's invoice with a manual line of 30 EUR. */
async function issueInvoiceWithBonus(): Promise<void> {
  const invoiceId = (await generateDrafts(company))[0]!.id;
  await company.dispatcher.call('saveManualLine', {
    invoiceId,
    sourceId: randomUUID(),
    description: 'Bonus',
    amountCents: 3000,
    isTaxable: false,
  });
  await company.dispatcher.call('issueInvoice', { invoiceId, expectedRevision: 1 });
  await waitForDocument('ledgerRecords', `invoice_${invoiceId}`);
}

describe('the monthly totals', () => {
  it('add up the month’s ended missions', async () => {
    await Promise.all([storeSettledMission(company), storeSettledMission(company)]);

    expect(await readMonthFigures(company)).toEqual({ revenueCents: 40_000, costCents: 30_000 });
  });

  it('include an expense that arrives after the mission has ended', async () => {
    await storeExpense(await storeSettledMission(company));

    expect(await waitForCostChange(15_000)).toBe(17_000);
  });

  it('follow a correction on a draft', async () => {
    const { id: sourceId } = await storeSettledMission(company);
    const [draft] = await generateDrafts(company);

    await company.dispatcher.call('correctInvoicePrice', {
      invoiceId: draft!.id,
      lineId: getLineId({ kind: 'fee', sourceId }),
      priceCents: 18_000,
      reason: 'Detour',
    });

    expect(await waitForCostChange(15_000)).toBe(18_000);
  });

  it('include an issued invoice’s manual line', async () => {
    await storeSettledMission(company);

    await issueInvoiceWithBonus();

    expect(await readMonthFigures(company)).toMatchObject({ costCents: 18_000 });
  });

  it('deduct a credit note from the revenue of the month of its issue', async () => {
    await storeBillingSettings(company);
    const { id: sourceId } = await storeSettledMission(company);
    const invoiceId = (await generateDrafts(company, { kind: 'client' }))[0]!.id;
    await company.dispatcher.call('issueInvoice', { invoiceId });
    const creditNoteId = randomUUID();

    await company.dispatcher.call('issueCreditNote', {
      invoiceId,
      creditNoteId,
      lineIds: [getLineId({ kind: 'fee', sourceId })],
      reason: 'Delivered late',
      isBillableAgain: false,
    });

    await waitForDocument('ledgerRecords', `invoice_${creditNoteId}`);
    const month = createCalendarDateFormat(company.logisticsOrg.timeZone).format().slice(0, 7);
    expect(await readMonthFigures(company, month)).toEqual({ revenueCents: -20_000, costCents: 0 });
  });

  it('drop a cancelled mission’s expense when the mission is open again', async () => {
    const mission = await storeSettledMission(company, { status: 'cancelled' });
    await storeExpense(mission);
    await waitForCostChange(0);

    await adminFirestore
      .doc(`missions/${mission.id}`)
      .update({ status: 'accepted', endedAt: null });

    expect(await waitForCostChange(2000)).toBe(0);
  });

  it('count a format version 1 fee once, however often the backfill runs', async () => {
    const { id, logisticsOrgId, driverId } = await storeEndedMission(company);
    const fee = {
      id,
      logisticsOrgId,
      driverId,
      priceCents: 9000,
      currency: 'EUR',
      invoiceId: 'old',
    };
    await adminFirestore.doc(`missionPrices/${id}`).set(fee);

    await company.dispatcher.call('backfillLedger', { logisticsOrgId });
    await adminFirestore.doc(`ledgerBackfills/${logisticsOrgId}`).delete();
    await company.dispatcher.call('backfillLedger', { logisticsOrgId });

    expect(await readMonthFigures(company)).toEqual({ revenueCents: 0, costCents: 9000 });
  });

  it('are backfilled in pages of 100 missions', async () => {
    await Promise.all(Array.from({ length: 101 }, () => storeEndedMission(company)));
    const input = { logisticsOrgId: company.logisticsOrg.id };

    await company.dispatcher.call('backfillLedger', input);
    const { cursor } = await company.dispatcher.call('backfillLedger', input);

    expect([cursor, (await readMonthFigures(company)).costCents]).toEqual([null, 101 * 15_000]);
  });
});

describe('exportTransfers', () => {
  it('has a transfer’s times, distance and new damage', async () => {
    const odometer = { departureKm: 50_000, drivenKm: 131 };
    const mission = await advanceMission(company, 'completed', { odometer, hasNewDamage: true });
    await waitForDocument('ledgerRecords', getMissionRecordId(mission.id));

    expect(await exportRows(company.dispatcher, { periodEnd: '2199-01-01' })).toMatchObject([
      {
        Reference: mission.reference,
        'Delivered (local time)': expect.stringMatching(/^\d{4}-\d\d-\d\d \d\d:\d\d$/) as string,
        'Driven distance (km)': '131',
        'New damage': '1',
        'Driver fee': '150.00',
      },
    ]);
  });

  it('adds up to the monthly totals', async () => {
    await storeSettledMission(company);
    await issueInvoiceWithBonus();

    const rows = await exportRows(company.dispatcher);

    const sumCents = (column: string) =>
      rows.reduce((sum, row) => sum + Number(row[column]) * 100, 0);
    expect({ revenueCents: sumCents('Revenue'), costCents: sumCents('Driver cost') }).toEqual(
      await readMonthFigures(company),
    );
  });

  it('filters by driver', async () => {
    const driver = await createTestMember(company.logisticsOrg, { role: 'driver' });
    await storeSettledMission(company, { reference: 'KR-1' });
    await storeSettledMission(company, { reference: 'KR-2', driverId: driver.id });

    const rows = await exportRows(company.dispatcher, { driverId: driver.id });

    expect(rows).toMatchObject([{ Reference: 'KR-2' }]);
  });

  it('gives a client only its own transfers', async () => {
    await storeSettledMission(company, { reference: 'KR-1' });
    await storeSettledMission(company, { reference: 'KR-2', clientOrgId: randomUUID() });

    const rows = await exportRows(company.client, {
      audience: 'client',
      clientOrgId: company.clientOrg.id,
    });

    expect(rows).toMatchObject([{ Reference: 'KR-1', Price: '200.00' }]);
  });

  it('gives a client no fee, margin or driver invoice line', async () => {
    await storeSettledMission(company);
    await issueInvoiceWithBonus();

    const rows = await exportRows(company.client, {
      audience: 'client',
      clientOrgId: company.clientOrg.id,
    });

    expect(JSON.stringify(rows)).not.toMatch(/150\.00|"50\.00|30\.00|fee|cost|margin/i);
  });
});
