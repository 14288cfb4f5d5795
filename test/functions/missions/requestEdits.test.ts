import { randomUUID } from 'node:crypto';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { sendTransition } from '@/dev/seed/missions/sendTransition';
import { hasUnacknowledgedChanges, HOUR_MS, missionRequestSchema, type Mission } from '@/domain';
import { buildStop } from '@/test/support/builders';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import { readEmailLogs, waitForEmail } from '@/test/support/emulator/readInbox';
import { editRequest, readEmailRecipients, readEvents, readStoredMission } from './missionFixtures';

const MADRID = buildStop({ address: 'Gran Vía 1', locality: 'Madrid', lat: 40.42, lng: -3.7 });

let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany();
});

describe('updateMissionRequest', () => {
  test('stores the changes and their search keys', async () => {
    const mission = await storeMission(company, { status: 'requested' });

    await editRequest(company.client, mission, { clientReference: 'PO-77' });

    expect(await readStoredMission(mission)).toMatchObject({
      revision: 1,
      clientReference: 'PO-77',
      searchKeys: expect.arrayContaining(['po77']),
    });
  });

  test.each([
    ['a new drop-off clears', { drop: MADRID }, null],
    ['a new note keeps', { notes: 'Bay 3.' }, 1000],
  ])('%s the planned pickup time', async (_, changes, plannedPickupAt) => {
    const mission = await storeMission(company, { status: 'assigned', plannedPickupAt: 1000 });

    await editRequest(company.dispatcher, mission, changes);

    expect(await readStoredMission(mission)).toMatchObject({ plannedPickupAt });
  });

  test('records the editor, and each change as data', async () => {
    const mission = await storeMission(company, { status: 'requested', notes: 'Bay 12.' });

    await editRequest(company.client, mission, { notes: 'Bay 3.' });

    expect(await readEvents(mission)).toMatchObject([
      {
        type: 'request_edited',
        actorId: company.client.id,
        changes: [{ field: 'notes', previousValue: 'Bay 12.', newValue: 'Bay 3.' }],
      },
    ]);
  });

  test('writes and sends nothing for an unchanged request', async () => {
    const mission = await storeMission(company, { status: 'assigned' });

    await editRequest(company.client, mission, {});

    expect(await readStoredMission(mission)).toEqual(mission);
    expect(await readEvents(mission)).toEqual([]);
    expect(await readEmailLogs('missionId', mission.id)).toEqual([]);
  });

  test('refuses an editor who has not seen another edit', async () => {
    const mission = await storeMission(company, { status: 'requested' });
    await editRequest(company.clientAdmin, mission, { drop: MADRID });

    const result = editRequest(company.client, mission, { notes: 'Bay 3.' });

    await expect(result).rejects.toMatchObject({ code: 'revision_conflict' });
  });

  test('stores a payload that was corrected after a lost reply', async () => {
    const mission = await storeMission(company, { status: 'requested' });
    const command = { missionId: mission.id, commandId: randomUUID(), expectedRevision: 0 };
    const request = missionRequestSchema.parse(mission);
    await company.client.call('updateMissionRequest', {
      ...command,
      request: { ...request, notes: 'Bya 3.' },
    });

    await company.client.call('updateMissionRequest', {
      ...command,
      request: { ...request, notes: 'Bay 3.' },
    });

    expect(await readStoredMission(mission)).toMatchObject({ notes: 'Bay 3.' });
  });

  test('emails the driver the old and the new value', async () => {
    const mission = await storeMission(company, { reference: 'KR-7001', notes: 'Bay 12.' });

    await editRequest(company.dispatcher, mission, { notes: 'Bay 3.' });

    const email = await waitForEmail(company.driver.email, 'Mission changed: KR-7001');
    expect(email.text).toContain('Bay 12. → Bay 3.');
  });

  test('tells the client to check the price of a changed route', async () => {
    const mission = await storeMission(company, { reference: 'KR-2001' });

    await editRequest(company.dispatcher, mission, { drop: MADRID });

    const { text } = await waitForEmail(company.client.email, 'Transfer changed: KR-2001');
    expect(text).toContain('check the price');
  });

  test('emails the dispatchers a client’s change', async () => {
    const mission = await storeMission(company, { status: 'assigned' });

    await editRequest(company.client, mission, { deadline: mission.deadline + HOUR_MS });

    expect(await readEmailRecipients(mission, 'transfer_changed')).toEqual([
      company.dispatcher.email,
    ]);
  });

  test('emails the client a dispatcher’s change to a running mission', async () => {
    const mission = await storeMission(company, { status: 'in_transit' });

    await editRequest(company.dispatcher, mission, { drop: MADRID });

    expect(await readEmailRecipients(mission, 'transfer_changed')).toContain(company.client.email);
  });

  test.each([
    ['client', 'accepted', { notes: 'Bay 3.' }, 'status_changed'],
    ['driver', 'assigned', { notes: 'Bay 3.' }, 'permission_denied'],
    ['dispatcher', 'delivered', { notes: 'Bay 3.' }, 'status_changed'],
    ['dispatcher', 'picked_up', { pickup: MADRID }, 'pickup_locked'],
  ] as const)('refuses the %s in status %s', async (role, status, changes, code) => {
    const mission = await storeMission(company, { status });
    await expect(editRequest(company[role], mission, changes)).rejects.toMatchObject({ code });
  });

  test('refuses another organization’s vehicle', async () => {
    const mission = await storeMission(company, { status: 'requested' });
    const vehicle = { ...company.vehicle, id: randomUUID(), organizationId: randomUUID() };
    await storeDocuments('vehicles', [vehicle]);

    const result = editRequest(company.client, mission, { vehicleId: vehicle.id });

    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });
});

describe('a transition of a driver who has not seen an edit', () => {
  test.each([
    ['accept', 'assigned', { drop: MADRID }],
    ['accept', 'assigned', { deadline: Date.now() + 99 * HOUR_MS }],
    ['pick_up', 'accepted', { pickup: MADRID }],
    ['deliver', 'in_transit', { drop: MADRID }],
  ] as const)(
    'refuses %s in status %s after a change of what it confirms',
    async (action, status, changes) => {
      const mission = await storeMission(company, { status });
      await editRequest(company.dispatcher, mission, changes);

      const result = sendTransition(company.driver, mission, { action });

      await expect(result).rejects.toMatchObject({ code: 'mission_changed' });
    },
  );

  test('starts after a change of the drop-off, which stays unacknowledged', async () => {
    const mission = await storeMission(company, { status: 'picked_up' });
    await editRequest(company.dispatcher, mission, { drop: MADRID });

    await sendTransition(company.driver, mission, { action: 'start' });

    expect(await readStoredMission(mission)).toMatchObject({
      status: 'in_transit',
      pendingChanges: [{ field: 'drop' }],
    });
  });

  test('accepts after a change of the notes, which stays unacknowledged', async () => {
    const mission = await storeMission(company, { status: 'assigned' });
    await editRequest(company.client, mission, { notes: 'Bay 3.' });

    await sendTransition(company.driver, mission, { action: 'accept' });

    expect(await readStoredMission(mission)).toMatchObject({
      status: 'accepted',
      pendingChanges: [{ field: 'notes' }],
    });
  });

  test('refuses accept after the plate was corrected on the vehicle', async () => {
    const otherCompany = await createTestCompany();
    const { clientAdmin, driver, vehicle } = otherCompany;
    const mission = await storeMission(otherCompany, { status: 'assigned' });
    await clientAdmin.call('saveVehicle', { ...vehicle, plate: 'GT-482-LN' });

    const result = sendTransition(driver, mission, { action: 'accept' });

    await expect(result).rejects.toMatchObject({ code: 'mission_changed' });
  });
});

describe('acknowledgeChanges', () => {
  function acknowledge({ id: missionId, assignmentId, revision }: Mission) {
    return company.driver.call('acknowledgeChanges', { missionId, assignmentId, revision });
  }

  async function storeEditedMission() {
    const mission = await storeMission(company, { status: 'in_transit' });
    await editRequest(company.dispatcher, mission, { notes: 'Bay 3.' });
    return readStoredMission(mission);
  }

  test('clears the changes that the driver saw', async () => {
    const mission = await storeEditedMission();

    await acknowledge(mission);

    expect(hasUnacknowledgedChanges(await readStoredMission(mission))).toBe(false);
  });

  test('keeps a change that was made after the acknowledgement was queued', async () => {
    const mission = await storeEditedMission();
    await editRequest(company.dispatcher, mission, { drop: MADRID });

    await acknowledge(mission);

    expect((await readStoredMission(mission)).pendingChanges).toMatchObject([{ field: 'drop' }]);
  });

  test('ignores an acknowledgement of an ended assignment', async () => {
    const mission = await storeEditedMission();

    await acknowledge({ ...mission, assignmentId: 'assignment-0' });

    expect(hasUnacknowledgedChanges(await readStoredMission(mission))).toBe(true);
  });
});
