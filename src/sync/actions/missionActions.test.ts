import { queryMissionProgress } from '@/src/store/queries/missionQueries';
import { buildMission } from '@/test/support/builders';
import {
  createError,
  createFakePhone,
  createOfflinePhone,
  MISSION_ID,
} from '@/test/support/driver/createFakePhone';
import { finishTransfer, inspectVehicle, startTransfer } from '@/test/support/driver/driverSteps';
import { updateInspection } from './inspectionActions';
import { setMissionStep, transitionMission } from './missionActions';

test.each(['accept', 'decline'] as const)('a double tap on %s sends it once', async (action) => {
  const phone = await createFakePhone({ missions: [buildMission({ status: 'assigned' })] });
  phone.dispatch(transitionMission(MISSION_ID, action));

  const errorCode = await phone.runAction(transitionMission(MISSION_ID, action));

  expect(errorCode).toBeNull();
  expect(phone.getSentActions()).toEqual([action]);
});

test.each([
  ['pick_up', 'inspection_incomplete'],
  ['start', 'status_changed'],
] as const)('%s before the inspection is refused as %s', async (action, expected) => {
  const phone = await createOfflinePhone();

  expect(await phone.runAction(transitionMission(MISSION_ID, action))).toBe(expected);
});

test('an arrival odometer below the unsent departure reading is refused', async () => {
  const phone = await createOfflinePhone();
  await phone.runAction(startTransfer(MISSION_ID));
  await phone.runAction(inspectVehicle(MISSION_ID, 'arrival'));
  await phone.runAction(updateInspection(MISSION_ID, 'arrival', { odometerKm: 49_900 }));

  const errorCode = await phone.runAction(transitionMission(MISSION_ID, 'deliver'));

  expect(errorCode).toBe('odometer_below_departure');
});

test('a driver completes a mission offline, with every upload pending', async () => {
  const phone = await createOfflinePhone();
  await phone.runAction(startTransfer(MISSION_ID));

  await phone.runAction(finishTransfer(MISSION_ID));

  expect(phone.getMission()).toMatchObject({ mission: { status: 'completed' }, currentStep: 7 });
});

test('a transition stores the next step on the server', async () => {
  const phone = await createFakePhone();

  await phone.runAction(startTransfer(MISSION_ID));

  const progress = phone.server.runQuery(queryMissionProgress(MISSION_ID));
  expect(progress).toMatchObject([{ currentStep: 4 }]);
});

test('repeating a refused transition returns to the step that the driver had reached', async () => {
  const phone = await createOfflinePhone();
  await phone.runAction(startTransfer(MISSION_ID));
  await phone.runAction(setMissionStep(MISSION_ID, 5));
  phone.services.functions.call.mockRejectedValueOnce(createError('inspection_incomplete'));
  await phone.setLink(true);

  await phone.runAction(transitionMission(MISSION_ID, 'pick_up'));

  expect(phone.getSentActions()).toEqual(['pick_up', 'pick_up', 'start']);
  expect(phone.getMission().currentStep).toBe(5);
});

test('the step survives an offline restart', async () => {
  const phone = await createOfflinePhone();
  await phone.runAction(setMissionStep(MISSION_ID, 2));

  await phone.restartApp();

  expect(phone.getMission().currentStep).toBe(2);
});
