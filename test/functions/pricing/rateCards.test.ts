import { readStoredDocument } from '@/dev/emulators/adminDatabase';
import { getRateCardId, type CallableInput } from '@/domain';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import { buildRates } from '@/test/support/pricingBuilders';

let company: TestCompany;
beforeEach(async () => {
  company = await createTestCompany();
});

function getDefaultKey() {
  return { kind: 'client', organizationId: company.logisticsOrg.id } as const;
}

function saveRateCard(overrides: Partial<CallableInput<'saveRateCard'>> = {}) {
  const input = { ...getDefaultKey(), rates: buildRates(), ...overrides };
  return company.dispatcher.call('saveRateCard', input);
}

async function getClientRates() {
  const { rates } = await company.client.call('getClientRates', {
    clientOrgId: company.clientOrg.id,
  });
  return rates;
}

test('a client without a rate card gets the default rates', async () => {
  await saveRateCard();

  expect(await getClientRates()).toEqual(buildRates());
});

test('a client’s own rate card takes precedence over the default one', async () => {
  const rates = buildRates({ perKmCents: 90 });
  await saveRateCard();

  await saveRateCard({ organizationId: company.clientOrg.id, rates });

  expect(await getClientRates()).toEqual(rates);
});

test('the driver rate card is never returned to a client', async () => {
  await saveRateCard({ kind: 'driver' });

  expect(await getClientRates()).toBeNull();
});

test('a save that did not see the stored rate card is refused', async () => {
  await saveRateCard({ commandId: 'first-form' });

  const request = saveRateCard({ commandId: 'second-form', rates: buildRates({ baseCents: 1 }) });

  await expect(request).rejects.toMatchObject({ code: 'revision_conflict' });
});

test('a corrected retry of the first save is stored', async () => {
  await saveRateCard({ commandId: 'form', attemptNumber: 1 });

  await saveRateCard({ commandId: 'form', attemptNumber: 2, rates: buildRates({ baseCents: 1 }) });

  const rateCard = await readStoredDocument('rateCards', getRateCardId(getDefaultKey()));
  expect(rateCard?.baseCents).toBe(1);
});

test('deleting the only rate card leaves the client without rates', async () => {
  await saveRateCard();

  await company.dispatcher.call('deleteRateCard', { ...getDefaultKey(), expectedRevision: 1 });

  expect(await getClientRates()).toBeNull();
});
