import { randomUUID } from 'node:crypto';
import Papa from 'papaparse';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import { buildFeeLine, buildInvoice } from '@/test/support/invoiceBuilders';

let company: TestCompany;
beforeAll(async () => {
  company = await createTestCompany();
  const lines = ['2026-02-28', '2026-03-01', '2026-03-31', '2026-04-01'].map((date) =>
    buildFeeLine({ missionId: randomUUID(), date }),
  );
  await storeDocuments('invoices', [
    buildInvoice({ id: randomUUID(), logisticsOrgId: company.logisticsOrg.id, lines }),
    buildInvoice({ id: randomUUID(), logisticsOrgId: randomUUID(), lines }),
  ]);
});

function exportLines(periodStart: string, periodEnd: string) {
  return company.dispatcher.call('exportInvoiceLines', {
    logisticsOrgId: company.logisticsOrg.id,
    decimalSeparator: '.',
    periodStart,
    periodEnd,
  });
}

test('exports the organization’s lines that are dated in the period', async () => {
  const { csv } = await exportLines('2026-03-01', '2026-03-31');

  expect(Papa.parse(csv, { header: true }).data).toMatchObject([
    { Date: '2026-03-01' },
    { Date: '2026-03-31' },
  ]);
});

test('refuses a period without lines', async () => {
  await expect(exportLines('2026-03-02', '2026-03-30')).rejects.toMatchObject({
    code: 'nothing_to_export',
  });
});
