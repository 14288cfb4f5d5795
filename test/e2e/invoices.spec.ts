import { randomUUID } from 'node:crypto';
import { buffer } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import dayjs from 'dayjs';
import { readStoredDocuments, storeDocuments } from '@/dev/emulators/adminDatabase';
import { expect, test } from '../support/browser/fixtures';
import {
  generateInvoicesForThisMonth,
  openCompanyInvoices,
} from '../support/browser/invoiceActions';
import {
  answerDialog,
  fillField,
  findText,
  openTab,
  pickDate,
  pressButton,
} from '../support/browser/pageActions';
import { buildMission } from '../support/builders';
import { advanceMission } from '../support/emulator/advanceMission';
import {
  BILLING_PERIOD,
  buildBillableCharge,
  createSampleDraft,
  storeBillingSettings,
  storeEndedMission,
} from '../support/emulator/invoiceFixtures';
import { extractPdfPages } from '../support/extractPdfPages';

/** The preview downloads the file that a phone would share. */
async function readSharedFile(page: Page, buttonName: string): Promise<Buffer> {
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    pressButton(page, buttonName),
  ]);
  return buffer(await download.createReadStream());
}

test('acceptance 11: missions of 100 and 150 with expenses of 20 total 270', async ({
  company,
  openAppAs,
}) => {
  const [page] = await Promise.all([
    openAppAs(company.dispatcher),
    advanceMission(company, 'completed', { priceCents: 10_000 }),
    advanceMission(company, 'completed', {
      priceCents: 15_000,
      expenses: [{ category: 'fuel', amountCents: 2000 }],
    }),
  ]);

  await generateInvoicesForThisMonth(page);

  await expect(findText(page, '€270.00').first()).toBeVisible();
});

test('a draft’s total follows a corrected price, an added line and a removed line', async ({
  company,
  openAppAs,
}) => {
  await createSampleDraft(company);
  await storeEndedMission(company, { endedAt: Date.parse('2026-02-10T12:00Z') });
  const page = await openAppAs(company.dispatcher);
  await openCompanyInvoices(page, 'Driver');
  await pressButton(page, /Tomas Verbeke/);

  await pressButton(page, /GT-482-LM/);
  await pressButton(page, 'Correct price');
  await fillField(page, 'Price', '180,50');
  await fillField(page, 'Reason', 'Waited two hours at pickup');
  await pressButton(page, 'Save price');
  await pressButton(page, 'Review');
  await pressButton(page, 'Add all to this draft');
  await pressButton(page, /^Fuel/);
  await pressButton(page, 'Remove from invoice');
  await answerDialog(page, 'Remove');

  await expect(findText(page, '€330.50')).toHaveCount(3);
});

test('a driver shares the PDF of an issued invoice', async ({ company, openAppAs }) => {
  const { invoiceId } = await createSampleDraft(company);
  await company.dispatcher.call('issueInvoice', { invoiceId });
  const page = await openAppAs(company.driver);
  await openTab(page, 'Invoices');
  await pressButton(page, /INV-0001/);

  const pdf = await readSharedFile(page, 'Share PDF');

  expect(await extractPdfPages(pdf)).toEqual([expect.stringContaining('Total (EUR) €170.00')]);
});

test('a dispatcher exports a period’s invoices as CSV', async ({ company, openAppAs }) => {
  await createSampleDraft(company);
  const page = await openAppAs(company.dispatcher);
  await openCompanyInvoices(page, 'Driver');
  await pressButton(page, 'Export as CSV');
  await pickDate(page, 'First day', BILLING_PERIOD.periodStart);
  await pickDate(page, 'Last day', BILLING_PERIOD.periodEnd);

  const csv = await readSharedFile(page, 'Share CSV file');

  expect(csv.toString()).toContain('2026-03-12,Fuel,KR-1001,Lille to Antwerp,GT-482-LM,20.00,EUR');
});

test('a month of 600 transfers is invoiced to 12 clients in at most 10 taps', async ({
  company,
  openAppAs,
}) => {
  test.slow();
  const logisticsOrgId = company.logisticsOrg.id;
  const endedAt = dayjs().subtract(1, 'month').date(15).valueOf();
  await storeBillingSettings(company);
  // Otherwise opening Money adds the stored missions to its totals, which only slows the test.
  await storeDocuments('ledgerBackfills', [{ id: logisticsOrgId, cursor: null }]);
  for (let clientIndex = 0; clientIndex < 12; clientIndex++) {
    const client = { ...company.clientOrg, id: randomUUID(), name: `Client ${clientIndex + 1}` };
    const fields = {
      logisticsOrgId,
      clientOrgId: client.id,
      status: 'completed',
      endedAt,
    } as const;
    const missions = Array.from({ length: 50 }, () =>
      buildMission({ ...fields, id: randomUUID() }),
    );
    await storeDocuments('organizations', [client]);
    await storeDocuments('missions', missions);
    await storeDocuments(
      'clientCharges',
      missions.map((mission) => buildBillableCharge(mission)),
    );
  }
  const page = await openAppAs(company.dispatcher);
  let tapCount = 0;
  await page.exposeFunction('countTap', () => (tapCount += 1));
  await page.evaluate('addEventListener("pointerdown", () => countTap(), true)');

  await openCompanyInvoices(page, 'Client');
  await pressButton(page, 'Generate invoices');
  await pressButton(page, 'Generate drafts');
  await pressButton(page, 'Issue 12 invoices');
  await answerDialog(page, 'Issue');
  await findText(page, '12 invoices issued').waitFor({ timeout: 120_000 });

  const invoices = await readStoredDocuments('clientInvoices', 'logisticsOrgId', logisticsOrgId);
  const issuedLines = invoices.flatMap(({ status, lines }) => (status === 'issued' ? lines : []));
  expect(issuedLines).toHaveLength(600);
  expect(tapCount).toBeLessThanOrEqual(10);
});
