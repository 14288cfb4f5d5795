import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { sendTransition } from '@/dev/seed/missions/sendTransition';
import {
  createTestCompany,
  storeMission,
  type TestCompany,
} from '@/test/support/emulator/createTestCompany';
import { storeCompleteRecords } from '../access/storeRecordedMission';
import { readEmailRecipients } from './missionFixtures';

let company: TestCompany;

beforeAll(async () => {
  company = await createTestCompany();
});

/** The vehicle left with two keys. */
async function deliverWithKeys(keyCount: number) {
  const mission = await storeMission(company, { status: 'in_transit' });
  const ids = { missionId: mission.id, ownerId: company.driver.id };
  const { departure, arrival } = await storeCompleteRecords(ids);
  await storeDocuments('inspections', [
    { ...departure, keyCount: 2 },
    { ...arrival, keyCount },
  ]);
  await storeDocuments('missions', [{ ...mission, departureInspectionId: departure.id }]);
  await sendTransition(company.driver, mission, { action: 'deliver' });
  return mission;
}

test('a delivery with a loss emails the dispatchers', async () => {
  const mission = await deliverWithKeys(1);

  expect(await readEmailRecipients(mission, 'loss_alert')).toEqual([company.dispatcher.email]);
});

test('a delivery without a loss emails no dispatcher', async () => {
  const mission = await deliverWithKeys(2);

  expect(await readEmailRecipients(mission, 'loss_alert')).toEqual([]);
});

test('a client’s cancellation emails the dispatchers', async () => {
  const mission = await storeMission(company);

  await sendTransition(company.client, mission, { action: 'cancel' });

  expect(await readEmailRecipients(mission, 'cancellation_alert')).toEqual([
    company.dispatcher.email,
  ]);
});

test('a dispatcher is not emailed their own cancellation', async () => {
  const mission = await storeMission(company);

  await sendTransition(company.dispatcher, mission, { action: 'cancel' });

  expect(await readEmailRecipients(mission, 'cancellation_alert')).toEqual([]);
});
