import type { CallableInput } from '@/domain';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import {
  createClientDraft,
  createSampleDraft,
  readInvoice,
} from '@/test/support/emulator/invoiceFixtures';

let company: TestCompany;
beforeEach(async () => {
  company = await createTestCompany();
});

/** Saves the client's settings, unless `fields` name another party. */
function saveSettings(fields: Partial<CallableInput<'saveBillingSettings'>>) {
  const ids = { logisticsOrgId: company.logisticsOrg.id, partyId: company.clientOrg.id };
  return company.dispatcher.call('saveBillingSettings', { ...ids, ...fields });
}

test.each([
  ['its own rate', { vatRatePercent: 6 }, 31_800],
  ['reverse charge', { isReverseCharge: true, taxId: 'FR40303265045' }, 30_000],
  ['no rate of its own', { paymentTermDays: 14 }, 36_300],
])('recalculates the draft of a client with %s', async (_description, fields, totalCents) => {
  const { invoiceId } = await createClientDraft(company);

  await saveSettings(fields);

  expect(await readInvoice(invoiceId)).toMatchObject({ totalCents, revision: 1 });
});

test('takes a client’s country from its VAT number', async () => {
  const { invoiceId } = await createClientDraft(company);

  await saveSettings({ taxId: 'FR40303265045' });

  expect(await readInvoice(invoiceId)).toMatchObject({ client: { countryCode: 'FR' } });
});

test('adds a driver’s VAT to the fees of their draft', async () => {
  const { invoiceId } = await createSampleDraft(company);

  await saveSettings({ partyId: company.driver.id, vatRatePercent: 21 });

  expect(await readInvoice(invoiceId)).toMatchObject({ totalCents: 20_150 });
});

test('leaves an issued invoice unchanged', async () => {
  const { invoiceId } = await createClientDraft(company);
  await company.dispatcher.call('issueInvoice', { invoiceId });

  await saveSettings({ vatRatePercent: 6 });

  expect(await readInvoice(invoiceId)).toMatchObject({ totalCents: 36_300 });
});

test('refuses a second first save', async () => {
  await saveSettings({ vatRatePercent: 6 });

  await expect(saveSettings({ paymentTermDays: 14 })).rejects.toMatchObject({
    code: 'revision_conflict',
  });
});
