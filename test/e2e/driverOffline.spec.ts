import type { Page } from '@playwright/test';
import { readStoredDocument, readStoredDocuments } from '@/dev/emulators/adminDatabase';
import {
  addFormPhoto,
  completeMission,
  enterReadings,
  fillExpenseForm,
  openMission,
  openMissionAction,
  resumeMission,
  runInspection,
  signAsDriver,
  signAsRecipient,
  startInspection,
  takeInspectionPhotos,
} from '../support/browser/driverActions';
import { expect, test } from '../support/browser/fixtures';
import {
  chooseOption,
  fillField,
  findButton,
  findField,
  findText,
  pressButton,
  setDevSettings,
} from '../support/browser/pageActions';
import { storeMission } from '../support/emulator/createTestCompany';

async function openMissionOffline(page: Page): Promise<void> {
  await openMission(page);
  await setDevSettings(page, { isOffline: true });
}

async function restartAtStep(page: Page, step: number): Promise<void> {
  const stepLabel = findText(page, `Step ${step} of 7`);
  await stepLabel.waitFor();
  await page.reload();
  await resumeMission(page);
  await stepLabel.waitFor();
}

test('acceptance 6: an offline inspection survives a restart and can be resumed', async ({
  company,
  openAppAs,
}) => {
  await storeMission(company);
  const page = await openAppAs(company.driver);
  await openMissionOffline(page);
  await startInspection(page, 'pickup');
  await takeInspectionPhotos(page, ['right', 'front_right', 'dashboard', 'interior']);
  await enterReadings(page, '50 000');

  await page.reload();
  await resumeMission(page);

  await expect(findButton(page, /photo, taken$/).locator('img')).toHaveCount(6);
  await expect(findField(page, 'Odometer')).toHaveValue('50 000');
  await expect(findText(page, '75%')).toBeVisible();
});

test('a problem reported offline flags the mission after reconnection', async ({
  company,
  openAppAs,
}) => {
  const mission = await storeMission(company);
  const page = await openAppAs(company.driver);
  await openMissionOffline(page);
  await openMissionAction(page, 'Report a problem');
  await chooseOption(page, 'Breakdown');
  await fillField(page, 'Note', 'Flat battery');
  await addFormPhoto(page);
  await pressButton(page, 'Send report');

  await setDevSettings(page, { isOffline: false });

  await expect
    .poll(() => readStoredDocument('missions', mission.id))
    .toMatchObject({ status: 'accepted', flags: ['problem_reported'] });
  await expect
    .poll(() => readStoredDocuments('photos', 'missionId', mission.id))
    .toMatchObject([{ angle: 'problem', uploadState: 'uploaded' }]);
});

test('a mission run offline with a restart at every step completes after reconnection', async ({
  company,
  openAppAs,
}) => {
  test.slow();
  const mission = await storeMission(company, { status: 'assigned' });
  const page = await openAppAs(company.driver);
  await findText(page, 'Your fee').waitFor();
  await setDevSettings(page, { isOffline: true });

  await pressButton(page, 'Accept');
  await page.reload();
  await openMission(page);
  await startInspection(page, 'pickup');
  await restartAtStep(page, 2);
  await runInspection(page, '50000');
  await restartAtStep(page, 3);
  await pressButton(page, 'Start transfer');
  await restartAtStep(page, 4);
  await startInspection(page, 'drop-off');
  await restartAtStep(page, 5);
  await runInspection(page, '50125');
  await restartAtStep(page, 6);
  await signAsDriver(page);
  await restartAtStep(page, 6);
  await signAsRecipient(page);
  await restartAtStep(page, 7);
  await pressButton(page, 'Add expense');
  await fillExpenseForm(page, 'Transport back', '24,60');
  await pressButton(page, 'Save expense');
  await completeMission(page);
  await page.reload();
  await findText(page, '21 photos waiting to upload').waitFor();

  await setDevSettings(page, { isOffline: false });

  await expect
    .poll(() => readStoredDocument('missions', mission.id), { timeout: 120_000 })
    .toMatchObject({ status: 'completed' });
  const photos = await readStoredDocuments('photos', 'missionId', mission.id);
  expect(photos.map((photo) => photo.uploadState)).toEqual(Array(21).fill('uploaded'));
  expect(await readStoredDocuments('expenses', 'missionId', mission.id)).toHaveLength(1);
});
