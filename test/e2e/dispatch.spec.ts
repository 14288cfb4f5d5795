import { randomUUID } from 'node:crypto';
import { readStoredDocument, readStoredDocuments } from '@/dev/emulators/adminDatabase';
import {
  assignNextRequest,
  fillAssignment,
  submitAssignment,
} from '../support/browser/dispatchActions';
import { completeMission, openMission } from '../support/browser/driverActions';
import { expect, test } from '../support/browser/fixtures';
import { fillField, findText, pressButton } from '../support/browser/pageActions';
import { fillRequest, submitRequest } from '../support/browser/requestActions';
import { advanceMission } from '../support/emulator/advanceMission';
import { createTestMember, storeMission } from '../support/emulator/createTestCompany';

test('acceptance 4: an assigned mission shows on the driver’s home and a status email is logged', async ({
  company,
  openAppAs,
}) => {
  const mission = await advanceMission(company, 'requested');
  const driverPage = await openAppAs(company.driver);

  await assignNextRequest(await openAppAs(company.dispatcher), 'Tomas Verbeke', '130');

  await expect(findText(driverPage, 'GT-482-LM')).toBeVisible();
  await expect(findText(driverPage, /Assigned/)).toBeVisible();
  await expect
    .poll(() => readStoredDocuments('emailLogs', 'missionId', mission.id))
    .toContainEqual(
      expect.objectContaining({ event: 'assigned', toEmail: company.client.email, state: 'sent' }),
    );
});

test('a driver who takes over in transit resumes the mission', async ({ company, openAppAs }) => {
  await advanceMission(company, 'in_transit', { shouldUploadPhotos: false });
  const newDriver = await createTestMember(company.logisticsOrg, {
    role: 'driver',
    fullName: 'Sanne Kuiper',
  });
  const page = await openAppAs(company.dispatcher);
  await pressButton(page, /GT-482-LM/);
  await pressButton(page, 'Change driver');
  await fillAssignment(page, 'Sanne Kuiper', '90');
  await fillField(page, 'Reason', 'Tomas fell ill');

  await submitAssignment(page);

  await expect(findText(page, /Tomas fell ill/)).toBeVisible();
  await expect(findText(await openAppAs(newDriver), /Step 4 of 7/)).toBeVisible();
});

test('an odometer correction appears on the timeline with its reason', async ({
  company,
  openAppAs,
}) => {
  await advanceMission(company, 'picked_up', { shouldUploadPhotos: false });
  const page = await openAppAs(company.dispatcher);
  await pressButton(page, /GT-482-LM/);
  await pressButton(page, 'Correct odometer');
  await fillField(page, 'Correct reading', '5 000');
  await fillField(page, 'Reason', 'One zero too many');

  await pressButton(page, 'Save correction');

  await expect(findText(page, /to 5,000 km/)).toBeVisible();
  await expect(findText(page, /One zero too many/)).toBeVisible();
});

test('a driver with a new phone completes once the lost photos are marked as failed', async ({
  company,
  openAppAs,
}) => {
  const { id } = await advanceMission(company, 'delivered', {
    shouldUploadPhotos: false,
    signatureRoles: ['driver', 'recipient'],
  });
  const page = await openAppAs(company.dispatcher);
  await pressButton(page, /GT-482-LM/);
  await pressButton(page, 'Mark photos as failed');
  await fillField(page, 'Reason', 'Phone stolen');
  await pressButton(page, /^Mark \d+ photos as failed/);
  await findText(page, /Phone stolen/).waitFor();
  const driverPage = await openAppAs(company.driver);

  await openMission(driverPage);
  await pressButton(driverPage, 'Continue');
  await completeMission(driverPage);

  await expect
    .poll(() => readStoredDocument('missions', id))
    .toMatchObject({ status: 'completed' });
});

test('a reported problem leaves "Needs attention" once it is marked as handled', async ({
  company,
  openAppAs,
}) => {
  const { id: missionId } = await storeMission(company);
  await company.driver.call('reportProblem', {
    missionId,
    eventId: randomUUID(),
    problemType: 'breakdown',
    note: '',
    occurredAt: Date.now(),
  });
  const page = await openAppAs(company.dispatcher);
  await pressButton(page, /Problem reported/);

  await pressButton(page, /^Mark as handled/);

  await pressButton(page, 'Back');
  await expect(findText(page, 'Scheduled · 1')).toBeVisible();
});

test('a request that a dispatcher enters for a client appears on the board', async ({
  company,
  openAppAs,
}) => {
  const page = await openAppAs(company.dispatcher);
  await pressButton(page, 'New request');
  await pressButton(page, /^Belvoie Rental/);
  await fillRequest(page, company.vehicle.plate);

  await submitRequest(page);

  await expect(findText(page, 'To assign · 1')).toBeVisible();
});
