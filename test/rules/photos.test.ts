import {
  DAMAGE_ZONE_LABELS,
  getInspectionId,
  MAX_NOTE_LENGTH,
  PHOTO_ANGLE_LABELS,
  type Damage,
} from '@/domain';
import { createTestCompany, type TestCompany } from '../support/emulator/createTestCompany';
import {
  getOutcome,
  recordBuilders,
  storeFields,
  storeOwnMission,
  tryDelete,
  tryWrite,
  type Fields,
  type OwnerIds,
} from './ruleFixtures';

const DAMAGE: Damage = {
  id: 'damage-1',
  zone: 'left_front_door',
  type: 'scratch',
  severity: 'minor',
  note: 'Below the handle',
  x: 0.1,
  y: 0.45,
};

let company: TestCompany;
let ownerIds: OwnerIds;
let inspectionId: string;

beforeAll(async () => {
  company = await createTestCompany();
});

beforeEach(async () => {
  ownerIds = await storeOwnMission(company);
  inspectionId = getInspectionId(ownerIds.missionId, 'departure', ownerIds.ownerId);
});

function buildFields(overrides: object = {}): Fields {
  return { ...recordBuilders.photos(ownerIds), inspectionId, ...overrides };
}

function tryWritePhotos(...photos: Fields[]) {
  return tryWrite(company.driver, 'photos', ...photos);
}

describe('a photo’s fields', () => {
  it('may hold every angle of the schema', async () => {
    const photos = Object.keys(PHOTO_ANGLE_LABELS).map((angle) => buildFields({ angle }));

    expect(await tryWritePhotos(...photos)).toBe('allowed');
  });

  it('may hold every damage zone of the schema', async () => {
    const zones = Object.keys(DAMAGE_ZONE_LABELS);
    const photos = zones.map((zone) => buildFields({ damage: { ...DAMAGE, zone } }));

    expect(await tryWritePhotos(...photos)).toBe('allowed');
  });

  it('may lack a position', async () => {
    expect(await tryWritePhotos(buildFields({ lat: null, lng: null }))).toBe('allowed');
  });

  it.each([
    ['the server’s `uploadState`', { uploadState: 'uploaded' }],
    ['the server’s `storageKey`', { storageKey: 'invoices/invoice-1/invoice.pdf' }],
    ['a malformed `sha256`', { sha256: 'A1' }],
    ['an id that no media key can hold', { id: 'photo 1.jpg' }],
    ['an unknown angle', { angle: 'underside' }],
    ['a latitude above 90', { lat: 90.1 }],
    ['a fractional time', { takenAt: 1.5 }],
    ['an unknown damage zone', { damage: { ...DAMAGE, zone: 'engine' } }],
    ['an unknown severity', { damage: { ...DAMAGE, severity: 'total' } }],
    ['damage outside the diagram', { damage: { ...DAMAGE, x: 1.1 } }],
    ['an overlong damage note', { damage: { ...DAMAGE, note: 'n'.repeat(MAX_NOTE_LENGTH + 1) } }],
    ['an unknown damage field', { damage: { ...DAMAGE, costCents: 100 } }],
  ])('may not hold %s', async (_, fields) => {
    expect(await tryWritePhotos(buildFields(fields))).toBe('denied');
  });

  it.each([
    ['driver', { ownerId: 'next-driver' }],
    ['mission', { missionId: 'other-mission' }],
  ])('may not name the inspection of another %s', async (_, otherIds) => {
    const otherInspection = recordBuilders.inspections({ ...ownerIds, ...otherIds });

    expect(await tryWritePhotos(buildFields({ inspectionId: otherInspection.id }))).toBe('denied');
  });
});

describe('an uploaded photo', () => {
  let id: string;

  beforeEach(async () => {
    ({ id } = await storeFields('photos', buildFields({ uploadState: 'uploaded', sha256: 'a1' })));
  });

  it('accepts an edit of the owner’s fields', async () => {
    expect(await tryWritePhotos({ id, damage: DAMAGE, revision: 2 })).toBe('allowed');
  });

  it.each([null, 'b'.repeat(64)])('refuses the hash %j in place of its own', async (sha256) => {
    expect(await tryWritePhotos({ id, sha256 })).toBe('denied');
  });
});

describe('a locked inspection', () => {
  let photo: Fields;

  beforeEach(async () => {
    photo = await storeFields('photos', buildFields());
    await storeFields('missions', { id: ownerIds.missionId, departureInspectionId: inspectionId });
  });

  it('takes no new photo', async () => {
    expect(await tryWritePhotos(buildFields())).toBe('denied');
  });

  it('takes no photo that is moved into it', async () => {
    const { id } = await storeFields('photos', buildFields({ inspectionId: null }));

    expect(await tryWritePhotos({ id, inspectionId })).toBe('denied');
  });

  it('keeps its photo from being moved out', async () => {
    expect(await tryWritePhotos({ ...photo, inspectionId: null })).toBe('denied');
  });

  it('keeps its photo from being edited', async () => {
    expect(await tryWritePhotos({ ...photo, damage: DAMAGE })).toBe('denied');
  });

  it('keeps its photo from being deleted', async () => {
    expect(await tryDelete(company.driver, 'photos', photo.id)).toBe('denied');
  });

  it('accepts a photo write that changes nothing', async () => {
    expect(await tryWritePhotos(photo)).toBe('allowed');
  });
});

it('accepts an inspection and 30 damage photos in one batch', async () => {
  const inspection = recordBuilders.inspections(ownerIds);
  const photos = Array.from({ length: 30 }, () => buildFields({ angle: 'damage', damage: DAMAGE }));

  const batch = company.driver.database.writeDocuments([
    { collection: 'inspections', id: inspection.id, fields: inspection },
    ...photos.map((fields) => ({ collection: 'photos' as const, id: fields.id, fields })),
  ]);

  expect(await getOutcome(batch)).toBe('allowed');
});
