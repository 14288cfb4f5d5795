import fc from 'fast-check';
import { readStoredDocument, storeDocuments } from '@/dev/emulators/adminDatabase';
import { sendTransition } from '@/dev/seed/missions/sendTransition';
import { waitUntil } from '@/dev/waitUntil';
import {
  canPerformAction,
  closureOutcomeSchema,
  ENDED_STATUSES,
  findOpenCustodyReport,
  isOutcomePossible,
  MINUTE_MS,
  type ClosureOutcome,
  type InvoiceKind,
} from '@/domain';
import { advanceMission } from '@/test/support/emulator/advanceMission';
import { createTestCompany, type TestCompany } from '@/test/support/emulator/createTestCompany';
import type { TestUser } from '@/test/support/emulator/createTestUser';
import { disableClientEmails } from '@/test/support/emulator/disableClientEmails';
import { generateDrafts, storeBillingSettings } from '@/test/support/emulator/invoiceFixtures';
import { buildRateCard } from '@/test/support/pricingBuilders';
import { storeCompleteRecords } from '../access/storeRecordedMission';
import {
  createSecondDriver,
  getCurrentPeriod,
  readFee,
  readStoredMission,
} from './missionFixtures';
import { keepChange, runStep, STEP_NAMES, type StepName, type Walk } from './missionWalk';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 12);

const amountArbitrary = fc.integer({ min: 1, max: 50_000 });
const stepArbitrary = fc.record({
  name: fc.oneof(
    { arbitrary: fc.constant<StepName>('advance'), weight: 1 },
    { arbitrary: fc.constantFrom(...STEP_NAMES), weight: 2 },
  ),
  value: amountArbitrary,
});
const endingArbitrary = fc.record({
  outcome: fc.constantFrom(...closureOutcomeSchema.options),
  payCents: amountArbitrary,
  chargeCents: amountArbitrary,
});

interface Ending {
  outcome: ClosureOutcome;
  payCents: number;
  chargeCents: number;
}

let company: TestCompany;
let drivers: [TestUser, TestUser];

beforeAll(async () => {
  company = await createTestCompany();
  await disableClientEmails(company);
  drivers = [company.driver, await createSecondDriver(company)];
  const logisticsOrgId = company.logisticsOrg.id;
  await storeDocuments('rateCards', [
    buildRateCard({ kind: 'client', organizationId: logisticsOrgId, logisticsOrgId }),
  ]);
  await storeBillingSettings(company);
});

async function runWalk(steps: { name: StepName; value: number }[]): Promise<Walk> {
  const mission = await advanceMission(company, 'assigned');
  await Promise.all(
    drivers.map(({ id }) => storeCompleteRecords({ missionId: mission.id, ownerId: id })),
  );
  const walk: Walk = { company, drivers, mission, snapshots: [], payments: [] };
  for (const { name, value } of steps) {
    await runStep(walk, name, value);
    walk.mission = await readStoredMission(mission);
  }
  return walk;
}

/** Uses only a dispatcher's commands, none of which may be refused. */
async function endMission(walk: Walk, ending: Ending): Promise<void> {
  while (findOpenCustodyReport(walk.mission)) {
    await keepChange(walk, ending.payCents);
    walk.mission = await readStoredMission(walk.mission);
  }
  const { mission } = walk;
  if (canPerformAction(mission, 'close', 'dispatcher')) {
    await sendTransition(company.dispatcher, mission, {
      action: 'close',
      outcome: isOutcomePossible(mission, ending.outcome) ? ending.outcome : 'left_at_garage',
      place: mission.pickup,
      reason: 'Ended by dispatch.',
      payCents: mission.driverId ? ending.payCents : 0,
      chargeCents: ending.chargeCents,
    });
  } else if (canPerformAction(mission, 'cancel', 'dispatcher')) {
    await sendTransition(company.dispatcher, mission, { action: 'cancel' });
  }
  walk.mission = await readStoredMission(mission);
}

async function getExpectedAmounts({ mission, payments }: Walk, ending: Ending) {
  if (mission.status === 'cancelled') return { pay: payments, charges: [] };
  const charge = await waitUntil(async () => {
    const storedCharge = await readStoredDocument('clientCharges', mission.id);
    return storedCharge?.billableAt ? storedCharge : undefined;
  });
  const isClosed = mission.status === 'closed';
  const amountCents = isClosed ? ending.payCents : (await readFee(mission))!.priceCents;
  return {
    pay: mission.driverId ? [...payments, { driverId: mission.driverId, amountCents }] : payments,
    charges: [isClosed ? ending.chargeCents : charge.amountCents],
  };
}

/** Generates twice, so that an amount that stays billable appears twice. */
async function invoiceTwice(kind: InvoiceKind) {
  const scope = { ...getCurrentPeriod(), kind };
  const drafts = [
    ...(await generateDrafts(company, scope)),
    ...(await generateDrafts(company, scope)),
  ];
  return drafts.flatMap((draft) =>
    draft.lines.map(({ amountCents }) => ({
      driverId: 'driverId' in draft ? draft.driverId : null,
      amountCents,
    })),
  );
}

function toSortedJson(values: object[]): string[] {
  return values.map((value) => JSON.stringify(value)).sort();
}

test(
  'a dispatcher ends a mission from any state, and each amount is invoiced exactly once',
  () =>
    fc.assert(
      fc.asyncProperty(
        fc.array(stepArbitrary, { maxLength: 16, size: 'max' }),
        endingArbitrary,
        async (steps, ending) => {
          const walk = await runWalk(steps);

          await endMission(walk, ending);

          expect(ENDED_STATUSES).toContain(walk.mission.status);
          const { pay, charges } = await getExpectedAmounts(walk, ending);
          expect(toSortedJson(await invoiceTwice('driver'))).toEqual(toSortedJson(pay));
          expect((await invoiceTwice('client')).map(({ amountCents }) => amountCents)).toEqual(
            charges,
          );
        },
      ),
      { seed: SEED, numRuns: RUN_COUNT, endOnFailure: true, unbiased: true },
    ),
  RUN_COUNT * MINUTE_MS,
);
