import { readStoredDocument, readStoredDocuments } from '@/dev/emulators/adminDatabase';
import {
  addFormPhoto,
  completeMission,
  enterReadings,
  fillExpenseForm,
  findSignaturePad,
  openMission,
  openMissionAction,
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
  findText,
  getGestureArea,
  pickDate,
  pressButton,
} from '../support/browser/pageActions';
import { advanceMission } from '../support/emulator/advanceMission';
import { storeMission } from '../support/emulator/createTestCompany';

test('acceptance 5: an inspection with 7 of 8 angles is blocked and highlights the missing one', async ({
  company,
  openAppAs,
}) => {
  await storeMission(company);
  const page = await openAppAs(company.driver);
  await openMission(page);
  await startInspection(page, 'pickup');
  await takeInspectionPhotos(page, ['rear_right']);
  await enterReadings(page, '50000');

  await pressButton(page, 'Complete inspection');

  await expect(findText(page, 'Take the rear right photo to continue.')).toBeVisible();
  await expect(findButton(page, /photo, missing$/)).toHaveAccessibleName(/^Rear right/);
});

test('acceptance 7: an arrival odometer below the departure reading is an error', async ({
  company,
  openAppAs,
}) => {
  await advanceMission(company, 'in_transit', { shouldUploadPhotos: false });
  const page = await openAppAs(company.driver);
  await openMission(page);
  await startInspection(page, 'drop-off');
  await findText(page, 'At departure: 50,000 km').waitFor();
  await fillField(page, 'Odometer', '49,900');

  await pressButton(page, 'Complete inspection');

  await expect(findText(page, /can’t be lower than the departure reading/)).toBeVisible();
});

test('acceptance 8: an expense needs a receipt and an amount above 0', async ({
  company,
  openAppAs,
}) => {
  const mission = await storeMission(company);
  const page = await openAppAs(company.driver);
  await openMission(page);
  await openMissionAction(page, 'Expenses');
  await pressButton(page, 'Add expense');
  await chooseOption(page, 'Fuel');

  await fillField(page, 'Amount', '20');
  await pressButton(page, 'Save expense');
  await expect(findText(page, 'Add a photo of the receipt.')).toBeVisible();

  await addFormPhoto(page, 'Camera');
  await fillField(page, 'Amount', '0');
  await pressButton(page, 'Save expense');
  await expect(findText(page, 'The amount must be more than 0.')).toBeVisible();

  expect(await readStoredDocuments('expenses', 'missionId', mission.id)).toEqual([]);
});

test('acceptance 10: a mission completes only with both signatures', async ({
  company,
  openAppAs,
}) => {
  const mission = await advanceMission(company, 'delivered');
  const page = await openAppAs(company.driver);
  await openMission(page);

  await signAsDriver(page);
  await expect(findText(page, /You can’t complete the mission until/)).toBeVisible();
  await expect(findButton(page, 'Complete mission')).toHaveCount(0);

  await signAsRecipient(page);
  await completeMission(page);
  await expect
    .poll(() => readStoredDocument('missions', mission.id))
    .toMatchObject({ status: 'completed' });
});

test('acceptance 12: without Waze, the hand-off offers to install it or use the web', async ({
  company,
  openAppAs,
}) => {
  await storeMission(company);
  const page = await openAppAs(company.driver);
  await openMission(page);

  await pressButton(page, 'Open in Waze');

  await expect(findText(page, 'Waze isn’t installed')).toBeVisible();
  await expect(findButton(page, /^(Install Waze|Open in browser)$/)).toHaveCount(2);
});

test('a fast vertical touch draws a line and does not scroll the screen', async ({
  company,
  openAppAs,
}) => {
  await advanceMission(company, 'delivered', { shouldUploadPhotos: false });
  const page = await openAppAs(company.driver);
  await page.setViewportSize({ width: 360, height: 640 });
  await openMission(page);
  const heading = findText(page, /^I delivered the/);
  const headingBox = await heading.boundingBox();
  const pad = await getGestureArea(findSignaturePad(page));
  const session = await page.context().newCDPSession(page);
  const x = pad.x + pad.width / 2;

  for (const [type, touchPoints] of [
    ['touchStart', [{ x, y: pad.y + pad.height - 10 }]],
    ['touchMove', [{ x, y: pad.y + 10 }]],
    ['touchEnd', []],
  ] as const) {
    await session.send('Input.dispatchTouchEvent', { type, touchPoints: [...touchPoints] });
  }

  await expect(findSignaturePad(page).locator('path')).toHaveAttribute(
    'd',
    /^M300 28[\d.]+L300 1[\d.]+$/,
  );
  expect(await heading.boundingBox()).toEqual(headingBox);
});

test.describe('in Los Angeles', () => {
  test.use({ timezoneId: 'America/Los_Angeles' });

  test('a receipt dated 17 February keeps that date', async ({ company, openAppAs }) => {
    const mission = await storeMission(company);
    const page = await openAppAs(company.driver);
    await openMission(page);
    await openMissionAction(page, 'Expenses');
    await pressButton(page, 'Add expense');
    await fillExpenseForm(page, 'Toll', '12');
    await pickDate(page, 'Date', '2025-02-17');

    await pressButton(page, 'Save expense');

    await expect(findText(page, '17 Feb 2025')).toBeVisible();
    await expect
      .poll(() => readStoredDocuments('expenses', 'missionId', mission.id))
      .toMatchObject([{ spentAt: '2025-02-17' }]);
  });
});

test('a double tap on Accept accepts one offer, not also the next', async ({
  company,
  openAppAs,
}) => {
  await storeMission(company, { status: 'assigned' });
  await storeMission(company, { status: 'assigned' });
  const page = await openAppAs(company.driver);
  await expect(findText(page, 'Your fee')).toHaveCount(2);

  await findButton(page, 'Accept').first().dblclick({ delay: 60 });

  await findText(page, 'Mission accepted').waitFor();
  await expect(findButton(page, 'Accept')).toHaveCount(1);
});
