import { randomUUID } from 'node:crypto';
import { fillAssignment } from '../support/browser/dispatchActions';
import { expect, test } from '../support/browser/fixtures';
import {
  answerDialog,
  chooseOption,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
  setDevSettings,
  signIn,
} from '../support/browser/pageActions';
import { buildMission, buildStop } from '../support/builders';
import { advanceMission } from '../support/emulator/advanceMission';
import { createTestMember, storeMission } from '../support/emulator/createTestCompany';
import { storeBusyDay, storeTomorrowRequests } from './busyDay';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';
import { LONG_TEXT } from './longText';

test('board and assign sheet', async ({ company, openAppAs }) => {
  await storeBusyDay(company);
  const page = await openAppAs(company.dispatcher);
  await findText(page, /No position since/).waitFor();
  await captureScreen(page, 'dispatch/board');
  await expect(page.getByRole('button', { name: /\d-[A-Z]{3}-\d{3}/ }).nth(4)).toBeInViewport({
    ratio: 1,
  });

  await pressButton(page, /No position since/);
  await captureScreen(page, 'dispatch/attention');
  await pressButton(page, 'Close');

  await findButton(page, /^Assign KR-/)
    .first()
    .click();
  await pressButton(page, 'Assign');
  await captureScreen(page, 'dispatch/assign-validation');
  await fillAssignment(page, 'Jonas Reuter', '130');
  await captureScreen(page, 'dispatch/assign');
  await expect(page.getByLabel('Driver fee')).toBeInViewport({ ratio: 1 });
  await setDevSettings(page, { isOffline: true });
  await captureScreen(page, 'dispatch/assign-offline');
  await setDevSettings(page, { isOffline: false });
  await pressButton(page, 'Close');
  await answerDialog(page, 'Discard');

  await pressButton(page, 'Filter');
  await pressButton(page, 'All drivers');
  await captureScreen(page, 'dispatch/driver-filter');
  await chooseOption(page, 'Sanne Kuiper');
  await captureScreen(page, 'dispatch/board-filtered');
  await pressButton(page, 'Clear filters');

  await pressButton(page, 'Search');
  await findText(page, 'KR-1001').waitFor();
  await captureScreen(page, 'dispatch/search');
  await pressButton(page, 'All dates');
  await captureScreen(page, 'dispatch/search-dates');
});

test('plan, driver profile and map', async ({ company, openAppAs }) => {
  await storeBusyDay(company);
  const page = await openAppAs(company.dispatcher);
  await openTab(page, 'Plan');
  await findButton(page, /^Tomas Verbeke: /).waitFor();
  await captureScreen(page, 'dispatch/plan');

  await pressButton(page, /^Tomas Verbeke: /);
  await captureScreen(page, 'dispatch/plan-driver');
  await pressButton(page, 'Days off and licence');
  await pressButton(page, 'Add days off');
  await captureScreen(page, 'dispatch/days-off');
  await pressButton(page, 'Add these days');
  await captureScreen(page, 'dispatch/driver-profile');
  await pressButton(page, 'Save');

  await chooseOption(page, 'Map');
  await findButton(page, /^Show \d-/)
    .first()
    .waitFor();
  await captureScreen(page, 'dispatch/map');
});

test('suggested plan', async ({ company, openAppAs }) => {
  await storeTomorrowRequests(company);
  const page = await openAppAs(company.dispatcher);
  await openTab(page, 'Plan');
  await pressButton(page, 'Suggest a plan');
  await findText(page, /^Not placed/)
    .first()
    .waitFor();
  await captureScreen(page, 'dispatch/suggestion');

  await pressButton(page, /^Tomas Verbeke: \d transfer/);
  await captureScreen(page, 'dispatch/suggestion-route');
  await findButton(page, /km empty/)
    .first()
    .click();
  await captureScreen(page, 'dispatch/suggestion-edit');
  await fillField(page, 'Driver fee', '140');
  await pressButton(page, 'Keep in the plan');

  await pressButton(page, /^Offer \d+ transfers/);
  await findText(page, /\d+ transfers offered/).waitFor();
  await captureScreen(page, 'dispatch/plan-offered');
  await pressButton(page, /^Jonas Reuter: \d trips/);
  await captureScreen(page, 'dispatch/plan-driver-order');
});

test('empty board, plan and map', async ({ company, openApp }) => {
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

  await captureQueryStates(page, 'dispatch/plan', () => openTab(page, 'Plan'));
  await findButton(page, 'Tomas Verbeke: Free').waitFor();
  await captureScreen(page, 'dispatch/plan-empty');
  await chooseOption(page, 'Map');
  await captureScreen(page, 'dispatch/map-empty');
});

test('long text', async ({ company, openAppAs }) => {
  await createTestMember(company.logisticsOrg, { role: 'driver', fullName: LONG_TEXT.person });
  const { plate, make, model } = LONG_TEXT;
  const fields = {
    clientOrgName: LONG_TEXT.organization,
    pickup: buildStop({ locality: LONG_TEXT.locality }),
    vehicle: { ...buildMission().vehicle, plate, make, model },
  };
  await storeMission(company, { ...fields, status: 'requested' });
  await storeMission(company, fields);
  const page = await openAppAs(company.dispatcher);
  await findText(page, /No driver/).waitFor();
  await captureScreen(page, 'dispatch/board-long-text');

  await pressButton(page, /^Assign KR-/);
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
