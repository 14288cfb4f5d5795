import { readStoredDocuments, storeDocuments } from '@/dev/emulators/adminDatabase';
import type { Mission } from '@/domain';
import { buildSignature } from '@/test/support/builders';
import { advanceMission } from '@/test/support/emulator/advanceMission';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import { createEventIds, readEmailRecipients, readEvents } from './missionFixtures';

const SIGNATURE = { signerName: 'Hugo Lefèvre', strokesSvg: 'M10 20L300 90', remarks: 'Dirty.' };

let company: TestCompany;
let mission: Mission;

beforeAll(async () => {
  company = await createTestCompany();
});

beforeEach(async () => {
  mission = await storeMission(company, { status: 'delivered' });
});

function signDelivery(user = company.client, eventIds = createEventIds(mission)) {
  return user.call('signDelivery', { ...eventIds, ...SIGNATURE });
}

async function readRemarks(): Promise<string[]> {
  const signatures = await readStoredDocuments('signatures', 'missionId', mission.id);
  return signatures.map(({ remarks }) => remarks);
}

describe('signDelivery', () => {
  test('stores the client’s signature as the recipient’s', async () => {
    await signDelivery();

    expect(await readStoredDocuments('signatures', 'missionId', mission.id)).toMatchObject([
      { ...SIGNATURE, role: 'recipient', ownerId: company.client.id },
    ]);
  });

  test('lets the driver complete after adding only their own signature', async () => {
    await signDelivery();

    const result = advanceMission(company, 'completed', {
      missionId: mission.id,
      signatureRoles: ['driver'],
    });

    await expect(result).resolves.toMatchObject({ status: 'completed' });
  });

  test('emails the driver that the mission is ready to complete', async () => {
    await signDelivery();

    expect(await readEmailRecipients(mission, 'ready_to_complete')).toEqual([company.driver.email]);
  });

  test('records one event despite a replay', async () => {
    const eventIds = createEventIds(mission);
    await signDelivery(company.client, eventIds);

    await signDelivery(company.client, eventIds);

    expect(await readEvents(mission)).toMatchObject([{ type: 'signed_remotely' }]);
  });

  test('keeps its remarks beside a signature from the driver’s phone', async () => {
    const ownerIds = { missionId: mission.id, ownerId: company.driver.id };
    await storeDocuments('signatures', [
      buildSignature({ ...ownerIds, role: 'recipient', remarks: 'Deep dent.' }),
    ]);

    await signDelivery();

    expect((await readRemarks()).sort()).toEqual(['Deep dent.', 'Dirty.']);
  });

  test('accepts a mission that the driver completed meanwhile', async () => {
    mission = await storeMission(company, { status: 'completed' });

    await signDelivery();

    expect(await readRemarks()).toEqual(['Dirty.']);
  });

  test('stores a corrected retry beside the first attempt', async () => {
    const eventIds = createEventIds(mission);
    await signDelivery(company.client, eventIds);

    await company.client.call('signDelivery', {
      ...eventIds,
      ...SIGNATURE,
      attemptNumber: 2,
      remarks: 'Very dirty.',
    });

    expect((await readRemarks()).sort()).toEqual(['Dirty.', 'Very dirty.']);
  });

  test('stores the statement that was signed', async () => {
    const expectedLines = ['Photos: None'];

    await company.client.call('signDelivery', {
      ...createEventIds(mission),
      ...SIGNATURE,
      expectedLines,
    });

    expect(await readStoredDocuments('signatures', 'missionId', mission.id)).toMatchObject([
      { statement: { lines: expectedLines } },
    ]);
  });

  test('refuses a statement that changed after the signer saw it', async () => {
    const input = { ...createEventIds(mission), ...SIGNATURE, expectedLines: ['Odometer: 1 km'] };
    const result = company.client.call('signDelivery', input);
    await expect(result).rejects.toMatchObject({ code: 'statement_changed' });
  });

  test('refuses a second signature of the same user', async () => {
    await signDelivery();
    await expect(signDelivery()).rejects.toMatchObject({ code: 'delivery_already_signed' });
  });

  test('refuses a single dot', async () => {
    const input = { ...createEventIds(mission), ...SIGNATURE, strokesSvg: 'M10 20L10 20' };
    const result = company.client.call('signDelivery', input);
    await expect(result).rejects.toMatchObject({ code: 'invalid_input', field: 'strokesSvg' });
  });

  test('refuses a mission that is not delivered', async () => {
    const missionInTransit = await storeMission(company, { status: 'in_transit' });
    const result = signDelivery(company.client, createEventIds(missionInTransit));
    await expect(result).rejects.toMatchObject({ code: 'status_changed' });
  });

  test.each(['driver', 'dispatcher'] as const)('refuses the %s', async (role) => {
    await expect(signDelivery(company[role])).rejects.toMatchObject({ code: 'permission_denied' });
  });
});
