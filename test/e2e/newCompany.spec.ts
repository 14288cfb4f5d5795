import { assignNextRequest } from '../support/browser/dispatchActions';
import {
  runAllSteps,
  fillExpenseForm,
  openMission,
  openMissionAction,
} from '../support/browser/driverActions';
import { expect, test } from '../support/browser/fixtures';
import { addVehicle, createFleet } from '../support/browser/fleetActions';
import {
  generateInvoicesForThisMonth,
  issueInvoice,
  markInvoicePaid,
} from '../support/browser/invoiceActions';
import {
  addClient,
  inviteMember,
  joinWithEmailedCode,
  setUpCompany,
  signUp,
} from '../support/browser/organizationActions';
import { findButton, findText, openTab, pressButton } from '../support/browser/pageActions';
import { requestTransfer } from '../support/browser/requestActions';
import { createUniqueEmail } from '../support/emulator/createTestUser';

const VEHICLE = { plate: 'GT-482-LM', make: 'Peugeot', model: '308' };

test('a new company goes from sign-up to a paid invoice through the UI alone', async ({
  openApp,
}) => {
  test.slow();
  const owner = { fullName: 'Nadia Benali', email: createUniqueEmail() };
  const client = { fullName: 'Élise Marchand', email: createUniqueEmail() };
  const driver = { fullName: 'Tomas Verbeke', email: createUniqueEmail() };
  const [ownerPage, clientPage, driverPage] = await Promise.all([openApp(), openApp(), openApp()]);

  await test.step('the owner sets up the company and sends invites', async () => {
    await signUp(ownerPage, owner);
    await setUpCompany(ownerPage, 'Nordvia Transfers');
    await addClient(ownerPage, 'Belvoie Rental');
    await inviteMember(ownerPage, client.email, 'Admin');
    await pressButton(ownerPage, 'Back');
    await inviteMember(ownerPage, driver.email, 'Driver');
  });

  await test.step('the client and the driver join', async () => {
    await signUp(clientPage, client);
    await joinWithEmailedCode(clientPage, client.email);
    await signUp(driverPage, driver);
    await joinWithEmailedCode(driverPage, driver.email);
  });

  await test.step('the client adds a vehicle and requests its transfer', async () => {
    await openTab(clientPage, 'Fleet');
    await createFleet(clientPage, 'Lille branch');
    await addVehicle(clientPage, VEHICLE);
    await openTab(clientPage, 'Transfers');
    await requestTransfer(clientPage, VEHICLE.plate);
  });

  await test.step('the owner assigns the driver for 150', async () => {
    await openTab(ownerPage, 'Dispatch');
    await assignNextRequest(ownerPage, driver.fullName, '150');
  });

  await test.step('the driver logs an expense of 20 and runs the seven steps', async () => {
    await pressButton(driverPage, 'Accept');
    await openMission(driverPage);
    await openMissionAction(driverPage, 'Expenses');
    await pressButton(driverPage, 'Add expense');
    await fillExpenseForm(driverPage, 'Fuel', '20');
    await pressButton(driverPage, 'Save expense');
    await pressButton(driverPage, 'Back');
    await runAllSteps(driverPage);
    await findText(driverPage, 'Mission completed').waitFor();
    await pressButton(driverPage, 'Back to missions');
  });

  await test.step('the owner issues the invoice and marks it paid', async () => {
    await generateInvoicesForThisMonth(ownerPage);
    await issueInvoice(ownerPage);
    await markInvoicePaid(ownerPage);
  });

  await openTab(driverPage, 'Invoices');
  await expect(findButton(driverPage, /INV-0001 .* €170\.00 Paid$/)).toBeVisible();
});
