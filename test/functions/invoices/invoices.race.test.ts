import {
  createTestCompany,
  createTestMember,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import {
  createSampleDraft,
  generateDrafts,
  readInvoice,
  storeEndedMission,
  storeExpense,
} from '@/test/support/emulator/invoiceFixtures';

let company: TestCompany;
beforeEach(async () => {
  company = await createTestCompany();
});

test('concurrent generation by two dispatchers bills every item once', async () => {
  const dispatcher = await createTestMember(company.logisticsOrg, { role: 'admin' });
  await storeExpense(await storeEndedMission(company));
  await storeExpense(await storeEndedMission(company));

  const results = await Promise.all([
    generateDrafts(company),
    generateDrafts({ ...company, dispatcher }),
  ]);

  expect(results.flat()).toMatchObject([{ totalCents: 34_000 }]);
});

test('concurrently issued invoices get consecutive numbers', async () => {
  const drafts = [await createSampleDraft(company), await createSampleDraft(company)];

  await Promise.all(
    drafts.map(({ invoiceId }) => company.dispatcher.call('issueInvoice', { invoiceId })),
  );

  const invoices = await Promise.all(drafts.map(({ invoiceId }) => readInvoice(invoiceId)));
  const invoiceNumbers = invoices.map((invoice) => invoice.invoiceNumber);
  expect(invoiceNumbers.sort()).toEqual(['INV-0001', 'INV-0002']);
});
