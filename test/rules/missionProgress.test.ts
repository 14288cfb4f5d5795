import {
  getMissionProgressId,
  HOUR_MS,
  MAX_ROUTE_POLYLINE_LENGTH,
  STEP_COUNT,
  type Position,
} from '@/domain';
import { createTestCompany, type TestCompany } from '../support/emulator/createTestCompany';
import { storeFields, storeOwnMission, tryWrite, type Fields } from './ruleFixtures';

const LAST_POINT: Position = { lat: 51.02, lng: 3.73, speedKmh: 90, recordedAt: 1_800_000_000_000 };
const QUEUE_FIELDS = { currentStep: STEP_COUNT, revision: 3 };
const TRACKING_FIELDS = {
  trackingStatus: 'background',
  lastPoint: LAST_POINT,
  routePolyline: 'a'.repeat(MAX_ROUTE_POLYLINE_LENGTH),
  distanceMeters: 79_000.5,
};

let company: TestCompany;
let ids: Fields;

beforeAll(async () => {
  company = await createTestCompany();
});

beforeEach(async () => {
  const { missionId, ownerId } = await storeOwnMission(company, { status: 'in_transit' });
  ids = { id: getMissionProgressId(missionId, ownerId), missionId, ownerId };
});

function tryWriteProgress(fields: object) {
  return tryWrite(company.driver, 'missionProgress', { ...ids, ...fields });
}

describe.each([
  ['the command queue', QUEUE_FIELDS, TRACKING_FIELDS],
  ['tracking', TRACKING_FIELDS, QUEUE_FIELDS],
])('%s', (_, ownFields, otherWriterFields) => {
  it('creates the document with only its own fields', async () => {
    expect(await tryWriteProgress(ownFields)).toBe('allowed');
  });

  it('merges its fields into the other writer’s', async () => {
    await storeFields('missionProgress', { ...ids, ...otherWriterFields });

    expect(await tryWriteProgress(ownFields)).toBe('allowed');
  });
});

it.each([
  ['a newer one', 'allowed', { ...LAST_POINT, recordedAt: LAST_POINT.recordedAt + 1 }],
  ['an older one', 'denied', { ...LAST_POINT, recordedAt: LAST_POINT.recordedAt - 1 }],
  ['null', 'denied', null],
])('replacing the last point with %s is %s', async (_, expectedOutcome, lastPoint) => {
  await storeFields('missionProgress', { ...ids, ...TRACKING_FIELDS });

  expect(await tryWriteProgress({ lastPoint })).toBe(expectedOutcome);
});

it('lets a corrected clock replace a last point that lies in the future', async () => {
  const futurePoint = { ...LAST_POINT, recordedAt: Date.now() + HOUR_MS };
  await storeFields('missionProgress', { ...ids, lastPoint: futurePoint });

  const outcome = await tryWriteProgress({ lastPoint: { ...LAST_POINT, recordedAt: Date.now() } });

  expect(outcome).toBe('allowed');
});

it.each([
  ['a step beyond the last', { currentStep: STEP_COUNT + 1 }],
  ['an unknown tracking status', { trackingStatus: 'paused' }],
  ['a last point out of range', { lastPoint: { ...LAST_POINT, lat: 91 } }],
  ['a last point with an unknown field', { lastPoint: { ...LAST_POINT, accuracyMeters: 5 } }],
  ['an overlong route', { routePolyline: 'a'.repeat(MAX_ROUTE_POLYLINE_LENGTH + 1) }],
  ['a negative distance', { distanceMeters: -1 }],
])('denies %s', async (_, fields) => {
  expect(await tryWriteProgress(fields)).toBe('denied');
});

it('denies the id of another driver’s progress', async () => {
  const id = ids.id.replace(company.driver.id, 'next-driver');

  expect(await tryWriteProgress({ ...QUEUE_FIELDS, id })).toBe('denied');
});

describe('the organization ids, which grant reading', () => {
  const getOrganizationIds = () => ({
    logisticsOrgId: company.logisticsOrg.id,
    clientOrgId: company.clientOrg.id,
  });
  const getQuery = () => ({ collection: 'missionProgress', id: String(ids.id) }) as const;

  it('can be the mission’s', async () => {
    expect(await tryWriteProgress(getOrganizationIds())).toBe('allowed');
  });

  it.each(['logisticsOrgId', 'clientOrgId'])('cannot have another %s', async (field) => {
    const fields = { ...getOrganizationIds(), [field]: 'another-org' };

    expect(await tryWriteProgress(fields)).not.toBe('allowed');
  });

  it('let only the owner move the position', async () => {
    await tryWriteProgress(getOrganizationIds());
    const fields = { ...ids, ...TRACKING_FIELDS };

    expect(await tryWrite(company.dispatcher, 'missionProgress', fields)).not.toBe('allowed');
    expect(await tryWrite(company.driver, 'missionProgress', fields)).toBe('allowed');
  });

  it('let the client read the position', async () => {
    await tryWriteProgress(getOrganizationIds());

    expect(await company.client.readDocuments(getQuery())).toHaveLength(1);
  });

  it('let no other company read it', async () => {
    const otherCompany = await createTestCompany();
    await tryWriteProgress(getOrganizationIds());

    await expect(otherCompany.client.readDocuments(getQuery())).rejects.toMatchObject({
      code: 'permission_denied',
    });
  });
});

it('refuses a receivedAt that is not the server’s time', async () => {
  expect(await tryWriteProgress({ receivedAt: 1_800_000_000_000 })).not.toBe('allowed');
});
