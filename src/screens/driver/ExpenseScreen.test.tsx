import { screen, waitFor } from '@testing-library/react-native';
import type { Expense } from '@/domain';
import { buildExpense, buildMission, buildPhoto } from '@/test/support/builders';
import { openMissionAction, readServerDocuments, renderStep } from '@/test/support/driverScreens';
import { buildExpenseReview } from '@/test/support/pricingBuilders';
import { fillField, pressControl } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

async function renderExpenses(expenses: Expense[] = []) {
  const photos = expenses.map(({ id, receiptPhotoId }) =>
    buildPhoto({ id: receiptPhotoId, angle: 'receipt', expenseId: id }),
  );
  const services = await renderStep('pickupNavigation', { documents: { expenses, photos } });
  await openMissionAction('Expenses');
  return services;
}

test('an expense is saved with a receipt from the gallery', async () => {
  const services = await renderExpenses();
  await pressControl('Add expense');
  await pressControl('Toll', 'radio');
  await fillField('Amount', '12,40');
  await pressControl('Gallery');

  await pressControl('Save expense');

  await waitFor(() =>
    expect(readServerDocuments(services, 'expenses')).toMatchObject([
      { category: 'toll', amountCents: 1240, currency: 'EUR' },
    ]),
  );
});

test('the currency follows the mark in the amount', async () => {
  await renderExpenses();
  await pressControl('Add expense');

  await fillField('Amount', '£20');

  expect(await screen.findByRole('button', { name: 'Currency: GBP' })).toBeOnTheScreen();
});

test('a date outside the mission shows a warning', async () => {
  await renderExpenses([buildExpense({ spentAt: '2019-01-12' })]);

  await pressControl(/Fuel/);

  expect(await screen.findByText('Check the date')).toBeOnTheScreen();
});

test('closing the form keeps the draft', async () => {
  await renderExpenses();
  await pressControl('Add expense');
  await fillField('Amount', '12,4');
  await pressControl('Close');

  await pressControl('Finish expense draft');

  expect(await screen.findByLabelText('Amount')).toHaveDisplayValue('12,4');
});

test('an edit updates the row and the total', async () => {
  await renderExpenses([buildExpense()]);
  await pressControl(/Fuel/);
  await fillField('Amount', '25');

  await pressControl('Save expense');

  expect(await screen.findAllByText('€25.00')).toHaveLength(2);
});

test('deleting the last expense shows the empty state', async () => {
  await renderExpenses([buildExpense()]);
  await pressControl(/Fuel/);
  await pressControl('Delete expense');

  await pressControl('Delete');

  expect(await screen.findByText('No expenses yet')).toBeOnTheScreen();
});

test('each currency has its own total', async () => {
  await renderExpenses([buildExpense(), buildExpense({ id: 'expense-2', currency: 'PLN' })]);

  expect(await screen.findAllByText(/^Total in (EUR|PLN)$/)).toHaveLength(2);
});

test('a former driver’s expense is not listed', async () => {
  await renderExpenses([buildExpense({ ownerId: 'driver-2' })]);

  expect(await screen.findByText('No expenses yet')).toBeOnTheScreen();
});

test('an expense that dispatch has reviewed cannot be edited', async () => {
  const { database } = await renderExpenses([buildExpense()]);
  await runInAct(() =>
    database.storeDocuments({
      missions: [buildMission({ status: 'cancelled', endedAt: Date.now() })],
      expenseReviews: [buildExpenseReview({ decision: 'approved' })],
    }),
  );
  await screen.findByText(/Approved/);

  await pressControl(/Fuel/);

  expect(await screen.findByText(/^Dispatch has already reviewed/)).toBeOnTheScreen();
});

test('a denied camera permission points to Settings', async () => {
  const services = await renderExpenses();
  services.camera.getPermission.mockResolvedValue('denied');

  await pressControl('Add expense');

  expect(await screen.findByText('Enable camera in Settings')).toBeOnTheScreen();
});

describe('an unsaved change to an expense', () => {
  async function leaveExpenseDraft() {
    await renderStep('complete', { documents: { expenses: [buildExpense({ category: 'fuel' })] } });
    await pressControl(/^Fuel/);
    await fillField('Amount', '91.40');
    await pressControl('Close');
  }

  test('is marked on its row', async () => {
    await leaveExpenseDraft();

    expect(await screen.findByText(/Your change isn’t saved yet/)).toBeOnTheScreen();
  });

  test('is named before completion', async () => {
    await leaveExpenseDraft();

    await pressControl('Complete mission');

    expect(await screen.findByText(/a change to an expense\. Completing/)).toBeOnTheScreen();
  });
});
