import { storeDocuments } from '@/dev/emulators/adminDatabase';
import { readMission, sendTransition } from '@/dev/seed/missions/sendTransition';
import { HOUR_MS } from '@/domain';
import {
  buildCustodyInput,
  createEventIds,
  createSecondDriver,
  editRequest,
  reassignDriver,
} from '../functions/missions/missionFixtures';
import { test } from '../support/browser/fixtures';
import { fillEndTransferSheet, openMissionDetail } from '../support/browser/missionDetailActions';
import { chooseOption, fillField, findText, pressButton } from '../support/browser/pageActions';
import { advanceMission } from '../support/emulator/advanceMission';
import { buildRateCard } from '../support/pricingBuilders';
import { captureScreen } from './captureScreen';
import { recordExceptions, scrollToTop, storeTrack } from './missionDetailData';

test('a problem that ends a transfer', async ({ company, openAppAs }) => {
  await storeDocuments('rateCards', [buildRateCard({ logisticsOrgId: company.logisticsOrg.id })]);
  const mission = await advanceMission(company, 'in_transit', {
    shouldUploadPhotos: false,
    priceCents: 6500,
  });
  await storeTrack(mission, Date.now());
  await recordExceptions(company, mission);
  const [page, clientPage] = await Promise.all([
    openAppAs(company.dispatcher),
    openAppAs(company.client),
  ]);
  await openMissionDetail(page, mission);
  await openMissionDetail(clientPage, mission);
  await captureScreen(clientPage, 'exceptions/problem-client');

  await pressButton(page, 'Reply');
  await fillField(page, 'Your reply', 'Stay with the car. A tow truck is on its way.');
  await captureScreen(page, 'exceptions/problem-reply');
  await pressButton(page, 'Send reply');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await captureScreen(page, 'exceptions/problem-dispatcher');

  const reason = 'Engine won’t start after a stop. Towed to the garage, keys left at reception.';
  const sheet = await fillEndTransferSheet(page, 'left_at_garage', reason);
  await scrollToTop(findText(sheet, 'Peugeot 308'));
  await captureScreen(page, 'exceptions/end-transfer');
  await pressButton(sheet, 'End transfer');
  await findText(clientPage, 'The car is at').waitFor();
  await captureScreen(clientPage, 'exceptions/closed-client');
  await scrollToTop(findText(page, 'Carrier'));
  await captureScreen(page, 'exceptions/closed-dispatcher');
});

test('a change to an accepted transfer', async ({ company, openAppAs }) => {
  const mission = await advanceMission(company, 'accepted');
  const arrival = { stopKind: 'pickup', position: mission.pickup, occurredAt: Date.now() } as const;
  await company.driver.call('reportArrival', { ...createEventIds(mission), ...arrival });
  await editRequest(company.dispatcher, mission, {
    deadline: mission.deadline + HOUR_MS,
    drop: { ...mission.drop, address: 'Noorderlaan 127' },
  });
  const page = await openAppAs(company.dispatcher);
  await openMissionDetail(page, mission);
  await captureScreen(page, 'exceptions/unacknowledged');

  await scrollToTop(page.getByRole('radio', { name: 'Timeline' }));
  await captureScreen(page, 'exceptions/timeline-changes');

  await pressButton(page, 'End transfer');
  await pressButton(page.getByRole('dialog'), 'End transfer');
  await findText(page, 'Choose what happened.').waitFor();
  await captureScreen(page, 'exceptions/end-transfer-validation');
});

test('a custody report', async ({ company, openAppAs }) => {
  const { client, dispatcher, driver } = company;
  const offer = await advanceMission(company, 'assigned');
  const drop = {
    ...offer.drop,
    address: 'Kempische Steenweg 12',
    locality: 'Hasselt',
    lat: 50.93,
    lng: 5.34,
  };
  await editRequest(client, offer, { drop });
  await reassignDriver(
    dispatcher,
    await readMission(dispatcher, offer.id),
    await createSecondDriver(company),
  );
  await driver.call('reportCustody', buildCustodyInput(offer, 'deliver'));
  const [page, clientPage] = await Promise.all([openAppAs(dispatcher), openAppAs(client)]);
  await openMissionDetail(clientPage, offer);
  await captureScreen(clientPage, 'exceptions/custody-client');
  await openMissionDetail(page, offer);
  await captureScreen(page, 'exceptions/custody-dispatcher');

  await pressButton(page, 'Decide');
  await chooseOption(page, /^Keep the change/);
  await captureScreen(page, 'exceptions/custody-keep');
  await chooseOption(page, /^Accept this driver’s work/);
  await captureScreen(page, 'exceptions/custody-accept');

  await pressButton(page, 'Accept the work');
  await page.getByRole('dialog').waitFor({ state: 'hidden' });
  await sendTransition(driver, offer, { action: 'accept' });
  await scrollToTop(page.getByRole('radio', { name: 'Timeline' }));
  await captureScreen(page, 'exceptions/custody-timeline');
});
