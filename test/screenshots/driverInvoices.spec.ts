import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { adminFirestore, storeDocuments } from '@/dev/emulators/adminDatabase';
import type { DriverInvoice } from '@/domain';
import { test } from '../support/browser/fixtures';
import {
  generateInvoicesForThisMonth,
  markInvoicePaid,
  openCompanyInvoices,
} from '../support/browser/invoiceActions';
import {
  chooseOption,
  fillField,
  findButton,
  findText,
  pickDate,
  pressButton,
  setDevSettings,
  signIn,
} from '../support/browser/pageActions';
import { buildStop } from '../support/builders';
import { advanceMission } from '../support/emulator/advanceMission';
import { createTestMember, type TestCompany } from '../support/emulator/createTestCompany';
import {
  createSampleDraft,
  storeEndedMission,
  storeExpense,
} from '../support/emulator/invoiceFixtures';
import {
  buildExpenseLine,
  buildFeeLines,
  buildInvoice,
  buildInvoiceParty,
} from '../support/invoiceBuilders';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';
import { LONG_TEXT } from './longText';

const LONG_LINE = {
  routeName: `${LONG_TEXT.locality} to Wolfsburg`,
  plate: LONG_TEXT.plate,
  amountCents: 248_050,
};

const INVOICES: Partial<DriverInvoice>[] = [
  { driver: buildInvoiceParty({ name: 'Sanne Kuiper' }), lines: buildFeeLines(12) },
  {
    status: 'issued',
    invoiceNumber: 'INV-0043',
    periodStart: '2027-01-11',
    periodEnd: '2027-01-17',
  },
  {
    status: 'issued',
    invoiceNumber: 'INV-0042',
    currency: 'PLN',
    driver: buildInvoiceParty({ name: LONG_TEXT.person, address: LONG_TEXT.address }),
    company: buildInvoiceParty({ name: LONG_TEXT.organization }),
    lines: [...buildFeeLines(499), buildExpenseLine()].map((line) => ({ ...line, ...LONG_LINE })),
  },
  { status: 'paid', invoiceNumber: 'INV-0041', periodStart: '2026-12-01', periodEnd: '2026-12-31' },
];

function storeInvoices({ logisticsOrg }: TestCompany, driverId: string) {
  const owner = { logisticsOrgId: logisticsOrg.id, driverId };
  const invoices = INVOICES.map((fields, index) =>
    buildInvoice({ id: randomUUID(), createdAt: Date.now() - index * 1000, ...owner, ...fields }),
  );
  return storeDocuments('invoices', invoices);
}

test('dispatcher’s list', async ({ company, openAppAs }) => {
  const removedDriver = { role: 'driver', status: 'removed', fullName: LONG_TEXT.person } as const;
  await createTestMember(company.logisticsOrg, removedDriver);
  const page = await openAppAs(company.dispatcher);

  await captureQueryStates(page, 'invoices/list', () => openCompanyInvoices(page, 'Driver'));
  await findText(page, 'No invoices yet').waitFor();
  await captureScreen(page, 'invoices/list-empty');

  await storeInvoices(company, company.driver.id);
  await findButton(page, 'To pay: 2').waitFor();
  await captureScreen(page, 'invoices/list');

  await pressButton(page, /INV-0042/);
  await findButton(page, 'Mark paid').waitFor();
  await captureScreen(page, 'invoices/detail-long');

  await pressButton(page, 'Back');
  await pressButton(page, 'All drivers');
  await findText(page, 'No longer with you').waitFor();
  await captureScreen(page, 'invoices/drivers');

  await chooseOption(page, new RegExp(LONG_TEXT.person));
  await findText(page, 'No matching invoices').waitFor();
  await captureScreen(page, 'invoices/list-no-match');
});

test('generate and export', async ({ company, openAppAs }) => {
  const page = await openAppAs(company.dispatcher);
  await openCompanyInvoices(page, 'Driver');
  await pressButton(page, 'Export as CSV');
  await captureScreen(page, 'invoices/export');

  await pressButton(page, 'Close');
  await pressButton(page, 'Generate invoices');
  await captureScreen(page, 'invoices/generate');

  await pressButton(page, 'Generate drafts');
  await findText(page, /^Nothing to invoice/).waitFor();
  await captureScreen(page, 'invoices/generate-nothing');

  const mission = await storeEndedMission(company, {
    endedAt: dayjs().subtract(1, 'month').valueOf(),
    status: 'cancelled',
  });
  await storeExpense(mission, {}, 'failed');
  await adminFirestore.doc(`missionPrices/${mission.id}`).update({ currency: null });
  await pressButton(page, 'Generate drafts');
  await findButton(page, 'Continue').waitFor();
  await captureScreen(page, 'invoices/generate-omissions');

  await pressButton(page, 'Continue');
  await pickDate(page, 'Last day', '2020-01-31');
  await findText(page, /^The last day/).waitFor();
  await captureScreen(page, 'invoices/generate-validation');
});

test('from draft to paid', async ({ company, openAppAs }) => {
  const [page] = await Promise.all([
    openAppAs(company.dispatcher),
    advanceMission(company, 'completed', {
      priceCents: 8000,
      expenses: [{ category: 'fuel', amountCents: 2000 }],
    }),
    storeEndedMission(company, { endedAt: Date.now(), pickup: buildStop({ locality: 'Cologne' }) }),
    storeEndedMission(company, { drop: buildStop({ locality: 'Amiens' }) }).then((mission) =>
      storeExpense(mission, { category: 'toll' }, 'failed'),
    ),
  ]);
  await generateInvoicesForThisMonth(page);
  await pressButton(page, 'Review');
  await captureScreen(page, 'invoices/uninvoiced');

  await pressButton(page, 'Close');
  await pressButton(page, /^Lille to Antwerp/);
  await captureScreen(page, 'invoices/line-fee');

  await pressButton(page, 'Correct price');
  await fillField(page, 'Price', '100');
  await pressButton(page, 'Save price');
  await captureScreen(page, 'invoices/correct-price-validation');

  await fillField(page, 'Reason', 'Waited two hours at pickup');
  await pressButton(page, 'Save price');
  await findText(page, 'Price saved').waitFor();
  await findText(page, 'Price saved').waitFor({ state: 'hidden' });
  await captureScreen(page, 'invoices/detail-draft');

  await pressButton(page, 'Driver’s VAT');
  await fillField(page, 'VAT rate', '21');
  await captureScreen(page, 'invoices/driver-vat');

  await pressButton(page, 'Save');

  await pressButton(page, 'Issue invoice');
  await captureScreen(page, 'invoices/issue-confirmation');

  await pressButton(page, 'Issue');
  await findText(page, 'Invoice issued').waitFor();
  await findText(page, 'Invoice issued').waitFor({ state: 'hidden' });
  await captureScreen(page, 'invoices/detail-issued');

  await markInvoicePaid(page);
  await pressButton(page, /^Fuel/);
  await findButton(page, 'View receipt').waitFor();
  await captureScreen(page, 'invoices/line-expense');

  await pressButton(page, 'Close');
  await setDevSettings(page, { isOffline: true });
  await findText(page, 'Paid on').scrollIntoViewIfNeeded();
  await captureScreen(page, 'invoices/detail-paid-offline');
});

// The detail opens with the list's copy of its invoice, so it has no loading state to capture.
test('deleted draft', async ({ company, openAppAs }) => {
  const { invoiceId } = await createSampleDraft(company);
  const page = await openAppAs(company.dispatcher);
  await openCompanyInvoices(page, 'Driver');
  await pressButton(page, /Tomas Verbeke/);

  await company.dispatcher.call('deleteInvoice', { invoiceId });
  await findText(page, 'This no longer exists.').waitFor();
  await captureScreen(page, 'invoices/detail-error');
});

test('former driver', async ({ company, openApp }) => {
  const driver = await createTestMember(company.logisticsOrg, {
    role: 'driver',
    status: 'removed',
  });
  const page = await openApp();
  await signIn(page, driver);
  await findButton(page, 'Your invoices').waitFor();

  await captureQueryStates(page, 'invoices/own', () => pressButton(page, 'Your invoices'));
  await findText(page, 'No invoices yet').waitFor();
  await captureScreen(page, 'invoices/own-empty');

  await storeInvoices(company, driver.id);
  await findButton(page, /INV-0041/).waitFor();
  await captureScreen(page, 'invoices/own');

  await pressButton(page, /INV-0041/);
  await findButton(page, 'Share PDF').waitFor();
  await captureScreen(page, 'invoices/own-detail');
});
