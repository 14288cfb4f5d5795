import { randomUUID } from 'node:crypto';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { DAY_MS, encodeRoute, HOUR_MS, MINUTE_MS, type Coordinates, type Mission } from '@/domain';
import { fillAssignment } from '../support/browser/dispatchActions';
import { test } from '../support/browser/fixtures';
import {
  answerDialog,
  findButton,
  findText,
  openTab,
  pressButton,
  setDevSettings,
  signIn,
} from '../support/browser/pageActions';
import { buildMission, buildMissionProgress, buildStop } from '../support/builders';
import { advanceMission } from '../support/emulator/advanceMission';
import {
  createTestMember,
  storeMission,
  type TestCompany,
} from '../support/emulator/createTestCompany';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';
import { LONG_TEXT } from './longText';

const GHENT = buildStop({ locality: 'Ghent', lat: 51.05, lng: 3.72 });
const ROTTERDAM = buildStop({ locality: 'Rotterdam', lat: 51.92, lng: 4.48 });

function buildVehicleDetails(plate: string, make: string, model: string) {
  return { ...buildMission().vehicle, plateCountry: 'B', plate, make, model };
}

function storePosition(mission: Mission, coordinates: Coordinates, ageMs: number) {
  const lastPoint = { ...coordinates, speedKmh: 100, recordedAt: Date.now() - ageMs };
  const routePolyline = encodeRoute([mission.pickup, { lat: 50.83, lng: 3.27 }, coordinates]);
  return storeDocuments('missionProgress', [
    buildMissionProgress({
      missionId: mission.id,
      ownerId: mission.driverId!,
      lastPoint,
      routePolyline,
    }),
  ]);
}

async function storeBusyDay(company: TestCompany) {
  const [jonas] = await Promise.all(
    ['Jonas Reuter', 'Sanne Kuiper'].map((fullName) =>
      createTestMember(company.logisticsOrg, { role: 'driver', fullName }),
    ),
  );
  const tomorrow = {
    earliestPickup: Date.now() + DAY_MS,
    deadline: Date.now() + DAY_MS + 6 * HOUR_MS,
  };
  await storeMission(company, {
    status: 'requested',
    pickup: GHENT,
    drop: ROTTERDAM,
    vehicle: buildVehicleDetails('2-KDR-615', 'Volkswagen', 'Golf'),
    earliestPickup: Date.now() + 2 * HOUR_MS,
  });
  await storeMission(company, {
    status: 'requested',
    drop: GHENT,
    vehicle: buildVehicleDetails('1-TRE-204', 'Fiat', '500'),
    ...tomorrow,
  });
  const moving = await storeMission(company, { status: 'in_transit' });
  const stale = await storeMission(company, {
    status: 'in_transit',
    driverId: jonas!.id,
    driverName: 'Jonas Reuter',
    vehicle: buildVehicleDetails('2-MPX-348', 'Audi', 'A3'),
  });
  await storePosition(moving, { lat: 51.02, lng: 3.73 }, 0);
  await storePosition(stale, { lat: 50.72, lng: 4.2 }, 17 * MINUTE_MS);
}

test('board, assign sheet and map', async ({ company, openAppAs }) => {
  await storeBusyDay(company);
  const page = await openAppAs(company.dispatcher);
  await findText(page, /Position not updated/).waitFor();
  await captureScreen(page, 'dispatch/board');

  await pressButton(page, /^Drivers free/);
  await captureScreen(page, 'dispatch/free-drivers');
  await pressButton(page, 'Close');

  await pressButton(page, 'Assign next request');
  await pressButton(page, 'Assign');
  await captureScreen(page, 'dispatch/assign-validation');
  await fillAssignment(page, 'Sanne Kuiper', '130');
  await captureScreen(page, 'dispatch/assign');
  await setDevSettings(page, { isOffline: true });
  await captureScreen(page, 'dispatch/assign-offline');
  await setDevSettings(page, { isOffline: false });
  await pressButton(page, 'Close');
  await answerDialog(page, 'Discard');

  await pressButton(page, 'Search');
  await findText(page, 'Fiat 500').waitFor();
  await captureScreen(page, 'dispatch/search');
  await pressButton(page, 'Back');

  await openTab(page, 'Map');
  await findButton(page, 'Show 2-MPX-348').waitFor();
  await captureScreen(page, 'dispatch/map');
});

test('empty board and map', async ({ company, openApp }) => {
  const page = await openApp();
  await signIn(page, company.dispatcher);
  await findButton(page, /Assign drivers/).waitFor();
  await captureQueryStates(page, 'dispatch/board', () => pressButton(page, /Assign drivers/));
  await findText(page, 'No open transfers').waitFor();
  await captureScreen(page, 'dispatch/board-empty');

  await captureQueryStates(page, 'dispatch/search', () => pressButton(page, 'Search'));
  await findText(page, 'No transfers yet').waitFor();
  await captureScreen(page, 'dispatch/search-empty');
  await pressButton(page, 'Back');

  await openTab(page, 'Map');
  await captureScreen(page, 'dispatch/map-empty');
});

test('long text', async ({ company, openAppAs }) => {
  await createTestMember(company.logisticsOrg, { role: 'driver', fullName: LONG_TEXT.person });
  const fields = {
    clientOrgName: LONG_TEXT.organization,
    pickup: buildStop({ locality: LONG_TEXT.locality }),
    vehicle: buildVehicleDetails(LONG_TEXT.plate, LONG_TEXT.make, LONG_TEXT.model),
  };
  await storeMission(company, { ...fields, status: 'requested' });
  await storeMission(company, fields);
  const page = await openAppAs(company.dispatcher);
  await findText(page, /No driver/).waitFor();
  await captureScreen(page, 'dispatch/board-long-text');

  await pressButton(page, 'Assign next request');
  await captureScreen(page, 'dispatch/assign-long-text');
});

test('exceptions', async ({ company, openAppAs }) => {
  const { id: missionId } = await advanceMission(company, 'delivered', {
    shouldUploadPhotos: false,
  });
  await createTestMember(company.logisticsOrg, { role: 'driver', fullName: 'Sanne Kuiper' });
  const note = 'The showroom is closed and nobody answers.';
  await company.driver.call('reportProblem', {
    missionId,
    eventId: randomUUID(),
    problemType: 'recipient_absent',
    note,
    occurredAt: Date.now(),
  });
  const page = await openAppAs(company.dispatcher);
  await pressButton(page, /Problem reported/);
  await findButton(page, 'Change driver').waitFor();
  await page.getByLabel('Pickup: Lille').waitFor();
  await captureScreen(page, 'dispatch/detail-problem');

  const sheets = {
    reassign: 'Change driver',
    odometer: 'Correct odometer',
    'failed-photos': 'Mark photos as failed',
  };
  for (const [name, buttonName] of Object.entries(sheets)) {
    await pressButton(page, buttonName);
    await captureScreen(page, `dispatch/${name}`);
    await pressButton(page, 'Close');
  }
});

test('request for a client', async ({ company, openAppAs }) => {
  const page = await openAppAs(company.dispatcher);
  await findButton(page, 'New request').waitFor();
  await captureQueryStates(page, 'request/clients', () => pressButton(page, 'New request'));

  await findText(page, 'Belvoie Rental').waitFor();
  await captureScreen(page, 'request/clients');
});
