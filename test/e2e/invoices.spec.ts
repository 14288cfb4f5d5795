import { buffer } from 'node:stream/consumers';
import type { Page } from '@playwright/test';
import { expect, test } from '../support/browser/fixtures';
import { generateInvoicesForThisMonth, openInvoice } from '../support/browser/invoiceActions';
import {
  answerDialog,
  fillField,
  findText,
  openTab,
  pickDate,
  pressButton,
} from '../support/browser/pageActions';
import { advanceMission } from '../support/emulator/advanceMission';
import {
  BILLING_PERIOD,
  createSampleDraft,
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
  await openInvoice(page, /Tomas Verbeke/);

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
  await openInvoice(page, /INV-0001/);

  const pdf = await readSharedFile(page, 'Share PDF');

  expect(await extractPdfPages(pdf)).toEqual([expect.stringContaining('Total (EUR) €170.00')]);
});

test('a dispatcher exports a period’s lines as CSV', async ({ company, openAppAs }) => {
  await createSampleDraft(company);
  const page = await openAppAs(company.dispatcher);
  await openTab(page, 'Invoices');
  await pressButton(page, 'Export as CSV');
  await pickDate(page, 'First day', BILLING_PERIOD.periodStart);
  await pickDate(page, 'Last day', BILLING_PERIOD.periodEnd);

  const csv = await readSharedFile(page, 'Share CSV file');

  expect(csv.toString()).toContain('2026-03-12,Fuel,KR-1001,Lille to Antwerp,GT-482-LM,20.00,EUR');
});
