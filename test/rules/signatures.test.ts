import { randomUUID } from 'node:crypto';
import {
  getSignatureId,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_SENTENCE_LENGTH,
  MAX_STROKES_SVG_LENGTH,
  type InspectionKind,
  type Signature,
} from '@/domain';
import { buildInspection, buildSignature } from '../support/builders';
import { createTestCompany, type TestCompany } from '../support/emulator/createTestCompany';
import { storeFields, storeOwnMission, tryDelete, tryWrite, type OwnerIds } from './ruleFixtures';

let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany();
});

function confirmInspection(ownerIds: OwnerIds, kind: InspectionKind) {
  return storeFields(
    'inspections',
    buildInspection({ ...ownerIds, kind, completedAt: Date.now() }),
  );
}

describe('a signature’s fields', () => {
  let signature: Signature;

  beforeEach(async () => {
    const ownerIds = await storeOwnMission(company);
    await confirmInspection(ownerIds, 'arrival');
    signature = buildSignature({ ...ownerIds, role: 'recipient' });
  });

  function tryCreateSignature(fields: object) {
    return tryWrite(company.driver, 'signatures', { ...signature, ...fields });
  }

  it('may hold the largest values of the schema', async () => {
    const outcome = await tryCreateSignature({
      signerName: 'n'.repeat(MAX_NAME_LENGTH),
      strokesSvg: 'M1 2'.padEnd(MAX_STROKES_SVG_LENGTH, 'L3.5 4'),
      remarks: 'r'.repeat(MAX_NOTE_LENGTH),
      signerEmail: 'lotte@example.com',
      statement: { sentence: 's'.repeat(MAX_SENTENCE_LENGTH), lines: ['Odometer: 50,000 km'] },
    });

    expect(outcome).toBe('allowed');
  });

  it.each([
    ['an empty name', { signerName: '' }],
    ['empty strokes', { strokesSvg: '' }],
    ['markup in the strokes', { strokesSvg: 'M1 2"/><text>' }],
    ['overlong strokes', { strokesSvg: 'M1 2'.padEnd(MAX_STROKES_SVG_LENGTH + 1, 'L3 4') }],
    ['overlong remarks', { remarks: 'r'.repeat(MAX_NOTE_LENGTH + 1) }],
    ['two email addresses', { signerEmail: 'a@example.com,b@example.com' }],
    ['lines that are not a list', { statement: { sentence: '', lines: 'Odometer' } }],
    ['the server’s `copyQueuedAt`', { copyQueuedAt: 1 }],
    [
      'an `unsignedReason` for a recipient',
      { unsignedReason: 'nobody', signerName: '', strokesSvg: '' },
    ],
    ['a role other than the one in the id', { role: 'driver' }],
  ])('may not hold %s', async (_, fields) => {
    expect(await tryCreateSignature(fields)).toBe('denied');
  });

  it('may not take the id of the client’s remote signature', async () => {
    const id = getSignatureId(signature.missionId, 'recipient', company.client.id);

    expect(await tryCreateSignature({ id })).toBe('denied');
  });
});

describe.each([
  ['delivered', 'allowed'],
  ['completed', 'denied'],
] as const)('on a %s mission', (status, outcome) => {
  let id: string;

  beforeEach(async () => {
    const ownerIds = await storeOwnMission(company, { status });
    ({ id } = await storeFields('signatures', buildSignature(ownerIds)));
  });

  it(`editing the driver’s own signature is ${outcome}`, async () => {
    expect(await tryWrite(company.driver, 'signatures', { id, remarks: 'Clean' })).toBe(outcome);
  });

  it(`deleting the driver’s own signature is ${outcome}`, async () => {
    expect(await tryDelete(company.driver, 'signatures', id)).toBe(outcome);
  });
});

describe.each([
  ['releaser', 'departure'],
  ['recipient', 'arrival'],
] as const)('a %s’s signature', (role, kind) => {
  let ownerIds: OwnerIds;
  let signature: Signature;

  beforeEach(async () => {
    ownerIds = await storeOwnMission(company, { status: 'cancelled' });
    const id = getSignatureId(ownerIds.missionId, role, ownerIds.ownerId, randomUUID());
    signature = buildSignature({ ...ownerIds, id, role, remarks: 'Deep dent on the boot' });
  });

  it('is refused without an inspection', async () => {
    expect(await tryWrite(company.driver, 'signatures', signature)).toBe('denied');
  });

  it(`is refused while the ${kind} inspection has no completedAt`, async () => {
    await storeFields('inspections', buildInspection({ ...ownerIds, kind }));

    expect(await tryWrite(company.driver, 'signatures', signature)).toBe('denied');
  });

  it(`is accepted after the ${kind} inspection, whatever the mission’s status`, async () => {
    await confirmInspection(ownerIds, kind);

    expect(await tryWrite(company.driver, 'signatures', signature)).toBe('allowed');
  });

  describe('once stored', () => {
    beforeEach(() => storeFields('signatures', signature));

    it('cannot lose its remarks', async () => {
      const fields = { ...signature, remarks: '', revision: 2 };

      expect(await tryWrite(company.driver, 'signatures', fields)).toBe('denied');
    });

    it('cannot be deleted', async () => {
      expect(await tryDelete(company.driver, 'signatures', signature.id)).toBe('denied');
    });

    it('accepts an identical rewrite', async () => {
      expect(await tryWrite(company.driver, 'signatures', signature)).toBe('allowed');
    });
  });
});

it('accepts an unsigned pickup without a name or strokes', async () => {
  const ownerIds = await storeOwnMission(company);
  await confirmInspection(ownerIds, 'departure');
  const fields = {
    role: 'releaser',
    unsignedReason: 'refused',
    signerName: '',
    strokesSvg: '',
  } as const;

  const signature = buildSignature({ ...ownerIds, ...fields });

  expect(await tryWrite(company.driver, 'signatures', signature)).toBe('allowed');
});

it('accepts a recipient’s signature from the driver who took over after the arrival', async () => {
  const ownerIds = await storeOwnMission(company, {
    status: 'delivered',
    arrivalInspectionId: 'locked',
  });

  const signature = buildSignature({ ...ownerIds, role: 'recipient' });

  expect(await tryWrite(company.driver, 'signatures', signature)).toBe('allowed');
});

describe('a version 1 recipient signature', () => {
  let signature: Signature;

  beforeEach(async () => {
    signature = buildSignature({ ...(await storeOwnMission(company)), role: 'recipient' });
    const { unsignedReason, signerEmail, statement, ...version1Fields } = signature;
    await storeFields('signatures', version1Fields);
  });

  it('accepts a rewrite that adds only the defaults of newer fields', async () => {
    expect(await tryWrite(company.driver, 'signatures', signature)).toBe('allowed');
  });

  it('refuses a statement that is added afterwards', async () => {
    const statement = { sentence: 'I received it undamaged.', lines: [] };

    expect(await tryWrite(company.driver, 'signatures', { ...signature, statement })).toBe(
      'denied',
    );
  });
});
