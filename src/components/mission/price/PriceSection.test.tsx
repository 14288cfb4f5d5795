import { screen } from '@testing-library/react-native';
import type { Membership } from '@/domain';
import { buildExpense, buildMission, buildMissionPrice, buildPhoto } from '@/test/support/builders';
import type { DocumentsByCollection } from '@/test/support/fakes/createMemoryDatabase';
import { openRoute } from '@/test/support/openRoute';
import { buildClientCharge, buildExpenseReview } from '@/test/support/pricingBuilders';
import { fillField, MEMBERS, pressControl, renderApp } from '@/test/support/renderApp';
import { runInAct } from '@/test/support/runInAct';

/** A completed mission with a price of 200 EUR and a fee of 150 EUR. */
async function renderDetail(signedInAs: Membership, overrides: DocumentsByCollection = {}) {
  const documents = {
    missions: [buildMission({ status: 'completed', endedAt: Date.now() })],
    clientCharges: [buildClientCharge()],
    missionPrices: [buildMissionPrice()],
    ...overrides,
  };
  const { services } = await renderApp({ signedInAs, documents });
  await openRoute('MissionDetail', { missionId: 'mission-1' });
  return services;
}

test.each([
  ['client', '€200.00', /€150|margin/i],
  ['driver', '€150.00', /€200|margin/i],
] as const)('a %s sees %s and nothing that matches %s', async (role, ownText, otherPattern) => {
  await renderDetail(MEMBERS[role]);

  await screen.findByText(ownText);
  expect(screen.queryByText(otherPattern)).toBeNull();
});

test('a dispatcher sees the margin', async () => {
  await renderDetail(MEMBERS.dispatcher);

  expect(await screen.findByText('€50 · 25%')).toBeOnTheScreen();
});

test('a price override states the amount that was shown when its sheet opened', async () => {
  const { database, functions } = await renderDetail(MEMBERS.dispatcher);
  await pressControl(/^Client price/);
  await fillField(/^Price in EUR/, '180');
  await fillField('Reason', 'Discount');
  await runInAct(() =>
    database.storeDocuments({ clientCharges: [buildClientCharge({ amountCents: 90_000 })] }),
  );

  await pressControl('Save price');

  expect(functions.call).toHaveBeenCalledWith('overridePrice', {
    missionId: 'mission-1',
    expectedAmountCents: 20_000,
    amountCents: 18_000,
    reason: 'Discount',
  });
});

test('an invoiced price cannot be changed', async () => {
  await renderDetail(MEMBERS.dispatcher, {
    clientCharges: [buildClientCharge({ invoiceId: 'invoice-1' })],
  });

  await screen.findByText('Invoiced');
  expect(screen.queryByRole('button', { name: /^Client price/ })).toBeNull();
});

test('a corrected fee is sent with its reason', async () => {
  const { functions } = await renderDetail(MEMBERS.dispatcher);
  await pressControl(/^Driver fee/);
  await fillField('Driver fee in EUR', '165');
  await fillField('Reason', 'Detour');

  await pressControl('Save fee');

  expect(functions.call).toHaveBeenCalledWith(
    'correctFee',
    expect.objectContaining({ priceCents: 16_500, reason: 'Detour', expectedRevision: 0 }),
  );
});

test('a dispatcher can add waiting to an ended transfer', async () => {
  const { functions } = await renderDetail(MEMBERS.dispatcher);
  await pressControl('Add waiting time');
  await fillField('Client charge in EUR', '18');
  await fillField('Reason', 'Gate closed');

  await pressControl('Save waiting');

  expect(functions.call).toHaveBeenCalledWith(
    'correctWaiting',
    expect.objectContaining({ expectedChargeCents: 0, chargeCents: 1800, payCents: 0 }),
  );
});

describe('the Expenses tab', () => {
  const expenses = [buildExpense()];
  const expenseReviews = [
    buildExpenseReview({ decision: 'rejected', approvedAmountCents: 0, reason: 'Private trip' }),
  ];

  it('shows the driver a decision and its reason', async () => {
    await renderDetail(MEMBERS.driver, { expenses, expenseReviews });

    await pressControl('Expenses', 'radio');

    expect(await screen.findByText(/Rejected €20\.00: Private trip/)).toBeOnTheScreen();
  });

  it('marks an expense whose receipt never arrived', async () => {
    const photos = [buildPhoto({ id: 'receipt-1', angle: 'receipt', uploadState: 'failed' })];
    await renderDetail(MEMBERS.client, { expenses, photos });

    await pressControl('Expenses', 'radio');

    expect(await screen.findByText(/Receipt never arrived/)).toBeOnTheScreen();
  });
});
