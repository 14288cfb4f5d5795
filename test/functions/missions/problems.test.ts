import { randomUUID } from 'node:crypto';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { getOpenProblems, type Mission } from '@/domain';
import {
  queryMission,
  queryMissionEvents,
  queryPublicEvents,
  queryPublicPhotos,
} from '@/src/store/queries/missionQueries';
import { buildPhoto } from '@/test/support/builders';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import {
  createEventIds,
  readEmailRecipients,
  readEvents,
  readStoredMission,
} from './missionFixtures';

let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany();
});

function buildProblem(mission: Mission) {
  return {
    ...createEventIds(mission),
    problemType: 'breakdown',
    note: 'Flat tyre.',
    occurredAt: 1000,
  } as const;
}

function markHandled({ missionId, eventId }: { missionId: string; eventId: string }) {
  return company.dispatcher.call('markProblemHandled', { missionId, problemId: eventId });
}

async function storeMissionWithProblem() {
  const mission = await storeMission(company, { status: 'in_transit' });
  const problem = buildProblem(mission);
  await company.driver.call('reportProblem', problem);
  return { mission, problem };
}

describe('reportProblem', () => {
  test('emails the dispatchers and nobody else', async () => {
    const { mission } = await storeMissionWithProblem();
    expect(await readEmailRecipients(mission, 'problem_reported')).toEqual([
      company.dispatcher.email,
    ]);
  });

  test('does not reopen a handled problem', async () => {
    const { mission, problem } = await storeMissionWithProblem();
    await markHandled(problem);

    await company.driver.call('reportProblem', { ...buildProblem(mission), problemType: 'other' });

    expect(getOpenProblems(await readStoredMission(mission))).toMatchObject([
      { problemType: 'other' },
    ]);
  });

  test('replaces the note that a retry corrects', async () => {
    const { mission, problem } = await storeMissionWithProblem();

    await company.driver.call('reportProblem', { ...problem, note: 'Two flat tyres.' });

    expect(await readEvents(mission)).toMatchObject([{ reason: 'Two flat tyres.' }]);
  });

  test('flags the mission and keeps its status', async () => {
    const mission = await storeMission(company, { status: 'in_transit' });

    await company.driver.call('reportProblem', buildProblem(mission));

    expect(await readStoredMission(mission)).toMatchObject({
      status: 'in_transit',
      flags: ['problem_reported'],
    });
  });

  test('records a replaced driver’s report after completion, with its device time', async () => {
    const driverId = randomUUID();
    const driverIds = [company.driver.id, driverId];
    const mission = await storeMission(company, { status: 'completed', driverId, driverIds });

    await company.driver.call('reportProblem', buildProblem(mission));

    expect(await readEvents(mission)).toMatchObject([
      {
        problemType: 'breakdown',
        reason: 'Flat tyre.',
        actorId: company.driver.id,
        occurredAt: 1000,
      },
    ]);
  });

  test('does not restore a cleared flag on a replay', async () => {
    const mission = await storeMission(company);
    const problem = buildProblem(mission);
    await company.driver.call('reportProblem', problem);
    await markHandled(problem);

    await company.driver.call('reportProblem', problem);

    expect((await readStoredMission(mission)).flags).toEqual([]);
  });

  test('refuses the eventId of another mission', async () => {
    const problem = buildProblem(await storeMission(company));
    await company.driver.call('reportProblem', problem);
    const otherMission = await storeMission(company);

    const result = company.driver.call('reportProblem', { ...problem, missionId: otherMission.id });

    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });

  test('refuses the client', async () => {
    const result = company.client.call('reportProblem', buildProblem(await storeMission(company)));
    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });
});

test('markProblemHandled keeps the flag while another problem is open', async () => {
  const { mission, problem } = await storeMissionWithProblem();
  await company.driver.call('reportProblem', buildProblem(mission));

  await markHandled(problem);

  expect((await readStoredMission(mission)).flags).toEqual(['problem_reported']);
});

describe('a problem with a reply and a photo', () => {
  let mission: Mission;
  let problemId: string;
  let photoId: string;

  beforeAll(async () => {
    const report = await storeMissionWithProblem();
    mission = report.mission;
    problemId = report.problem.eventId;
    photoId = randomUUID();
    const ids = { id: photoId, missionId: mission.id, ownerId: company.driver.id };
    await storeDocuments('photos', [
      buildPhoto({ ...ids, angle: 'problem', missionEventId: problemId }),
    ]);
    await company.dispatcher.call('replyToProblem', {
      ...createEventIds(mission),
      problemId,
      message: 'Help is coming.',
    });
  });

  test('shows the driver the reply', async () => {
    const events = await company.driver.readDocuments(queryMissionEvents(mission.id));
    expect(events).toContainEqual(
      expect.objectContaining({ problemId, reason: 'Help is coming.' }),
    );
  });

  test('emails the driver the reply', async () => {
    expect(await readEmailRecipients(mission, 'problem_replied')).toEqual([company.driver.email]);
  });

  test('shows the client its type and no text', async () => {
    const [missions, events, photos] = await Promise.all([
      company.client.readDocuments(queryMission(mission.id)),
      company.client.readDocuments(queryPublicEvents(mission.id)),
      company.client.readDocuments(queryPublicPhotos(mission.id)),
    ]);

    expect(missions).toMatchObject([{ problems: [{ problemType: 'breakdown' }] }]);
    expect(JSON.stringify(missions)).not.toMatch(/Flat tyre|Help is coming/);
    expect([...events, ...photos]).toEqual([]);
  });

  test.each(['missionEvents', 'photos'] as const)(
    'refuses the client its document in %s',
    async (collection) => {
      const id = collection === 'photos' ? photoId : problemId;
      const result = company.client.database.getDocument({ collection, id });
      await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
    },
  );
});

test('reportArrival stores the stop, the position and the device time', async () => {
  const mission = await storeMission(company);
  const arrival = {
    stopKind: 'pickup',
    position: { lat: 50.63, lng: 3.06 },
    occurredAt: 1000,
  } as const;

  await company.driver.call('reportArrival', { ...createEventIds(mission), ...arrival });

  expect(await readEvents(mission)).toMatchObject([{ type: 'arrived', ...arrival }]);
});

describe('clearMissionFlag', () => {
  test('clears only the given flag', async () => {
    const mission = await storeMission(company, { flags: ['declined', 'email_failed'] });

    await company.dispatcher.call('clearMissionFlag', { missionId: mission.id, flag: 'declined' });

    expect((await readStoredMission(mission)).flags).toEqual(['email_failed']);
  });

  test.each(['driver', 'clientAdmin'] as const)('refuses the %s', async (role) => {
    const { id: missionId } = await storeMission(company, { flags: ['declined'] });
    const result = company[role].call('clearMissionFlag', { missionId, flag: 'declined' });
    await expect(result).rejects.toMatchObject({ code: 'permission_denied' });
  });
});
