import { MAX_EXPENSE_CENTS } from '@/domain';
import { createTestCompany, type TestCompany } from '../support/emulator/createTestCompany';
import { buildExpenseReview } from '../support/pricingBuilders';
import {
  prepareRecord,
  recordBuilders,
  storeFields,
  storeOwnMission,
  tryDelete,
  tryWrite,
  type Fields,
} from './ruleFixtures';

let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany();
});

describe('an expense’s fields', () => {
  async function tryCreateExpense(fields: object) {
    const expense = await prepareRecord('expenses', await storeOwnMission(company));
    return tryWrite(company.driver, 'expenses', { ...expense, ...fields });
  }

  it.each([
    ['one cent', { amountCents: 1 }],
    ['the maximum amount', { amountCents: MAX_EXPENSE_CENTS }],
    ['the return trip’s category', { category: 'transport_back' }],
    ['a leap day', { spentAt: '2028-02-29' }],
  ])('may hold %s', async (_, fields) => {
    expect(await tryCreateExpense(fields)).toBe('allowed');
  });

  it.each([
    ['an amount of zero', { amountCents: 0 }],
    ['an amount above the maximum', { amountCents: MAX_EXPENSE_CENTS + 1 }],
    ['a fraction of a cent', { amountCents: 19.99 }],
    ['an unknown category', { category: 'lunch' }],
    ['a currency that is not a code', { currency: 'EURO' }],
    ['a date that does not exist', { spentAt: '2027-02-29' }],
    ['a date with a time', { spentAt: '2027-01-12T10:00:00Z' }],
    ['a missing receipt', { receiptPhotoId: null }],
    ['the server’s `invoiceId`', { invoiceId: 'invoice-1' }],
  ])('may not hold %s', async (_, fields) => {
    expect(await tryCreateExpense(fields)).toBe('denied');
  });
});

describe.each([
  { status: 'delivered', invoiceId: null, outcome: 'allowed' },
  { status: 'cancelled', invoiceId: null, outcome: 'allowed' },
  { status: 'cancelled', invoiceId: 'invoice-1', outcome: 'denied' },
  { status: 'completed', invoiceId: null, outcome: 'denied' },
] as const)('on a $status mission with invoice $invoiceId', ({ status, invoiceId, outcome }) => {
  let expense: Fields;
  let receipt: Fields;

  beforeEach(async () => {
    const ownerIds = await storeOwnMission(company, { status });
    const photo = recordBuilders.photos(ownerIds);
    expense = { ...recordBuilders.expenses(ownerIds), receiptPhotoId: photo.id };
    receipt = await storeFields('photos', { ...photo, angle: 'receipt', expenseId: expense.id });
    await storeFields('expenses', { ...expense, invoiceId });
  });

  it(`editing an expense is ${outcome}`, async () => {
    const edit = { ...expense, amountCents: 9900, invoiceId: null };

    expect(await tryWrite(company.driver, 'expenses', edit)).toBe(outcome);
  });

  it(`deleting an expense is ${outcome}`, async () => {
    expect(await tryDelete(company.driver, 'expenses', expense.id)).toBe(outcome);
  });

  it(`editing a receipt is ${outcome}`, async () => {
    expect(await tryWrite(company.driver, 'photos', { ...receipt, expenseId: null })).toBe(outcome);
  });

  it(`deleting a receipt is ${outcome}`, async () => {
    expect(await tryDelete(company.driver, 'photos', receipt.id)).toBe(outcome);
  });

  it('a write that changes nothing is allowed', async () => {
    expect(await tryWrite(company.driver, 'expenses', expense)).toBe('allowed');
  });
});

it.each([
  ['pending', 'allowed'],
  ['rejected', 'denied'],
] as const)('with a %s review, editing an expense is %s', async (decision, outcome) => {
  const ownerIds = await storeOwnMission(company, { status: 'cancelled' });
  const photo = recordBuilders.photos(ownerIds);
  const expense = { ...recordBuilders.expenses(ownerIds), receiptPhotoId: photo.id };
  await storeFields('photos', { ...photo, angle: 'receipt', expenseId: expense.id });
  await storeFields('expenses', expense);
  await storeFields(
    'expenseReviews',
    buildExpenseReview({ id: expense.id, missionId: ownerIds.missionId, decision }),
  );

  expect(await tryWrite(company.driver, 'expenses', { ...expense, amountCents: 9900 })).toBe(
    outcome,
  );
});
