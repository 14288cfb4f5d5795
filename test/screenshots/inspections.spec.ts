import { randomUUID } from 'node:crypto';
import type { Page } from '@playwright/test';
import { readStoredDocuments, storeDocuments } from '@/dev/emulators/adminDatabase';
import type { Mission } from '@/domain';
import { drawSignature } from '../support/browser/driverActions';
import { test } from '../support/browser/fixtures';
import { findViewerPhoto, openMissionDetail } from '../support/browser/missionDetailActions';
import {
  chooseOption,
  fillField,
  findButton,
  findText,
  pressButton,
  setDevSettings,
} from '../support/browser/pageActions';
import { advanceMission } from '../support/emulator/advanceMission';
import { captureScreen } from './captureScreen';
import { captureWithPhotos } from './captureWithPhotos';
import { scrollToTop, storeLongText } from './missionDetailData';

/** These screens open on data that the detail has loaded, so only a loss of access reloads it. */
async function captureAccessLoss(page: Page, name: string, mission: Mission): Promise<void> {
  await storeDocuments('missions', [{ ...mission, clientOrgId: randomUUID() }]);
  await findButton(page, 'Try again').waitFor();
  await captureScreen(page, `${name}-error`);

  await setDevSettings(page, { reads: 'pending' });
  await pressButton(page, 'Try again');
  await page.getByRole('progressbar', { name: /^Loading/ }).waitFor();
  await captureScreen(page, `${name}-loading`);
}

test('inspections with damage', async ({ company, openAppAs }) => {
  const mission = await advanceMission(company, 'delivered', {
    hasDepartureDamage: true,
    hasNewDamage: true,
  });
  const page = await openAppAs(company.client);
  await openMissionDetail(page, mission);
  await chooseOption(page, 'Inspections');
  await scrollToTop(findText(page, 'Arrived'));
  await captureWithPhotos(page, 'detail/inspections');

  await pressButton(page, 'Compare side by side');
  await captureWithPhotos(page, 'inspections/compare');
  await pressButton(page, /scratch Left rear door/);
  await findViewerPhoto(page).waitFor();
  await captureWithPhotos(page, 'inspections/viewer-damage');
  await pressButton(page, 'Close');
  await pressButton(page, 'Left at arrival, new damage');
  await findViewerPhoto(page).waitFor();
  await captureWithPhotos(page, 'inspections/viewer');
  await pressButton(page, 'Close');

  await chooseOption(page, 'Arrival');
  await captureWithPhotos(page, 'inspections/arrival');

  await storeLongText(mission);
  await findText(page, /Sprinter/)
    .first()
    .waitFor();
  await setDevSettings(page, { isOffline: true });
  await chooseOption(page, 'Compare');
  await captureWithPhotos(page, 'inspections/compare-offline-long-text');
});

test('an inspection whose photos have not arrived', async ({ company, openAppAs }) => {
  const mission = await advanceMission(company, 'picked_up', { shouldUploadPhotos: false });
  const photos = await readStoredDocuments('photos', 'missionId', mission.id);
  await company.dispatcher.call('markPhotosFailed', {
    missionId: mission.id,
    eventId: randomUUID(),
    photoIds: photos.filter((photo) => photo.angle === 'front').map((photo) => photo.id),
    reason: 'The file is damaged.',
  });
  const page = await openAppAs(company.client);
  await openMissionDetail(page, mission);
  await chooseOption(page, 'Inspections');
  await pressButton(page, /^Departure inspection/);
  await captureScreen(page, 'inspections/departure-waiting');

  await chooseOption(page, 'Arrival');
  await captureScreen(page, 'inspections/arrival-empty');
  await chooseOption(page, 'Compare');
  await captureScreen(page, 'inspections/compare-empty');

  await captureAccessLoss(page, 'inspections/inspections', mission);
});

test('remote signing', async ({ company, openAppAs }) => {
  const mission = await advanceMission(company, 'delivered', {
    hasNewDamage: true,
    signatureRoles: ['driver'],
  });
  const page = await openAppAs(company.client);
  await openMissionDetail(page, mission);
  await page.getByRole('img', { name: 'Map' }).waitFor();
  await captureScreen(page, 'detail/delivered');

  await pressButton(page, 'Review and sign');
  await captureWithPhotos(page, 'detail/sign-review');

  await pressButton(page, 'Continue to sign');
  await pressButton(page, 'Confirm delivery');
  await captureWithPhotos(page, 'detail/sign-validation');

  await fillField(page, 'Your full name', 'Hugo Lefèvre');
  await drawSignature(page);
  await captureScreen(page, 'detail/sign');
  await setDevSettings(page, { isOffline: true });
  await captureScreen(page, 'detail/sign-offline');

  await setDevSettings(page, { isOffline: false });
  await captureAccessLoss(page, 'detail/sign', mission);
});
