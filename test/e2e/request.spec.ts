import { randomUUID } from 'node:crypto';
import dayjs from 'dayjs';
import {
  readStoredDocument,
  readStoredDocuments,
  storeDocuments,
} from '@/dev/emulators/adminDatabase';
import { expect, test } from '../support/browser/fixtures';
import { fillField, findText, pickDate, pressButton } from '../support/browser/pageActions';
import {
  addContact,
  choosePlace,
  chooseVehicle,
  fillContact,
  fillRequest,
  requestTransfer,
  searchPlace,
  submitRequest,
} from '../support/browser/requestActions';
import { storeMission, type TestCompany } from '../support/emulator/createTestCompany';
import { storeSavedPlace } from '../support/emulator/storeSavedPlace';

function readMissions(company: TestCompany) {
  return readStoredDocuments('missions', 'clientOrgId', company.clientOrg.id);
}

test('acceptance 3: a deadline before the earliest pickup is an error and creates no mission', async ({
  company,
  openAppAs,
}) => {
  const page = await openAppAs(company.client);
  const day = dayjs().add(7, 'day').format('YYYY-MM-DD');
  await pressButton(page, 'New request');
  await fillRequest(page, company.vehicle.plate);
  await pickDate(page, 'Earliest pickup', `${day}T14:00`);
  await pickDate(page, 'Deadline', `${day}T10:00`);

  await pressButton(page, 'Request transfer');

  await expect(
    findText(page, 'The deadline must be later than the earliest pickup.'),
  ).toBeVisible();
  expect(await readMissions(company)).toEqual([]);
});

test('a request keeps the typed addresses and locates them in their towns', async ({
  company,
  openAppAs,
}) => {
  const page = await openAppAs(company.client);

  await requestTransfer(page, company.vehicle.plate);

  expect(await readMissions(company)).toMatchObject([
    {
      pickup: {
        address: '18 rue des Tisserands, 59000 Lille',
        locality: 'Lille',
        precision: 'locality',
      },
      drop: { address: 'Zeilmakerskaai 42, Antwerp', locality: 'Antwerpen', precision: 'locality' },
    },
  ]);
});

test('a request goes from a saved place to a pasted link', async ({ company, openAppAs }) => {
  const { stop } = await storeSavedPlace(company);
  const page = await openAppAs(company.client);
  await pressButton(page, 'New request');
  await chooseVehicle(page, company.vehicle.plate);
  await searchPlace(page, 'Pickup', 'depot');
  await pressButton(page, /^Lille depot/);
  await choosePlace(page, 'Drop-off', 'https://waze.com/ul?ll=48.8584%2C2.2945', 'Near Paris');
  await addContact(page, 'Drop-off', 'Inès Roux', '06 39 98 12 40');

  await submitRequest(page);

  expect(await readMissions(company)).toMatchObject([
    { pickup: stop, drop: { lat: 48.8584, lng: 2.2945, locality: 'Paris', precision: 'exact' } },
  ]);
});

test('a place saved from the form is offered in the next search', async ({
  company,
  openAppAs,
}) => {
  const page = await openAppAs(company.client);
  await pressButton(page, 'New request');
  await choosePlace(page, 'Pickup', 'CDG');
  await fillContact(page, 'Pickup', 'Inès Roux', '06 39 98 12 40');
  await page.getByRole('switch', { name: 'Save this place' }).click();
  await fillField(page, 'Place name', 'Roissy desk');
  await pressButton(page, 'Use this contact');

  await searchPlace(page, 'Drop-off', 'roissy');

  await expect(findText(page, 'Roissy desk')).toBeVisible();
});

test('a repeat order appears in the list beside its original', async ({ company, openAppAs }) => {
  await storeMission(company, { reference: 'KR-0990' });
  const page = await openAppAs(company.client);
  await pressButton(page, /KR-0990/);
  await pressButton(page, 'Request again');

  await submitRequest(page);

  await expect(findText(page, /^KR-\d+$/)).toHaveCount(2);
});

test('a client edits a request that no driver has accepted', async ({ company, openAppAs }) => {
  const { id } = await storeMission(company, { status: 'assigned' });
  const page = await openAppAs(company.client);
  await pressButton(page, /KR-1001/);
  await pressButton(page, 'Edit request');
  await choosePlace(page, 'Drop-off', 'koln', 'Köln');

  await pressButton(page, 'Save changes');

  await findText(page, 'Request updated').waitFor();
  expect(await readStoredDocument('missions', id)).toMatchObject({ drop: { locality: 'Köln' } });
});

test('a search finds a transfer beyond the first page of history', async ({
  company,
  openAppAs,
}) => {
  await storeMission(company, { status: 'completed', reference: 'KR-0417', updatedAt: 0 });
  const recentMission = await storeMission(company, { status: 'completed' });
  await storeDocuments(
    'missions',
    Array.from({ length: 30 }, () => ({ ...recentMission, id: randomUUID() })),
  );
  const page = await openAppAs(company.client);

  await fillField(page, 'Search transfers', '0417');

  await expect(findText(page, 'KR-0417')).toBeVisible();
});
