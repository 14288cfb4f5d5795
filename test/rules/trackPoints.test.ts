import { createTestCompany, type TestCompany } from '../support/emulator/createTestCompany';
import { getOutcome, recordBuilders, storeOwnMission, tryWrite } from './ruleFixtures';

let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany();
});

it('accepts 500 points and their progress in one batch, even after completion', async () => {
  const ownerIds = await storeOwnMission(company, { status: 'completed' });
  const progress = recordBuilders.missionProgress(ownerIds);
  const points = Array.from({ length: 500 }, () => recordBuilders.trackPoints(ownerIds));

  const batch = company.driver.database.writeDocuments([
    { collection: 'missionProgress', id: progress.id, fields: progress },
    ...points.map((fields) => ({ collection: 'trackPoints' as const, id: fields.id, fields })),
  ]);

  expect(await getOutcome(batch)).toBe('allowed');
});

it.each([
  ['an unknown speed', 'allowed', { speedKmh: null }],
  ['whole degrees', 'allowed', { lat: -90, lng: 180 }],
  ['a negative speed', 'denied', { speedKmh: -1 }],
  ['an infinite speed', 'denied', { speedKmh: Infinity }],
  ['a latitude of NaN', 'denied', { lat: NaN }],
  ['a longitude above 180', 'denied', { lng: 180.5 }],
  ['a fractional time', 'denied', { recordedAt: 1_800_000_000_000.5 }],
])('a point with %s is %s', async (_, expectedOutcome, fields) => {
  const point = { ...recordBuilders.trackPoints(await storeOwnMission(company)), ...fields };

  expect(await tryWrite(company.driver, 'trackPoints', point)).toBe(expectedOutcome);
});
