import { randomUUID } from 'node:crypto';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { HOUR_MS, MINUTE_MS } from '@/domain';
import {
  createEventIds,
  createSecondDriver,
  readFee,
  readStoredMission,
  reassignDriver,
} from '../functions/missions/missionFixtures';
import { openMission, openMissionAction } from '../support/browser/driverActions';
import { test } from '../support/browser/fixtures';
import {
  chooseOption,
  findText,
  openTab,
  pressButton,
  setDevSettings,
} from '../support/browser/pageActions';
import { advanceMission } from '../support/emulator/advanceMission';
import { storeMission } from '../support/emulator/createTestCompany';
import { CONFLICTS } from '../sync/support/conflicts';
import { captureScreen } from './captureScreen';

test('waiting, a problem and an early end', async ({ company, openAppAs }) => {
  const { dispatcher, driver } = company;
  const mission = await storeMission(company, {
    earliestPickup: Date.now() - HOUR_MS,
    notes: 'Keys at the front desk. Car in bay 12.',
  });
  const waitingRate = { waitingPerHourCents: 2400, graceMinutes: 15 };
  await storeDocuments('missionPrices', [{ ...(await readFee(mission))!, waitingRate }]);
  const occurredAt = Date.now() - 27 * MINUTE_MS;
  await driver.call('reportArrival', {
    ...createEventIds(mission),
    stopKind: 'pickup',
    position: null,
    occurredAt,
  });
  await CONFLICTS.deadlineEdit(company, mission);
  const page = await openAppAs(driver);
  await openMission(page);
  await findText(page, 'Changed by dispatch').waitFor();
  await captureScreen(page, 'driver/waiting-with-change');

  await pressButton(page, 'Got it');
  await findText(page, 'You’re here').waitFor();
  await captureScreen(page, 'driver/waiting');

  await pressButton(page, 'Report a problem');
  await chooseOption(page, 'Vehicle not ready');
  await pressButton(page, 'Send report');
  await findText(page, /Dispatch has your report/).waitFor();
  await captureScreen(page, 'driver/problem-received');

  const problemId = (await readStoredMission(mission)).problems[0]!.id;
  const message = 'They’ll have it ready in 20 minutes. Please wait.';
  await dispatcher.call('replyToProblem', { ...createEventIds(mission), problemId, message });
  await findText(page, message).waitFor();
  await captureScreen(page, 'driver/problem-reply');

  const currentMission = await readStoredMission(mission);
  await dispatcher.call('transitionMission', {
    action: 'close',
    missionId: mission.id,
    commandId: randomUUID(),
    assignmentId: mission.assignmentId,
    expectedRevision: currentMission.revision,
    occurredAt: Date.now(),
    outcome: 'wasted_trip',
    place: mission.pickup,
    reason: 'The car won’t be ready today.',
    payCents: 4500,
    chargeCents: null,
  });
  await findText(page, '€45.00').waitFor();
  await captureScreen(page, 'driver/mission-closed');
});

test('a changed offer', async ({ company, openAppAs }) => {
  await CONFLICTS.dropEdit(company, await storeMission(company, { status: 'assigned' }));
  const page = await openAppAs(company.driver);
  await pressButton(page, /Peugeot 308/);
  await findText(page, 'New offer').waitFor();
  await captureScreen(page, 'driver/offer-detail');
});

test('offline work across a removal', async ({ company, openAppAs }) => {
  const mission = await advanceMission(company, 'picked_up', { shouldUploadPhotos: false });
  const page = await openAppAs(company.driver);
  await openMission(page);
  await setDevSettings(page, { isOffline: true });
  await pressButton(page, 'Start transfer');
  await CONFLICTS.reassignment(company, mission);
  await setDevSettings(page, { isOffline: false });
  await findText(page, /Dispatch knows that you/).waitFor();
  await captureScreen(page, 'driver/custody-reported');

  await pressButton(page, 'Back');
  await openTab(page, 'History');
  await captureScreen(page, 'driver/history-reassigned');

  await CONFLICTS.removal(company);
  await findText(page, /removed you during this mission/).waitFor();
  await captureScreen(page, 'driver/removed');
});

test('drafts before completion', async ({ company, openAppAs }) => {
  await advanceMission(company, 'delivered', {
    signatureRoles: ['driver', 'recipient'],
    shouldUploadPhotos: false,
  });
  const page = await openAppAs(company.driver);
  await openMission(page);
  await pressButton(page, 'Continue');
  await openMissionAction(page, 'Report a problem');
  await chooseOption(page, 'Accident');
  await pressButton(page, 'Close');
  await captureScreen(page, 'driver/complete-with-draft');
});

test('a takeover', async ({ company, openAppAs }) => {
  const mission = await advanceMission(company, 'in_transit', { shouldUploadPhotos: false });
  const newDriver = await createSecondDriver(company);
  await reassignDriver(company.dispatcher, mission, newDriver);
  const page = await openAppAs(newDriver);
  await openMission(page);
  await findText(page, 'Collect the car first').waitFor();
  await captureScreen(page, 'driver/takeover');
});
