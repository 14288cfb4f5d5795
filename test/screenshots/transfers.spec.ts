import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { HOUR_MS, type Mission } from '@/domain';
import { test } from '../support/browser/fixtures';
import {
  chooseOption,
  fillField,
  findButton,
  findText,
  pressButton,
  setDevSettings,
  signIn,
} from '../support/browser/pageActions';
import { buildMissionProgress, buildStop, buildVehicle } from '../support/builders';
import { storeMission, type TestCompany } from '../support/emulator/createTestCompany';
import { buildProblemSummary } from '../support/missionBuilders';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';
import { LONG_TEXT } from './longText';

function buildRoute(from: string, to: string): Partial<Mission> {
  return { pickup: buildStop({ locality: from }), drop: buildStop({ locality: to }) };
}

async function storeTransfers(company: TestCompany) {
  await storeMission(company, {
    status: 'completed',
    vehicle: buildVehicle({
      plate: LONG_TEXT.plate,
      plateCountry: 'D',
      make: LONG_TEXT.make,
      model: LONG_TEXT.model,
    }),
    ...buildRoute(LONG_TEXT.locality, LONG_TEXT.locality),
  });
  await storeMission(company, {
    reference: 'KR-1043',
    vehicle: buildVehicle({ plate: 'HB-207-RC', make: 'Renault', model: 'Clio' }),
    problems: [buildProblemSummary({ problemType: 'vehicle_not_ready' })],
    ...buildRoute('Amiens', 'Lille'),
  });
  await storeMission(company, {
    status: 'requested',
    reference: 'KR-1044',
    vehicle: buildVehicle({
      plate: '2-KDR-615',
      plateCountry: 'B',
      make: 'Volkswagen',
      model: 'Golf',
    }),
    ...buildRoute('Gent', 'Rotterdam'),
  });
  const { id } = await storeMission(company, {
    status: 'in_transit',
    reference: 'KR-1042',
    earliestPickup: Date.now() - HOUR_MS,
  });
  await storeDocuments('missionProgress', [
    buildMissionProgress({ missionId: id, ownerId: company.driver.id }),
  ]);
}

test('transfers', async ({ company, openAppAs }) => {
  await storeTransfers(company);
  const page = await openAppAs(company.clientAdmin);
  await findText(page, /^~\d/).waitFor();
  await findButton(page, 'Completed: 1').waitFor();
  await captureScreen(page, 'transfers/list');

  await pressButton(page, 'Status: active');
  await captureScreen(page, 'transfers/status-filter');

  await chooseOption(page, 'Cancelled');
  await findText(page, 'No matching transfers').waitFor();
  await captureScreen(page, 'transfers/no-match');

  await pressButton(page, 'Show all transfers');
  await findText(page, LONG_TEXT.plate).waitFor();
  await setDevSettings(page, { isOffline: true });
  await fillField(page, 'Search transfers', 'sprinter');
  await findText(page, LONG_TEXT.plate).waitFor();
  await captureScreen(page, 'transfers/search-offline-long-text');
});

test('transfers without content', async ({ company, openApp }) => {
  const page = await openApp();
  await signIn(page, company.clientAdmin);
  await findButton(page, /Request and track/).waitFor();
  await captureQueryStates(page, 'transfers/list', () => pressButton(page, /Request and track/));

  await findText(page, 'No transfers yet').waitFor();
  await captureScreen(page, 'transfers/list-empty');
});
