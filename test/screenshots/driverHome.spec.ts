import { DAY_MS, HOUR_MS, type Mission } from '@/domain';
import {
  completeMission,
  fillExpenseForm,
  openMission,
  startInspection,
  takeInspectionPhotos,
} from '../support/browser/driverActions';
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
import { buildMission, buildStop } from '../support/builders';
import { advanceMission } from '../support/emulator/advanceMission';
import { storeMission } from '../support/emulator/createTestCompany';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';
import { LONG_TEXT } from './longText';

function describeTrip(trip: string[], pickupOffsetMs: number): Partial<Mission> {
  const [from, to, plate = '', make = '', model = ''] = trip;
  const earliestPickup = Math.floor(Date.now() / HOUR_MS) * HOUR_MS + pickupOffsetMs;
  return {
    pickup: buildStop({ locality: from }),
    drop: buildStop({ locality: to, lat: 50.94, lng: 6.96 }),
    vehicle: { ...buildMission().vehicle, plateCountry: 'B', plate, make, model },
    earliestPickup,
    deadline: earliestPickup + 6 * HOUR_MS,
  };
}

const OFFER = {
  ...describeTrip(['Brussels', 'Cologne', '2-MPX-348', 'Toyota', 'Corolla'], DAY_MS),
  plannedPickupAt: Date.now() + DAY_MS + HOUR_MS,
};
const TODAY = describeTrip(['Antwerp', 'Lille', '1-KDR-207', 'Renault', 'Clio'], 0);
const UPCOMING = describeTrip(['Lille', 'Reims', '2-BFA-915', 'Opel', 'Astra'], 2 * DAY_MS);
const OVERDUE = describeTrip(['Reims', 'Namur', '1-XTE-660', 'Kia', 'Ceed'], -DAY_MS);

test('home', async ({ company, openApp }) => {
  const page = await openApp();
  await signIn(page, company.driver);
  await findButton(page, /Run your missions/).waitFor();
  await captureQueryStates(page, 'driver/home', () => pressButton(page, /Run your missions/));
  await findText(page, 'No missions right now').waitFor();
  await captureScreen(page, 'driver/home-empty');

  await storeMission(company, { ...OFFER, status: 'assigned' });
  await storeMission(company, UPCOMING);
  await storeMission(company, OVERDUE);
  const mission = await storeMission(company, TODAY);
  await openMission(page, 'Antwerp to Lille');
  await startInspection(page, 'pickup');
  await pressButton(page, 'Back');
  await captureScreen(page, 'driver/home');

  await pressButton(page, 'Decline');
  await captureScreen(page, 'driver/decline');
  await pressButton(page, 'Close');

  await openMission(page, 'Antwerp to Lille');
  await advanceMission(company, 'cancelled', { missionId: mission.id });
  await findText(page, 'This mission was cancelled.').waitFor();
  await captureScreen(page, 'driver/mission-cancelled');

  await pressButton(page, 'Back');
  await captureScreen(page, 'driver/home-cancelled');
});

test('history', async ({ company, openAppAs }) => {
  const page = await openAppAs(company.driver);
  await findText(page, 'No missions right now').waitFor();
  await captureQueryStates(page, 'driver/history', () => openTab(page, 'History'));
  await findText(page, 'No past missions yet').waitFor();
  await captureScreen(page, 'driver/history-empty');

  await storeMission(company, { ...OVERDUE, status: 'completed', endedAt: Date.now() });
  await storeMission(company, { ...TODAY, status: 'cancelled', endedAt: Date.now() });
  await findText(page, 'Cancelled').waitFor();
  await captureScreen(page, 'driver/history');
});

test('long text', async ({ company, openAppAs }) => {
  const { address, locality, person, plate, make, model, note, organization } = LONG_TEXT;
  const stop = buildStop({ address, locality, contactName: person, precision: 'locality' });
  const fields = {
    pickup: stop,
    drop: stop,
    vehicle: { ...buildMission().vehicle, plate, make, model },
    notes: note,
    clientOrgName: organization,
  };
  await storeMission(company, { ...fields, status: 'assigned' });
  await storeMission(company, fields);
  const page = await openAppAs(company.driver);
  await findText(page, /^Your fee/).waitFor();
  await captureScreen(page, 'driver/home-long');

  await openMission(page, `${locality} to`);
  await page.getByLabel('Current position').waitFor();
  await captureScreen(page, 'driver/go-to-pickup-long');

  await pressButton(page, 'Contacts, expenses and problems');
  await captureScreen(page, 'driver/mission-sheet-long');
});

test('permissions', async ({ company, openAppAs }) => {
  await advanceMission(company, 'picked_up', { shouldUploadPhotos: false });
  const page = await openAppAs(company.driver);
  await setDevSettings(page, {
    cameraPermission: 'undetermined',
    foregroundLocationPermission: 'undetermined',
    backgroundLocationPermission: 'undetermined',
  });
  await openMission(page);
  await findText(page, 'Keyroute uses your location').waitFor();
  await captureScreen(page, 'driver/location-explanation');

  await pressButton(page, 'Start transfer');
  await captureScreen(page, 'driver/location-background-explanation');

  await pressButton(page, 'Not now');
  await captureScreen(page, 'driver/location-foreground-only');

  await setDevSettings(page, { isLocationPrecise: false });
  await captureScreen(page, 'driver/location-approximate');

  await setDevSettings(page, { foregroundLocationPermission: 'denied' });
  await captureScreen(page, 'driver/location-denied');

  await startInspection(page, 'drop-off');
  await pressButton(page, 'Take photos');
  await captureScreen(page, 'driver/camera-explanation');

  await setDevSettings(page, { cameraPermission: 'denied' });
  await captureScreen(page, 'driver/camera-denied');

  await pressButton(page, 'Close');
  await captureScreen(page, 'driver/inspection-camera-denied');
});

test('uploads', async ({ company, openAppAs }) => {
  await storeMission(company, TODAY);
  const signedMission = await advanceMission(company, 'delivered', {
    signatureRoles: ['driver', 'recipient'],
  });
  const page = await openAppAs(company.driver);
  await openMission(page);
  await findText(page, 'Both have signed').waitFor();
  await captureScreen(page, 'driver/both-signed');

  await pressButton(page, 'Continue');
  await setDevSettings(page, { isOffline: true });
  await pressButton(page, 'Add expense');
  await fillExpenseForm(page, 'Parking', '6,50');
  await pressButton(page, 'Save expense');
  await completeMission(page);
  await captureScreen(page, 'driver/finished-offline');

  await pressButton(page, 'Back to missions');
  await openMission(page, 'Antwerp to Lille');
  await setDevSettings(page, { isStorageFull: true });
  await startInspection(page, 'pickup');
  await findText(page, 'Not saved').waitFor();
  await captureScreen(page, 'driver/storage-full');

  await setDevSettings(page, { isStorageFull: false });
  await findText(page, 'Not saved').waitFor({ state: 'hidden' });
  await takeInspectionPhotos(page);
  await pressButton(page, 'Back');
  await captureScreen(page, 'driver/home-uploads-waiting');

  await pressButton(page, /photos waiting to upload/);
  await captureScreen(page, 'driver/uploads-offline');

  await advanceMission(company, 'completed', { missionId: signedMission.id, signatureRoles: [] });
  await setDevSettings(page, { isOffline: false, uploads: 'failing' });
  await findText(page, /its expenses are locked/).waitFor();
  await captureScreen(page, 'driver/uploads-refused');

  await setDevSettings(page, { uploads: 'normal' });
  await pressButton(page, 'Try again now');
  for (const reason of [/its expenses are locked/, 'This mission is already completed.']) {
    await findText(page, reason).waitFor();
    await pressButton(page, 'Discard');
    await answerDialog(page, 'Discard it');
  }
  await findText(page, 'Everything is sent').waitFor();
  await captureScreen(page, 'driver/uploads-empty');
});
