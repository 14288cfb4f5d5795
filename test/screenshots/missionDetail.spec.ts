import { HOUR_MS, MINUTE_MS } from '@/domain';
import { test } from '../support/browser/fixtures';
import { openMissionDetail, pressMissionRow } from '../support/browser/missionDetailActions';
import {
  chooseOption,
  fillField,
  findText,
  openTab,
  pressButton,
  setDevSettings,
} from '../support/browser/pageActions';
import { advanceMission } from '../support/emulator/advanceMission';
import { captureQueryStates } from './captureQueryStates';
import { captureScreen } from './captureScreen';
import {
  backdateHistory,
  recordExceptions,
  scrollToTop,
  storeLongText,
  storeTrack,
} from './missionDetailData';

test('a requested transfer', async ({ company, openAppAs }) => {
  const mission = await advanceMission(company, 'requested');
  const page = await openAppAs(company.client);
  await findText(page, mission.vehicle.plate!).waitFor();
  await captureQueryStates(page, 'detail/detail', () => pressMissionRow(page, mission));
  await chooseOption(page, 'Inspections');
  await captureScreen(page, 'detail/inspections-empty');
  await chooseOption(page, 'Expenses');
  await findText(page, 'No expenses').waitFor();
  await captureScreen(page, 'detail/expenses-empty');
  await chooseOption(page, 'Timeline');
  await captureScreen(page, 'detail/requested');

  await scrollToTop(findText(page, 'Details'));
  await captureScreen(page, 'detail/actions');
  await pressButton(page, 'Cancel transfer');
  await pressButton(page, 'Confirm cancellation');
  await captureScreen(page, 'detail/cancel-validation');

  await fillField(page, 'Reason', 'The vehicle was sold at the branch.');
  await pressButton(page, 'Confirm cancellation');
  await findText(page, 'Cancelled at').waitFor();
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await scrollToTop(page.getByRole('img', { name: 'Map' }));
  await captureScreen(page, 'detail/cancelled');
});

test('a transfer in transit', async ({ company, openAppAs }) => {
  const mission = await advanceMission(company, 'in_transit', { shouldUploadPhotos: false });
  await backdateHistory(mission, Date.now() - HOUR_MS);
  const page = await openAppAs(company.client);
  await openMissionDetail(page, mission);
  await page.getByRole('img', { name: 'Map' }).waitFor();
  await captureScreen(page, 'detail/no-position');

  await storeTrack(mission, 0, {
    trackingStatus: 'unavailable',
    lastPoint: null,
    routePolyline: '',
  });
  await findText(page, 'Live tracking unavailable').waitFor();
  await captureScreen(page, 'detail/tracking-unavailable');

  await storeTrack(mission, Date.now());
  await findText(page, 'Estimated arrival').waitFor();
  await captureScreen(page, 'detail/in-transit');

  await backdateHistory(
    { ...mission, deadline: Date.now() + 15 * MINUTE_MS },
    Date.now() - HOUR_MS,
  );
  await findText(page, 'At risk').waitFor();
  await captureScreen(page, 'detail/at-risk');

  await storeTrack(mission, Date.now() - 12 * MINUTE_MS);
  await findText(page, 'Not live').waitFor();
  await captureScreen(page, 'detail/stale');

  await recordExceptions(company, mission);
  await findText(page, /odometer corrected/).waitFor();
  await scrollToTop(findText(page, 'Accepted'));
  await captureScreen(page, 'detail/timeline-events');
  await scrollToTop(findText(page, 'Route'));
  await captureScreen(page, 'detail/route');

  await storeLongText(mission);
  await findText(page, 'VIN').waitFor();
  await captureScreen(page, 'detail/route-long-text');
  await setDevSettings(page, { isOffline: true });
  await scrollToTop(page.getByRole('img', { name: 'Map' }));
  await captureScreen(page, 'detail/offline-long-text');
});

test('a completed transfer', async ({ company, openAppAs }) => {
  const mission = await advanceMission(company, 'completed', {
    hasNewDamage: true,
    recipientRemarks: 'The second key was in the glovebox.',
    expenses: [
      { category: 'fuel', amountCents: 4820 },
      { category: 'toll', amountCents: 760 },
      { category: 'transport_back', amountCents: 2140, currency: 'GBP' },
    ],
  });
  await backdateHistory(mission, Date.now());
  const page = await openAppAs(company.client);
  await pressButton(page, /^Completed:/);
  await openMissionDetail(page, mission);
  await page.getByRole('img', { name: 'Map' }).waitFor();
  await captureScreen(page, 'detail/completed');

  await chooseOption(page, 'Expenses');
  await findText(page, 'Toll').waitFor();
  await scrollToTop(findText(page, 'Arrived'));
  await captureScreen(page, 'detail/expenses');
  await scrollToTop(findText(page, 'Signatures'));
  await captureScreen(page, 'detail/signatures');

  const driverPage = await openAppAs(company.driver);
  await openTab(driverPage, 'History');
  await openMissionDetail(driverPage, mission);
  await findText(driverPage, 'Your pay').waitFor();
  await captureScreen(driverPage, 'detail/driver');
});
