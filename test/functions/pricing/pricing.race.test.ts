import { readStoredDocument } from '@/dev/emulators/adminDatabase';
import { createTestCompany } from '@/test/support/emulator/createTestCompany';
import { storeEndedMission } from '@/test/support/emulator/invoiceFixtures';
import { readMonthFigures, storeSettledMission } from '@/test/support/emulator/pricingFixtures';

test('of two concurrent price overrides, the one that succeeds is stored and counted', async () => {
  const company = await createTestCompany();
  const { id: missionId } = await storeSettledMission(company);
  const amountsCents = [18_000, 19_000];

  const outcomes = await Promise.allSettled(
    amountsCents.map((amountCents) =>
      company.dispatcher.call('overridePrice', {
        missionId,
        expectedAmountCents: 20_000,
        amountCents,
        reason: 'Discount',
      }),
    ),
  );

  const acceptedCents = amountsCents.filter((_, index) => outcomes[index]?.status === 'fulfilled');
  const charge = await readStoredDocument('clientCharges', missionId);
  expect(acceptedCents).toEqual([charge?.amountCents]);
  expect((await readMonthFigures(company)).revenueCents).toBe(charge?.amountCents);
});

test('concurrent backfills count each mission once', async () => {
  const company = await createTestCompany();
  await Promise.all([storeEndedMission(company), storeEndedMission(company)]);
  const input = { logisticsOrgId: company.logisticsOrg.id };

  await Promise.all([1, 2].map(() => company.dispatcher.call('backfillLedger', input)));

  expect((await readMonthFigures(company)).costCents).toBe(30_000);
});
