import type { Page } from '@playwright/test';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { test } from '../support/browser/fixtures';
import {
  fillField,
  findButton,
  findField,
  findText,
  openTab,
  pickDate,
  pressButton,
  setDevSettings,
} from '../support/browser/pageActions';
import {
  choosePlace,
  chooseVehicle,
  fillContact,
  searchPlace,
} from '../support/browser/requestActions';
import { buildStop, buildVehicle } from '../support/builders';
import { advanceMission } from '../support/emulator/advanceMission';
import { storeMission, type TestCompany } from '../support/emulator/createTestCompany';
import { storeSavedPlace } from '../support/emulator/storeSavedPlace';
import { buildRateCard } from '../support/pricingBuilders';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';
import { LONG_TEXT } from './longText';

const LONG_STOP = buildStop({
  address: LONG_TEXT.address,
  locality: LONG_TEXT.locality,
  contactName: LONG_TEXT.person,
});

function storeClientRates({ logisticsOrg }: TestCompany) {
  return storeDocuments('rateCards', [buildRateCard({ logisticsOrgId: logisticsOrg.id })]);
}

async function captureSearch(page: Page, text: string, expectedText: string, name: string) {
  await fillField(page, 'Search places', text);
  await findText(page, expectedText).waitFor();
  await captureScreen(page, `request/${name}`);
}

test('new request', async ({ company, openAppAs }) => {
  await storeClientRates(company);
  await storeSavedPlace(company, {
    stop: buildStop({ lat: 50.63, lng: 3.06, precision: 'locality' }),
  });
  const page = await openAppAs(company.client);
  await pressButton(page, 'New request');
  await captureScreen(page, 'request/blank');

  await pressButton(page, 'Request transfer');
  await captureScreen(page, 'request/validation');

  await chooseVehicle(page, company.vehicle.plate);
  await searchPlace(page, 'Pickup', 'depot');
  await pressButton(page, /^Lille depot/);
  await choosePlace(page, 'Drop-off', 'Zeilmakerskaai 42, Antwerp');
  await fillContact(page, 'Drop-off', 'Lotte Claes', '+32 470 00 18 26');
  await page.getByRole('switch', { name: 'Save this place' }).click();
  await captureScreen(page, 'request/contact');

  await pressButton(page, 'Use this contact');
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await findText(page, 'Price before VAT').waitFor();
  await captureScreen(page, 'request/filled');

  await choosePlace(page, 'Drop-off', '2 rue Nationale, Lille');
  await pickDate(page, 'Deadline', '2020-01-14T17:00');
  await findButton(page, 'Drop-off pin').waitFor();
  await setDevSettings(page, { isOffline: true });
  await findField(page, 'Client reference').scrollIntoViewIfNeeded();
  await captureScreen(page, 'request/rule-errors-offline');
});

test('vehicle picker and contact', async ({ company, openAppAs }) => {
  const page = await openAppAs(company.client);
  await pressButton(page, 'New request');
  await captureQueryStates(page, 'request/vehicles', () => pressButton(page, /^Choose a vehicle/));
  await findText(page, company.vehicle.plate).waitFor();
  await captureScreen(page, 'request/vehicles');

  await pressButton(page, 'Add a new vehicle');
  await fillField(page, 'Plate', 'HB-207-RC');
  await fillField(page, 'Make', 'Renault');
  await fillField(page, 'Model', 'Clio');
  await captureScreen(page, 'request/new-vehicle');

  await pressButton(page, 'Save vehicle');
  await pressButton(page, /^Pickup contact:/);
  await pressButton(page, 'Use this contact');
  await captureScreen(page, 'request/contact-validation');
});

test('place search', async ({ company, openAppAs }) => {
  const page = await openAppAs(company.client);
  await pressButton(page, 'New request');
  await pressButton(page, /^Pickup:/);
  await captureScreen(page, 'request/place-empty');

  await storeSavedPlace(company);
  await captureSearch(page, 'lille', 'Lille depot', 'place-results');
  await captureSearch(page, '7 chemin du Moulin', 'No town found yet', 'place-no-match');
  await captureSearch(
    page,
    'https://maps.app.goo.gl/AbC123',
    'No position yet',
    'place-short-link',
  );
  await captureSearch(page, '48,8583701, 2,2944813', 'Exact position', 'place-coordinates');
  await captureSearch(page, 'Zeilmakerskaai 42, Antwerp', 'Antwerpen, Belgium', 'place-address');

  await pressButton(page, /^Zeilmakerskaai/);
  await captureScreen(page, 'request/place-confirm');

  await page.getByLabel('Town centre').click({ force: true });
  await findText(page, /navigates to this pin/).waitFor();
  await captureScreen(page, 'request/place-pin');
});

test('edit request', async ({ company, openAppAs }) => {
  const { plate, make, model, note } = LONG_TEXT;
  await storeMission(company, {
    status: 'requested',
    vehicle: buildVehicle({ plate, make, model }),
    pickup: LONG_STOP,
    notes: note,
  });
  const page = await openAppAs(company.client);
  await pressButton(page, /KR-1001/);
  await pressButton(page, 'Edit request');
  await captureScreen(page, 'request/edit-long-text');

  await pressButton(page, /^Pickup:/);
  await captureScreen(page, 'request/place-current');

  await fillField(page, 'Search places', '7 chemin du Moulin');
  await pressButton(page, 'Choose on map');
  await pressButton(page, 'Use this place');
  await captureScreen(page, 'request/place-validation');
});

test('an edit that changes the price', async ({ company, openAppAs }) => {
  await storeClientRates(company);
  await advanceMission(company, 'requested');
  const page = await openAppAs(company.client);
  await pressButton(page, /KR-1001/);
  await pressButton(page, 'Edit request');
  await choosePlace(page, 'Drop-off', 'Wilhelminakade 137, Rotterdam');
  await findText(page, /^Was €/).scrollIntoViewIfNeeded();
  await captureScreen(page, 'request/edit-price');
});

test('request warnings', async ({ company, openAppAs }) => {
  const drop = buildStop({ address: '1 Strand', locality: 'London', lat: 51.51, lng: -0.13 });
  await storeMission(company, { status: 'requested', drop });
  const page = await openAppAs(company.client);
  await pressButton(page, /GT-482-LM/);
  await pressButton(page, 'Request again');
  await choosePlace(page, 'Pickup', 'Dok-Noord 4, Ghent');
  await captureScreen(page, 'request/kept-contact');

  await pickDate(page, 'Earliest pickup', '2020-01-14T09:00');
  await findText(page, 'This vehicle is already booked then').scrollIntoViewIfNeeded();
  await captureScreen(page, 'request/warnings');
});

test('saved places', async ({ company, openAppAs }) => {
  const page = await openAppAs(company.client);
  await openTab(page, 'Settings');
  await findButton(page, /^Saved places/).waitFor();
  await captureQueryStates(page, 'places/list', () => pressButton(page, /^Saved places/));
  await findText(page, 'No saved places yet').waitFor();
  await captureScreen(page, 'places/list-empty');

  await pressButton(page, 'Add a place');
  await pressButton(page, 'Save place');
  await captureScreen(page, 'places/new-validation');
  await pressButton(page, 'Close');

  await storeSavedPlace(company, { name: LONG_TEXT.organization, stop: LONG_STOP });
  await storeSavedPlace(company);
  await findText(page, 'Lille depot').waitFor();
  await captureScreen(page, 'places/list');

  await pressButton(page, /^Lille depot/);
  await captureScreen(page, 'places/edit');

  await pressButton(page, 'Delete place');
  await captureScreen(page, 'places/delete');
});
