import { createTestCompany, type TestCompany } from '../support/emulator/createTestCompany';
import { buildExpenseReview } from '../support/pricingBuilders';
import {
  getOutcome,
  recordBuilders,
  storeFields,
  storeOwnMission,
  tryDelete,
  tryWrite,
} from './ruleFixtures';

let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany();
});

async function buildExpenseWithReceipt() {
  const ownerIds = await storeOwnMission(company);
  const photo = recordBuilders.photos(ownerIds);
  const expense = { ...recordBuilders.expenses(ownerIds), receiptPhotoId: photo.id };
  return { expense, receipt: { ...photo, angle: 'receipt', expenseId: expense.id } };
}

describe('an expense', () => {
  it('is refused without its receipt’s document', async () => {
    const { expense } = await buildExpenseWithReceipt();

    expect(await tryWrite(company.driver, 'expenses', expense)).toBe('denied');
  });

  it('is refused with another expense’s receipt', async () => {
    const { expense, receipt } = await buildExpenseWithReceipt();
    await tryWrite(company.driver, 'photos', { ...receipt, expenseId: 'other-expense' });

    expect(await tryWrite(company.driver, 'expenses', expense)).toBe('denied');
  });

  it('is accepted in one batch with its receipt and that file’s hash', async () => {
    const { expense, receipt } = await buildExpenseWithReceipt();

    const request = company.driver.database.writeDocuments([
      { collection: 'photos', id: receipt.id, fields: { ...receipt, sha256: 'a'.repeat(64) } },
      { collection: 'expenses', id: expense.id, fields: expense },
    ]);

    expect(await getOutcome(request)).toBe('allowed');
  });
});

it.each([
  ['pending', 'allowed'],
  ['approved', 'denied'],
] as const)('deleting the receipt of a %s expense is %s', async (decision, outcome) => {
  const { expense, receipt } = await buildExpenseWithReceipt();
  await storeFields('photos', receipt);
  await storeFields('expenses', expense);
  await storeFields('expenseReviews', buildExpenseReview({ id: expense.id, decision }));

  expect(await tryDelete(company.driver, 'photos', receipt.id)).toBe(outcome);
});
