import {
  addFormPhoto,
  drawSignature,
  enterReadings,
  fillDamageForm,
  fillExpenseForm,
  openMission,
  openMissionAction,
  startInspection,
  signAsRecipient,
  takeInspectionPhotos,
} from '../support/browser/driverActions';
import { test } from '../support/browser/fixtures';
import {
  answerDialog,
  chooseOption,
  fillField,
  findButton,
  findText,
  pressButton,
} from '../support/browser/pageActions';
import { advanceMission } from '../support/emulator/advanceMission';
import { captureScreen } from './captureScreen';

test('pickup', async ({ company, openAppAs }) => {
  await advanceMission(company, 'accepted');
  const page = await openAppAs(company.driver);
  await openMission(page);
  await page.getByLabel('Current position').waitFor();
  await captureScreen(page, 'driver/go-to-pickup');

  await pressButton(page, 'Open in Waze');
  await captureScreen(page, 'driver/waze-missing');
  await pressButton(page, 'Close');

  await startInspection(page, 'pickup');
  await captureScreen(page, 'driver/inspection-empty');

  await pressButton(page, 'Contacts, expenses and problems');
  await captureScreen(page, 'driver/mission-sheet');
  await pressButton(page, 'Close');

  await takeInspectionPhotos(page, ['rear_right']);
  await enterReadings(page, '50000');
  await pressButton(page, 'Complete inspection');
  await captureScreen(page, 'driver/inspection-missing-angle');

  await pressButton(page, 'Front left photo, taken');
  await captureScreen(page, 'driver/photo-review');
  await pressButton(page, 'Close');

  await addFormPhoto(page, 'Rear right photo, missing');
  await pressButton(page, 'Complete inspection');
  await captureScreen(page, 'driver/inspection-summary');

  await pressButton(page, 'Confirm pickup');
  await captureScreen(page, 'driver/start-transfer');
});

test('arrival', async ({ company, openAppAs }) => {
  await advanceMission(company, 'in_transit', { hasDepartureDamage: true });
  const page = await openAppAs(company.driver);
  await openMission(page);
  await page.getByLabel('Current position').waitFor();
  await captureScreen(page, 'driver/go-to-drop-off');

  await startInspection(page, 'drop-off');
  await takeInspectionPhotos(page, ['front', 'front_left']);
  await pressButton(page, 'Front photo, not taken');
  await pressButton(page, 'Take photo');
  await findButton(page, 'Retake front').waitFor();
  await captureScreen(page, 'driver/camera');

  await pressButton(page, 'Hold the phone sideways');
  await captureScreen(page, 'driver/camera-sideways');
  await pressButton(page, 'Take photo');

  await pressButton(page, 'Add damage');
  await pressButton(page, 'Save damage');
  await captureScreen(page, 'driver/damage-validation');

  await fillDamageForm(page);
  await captureScreen(page, 'driver/damage');

  await pressButton(page, 'Save damage');
  await enterReadings(page, '49900');
  await pressButton(page, 'Complete inspection');
  await captureScreen(page, 'driver/odometer-below-departure');

  await chooseOption(page, '2');
  await fillField(page, 'Notes', 'Washer fluid is low.');
  await captureScreen(page, 'driver/inspection-optional');

  await fillField(page, 'Odometer', '52350');
  await pressButton(page, 'Complete inspection');
  await captureScreen(page, 'driver/odometer-confirmation');
});

test('expenses and problems', async ({ company, openAppAs }) => {
  await advanceMission(company, 'accepted');
  const page = await openAppAs(company.driver);
  await openMission(page);
  await openMissionAction(page, 'Expenses');
  await captureScreen(page, 'driver/expenses-empty');

  await pressButton(page, 'Add expense');
  await pressButton(page, 'Save expense');
  await captureScreen(page, 'driver/expense-validation');

  await fillExpenseForm(page, 'Fuel', '20.00');
  await captureScreen(page, 'driver/expense');

  await pressButton(page, 'Save expense');
  await pressButton(page, 'Add expense');
  await fillExpenseForm(page, 'Toll', '100');
  await pressButton(page, 'Currency: EUR');
  await chooseOption(page, /^PLN/);
  await pressButton(page, 'Save expense');
  await captureScreen(page, 'driver/expenses');

  await pressButton(page, /^Fuel/);
  await findButton(page, 'Delete expense').scrollIntoViewIfNeeded();
  await captureScreen(page, 'driver/expense-edit');
  await pressButton(page, 'Close');

  await pressButton(page, 'Back');
  await openMissionAction(page, 'Report a problem');
  await pressButton(page, 'Send report');
  await captureScreen(page, 'driver/problem-validation');

  await chooseOption(page, 'Vehicle not ready');
  await fillField(page, 'Note', 'Still in the workshop. They say 40 minutes.');
  await addFormPhoto(page);
  await captureScreen(page, 'driver/problem');
});

test('handover', async ({ company, openAppAs }) => {
  await advanceMission(company, 'delivered', { hasNewDamage: true });
  const page = await openAppAs(company.driver);
  await openMission(page);
  await drawSignature(page);
  await captureScreen(page, 'driver/driver-signature');

  await pressButton(page, 'Save my signature');
  await captureScreen(page, 'driver/hand-to-recipient');

  await signAsRecipient(page);
  await pressButton(page, 'Add expense');
  await fillExpenseForm(page, 'Transport back', '24,60');
  await pressButton(page, 'Save expense');
  await captureScreen(page, 'driver/complete');

  await pressButton(page, 'Complete mission');
  await captureScreen(page, 'driver/complete-confirmation');

  await answerDialog(page, 'Yes, complete');
  await findText(page, 'Mission completed').waitFor();
  await captureScreen(page, 'driver/finished');
});
