import { randomUUID } from 'node:crypto';
import { adminFirestore, readStoredDocument, storeDocuments } from '@/dev/emulators/adminDatabase';
import { MAX_INVOICE_LINE_COUNT } from '@/domain';
import { buildMissionPrice } from '@/test/support/builders';
import {
  createTestCompany,
  createTestMember,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import {
  createSampleDraft,
  generateDrafts,
  generateInvoices,
  storeEndedMission,
  storeExpense,
} from '@/test/support/emulator/invoiceFixtures';
import { buildExpenseReview } from '@/test/support/pricingBuilders';

let company: TestCompany;
beforeEach(async () => {
  company = await createTestCompany();
});

test('drafts the sum of the mission prices and the expenses', async () => {
  const mission = await storeEndedMission(company);
  await storeExpense(mission);

  expect(await generateDrafts(company)).toMatchObject([
    {
      status: 'draft',
      invoiceNumber: null,
      missionIds: [mission.id],
      feesTotalCents: 15_000,
      expensesTotalCents: 2000,
      totalCents: 17_000,
    },
  ]);
});

test('links an expense to its draft', async () => {
  const { invoiceId, expenseId } = await createSampleDraft(company);

  expect(await readStoredDocument('expenses', expenseId)).toMatchObject({ invoiceId });
});

test('drafts 20 EUR and 100 PLN separately', async () => {
  const mission = await storeEndedMission(company, { status: 'cancelled' });
  await storeExpense(mission, { spentAt: '2026-03-11' });
  await storeExpense(mission, { amountCents: 10_000, currency: 'PLN' });

  expect(await generateDrafts(company)).toMatchObject([
    { currency: 'EUR', totalCents: 2000 },
    { currency: 'PLN', totalCents: 10_000 },
  ]);
});

test('ends the period at midnight in the organization’s time zone', async () => {
  const lastMission = await storeEndedMission(company, {
    endedAt: Date.parse('2026-03-31T23:59+02:00'),
  });
  await storeEndedMission(company, { endedAt: Date.parse('2026-04-01T00:00+02:00') });

  expect(await generateDrafts(company)).toMatchObject([{ missionIds: [lastMission.id] }]);
});

test('drafts only a replaced driver’s own expenses when they are chosen', async () => {
  const replacedDriver = await createTestMember(company.logisticsOrg, { role: 'driver' });
  const mission = await storeEndedMission(company);
  await storeExpense(mission);
  await storeExpense(mission, { ownerId: replacedDriver.id, amountCents: 750 });

  expect(await generateDrafts(company, { driverId: replacedDriver.id })).toMatchObject([
    { driverId: replacedDriver.id, totalCents: 750 },
  ]);
});

test('includes a removed driver', async () => {
  const driver = await createTestMember(company.logisticsOrg, {
    role: 'driver',
    status: 'removed',
  });
  await storeEndedMission(company, { driverId: driver.id });

  expect(await generateDrafts(company)).toMatchObject([{ driverId: driver.id }]);
});

test('names a deleted driver as their missions do', async () => {
  await storeEndedMission(company, { driverId: randomUUID(), driverName: 'Sanne Kuiper' });

  expect(await generateDrafts(company)).toMatchObject([{ driver: { name: 'Sanne Kuiper' } }]);
});

test('leaves out the driver’s work for another organization', async () => {
  const driverId = company.driver.id;
  await storeExpense(await storeEndedMission(company, { logisticsOrgId: randomUUID() }));

  expect(await generateDrafts(company, { driverId })).toEqual([]);
});

test('drafts nothing on a repeat', async () => {
  await createSampleDraft(company);

  expect(await generateDrafts(company)).toEqual([]);
});

test('reads no record that is already invoiced', async () => {
  const { missionId, expenseId } = await createSampleDraft(company);
  // Reads are validated, so reading any of these would now be reported.
  const paths = [`missions/${missionId}`, `missionPrices/${missionId}`, `expenses/${expenseId}`];
  await Promise.all(paths.map((path) => adminFirestore.doc(path).update({ currency: null })));
  await storeEndedMission(company);

  expect(await generateInvoices(company)).toMatchObject({
    invoiceIds: [expect.any(String)],
    unreadableCount: 0,
  });
});

test('continues on a second draft above the line limit', async () => {
  const mission = await storeEndedMission(company);
  const owner = { logisticsOrgId: company.logisticsOrg.id, driverId: company.driver.id };
  const ids = Array.from({ length: MAX_INVOICE_LINE_COUNT }, () => randomUUID());
  await storeDocuments(
    'missions',
    ids.map((id) => ({ ...mission, id })),
  );
  await storeDocuments(
    'missionPrices',
    ids.map((id) => buildMissionPrice({ id, missionId: id, ...owner })),
  );

  const drafts = await generateDrafts(company);

  expect(drafts.map((draft) => draft.lines.length)).toEqual([MAX_INVOICE_LINE_COUNT, 1]);
});

test('refuses a period that ends before it starts', async () => {
  await expect(generateDrafts(company, { periodEnd: '2026-02-28' })).rejects.toMatchObject({
    code: 'invalid_input',
    field: 'periodEnd',
  });
});

test('holds back and reports an expense whose receipt never arrived', async () => {
  await storeExpense(await storeEndedMission(company, { status: 'cancelled' }), {}, 'pending');

  expect(await generateInvoices(company)).toMatchObject({ invoiceIds: [], heldExpenseCount: 1 });
});

test('pays a replaced driver for an ended assignment', async () => {
  const driverId = randomUUID();
  const { id: missionId, logisticsOrgId, endedAt } = await storeEndedMission(company);
  const price = { id: randomUUID(), missionId, logisticsOrgId, driverId, priceCents: 6000 };
  await storeDocuments('missionPrices', [
    buildMissionPrice({ ...price, kind: 'ended_assignment', payableAt: endedAt }),
  ]);

  expect(await generateDrafts(company, { driverId })).toMatchObject([{ totalCents: 6000 }]);
});

describe('an unreadable document', () => {
  beforeEach(() => storeEndedMission(company));

  it.each([
    ['missions', { status: 'teleported' }],
    ['missionPrices', { kind: 'tip' }],
  ])('in %s is reported, and the rest is drafted', async (collection, fields) => {
    const { id } = await storeEndedMission(company);
    await adminFirestore.doc(`${collection}/${id}`).update(fields);

    expect(await generateInvoices(company)).toMatchObject({
      invoiceIds: [expect.any(String)],
      unreadableCount: 1,
    });
  });

  it('in users costs only that driver’s draft', async () => {
    const driverId = randomUUID();
    await storeEndedMission(company, { driverId });
    await adminFirestore.doc(`users/${driverId}`).set({ id: driverId });

    expect(await generateInvoices(company)).toMatchObject({
      invoiceIds: [expect.any(String)],
      unreadableCount: 1,
    });
  });

  it('in expenseReviews keeps its expense off the draft', async () => {
    const { id } = await storeExpense(await storeEndedMission(company, { status: 'cancelled' }));
    await adminFirestore
      .doc(`expenseReviews/${id}`)
      .set({ ...buildExpenseReview({ id }), decision: 'disputed' });

    expect(await generateDrafts(company)).toMatchObject([{ expensesTotalCents: 0 }]);
  });
});
