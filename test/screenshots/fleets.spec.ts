import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { test } from '../support/browser/fixtures';
import {
  answerDialog,
  fillField,
  findButton,
  findText,
  openTab,
  pressButton,
} from '../support/browser/pageActions';
import { buildMissionRequest, buildVehicle, type RegisteredVehicle } from '../support/builders';
import { storeMission } from '../support/emulator/createTestCompany';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';
import { LONG_TEXT } from './longText';

function readSamplePhoto(id: string) {
  return { id, jpegBase64: readFileSync(`dev/samplePhotos/${id}.jpg`, 'base64') };
}

const VEHICLES: Partial<RegisteredVehicle>[] = [
  {
    plate: '2-KDR-615',
    plateCountry: 'B',
    make: 'Volkswagen',
    model: 'Golf',
    state: 'booked',
    openTransfer: buildMissionRequest(),
    lastOdometerKm: 38_412,
    lastPhoto: readSamplePhoto('front_right'),
  },
  {
    plate: '2-HLT-902',
    plateCountry: 'B',
    make: 'Audi',
    model: 'A3',
    state: 'in_transit',
    openTransfer: buildMissionRequest(),
    lastOdometerKm: 21_870,
    lastPhoto: readSamplePhoto('front_left'),
  },
  {
    plate: 'LD71 KXP',
    plateCountry: 'UK',
    make: 'Ford',
    model: 'Puma',
    parking: { locality: 'Reims', since: Date.now() },
    odometerUnit: 'mi',
    lastOdometerKm: 50_212,
    lastPhoto: readSamplePhoto('rear_left'),
  },
  { plate: 'GW-930-TA', make: 'Renault', model: 'Mégane E-Tech', energyType: 'electric' },
  { plate: LONG_TEXT.plate, plateCountry: 'D', make: LONG_TEXT.make, model: LONG_TEXT.model },
];

test('vehicle list and detail', async ({ company, openAppAs }) => {
  const { id: fleetId, organizationId, logisticsOrgId } = company.fleet;
  const vehicles = VEHICLES.map((fields) =>
    buildVehicle({ id: randomUUID(), fleetId, organizationId, logisticsOrgId, ...fields }),
  );
  await storeDocuments('vehicles', [
    ...vehicles,
    {
      ...company.vehicle,
      id: randomUUID(),
      plate: null,
      plateCountry: null,
      plateSearchKey: '654321',
      vin: 'VF1RJA00X67654321',
      make: 'Renault',
      model: 'Clio',
    },
  ]);
  await storeMission(company);
  const page = await openAppAs(company.clientAdmin);

  await captureQueryStates(page, 'fleets/list', () => openTab(page, 'Fleet'));
  await findText(page, 'Volkswagen Golf').waitFor();
  await captureScreen(page, 'fleets/list');

  await captureQueryStates(page, 'fleets/vehicle', () => pressButton(page, /GT-482-LM/));
  await findText(page, 'KR-1001').waitFor();
  await captureScreen(page, 'fleets/vehicle');

  await pressButton(page, 'Back');
  await pressButton(page, new RegExp(LONG_TEXT.plate));
  await findText(page, 'Never transferred').waitFor();
  await captureScreen(page, 'fleets/vehicle-long-text');

  await pressButton(page, 'Back');
  await fillField(page, 'Search by plate', 'zz');
  await findText(page, 'No matching vehicles').waitFor();
  await captureScreen(page, 'fleets/list-no-match');
});

test('vehicle form', async ({ company, openAppAs }) => {
  const page = await openAppAs(company.clientAdmin);
  await openTab(page, 'Fleet');
  await pressButton(page, 'Add vehicle');
  await captureScreen(page, 'fleets/vehicle-form');

  await fillField(page, 'VIN', 'VF1234');
  await pressButton(page, 'Save vehicle');
  await captureScreen(page, 'fleets/vehicle-form-validation');
});

test('fleets and archive', async ({ company, openAppAs }) => {
  const page = await openAppAs(company.clientAdmin);
  await openTab(page, 'Fleet');
  await pressButton(page, /GT-482-LM/);
  await pressButton(page, 'Archive');
  await answerDialog(page, 'Archive vehicle');
  await findButton(page, 'Restore').waitFor();
  await pressButton(page, 'Back');
  await captureScreen(page, 'fleets/list-empty');

  await pressButton(page, 'Manage and import');
  await captureScreen(page, 'fleets/manage');

  await captureQueryStates(page, 'fleets/archive', () => pressButton(page, /Archived vehicles/));
  await findText(page, 'Peugeot 308').waitFor();
  await captureScreen(page, 'fleets/archive');

  await pressButton(page, 'Back');
  await pressButton(page, 'Lille branch');
  await captureScreen(page, 'fleets/fleet-sheet');

  await fillField(page, 'Fleet name', '');
  await pressButton(page, 'Save fleet');
  await captureScreen(page, 'fleets/fleet-sheet-validation');
});
