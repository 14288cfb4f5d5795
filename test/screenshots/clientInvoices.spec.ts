import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import type { ClientInvoice } from '@/domain';
import { test } from '../support/browser/fixtures';
import { openCompanyInvoices } from '../support/browser/invoiceActions';
import {
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
} from '../support/browser/pageActions';
import type { TestCompany } from '../support/emulator/createTestCompany';
import { createClientDraft } from '../support/emulator/invoiceFixtures';
import {
  buildClientInvoice,
  buildExpenseLine,
  buildFeeLine,
  buildFeeLines,
  buildInvoiceParty,
} from '../support/invoiceBuilders';
import { captureScreen } from './captureScreen';
import { LONG_TEXT } from './longText';

const CLIENT_LINES = [
  ...[
    { routeName: 'Ghent to Liège', plate: '1-TRD-409', amountCents: 20_500 },
    { routeName: 'Brussels to Cologne', plate: '2-BXA-771', amountCents: 26_500 },
    { routeName: 'Antwerp to Namur', plate: '1-WEK-158', amountCents: 16_000 },
    { routeName: 'Bruges to Paris', plate: '2-CLN-630', amountCents: 34_000 },
  ].map((fields, index) =>
    buildFeeLine({ ...fields, missionId: `mission-${index}`, clientReference: `PO-551${index}` }),
  ),
  buildExpenseLine({ amountCents: 4850, clientReference: 'PO-5511' }),
  buildExpenseLine({ sourceId: 'toll', category: 'toll', amountCents: 2150 }),
];

function getDaysAgoFields(dayCount: number) {
  const issueDay = dayjs().subtract(dayCount, 'day');
  const dueDate = issueDay.add(30, 'day').format('YYYY-MM-DD');
  return { createdAt: issueDay.valueOf(), issuedAt: issueDay.valueOf(), dueDate };
}

async function storeClientInvoices({ logisticsOrg, clientOrg }: TestCompany) {
  const invoices: Partial<ClientInvoice>[] = [
    {
      status: 'issued',
      invoiceNumber: '2026-0431',
      client: buildInvoiceParty({ name: 'Flandre Lease' }),
      ...getDaysAgoFields(6),
    },
    { status: 'issued', invoiceNumber: '2026-0412', lines: CLIENT_LINES, ...getDaysAgoFields(35) },
    {
      status: 'paid',
      invoiceNumber: '2026-0398',
      client: buildInvoiceParty({ name: LONG_TEXT.organization }),
      lines: buildFeeLines(90),
      ...getDaysAgoFields(64),
    },
  ];
  const owner = { logisticsOrgId: logisticsOrg.id, clientOrgId: clientOrg.id };
  await storeDocuments(
    'clientInvoices',
    invoices.map((fields) => buildClientInvoice({ id: randomUUID(), ...owner, ...fields })),
  );
}

test('client invoice from overdue to credited', async ({ company, openAppAs }) => {
  await storeClientInvoices(company);
  const page = await openAppAs(company.dispatcher);
  await openCompanyInvoices(page, 'Client');
  await findButton(page, 'Overdue: 1').waitFor();
  await captureScreen(page, 'invoices/client-list');

  await pressButton(page, /2026-0412/);
  await findButton(page, 'Remind').waitFor();
  await captureScreen(page, 'invoices/client-overdue');

  await pressButton(page, 'Credit note');
  await pressButton(page, /^What to credit/);
  await pressButton(page, 'Select none');
  await page.getByRole('checkbox', { name: /^Antwerp to Namur/ }).click();
  await captureScreen(page, 'invoices/credit-lines');

  await pressButton(page, 'Done');
  await fillField(page, 'Reason', 'Delivered a day late');
  await captureScreen(page, 'invoices/credit-form');

  await pressButton(page, 'Issue credit note');
  await findText(page, 'Deducted').first().waitFor();
  await captureScreen(page, 'invoices/credit-note');

  await pressButton(page, 'Back');
  await findText(page, /left to pay$/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'invoices/client-credited');
});

test('client draft and billing details', async ({ company, openAppAs }) => {
  await storeDocuments('organizations', [{ ...company.clientOrg, address: null }]);
  const { invoiceId } = await createClientDraft(company);
  const page = await openAppAs(company.dispatcher);
  await openCompanyInvoices(page, 'Client');
  await pressButton(page, 'Billing details');
  await findText(page, 'IBAN').waitFor();
  await captureScreen(page, 'invoices/billing-company');

  await pressButton(page, 'Close');
  await pressButton(page, 'Drafts: 1');
  await findButton(page, 'Issue 1 invoice').waitFor();
  await captureScreen(page, 'invoices/client-drafts');

  await pressButton(page, /Belvoie Rental/);
  await captureScreen(page, 'invoices/client-draft');

  await pressButton(page, 'Add line');
  await fillField(page, 'Description', 'Valet cleaning');
  await fillField(page, 'Amount before VAT', '40');
  await captureScreen(page, 'invoices/manual-line');

  await pressButton(page, 'Save line');
  await pressButton(page, 'Client’s billing details');
  await page.getByRole('switch', { name: 'Reverse charge' }).scrollIntoViewIfNeeded();
  await captureScreen(page, 'invoices/billing-client');

  await pressButton(page, 'Close');
  await pressButton(page, 'Issue invoice');
  const line = { sourceId: 'wash', description: 'Car wash', amountCents: 1500, isTaxable: true };
  await company.dispatcher.call('saveManualLine', { invoiceId, expectedRevision: 1, ...line });
  await pressButton(page, 'Issue');
  await findText(page, /changed this meanwhile$/).waitFor();
  await captureScreen(page, 'invoices/issue-changed');
});

test('client’s admin', async ({ company, openAppAs }) => {
  await storeClientInvoices(company);
  const page = await openAppAs(company.clientAdmin);
  await openTab(page, 'Invoices');
  await findButton(page, /2026-0431/).waitFor();
  await captureScreen(page, 'invoices/client-own');

  await pressButton(page, /2026-0431/);
  await findButton(page, 'Share PDF').waitFor();
  await captureScreen(page, 'invoices/client-own-detail');
});
