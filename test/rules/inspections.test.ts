import {
  getInspectionId,
  MAX_KEY_COUNT,
  MAX_NOTE_LENGTH,
  MAX_ODOMETER_KM,
  type Inspection,
} from '@/domain';
import { buildInspection } from '../support/builders';
import { createTestCompany, type TestCompany } from '../support/emulator/createTestCompany';
import { storeFields, storeOwnMission, tryDelete, tryWrite, type OwnerIds } from './ruleFixtures';

let company: TestCompany;
let ownerIds: OwnerIds;

beforeAll(async () => {
  company = await createTestCompany();
});

beforeEach(async () => {
  ownerIds = await storeOwnMission(company);
});

function tryWriteInspection(fields: object) {
  return tryWrite(company.driver, 'inspections', { ...buildInspection(ownerIds), ...fields });
}

describe('an inspection’s fields', () => {
  it('may be unrecorded', async () => {
    expect(await tryWriteInspection({ odometerKm: null, fuelPercent: null })).toBe('allowed');
  });

  it('may hold the largest values of the schema', async () => {
    const outcome = await tryWriteInspection({
      odometerKm: MAX_ODOMETER_KM,
      fuelPercent: 100,
      keyCount: MAX_KEY_COUNT,
      hasPapers: true,
      hasChargingCable: false,
      notes: 'é'.repeat(MAX_NOTE_LENGTH),
      completedAt: Date.now(),
    });

    expect(outcome).toBe('allowed');
  });

  it.each([
    ['a negative odometer', { odometerKm: -1 }],
    ['a fractional odometer', { odometerKm: 100.5 }],
    ['an odometer above the maximum', { odometerKm: MAX_ODOMETER_KM + 1 }],
    ['an odometer as text', { odometerKm: '50000' }],
    ['fuel above 100%', { fuelPercent: 101 }],
    ['too many keys', { keyCount: MAX_KEY_COUNT + 1 }],
    ['papers as text', { hasPapers: 'yes' }],
    ['overlong notes', { notes: 'n'.repeat(MAX_NOTE_LENGTH + 1) }],
    ['a kind other than the one in the id', { kind: 'arrival' }],
  ])('may not hold %s', async (_, fields) => {
    expect(await tryWriteInspection(fields)).toBe('denied');
  });

  it('may not take the id of another driver’s inspection', async () => {
    const id = getInspectionId(ownerIds.missionId, 'departure', 'next-driver');

    expect(await tryWriteInspection({ id })).toBe('denied');
  });
});

describe.each([
  ['departure', 'arrival'],
  ['arrival', 'departure'],
] as const)('a locked %s inspection', (kind, otherKind) => {
  let inspection: Inspection;

  beforeEach(async () => {
    inspection = await storeFields('inspections', buildInspection({ ...ownerIds, kind }));
    await storeFields('missions', {
      id: ownerIds.missionId,
      [`${kind}InspectionId`]: inspection.id,
    });
  });

  it('cannot be edited', async () => {
    expect(await tryWriteInspection({ ...inspection, odometerKm: 1, revision: 2 })).toBe('denied');
  });

  it('cannot be deleted', async () => {
    expect(await tryDelete(company.driver, 'inspections', inspection.id)).toBe('denied');
  });

  it('accepts a write that changes nothing', async () => {
    expect(await tryWriteInspection(inspection)).toBe('allowed');
  });

  it(`leaves the ${otherKind} inspection editable`, async () => {
    const otherInspection = buildInspection({ ...ownerIds, kind: otherKind });
    await storeFields('inspections', otherInspection);

    expect(await tryWriteInspection({ ...otherInspection, fuelPercent: 10 })).toBe('allowed');
  });
});
