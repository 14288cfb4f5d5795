import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import type { PartyTotals } from '@/domain';
import { test } from '../support/browser/fixtures';
import {
  chooseOption,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
} from '../support/browser/pageActions';
import { advanceMission } from '../support/emulator/advanceMission';
import { storeMission, type TestCompany } from '../support/emulator/createTestCompany';
import {
  storeRateCard,
  storeSettledMission,
  waitForDocument,
} from '../support/emulator/pricingFixtures';
import { buildClientInvoice } from '../support/invoiceBuilders';
import { buildMonthlyTotals, buildPartyTotals } from '../support/pricingBuilders';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';
import { LONG_TEXT } from './longText';

/** From six months ago to this month. */
const TRANSFER_COUNTS = [170, 190, 160, 215, 230, 252, 64];

function buildTotals(name: string, transferCount: number, lateCount: number): PartyTotals {
  return buildPartyTotals(name, {
    transferCount,
    deliveredCount: transferCount,
    onTimeCount: transferCount - lateCount,
    currencies: {
      EUR: { revenueCents: transferCount * 18_500, costCents: transferCount * 12_700 },
    },
  });
}

async function storeBusiness(company: TestCompany): Promise<void> {
  const { id: logisticsOrgId } = company.logisticsOrg;
  const clientOrgId = company.clientOrg.id;
  const monthlyTotals = TRANSFER_COUNTS.map((count, index) => {
    const month = dayjs()
      .subtract(TRANSFER_COUNTS.length - 1 - index, 'month')
      .format('YYYY-MM');
    const otherCount = Math.round(count / 2);
    return buildMonthlyTotals(month, {
      logisticsOrgId,
      clients: {
        [clientOrgId]: buildTotals('Belvoie Rental', count, 14 - 2 * index),
        delcourt: buildTotals('Delcourt Motors', otherCount, 0),
        long: buildTotals(LONG_TEXT.organization, 10, 0),
      },
      drivers: {
        tomas: buildTotals('Tomas Verbeke', count, 0),
        long: buildTotals(LONG_TEXT.person, otherCount + 10, 0),
      },
    });
  });
  const overdueFields = {
    logisticsOrgId,
    clientOrgId,
    status: 'issued',
    dueDate: '2026-01-07',
  } as const;
  await storeDocuments('monthlyTotals', monthlyTotals);
  await storeDocuments('clientInvoices', [
    buildClientInvoice({ id: randomUUID(), ...overdueFields }),
  ]);
  await storeSettledMission(company);
}

test('Money tab and a client’s page', async ({ company, openAppAs }) => {
  const page = await openAppAs(company.dispatcher);
  await captureQueryStates(page, 'money/tab', () => openTab(page, 'Money'));
  await findText(page, 'No figures yet').waitFor();
  await captureScreen(page, 'money/tab-empty');

  await openTab(page, 'Settings');
  await storeBusiness(company);
  await storeRateCard(company, { isRebillingExpenses: true });
  await Promise.all(
    (['requested', 'accepted', 'in_transit'] as const).map((status) =>
      storeMission(company, { status }),
    ),
  );
  await openTab(page, 'Money');
  await chooseOption(page, new RegExp(`^${dayjs().subtract(1, 'month').format('MMMM')}:`));
  await findButton(page, /1 transfer to invoice/).waitFor();
  await captureScreen(page, 'money/tab');

  await chooseOption(page, 'Drivers');
  await findButton(page, 'Export transfers').scrollIntoViewIfNeeded();
  await captureScreen(page, 'money/tab-drivers');

  await pressButton(page, 'Export transfers');
  await captureScreen(page, 'money/export');

  await pressButton(page, 'Close');
  await chooseOption(page, 'Clients');
  await pressButton(page, /Belvoie Rental/);
  await findButton(page, 'See all').waitFor();
  await captureScreen(page, 'money/client');

  await findText(page, 'Time zone').scrollIntoViewIfNeeded();
  await captureScreen(page, 'money/client-end');
});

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
  await pressButton(page, /2 expenses to review/);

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
