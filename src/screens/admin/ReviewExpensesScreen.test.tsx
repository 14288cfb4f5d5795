import { screen } from '@testing-library/react-native';
import {
  getExpenseChargeId,
  type ClientCharge,
  type DuplicateExpense,
  type Expense,
} from '@/domain';
import { buildExpense, buildMission, buildPhoto } from '@/test/support/builders';
import { createFakeServices } from '@/test/support/fakes/createFakeServices';
import { openRoute } from '@/test/support/openRoute';
import { buildClientCharge, buildExpenseReview, buildRates } from '@/test/support/pricingBuilders';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

const mission = buildMission({
  status: 'completed',
  earliestPickup: Date.parse('2027-01-12T08:00Z'),
  endedAt: Date.parse('2027-01-12T15:00Z'),
});

/** The client's rates rebill expenses. Only the default receipt has arrived. */
async function renderReviews(
  expenses: Expense[],
  duplicates: DuplicateExpense[] = [],
  expenseCharges: ClientCharge[] = [],
) {
  const services = createFakeServices();
  services.functions.call.mockImplementation((name: string) =>
    Promise.resolve(name === 'findDuplicateExpenses' ? { duplicates } : null),
  );
  const documents = {
    missions: [mission],
    expenses,
    expenseReviews: expenses.map(({ id, amountCents, currency }, index) =>
      buildExpenseReview({ id, approvedAmountCents: amountCents, currency, createdAt: index }),
    ),
    clientCharges: [
      buildClientCharge({ rates: buildRates({ isRebillingExpenses: true }) }),
      ...expenseCharges,
    ],
    photos: [buildPhoto({ id: 'receipt-1', angle: 'receipt', uploadState: 'uploaded' })],
  };
  await renderApp({ signedInAs: MEMBERS.dispatcher, documents, services });
  await openRoute('ReviewExpenses', undefined);
  return services.functions.call;
}

function expectReview(call: jest.Mock, fields: object) {
  expect(call).toHaveBeenCalledWith('reviewExpense', expect.objectContaining(fields));
}

test('Approve rebills at cost when the rates say so', async () => {
  const call = await renderReviews([buildExpense()]);

  await pressControl('Approve');

  expectReview(call, { approvedAmountCents: 2000, rebilledCents: 2000 });
});

test('the switch turns rebilling off', async () => {
  const call = await renderReviews([buildExpense()]);
  await pressControl('Rebill to client', 'switch');

  await pressControl('Approve');

  expectReview(call, { rebilledCents: null });
});

test('a decision shows the next expense', async () => {
  await renderReviews([buildExpense(), buildExpense({ id: 'expense-2', amountCents: 650 })]);

  await pressControl('Approve');

  await screen.findByText('2 of 2');
  expect(await screen.findByText('€6.50')).toBeOnTheScreen();
});

test('an adjusted amount is also the rebilled one', async () => {
  const call = await renderReviews([buildExpense()]);
  await pressControl('Adjust');
  await fillField('Amount in EUR', '15');
  await fillField('Reason', 'Snacks');

  await pressControl('Approve this amount');

  expectReview(call, { approvedAmountCents: 1500, rebilledCents: 1500, reason: 'Snacks' });
});

test('a rejection needs a reason', async () => {
  await renderReviews([buildExpense()]);
  await pressControl('Reject');

  await pressControl('Reject expense');

  expect(await screen.findByText('Say why the amount changes.')).toBeOnTheScreen();
});

test.each(['Adjust', 'Reject'])('%s is disabled for an invoiced expense', async (name) => {
  await renderReviews([buildExpense({ invoiceId: 'invoice-1' })]);

  expect(await screen.findByRole('button', { name })).toBeDisabled();
});

test('an expense that is rebilled on an invoice says so before any decision', async () => {
  const expense = buildExpense();
  const id = getExpenseChargeId(expense.id);

  await renderReviews(
    [expense],
    [],
    [buildClientCharge({ id, kind: 'expense', invoiceId: 'invoice-1' })],
  );

  expect(await screen.findByText('On the client’s invoice')).toBeOnTheScreen();
});

describe('an expense in another currency', () => {
  it('is not rebilled until an amount is entered', async () => {
    const call = await renderReviews([buildExpense({ currency: 'CHF' })]);

    await pressControl('Approve');

    await screen.findByText('Enter an amount.');
    expect(call).not.toHaveBeenCalledWith('reviewExpense', expect.anything());
  });

  it('is rebilled at the entered amount', async () => {
    const call = await renderReviews([buildExpense({ currency: 'CHF' })]);
    await fillField('Amount to rebill in EUR', '21,50');

    await pressControl('Approve');

    expectReview(call, { approvedAmountCents: 2000, rebilledCents: 2150 });
  });
});

test.each([
  ['Dated outside the transfer', { spentAt: '2019-01-12' }],
  ['The receipt hasn’t arrived', { receiptPhotoId: 'missing' }],
])('the warning "%s" shows for %j', async (title, fields) => {
  await renderReviews([buildExpense(fields)]);

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('a repeated amount shows a warning', async () => {
  const { missionId, spentAt, receiptPhotoId } = buildExpense();
  const duplicate = { missionId, missionReference: 'KR-1', spentAt, receiptPhotoId };

  await renderReviews([buildExpense()], [{ ...duplicate, cause: 'amount' }]);

  expect(await screen.findByText(/^This driver also claimed €20\.00/)).toBeOnTheScreen();
});

test('skipping the last expense ends the review', async () => {
  await renderReviews([buildExpense()]);

  await pressControl('Skip');

  expect(await screen.findByText('You skipped 1 expense')).toBeOnTheScreen();
});
