import {
  getSignatureId,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_STROKES_SVG_LENGTH,
  type Signature,
} from '@/domain';
import { buildSignature } from '../support/builders';
import { createTestCompany, type TestCompany } from '../support/emulator/createTestCompany';
import { storeFields, storeOwnMission, tryDelete, tryWrite } from './ruleFixtures';

let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany();
});

describe('a signature’s fields', () => {
  let signature: Signature;

  beforeEach(async () => {
    signature = buildSignature({ ...(await storeOwnMission(company)), role: 'recipient' });
  });

  function tryCreateSignature(fields: object) {
    return tryWrite(company.driver, 'signatures', { ...signature, ...fields });
  }

  it('may hold the largest values of the schema', async () => {
    const outcome = await tryCreateSignature({
      signerName: 'n'.repeat(MAX_NAME_LENGTH),
      strokesSvg: 'M1 2'.padEnd(MAX_STROKES_SVG_LENGTH, 'L3.5 4'),
      remarks: 'r'.repeat(MAX_NOTE_LENGTH),
    });

    expect(outcome).toBe('allowed');
  });

  it.each([
    ['an empty name', { signerName: '' }],
    ['empty strokes', { strokesSvg: '' }],
    ['markup in the strokes', { strokesSvg: 'M1 2"/><text>' }],
    ['overlong strokes', { strokesSvg: 'M1 2'.padEnd(MAX_STROKES_SVG_LENGTH + 1, 'L3 4') }],
    ['overlong remarks', { remarks: 'r'.repeat(MAX_NOTE_LENGTH + 1) }],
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

  it(`editing a signature is ${outcome}`, async () => {
    expect(await tryWrite(company.driver, 'signatures', { id, remarks: 'Clean' })).toBe(outcome);
  });

  it(`deleting a signature is ${outcome}`, async () => {
    expect(await tryDelete(company.driver, 'signatures', id)).toBe(outcome);
  });
});
