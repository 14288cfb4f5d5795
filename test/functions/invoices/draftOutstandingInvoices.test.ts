import { adminFirestore, readStoredDocuments } from '@/dev/emulators/adminDatabase';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import {
  readInvoice,
  storeEndedMission,
  storeExpense,
} from '@/test/support/emulator/invoiceFixtures';

let company: TestCompany;
beforeEach(async () => {
  company = await createTestCompany();
  await storeExpense(await storeEndedMission(company));
});

function readDriverInvoices() {
  return readStoredDocuments('invoices', 'driverId', company.driver.id);
}

test('deleting an account drafts all of the driver’s uninvoiced work', async () => {
  await storeEndedMission(company, { endedAt: Date.parse('2025-11-03T12:00Z') });

  await company.driver.call('deleteAccount', {});

  expect(await readDriverInvoices()).toMatchObject([
    { status: 'draft', periodStart: '2025-11-03', periodEnd: '2026-03-12', totalCents: 32_000 },
  ]);
});

test('a deleted driver’s draft is issued with the billing details that they had', async () => {
  await adminFirestore.doc(`users/${company.driver.id}`).update({ taxId: 'BE0987654394' });
  await company.driver.call('deleteAccount', {});
  const [draft] = await readDriverInvoices();

  await company.dispatcher.call('issueInvoice', { invoiceId: draft!.id });

  expect(await readInvoice(draft!.id)).toMatchObject({
    status: 'issued',
    driver: { name: 'Tomas Verbeke', taxId: 'BE0987654394' },
  });
});
