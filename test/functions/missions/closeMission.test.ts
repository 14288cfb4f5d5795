import { randomUUID } from 'node:crypto';
import { readStoredDocument } from '@/dev/emulators/adminDatabase';
import { sendTransition } from '@/dev/seed/missions/sendTransition';
import { getOpenProblems, placeSchema, type ClosureOutcome, type Mission } from '@/domain';
import { buildStop } from '@/test/support/builders';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import { buildProblemSummary } from '@/test/support/missionBuilders';
import { buildStatusHistory } from '@/test/support/missionDetailBuilders';
import { readEmailRecipients, readEvents, readFee, readStoredMission } from './missionFixtures';

const GARAGE = placeSchema.parse(buildStop({ address: 'Garage Maes', locality: 'Aalter' }));

let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany();
});

function closeMission(
  mission: Mission,
  fields: { outcome?: ClosureOutcome; payCents?: number; commandId?: string } = {},
) {
  return sendTransition(company.dispatcher, mission, {
    action: 'close',
    outcome: 'left_at_garage',
    place: GARAGE,
    reason: 'The engine won’t start.',
    payCents: 4500,
    chargeCents: 6000,
    ...fields,
  });
}

test.each(['accepted', 'picked_up', 'in_transit', 'delivered'] as const)(
  'closes a mission that is %s',
  async (status) => {
    const mission = await storeMission(company, { status });

    await closeMission(mission);

    expect(await readStoredMission(mission)).toMatchObject({
      status: 'closed',
      closure: { outcome: 'left_at_garage', place: GARAGE, reason: 'The engine won’t start.' },
      endedAt: expect.any(Number),
    });
  },
);

test('replaces the fee with the pay, and the price with the charge', async () => {
  const mission = await storeMission(company);

  await closeMission(mission);

  expect(await readFee(mission)).toMatchObject({ priceCents: 4500 });
  expect(await readStoredDocument('clientCharges', mission.id)).toMatchObject({
    amountCents: 6000,
  });
});

test('writes neither amount where both the client and the driver read', async () => {
  const mission = await storeMission(company);

  await closeMission(mission);

  const sharedData = [await readStoredMission(mission), await readEvents(mission)];
  expect(JSON.stringify(sharedData)).not.toMatch(/:(4500|6000)\b/);
});

test('marks the open problems as handled', async () => {
  const mission = await storeMission(company, {
    flags: ['problem_reported'],
    problems: [buildProblemSummary()],
  });

  await closeMission(mission);

  const closedMission = await readStoredMission(mission);
  expect([...closedMission.flags, ...getOpenProblems(closedMission)]).toEqual([]);
});

test('emails the client', async () => {
  const mission = await storeMission(company);

  await closeMission(mission);

  expect(await readEmailRecipients(mission, 'closed')).toContain(company.client.email);
});

test('stores pay that was corrected after a lost reply', async () => {
  const mission = await storeMission(company, { statusHistory: buildStatusHistory('accepted') });
  const commandId = randomUUID();
  await closeMission(mission, { commandId, payCents: 450 });

  await closeMission(mission, { commandId, payCents: 4500 });

  expect(await readFee(mission)).toMatchObject({
    priceCents: 4500,
    correction: { originalAmountCents: 15_000 },
  });
});

test('refuses a wasted trip after pickup', async () => {
  const mission = await storeMission(company, { status: 'picked_up' });
  await expect(closeMission(mission, { outcome: 'wasted_trip' })).rejects.toMatchObject({
    code: 'outcome_impossible',
  });
});

test('refuses the driver’s later transition as a conflict', async () => {
  const mission = await storeMission(company, { status: 'picked_up' });
  await closeMission(mission);

  const result = sendTransition(company.driver, mission, { action: 'start' });

  await expect(result).rejects.toMatchObject({ code: 'mission_closed' });
});
