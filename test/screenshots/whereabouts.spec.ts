import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { getStatusTime, HOUR_MS } from '@/domain';
import { test } from '../support/browser/fixtures';
import { openMissionDetail } from '../support/browser/missionDetailActions';
import { findText, pressButton } from '../support/browser/pageActions';
import { advanceMission } from '../support/emulator/advanceMission';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';

test('answering a fine', async ({ company, openAppAs }) => {
  const mission = await advanceMission(company, 'completed');
  const startedAt = getStatusTime(mission, 'in_transit')!;
  const storePoint = (id: string, offsetMs: number, lat: number, lng: number) => {
    const ids = { id, missionId: mission.id, ownerId: company.driver.id };
    const point = { ...ids, lat, lng, speedKmh: 96, recordedAt: startedAt + offsetMs };
    return storeDocuments('trackPoints', [point]);
  };
  await storePoint('kortrijk', -HOUR_MS, 50.82, 3.26);
  await storePoint('lokeren', HOUR_MS, 51.1, 3.99);
  const page = await openAppAs(company.client);
  await pressButton(page, /^Completed: /);
  await openMissionDetail(page, mission);

  await captureQueryStates(page, 'detail/fine', () => pressButton(page, 'Answer a fine'));
  await findText(page, 'Not recorded at that time').waitFor();
  await captureScreen(page, 'detail/fine-gap');

  await storePoint('ghent', 30_000, 51.03, 3.72);
  await findText(page, /was driving/).waitFor();
  await captureScreen(page, 'detail/fine-tracked');
});
