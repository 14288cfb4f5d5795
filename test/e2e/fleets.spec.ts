import { adminFirestore } from '@/dev/emulators/adminDatabase';
import { expect, test } from '../support/browser/fixtures';
import {
  addVehicle,
  chooseImportFile,
  createFleet,
  openImport,
} from '../support/browser/fleetActions';
import {
  answerDialog,
  chooseOption,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
} from '../support/browser/pageActions';
import { requestTransfer } from '../support/browser/requestActions';

test('acceptance 2: the admin of an empty client organization adds a fleet and a vehicle, and requests a transfer', async ({
  company,
  openAppAs,
}) => {
  await adminFirestore.doc(`vehicles/${company.vehicle.id}`).delete();
  await adminFirestore.doc(`fleets/${company.fleet.id}`).delete();
  const page = await openAppAs(company.clientAdmin);
  await openTab(page, 'Fleet');
  await createFleet(page, 'Ghent branch');
  await addVehicle(page, { plate: '2-KDR-615', make: 'Volkswagen', model: 'Golf' });
  await openTab(page, 'Transfers');

  await requestTransfer(page, '2-KDR-615');

  await expect(findButton(page, /2-KDR-615.*Requested/)).toBeVisible();
});

test('an imported vehicle is found by its plate', async ({ company, openAppAs }) => {
  const page = await openAppAs(company.clientAdmin);
  await openTab(page, 'Fleet');
  await openImport(page);
  await chooseImportFile(
    page,
    'Kennzeichen;Marke;Modell\nK-AB 123;Škoda;Scala\nGT 482 LM;Peugeot;308',
  );

  await pressButton(page, 'Import 1 vehicle');

  await findText(page, 'Manage fleets').waitFor();
  await pressButton(page, 'Back');
  await fillField(page, 'Search by plate', 'kab');
  await expect(findText(page, 'Škoda Scala')).toBeVisible();
});

test('an admin moves a vehicle to another fleet', async ({ company, openAppAs }) => {
  const page = await openAppAs(company.clientAdmin);
  await openTab(page, 'Fleet');
  await createFleet(page, 'Ghent branch');
  await pressButton(page, /GT-482-LM/);

  await pressButton(page, 'Edit or move');
  await pressButton(page, /^Fleet:/);
  await chooseOption(page, 'Ghent branch');
  await pressButton(page, 'Save vehicle');

  await findText(page, 'Transfer history').waitFor();
  await expect(findText(page, 'Ghent branch')).toBeVisible();
});

test('an archived vehicle leaves the fleet list', async ({ company, openAppAs }) => {
  const page = await openAppAs(company.clientAdmin);
  await openTab(page, 'Fleet');
  await pressButton(page, /GT-482-LM/);

  await pressButton(page, 'Archive');
  await answerDialog(page, 'Archive vehicle');

  await pressButton(page, 'Back');
  await expect(findText(page, 'No vehicles yet')).toBeVisible();
});
