import { test } from '../support/browser/fixtures';
import {
  chooseOption,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
} from '../support/browser/pageActions';
import { fillRequest, submitRequest } from '../support/browser/requestActions';
import { advanceMission } from '../support/emulator/advanceMission';
import { storeRateCard, waitForDocument } from '../support/emulator/pricingFixtures';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';

test('rate cards', async ({ company, openAppAs }) => {
  await storeRateCard(company, { kind: 'driver', baseCents: 2500, perKmCents: 60 });
  const page = await openAppAs(company.dispatcher);
  await openTab(page, 'Money');
  await pressButton(page, 'Rates');
  await findButton(page, /Driver pay/).waitFor();
  await captureScreen(page, 'money/rates');

  await pressButton(page, /Default prices/);
  await fillField(page, 'Per km', '£1');
  await pressButton(page, 'Save rates');
  await captureScreen(page, 'money/rate-card-validation');

  await fillField(page, 'Base', '47');
  await fillField(page, 'Per km', '1');
  await fillField(page, 'Minimum', '85');
  await captureScreen(page, 'money/rate-card');
});

test('price preview and margin', async ({ company, openAppAs }) => {
  await storeRateCard(company);
  await storeRateCard(company, { kind: 'driver', baseCents: 2500, perKmCents: 60 });
  const clientPage = await openAppAs(company.client);
  await pressButton(clientPage, 'New request');
  await fillRequest(clientPage, company.vehicle.plate);
  await findText(clientPage, 'Price before VAT').scrollIntoViewIfNeeded();
  await captureScreen(clientPage, 'money/price-preview');

  await submitRequest(clientPage);
  const page = await openAppAs(company.dispatcher);
  await pressButton(page, /^Assign KR-/);
  await findText(page, 'Margin').waitFor();
  await captureScreen(page, 'money/margin');

  await fillField(page, 'Driver fee', '1250,50');
  await captureScreen(page, 'money/margin-loss');
});

test('expense review and a transfer’s amounts', async ({ company, openAppAs }) => {
  await storeRateCard(company, { isRebillingExpenses: true });
  const fuel = { category: 'fuel', amountCents: 2000 } as const;
  const toll = {
    category: 'toll',
    amountCents: 4000,
    currency: 'CHF',
    spentAt: '2019-03-01',
  } as const;
  const [page, mission] = await Promise.all([
    openAppAs(company.dispatcher),
    advanceMission(company, 'completed', { priceCents: 12_000, expenses: [fuel, toll] }),
  ]);
  await waitForDocument('clientCharges', mission.id, ({ billableAt }) => billableAt !== null);
  await openTab(page, 'Money');
  await findButton(page, /2 expenses to review/).waitFor();
  await captureQueryStates(page, 'money/review', () => pressButton(page, /2 expenses to review/));

  for (const position of ['1 of 2', '2 of 2']) {
    await findText(page, position).waitFor();
    await findButton(page, 'Compare').waitFor();
    const isForeign = await findText(page, 'Toll').isVisible();
    await captureScreen(page, isForeign ? 'money/review-foreign' : 'money/review');
    await pressButton(page, isForeign ? 'Reject' : 'Adjust');
    if (!isForeign) await fillField(page, 'Amount in EUR', '15');
    await fillField(page, 'Reason', isForeign ? 'Not from this trip' : 'Snacks aren’t covered');
    await captureScreen(page, isForeign ? 'money/reject' : 'money/adjust');
    await pressButton(page, isForeign ? 'Reject expense' : 'Approve this amount');
  }
  await findText(page, 'Nothing left to review').waitFor();
  await captureScreen(page, 'money/review-done');

  await pressButton(page, 'Done');
  await pressButton(page, /Belvoie Rental/);
  await pressButton(page, /Lille to Antwerp/);
  await chooseOption(page, 'Expenses');
  await findText(page, 'Tap an expense to review it.').scrollIntoViewIfNeeded();
  await captureScreen(page, 'money/expense-decisions');

  await pressButton(page, 'Add waiting time');
  await fillField(page, 'Client charge in EUR', '18');
  await fillField(page, 'Driver pay in EUR', '12');
  await fillField(page, 'Reason', 'The gate was closed');
  await captureScreen(page, 'money/waiting');

  await pressButton(page, 'Save waiting');
  await pressButton(page, /^Client price/);
  await fillField(page, /^Price in EUR/, '170');
  await fillField(page, 'Reason', 'Volume discount');
  await captureScreen(page, 'money/override-price');

  await pressButton(page, 'Save price');
  await findText(page, /Volume discount/).waitFor();
  await findText(page, 'Margin before expenses').scrollIntoViewIfNeeded();
  await captureScreen(page, 'money/transfer-dispatcher');

  const clientPage = await openAppAs(company.client);
  await pressButton(clientPage, /^Completed:/);
  await pressButton(clientPage, /Lille to Antwerp/);
  await findText(clientPage, 'Total before VAT').scrollIntoViewIfNeeded();
  await captureScreen(clientPage, 'money/transfer-client');
});
