import type { Mission } from '@/domain';
import { buildInspection, buildMission, buildMissionPrice } from '@/test/support/builders';
import {
  advanceTime,
  createError,
  createFakePhone,
  createOfflinePhone,
  MISSION_ID,
  type FakePhone,
} from '@/test/support/driver/createFakePhone';
import { addExpense, finishTransfer, startTransfer } from '@/test/support/driver/driverSteps';
import { buildStatusChange } from '@/test/support/missionBuilders';
import { dismissMission, transitionMission } from '../actions';
import { selectDriverMissions } from './driverMissionSelectors';
import { missionViewOpened } from './viewedMissionsSlice';

const OFFER = { missions: [buildMission({ status: 'assigned' })] };

async function updateServerMission(phone: FakePhone, overrides: Partial<Mission>): Promise<void> {
  phone.server.storeDocuments({ missions: [buildMission(overrides)] });
  await advanceTime();
}

test('the price and the former driver’s records are available after an offline restart', async () => {
  const inspection = buildInspection({ ownerId: 'driver-0' });
  const phone = await createOfflinePhone({
    missions: [buildMission({ status: 'picked_up', departureInspectionId: inspection.id })],
    missionPrices: [buildMissionPrice()],
    inspections: [inspection],
  });

  await phone.restartApp();

  expect(phone.getMission()).toMatchObject({
    price: buildMissionPrice(),
    records: { inspections: [inspection] },
  });
});

test('acknowledged work stays visible until the snapshot includes it', async () => {
  const phone = await createFakePhone();
  phone.services.database.writeDocuments.mockResolvedValue();

  await phone.runAction(startTransfer(MISSION_ID));

  expect(phone.getMission().mission.status).toBe('in_transit');
  expect(phone.getMission().records.photos).toHaveLength(9);
});

test('a declined mission leaves the list at once', async () => {
  const phone = await createOfflinePhone(OFFER);

  await phone.runAction(transitionMission(MISSION_ID, 'decline'));

  expect(selectDriverMissions(phone.getState())).toEqual([]);
});

test('a withdrawn offer leaves the list without a notice', async () => {
  const phone = await createFakePhone(OFFER);

  await updateServerMission(phone, { status: 'cancelled' });

  expect(selectDriverMissions(phone.getState())).toEqual([]);
});

test.each([
  ['cancelled', { status: 'cancelled' }],
  ['reassigned', { status: 'assigned', driverId: 'driver-2' }],
] as const)('an accepted mission that is %s stays listed', async (interruption, overrides) => {
  const phone = await createFakePhone();

  await updateServerMission(phone, overrides);
  await phone.restartApp();

  expect(selectDriverMissions(phone.getState())).toMatchObject([{ interruption }]);
});

test('a dismissed mission leaves the list', async () => {
  const phone = await createFakePhone();
  await updateServerMission(phone, { status: 'cancelled' });

  await phone.runAction(dismissMission(MISSION_ID));

  expect(selectDriverMissions(phone.getState())).toEqual([]);
});

test('a dismissed mission keeps a file that has not uploaded', async () => {
  const phone = await createFakePhone();
  phone.services.mediaStore.put.mockRejectedValue(createError('server'));
  await phone.runAction(addExpense(MISSION_ID));
  await updateServerMission(phone, { status: 'cancelled' });

  await phone.runAction(dismissMission(MISSION_ID));

  expect(phone.services.fileStore.files.size).toBe(1);
});

test('uploaded files stay on the phone while the mission is open', async () => {
  const phone = await createFakePhone();

  await phone.runAction(startTransfer(MISSION_ID));

  expect(phone.services.fileStore.files.size).toBe(9);
});

test('files and records are deleted once the server has completed the mission', async () => {
  const phone = await createFakePhone();
  const { fileStore, storage } = phone.services;
  await phone.runAction(startTransfer(MISSION_ID));
  await phone.runAction(finishTransfer(MISSION_ID));

  await updateServerMission(phone, { status: 'completed' });

  const keys = [...storage.values.keys()].filter((key) => /outbox|tracks/.test(key));
  expect([...keys, ...fileStore.files.keys()]).toEqual([]);
});

test('an ended mission loads while a screen shows it', async () => {
  const phone = await createFakePhone({ missions: [buildMission({ status: 'completed' })] });

  phone.dispatch(missionViewOpened(MISSION_ID));
  await advanceTime();

  expect(phone.getMission().mission.status).toBe('completed');
});

test('missions with the same pickup time are listed in the order of their offers', async () => {
  const { earliestPickup } = buildMission();
  const buildOffer = (id: string, occurredAt: number) =>
    buildMission({
      id,
      earliestPickup,
      statusHistory: [buildStatusChange({ status: 'assigned', occurredAt })],
    });

  const phone = await createFakePhone({
    missions: [buildOffer('first', 1), buildOffer('a-second', 2)],
  });

  const missionIds = selectDriverMissions(phone.getState()).map(({ mission }) => mission.id);
  expect(missionIds).toEqual(['first', 'a-second']);
});
