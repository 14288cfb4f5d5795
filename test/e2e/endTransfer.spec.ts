import { CLOSURE_OUTCOME_LABELS, type ClosureOutcome, type MissionStatus } from '@/domain';
import { expect, test } from '../support/browser/fixtures';
import {
  fillEndTransferSheet,
  openMissionDetail,
  pressMissionRow,
} from '../support/browser/missionDetailActions';
import { findText, pressButton } from '../support/browser/pageActions';
import { advanceMission } from '../support/emulator/advanceMission';

const REASON = 'Agreed with the branch by phone.';

const CASES: [ClosureOutcome, MissionStatus][] = [
  ['wasted_trip', 'accepted'],
  ['left_at_garage', 'in_transit'],
  ['returned_to_pickup', 'picked_up'],
  ['delivered_unsigned', 'delivered'],
];

for (const [outcome, status] of CASES) {
  test(`each role sees the outcome ${outcome} with its own amount`, async ({
    company,
    openAppAs,
  }) => {
    const mission = await advanceMission(company, status, { shouldUploadPhotos: false });
    const [dispatcherPage, clientPage, driverPage] = await Promise.all([
      openAppAs(company.dispatcher),
      openAppAs(company.client),
      openAppAs(company.driver),
    ]);
    await openMissionDetail(dispatcherPage, mission);
    await openMissionDetail(clientPage, mission);
    await pressMissionRow(driverPage, mission);
    const sheet = await fillEndTransferSheet(dispatcherPage, outcome, REASON);

    await pressButton(sheet, 'End transfer');

    await expect(sheet).toBeHidden();
    for (const page of [dispatcherPage, clientPage, driverPage]) {
      await expect(findText(page, CLOSURE_OUTCOME_LABELS[outcome]).first()).toBeVisible();
      await expect(findText(page, new RegExp(REASON)).first()).toBeVisible();
    }
    await expect(findText(clientPage, '€60.00').first()).toBeVisible();
    await expect(findText(driverPage, '€45.00').first()).toBeVisible();
    await expect(findText(clientPage, /€45/)).toHaveCount(0);
    await expect(findText(driverPage, /€60/)).toHaveCount(0);
  });
}
