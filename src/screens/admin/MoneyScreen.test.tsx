import { screen, waitFor } from '@testing-library/react-native';
import dayjs from 'dayjs';
import type { MonthlyTotals } from '@/domain';
import { createFakeServices } from '@/test/support/fakes/createFakeServices';
import { buildClientInvoice, buildInvoice } from '@/test/support/invoiceBuilders';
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

describe('a client that is charged in GBP and whose drivers are paid in EUR', () => {
  beforeEach(async () => {
    const totals = buildTotals(thisMonth, 200_000);
    const currencies = {
      EUR: { revenueCents: 0, costCents: 90_000 },
      GBP: { revenueCents: 110_000, costCents: 0 },
    };
    totals.clients.rentago = buildPartyTotals('Rentago', { currencies });
    await renderMoney([totals]);
  });

  it('has no margin', async () => {
    expect(await screen.findByRole('button', { name: /Rentago/ })).toHaveTextContent(
      /Two currencies/,
    );
  });

  it('is left out of the company’s margin', async () => {
    expect(await screen.findByText('Margin · 25%')).toBeOnTheScreen();
  });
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

test('the transfers to invoice open on this month if none is older', async () => {
  const summary = {
    expensesToReview: { count: 0, totals: [] },
    transfersToInvoice: { count: 2, totals: [{ currency: 'EUR', amountCents: 40_000 }] },
    oldestBillableAt: Date.now(),
  };
  await renderMoney([], (name) => (name === 'summarizeOpenAmounts' ? summary : null));

  await pressControl(/2 transfers to invoice/);

  expect(await screen.findByRole('radio', { name: 'This month' })).toBeChecked();
});

test.each([
  ['1 client draft to issue', { clientInvoices: [buildClientInvoice()] }],
  ['1 driver draft to issue', { invoices: [buildInvoice()] }],
  ['1 driver invoice to pay', { invoices: [buildInvoice({ status: 'issued' })] }],
])('the to-do list shows %s', async (title, documents) => {
  await renderApp({ signedInAs: MEMBERS.dispatcher, documents });

  await pressControl('Money', 'tab');

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

test('leaving the tab does not request the summary again', async () => {
  const { functions } = await renderMoney([]);
  await screen.findByText('No figures yet');
  functions.call.mockClear();

  await pressControl('Settings', 'tab');

  expect(functions.call).not.toHaveBeenCalledWith('summarizeOpenAmounts', expect.anything());
});

test('the tab requests backfill pages until the cursor is null', async () => {
  const cursors = ['mission-100', 'mission-200', null];

  await renderMoney([], (name) => (name === 'backfillLedger' ? { cursor: cursors.shift() } : null));

  await waitFor(() => expect(cursors).toEqual([]));
});
