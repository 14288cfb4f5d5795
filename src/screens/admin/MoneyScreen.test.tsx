import { screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import type { MonthlyTotals } from '@/domain';
import { createFakeServices } from '@/test/support/fakes/createFakeServices';
import { buildMonthlyTotals, buildPartyTotals } from '@/test/support/pricingBuilders';
import { MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';

const thisMonth = dayjs();
const lastMonth = thisMonth.subtract(1, 'month');

function buildTotals(month: dayjs.Dayjs, revenueCents: number, currency = 'EUR') {
  const currencies = { [currency]: { revenueCents, costCents: 150_000 } };
  return buildMonthlyTotals(month.format('YYYY-MM'), {
    clients: { 'client-org': buildPartyTotals('Belvoie Rental', { currencies }) },
    drivers: { 'driver-1': buildPartyTotals('Tomas Verbeke', { currencies }) },
  });
}

async function renderMoney(
  monthlyTotals: MonthlyTotals[],
  respond: (name: string) => unknown = () => null,
) {
  const services = createFakeServices();
  services.functions.call.mockImplementation((name: string) => Promise.resolve(respond(name)));
  await renderApp({ signedInAs: MEMBERS.dispatcher, documents: { monthlyTotals }, services });
  await pressControl('Money', 'tab');
  return services;
}

test('the tab opens on this month’s margin', async () => {
  await renderMoney([buildTotals(thisMonth, 200_000)]);

  expect(await screen.findByText('Margin · 25%')).toBeOnTheScreen();
});

test('selecting a bar compares its month with the one before', async () => {
  await renderMoney([
    buildTotals(lastMonth.subtract(1, 'month'), 200_000),
    buildTotals(lastMonth, 216_000),
  ]);

  await pressControl(/: €2,160$/, 'radio');

  expect(await screen.findByText(/^\+8% on /)).toBeOnTheScreen();
});

test('the Drivers segment lists each driver’s margin', async () => {
  await renderMoney([buildTotals(thisMonth, 200_000)]);

  await pressControl('Drivers', 'radio');

  expect(await screen.findByRole('button', { name: /Tomas Verbeke/ })).toHaveTextContent(
    /€500 margin/,
  );
});

test('another currency has its own figures', async () => {
  await renderMoney([buildTotals(lastMonth, 200_000), buildTotals(thisMonth, 300_000, 'GBP')]);

  await pressControl('GBP', 'radio');

  expect(await screen.findByText('£1,500 margin')).toBeOnTheScreen();
});

test('without any revenue, the tab shows the driver cost and no margin', async () => {
  await renderMoney([buildTotals(thisMonth, 0)]);

  await screen.findByText('Driver cost so far');
  expect(screen.queryByText(/margin/i)).toBeNull();
});

test('without any totals, the tab offers to set the rates', async () => {
  await renderMoney([]);

  await pressControl('Set your rates');

  expect(await screen.findByText('Default prices')).toBeOnTheScreen();
});

test('the to-do list shows the server’s counts and sums', async () => {
  const summary = {
    expensesToReview: { count: 6, totals: [{ currency: 'EUR', amountCents: 18_430 }] },
    transfersToInvoice: { count: 0, totals: [] },
  };

  await renderMoney([], (name) => (name === 'summarizeOpenAmounts' ? summary : null));

  expect(await screen.findByRole('button', { name: /6 expenses to review/ })).toHaveTextContent(
    /€184\.30/,
  );
});

test('the tab requests backfill pages until the cursor is null', async () => {
  const cursors = ['mission-100', 'mission-200', null];

  await renderMoney([], (name) => (name === 'backfillLedger' ? { cursor: cursors.shift() } : null));

  await waitFor(() => expect(cursors).toEqual([]));
});
