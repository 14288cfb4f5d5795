import type { Mission } from '@/domain';
import {
  buildInspection,
  buildMission,
  buildMissionPrice,
  buildMissionProgress,
} from '@/test/support/builders';
import {
  advanceTime,
  createFakePhone,
  MISSION_ID,
  refuseWrites,
} from '@/test/support/driver/createFakePhone';
import { setMissionStep } from '../actions';
import { selectDriverMissions } from './driverMissionSelectors';

/** Missions that each have a fee and a former driver's departure inspection. */
function buildDocuments(missionCount: number, status: Mission['status']) {
  const ids = Array.from({ length: missionCount }, (_, index) => `mission-${index + 1}`);
  const inspections = ids.map((missionId) => buildInspection({ missionId, ownerId: 'driver-0' }));
  return {
    inspections,
    missionPrices: ids.map((id) => buildMissionPrice({ id })),
    missions: inspections.map(({ id, missionId }) =>
      buildMission({ id: missionId, status, departureInspectionId: id }),
    ),
  };
}

test('50 open missions use at most 20 listeners', async () => {
  const phone = await createFakePhone(buildDocuments(50, 'picked_up'));

  expect(phone.getActiveQueries().length).toBeLessThanOrEqual(20);
});

test('each of 50 missions has its fee and records after an offline restart', async () => {
  const documents = buildDocuments(50, 'picked_up');
  const phone = await createFakePhone(documents);
  await phone.setLink(false);

  await phone.restartApp();

  const missions = documents.missions.map(({ id }) => phone.getMission(id));
  expect(missions.map(({ price }) => price)).toEqual(documents.missionPrices);
  expect(missions.flatMap(({ records }) => records.inspections)).toEqual(documents.inspections);
});

test('a driver with 110 open missions sees all of them', async () => {
  const phone = await createFakePhone(buildDocuments(110, 'assigned'));

  expect(selectDriverMissions(phone.getState())).toHaveLength(110);
});

test('no listener receives the phone’s own positions', async () => {
  const phone = await createFakePhone(buildDocuments(1, 'in_transit'));

  const collections = phone.getActiveQueries().map((query) => query.collection);
  expect(collections).not.toContain('missionProgress');
});

test('the fee is read again when its mission changes', async () => {
  const phone = await createFakePhone({ missionPrices: [buildMissionPrice()] });

  phone.server.storeDocuments({
    missions: [buildMission({ updatedAt: buildMission().updatedAt + 1 })],
    missionPrices: [buildMissionPrice({ priceCents: 20_000 })],
  });
  await advanceTime();

  expect(phone.getMission().price?.priceCents).toBe(20_000);
});

test('a step that is refused as outdated is sent again with a higher revision', async () => {
  const phone = await createFakePhone();
  phone.server.storeDocuments({ missionProgress: [buildMissionProgress({ revision: 5 })] });
  refuseWrites(phone, 'missionProgress');

  await phone.runAction(setMissionStep(MISSION_ID, 2));

  const [lastWrite] = phone.services.database.writeDocuments.mock.lastCall![0];
  expect(lastWrite?.fields).toMatchObject({ currentStep: 2, revision: 6 });
});
