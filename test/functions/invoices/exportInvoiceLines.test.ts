import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { adminFirestore, storeDocuments } from '@/dev/emulators/adminDatabase';
import type { CallableInput } from '@/domain';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import { BILLING_PERIOD } from '@/test/support/emulator/invoiceFixtures';
import { buildClientInvoice, buildFeeLine, buildInvoice } from '@/test/support/invoiceBuilders';

const LINES = ['2026-02-28', '2026-03-31'].map((date) =>
  buildFeeLine({ missionId: randomUUID(), date }),
);

let company: TestCompany;
let invoiceId: string;
beforeEach(async () => {
  company = await createTestCompany();
  invoiceId = randomUUID();
  const fields = { ...BILLING_PERIOD, logisticsOrgId: company.logisticsOrg.id, lines: LINES };
  await storeDocuments('invoices', [
    buildInvoice({ ...fields, id: invoiceId }),
    buildInvoice({ ...fields, id: randomUUID(), logisticsOrgId: randomUUID() }),
  ]);
  await storeDocuments('clientInvoices', [
    buildClientInvoice({ ...fields, id: randomUUID(), clientOrgId: company.clientOrg.id }),
    buildClientInvoice({ ...fields, id: randomUUID(), clientOrgId: randomUUID() }),
  ]);
});

function exportLines(overrides: Partial<CallableInput<'exportInvoiceLines'>> = {}) {
  return company.dispatcher.call('exportInvoiceLines', {
    logisticsOrgId: company.logisticsOrg.id,
    decimalSeparator: '.',
    ...BILLING_PERIOD,
    ...overrides,
  });
}

test('exports the organization’s invoices whole, with a line of the month before', async () => {
  const { csv } = await exportLines();

  expect(Papa.parse(csv, { header: true }).data).toMatchObject([
    { Date: '2026-02-28' },
    { Date: '2026-03-31' },
  ]);
});

test('leaves an invoice out of the month of its earlier line', async () => {
  const february = { periodStart: '2026-02-01', periodEnd: '2026-02-28' };

  await expect(exportLines(february)).rejects.toMatchObject({ code: 'nothing_to_export' });
});

test('exports one client’s invoices', async () => {
  const { csv } = await exportLines({ kind: 'client', clientOrgId: company.clientOrg.id });

  expect(Papa.parse(csv, { header: true }).data).toMatchObject([
    { Amount: '150.00' },
    { Amount: '150.00' },
    { Amount: '63.00', Type: 'VAT' },
  ]);
});

test('reports an unreadable invoice', async () => {
  await adminFirestore.doc(`invoices/${invoiceId}`).update({ status: 'disputed' });

  expect(await exportLines()).toMatchObject({ unreadableCount: 1 });
});
