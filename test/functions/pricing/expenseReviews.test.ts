import { randomUUID } from 'node:crypto';
import { readStoredDocument, storeDocuments } from '@/dev/emulators/adminDatabase';
import { getLineId, type CallableInput, type Expense, type Mission } from '@/domain';
import { buildPhoto } from '@/test/support/builders';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import {
  generateDrafts,
  storeEndedMission,
  storeExpense,
} from '@/test/support/emulator/invoiceFixtures';
import { storeSettledMission, waitForDocument } from '@/test/support/emulator/pricingFixtures';
import { buildRates } from '@/test/support/pricingBuilders';

let company: TestCompany;
let mission: Mission;
let expense: Expense;

beforeEach(async () => {
  company = await createTestCompany();
  mission = await storeSettledMission(company);
  expense = await storeExpense(mission);
});

function reviewExpense(overrides: Partial<CallableInput<'reviewExpense'>>) {
  return company.dispatcher.call('reviewExpense', {
    missionId: mission.id,
    expenseId: expense.id,
    expectedAmountCents: 2000,
    expectedRebilledCents: null,
    approvedAmountCents: 2000,
    rebilledCents: null,
    reason: 'Snacks are not covered',
    ...overrides,
  });
}

function summarizeOpenAmounts() {
  return company.dispatcher.call('summarizeOpenAmounts', {
    logisticsOrgId: company.logisticsOrg.id,
  });
}

async function generateExpenseCents(): Promise<number[]> {
  return (await generateDrafts(company)).map((draft) => draft.expensesTotalCents);
}

test('an adjusted expense is invoiced at the approved amount', async () => {
  await reviewExpense({ approvedAmountCents: 1500 });

  expect(await generateExpenseCents()).toEqual([1500]);
});

test('an adjustment leaves the driver’s own amount unchanged', async () => {
  await reviewExpense({ approvedAmountCents: 1500 });

  expect(await readStoredDocument('expenses', expense.id)).toMatchObject({ amountCents: 2000 });
});

test('an expense that is removed from a draft and rejected is on no later draft', async () => {
  const [draft] = await generateDrafts(company);
  const lineId = getLineId({ kind: 'expense', sourceId: expense.id });
  await company.dispatcher.call('removeInvoiceLine', { invoiceId: draft!.id, lineId });

  await reviewExpense({ approvedAmountCents: 0 });

  expect(await generateExpenseCents()).toEqual([]);
});

test('an expense that is approved after a rejection is invoiced', async () => {
  await reviewExpense({ approvedAmountCents: 0 });

  await reviewExpense({ expectedAmountCents: 0 });

  expect(await generateExpenseCents()).toEqual([2000]);
});

test('the summary counts pending reviews and uninvoiced charges by currency', async () => {
  const francExpense = await storeExpense(mission, { currency: 'CHF', amountCents: 4000 });
  await waitForDocument('expenseReviews', francExpense.id);
  await reviewExpense({ rebilledCents: 2000 });

  expect(await summarizeOpenAmounts()).toEqual({
    expensesToReview: { count: 1, totals: [{ currency: 'CHF', amountCents: 4000 }] },
    transfersToInvoice: { count: 1, totals: [{ currency: 'EUR', amountCents: 22_000 }] },
    oldestBillableAt: mission.endedAt,
  });
});

describe('issuing the driver’s invoice', () => {
  async function issueDrafts(): Promise<void> {
    for (const { id: invoiceId } of await generateDrafts(company)) {
      await company.dispatcher.call('issueInvoice', { invoiceId });
    }
  }

  it('takes an unreviewed expense off the to-do list', async () => {
    await waitForDocument('expenseReviews', expense.id);

    await issueDrafts();

    expect((await summarizeOpenAmounts()).expensesToReview.count).toBe(0);
  });

  it('leaves an expense on the list if its rebilled amount must be entered', async () => {
    const rates = buildRates({ isRebillingExpenses: true });
    const rebilledMission = await storeSettledMission(company, {}, { rates });
    const { id } = await storeExpense(rebilledMission, { currency: 'CHF' });
    await waitForDocument('expenseReviews', id);

    await issueDrafts();

    expect(await readStoredDocument('expenseReviews', id)).toMatchObject({ decision: 'pending' });
  });
});

describe('findDuplicateExpenses', () => {
  async function findCauses(): Promise<string[]> {
    const { duplicates } = await company.dispatcher.call('findDuplicateExpenses', {
      expenseId: expense.id,
    });
    return duplicates.map(({ cause }) => cause);
  }

  function storeSameReceipt(expenses: readonly Expense[]) {
    const fields = { angle: 'receipt', sha256: randomUUID() } as const;
    const photos = expenses.map(({ id, missionId, receiptPhotoId }) =>
      buildPhoto({ ...fields, id: receiptPhotoId, missionId, expenseId: id }),
    );
    return storeDocuments('photos', photos);
  }

  it('finds the same amount on the same mission', async () => {
    await storeExpense(mission, { spentAt: '2026-03-13' });

    expect(await findCauses()).toEqual(['amount']);
  });

  it('ignores the same amount on another mission and day', async () => {
    await storeExpense(await storeEndedMission(company), { spentAt: '2026-03-20' });

    expect(await findCauses()).toEqual([]);
  });

  it('finds the same receipt file under another amount', async () => {
    const otherExpense = await storeExpense(await storeEndedMission(company), { amountCents: 900 });
    await storeSameReceipt([expense, otherExpense]);

    expect(await findCauses()).toEqual(['receipt']);
  });

  it('ignores another company’s receipt', async () => {
    const otherExpense = await storeExpense(await storeEndedMission(await createTestCompany()));
    await storeSameReceipt([expense, otherExpense]);

    expect(await findCauses()).toEqual([]);
  });
});
