import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import type { PartyTotals } from '@/domain';
import { test } from '../support/browser/fixtures';
import {
  chooseOption,
  findButton,
  findText,
  openTab,
  pressButton,
  setDevSettings,
} from '../support/browser/pageActions';
import { storeMission, type TestCompany } from '../support/emulator/createTestCompany';
import { storeRateCard, storeSettledMission } from '../support/emulator/pricingFixtures';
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
    buildClientInvoice({ id: randomUUID(), logisticsOrgId, clientOrgId }),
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
  await setDevSettings(page, { reads: 'pending' });
  await pressButton(page, /Belvoie Rental/);
  await captureScreen(page, 'money/client-loading');

  await setDevSettings(page, { reads: 'normal' });
  await findButton(page, 'See all').waitFor();
  await captureScreen(page, 'money/client');

  await findText(page, 'Time zone').scrollIntoViewIfNeeded();
  await captureScreen(page, 'money/client-end');
});

test('two currencies', async ({ company, openAppAs }) => {
  const currencies = {
    EUR: { revenueCents: 0, costCents: 31_220 },
    GBP: { revenueCents: 38_260, costCents: 0 },
  };
  const clients = {
    belvoie: buildTotals('Belvoie Rental', 12, 0),
    rentago: buildPartyTotals('Rentago', { transferCount: 1, currencies }),
  };
  const fields = { logisticsOrgId: company.logisticsOrg.id, clients };
  await storeDocuments('monthlyTotals', [buildMonthlyTotals(dayjs().format('YYYY-MM'), fields)]);
  const page = await openAppAs(company.dispatcher);
  await openTab(page, 'Money');
  await findButton(page, /Rentago/).waitFor();
  await captureScreen(page, 'money/tab-currencies');
});
