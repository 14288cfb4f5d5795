import { readStoredDocuments, storeDocuments } from '@/dev/emulators/adminDatabase';
import type { Mission } from '@/domain';
import { drawSignature, openMission } from '../support/browser/driverActions';
import { expect, test } from '../support/browser/fixtures';
import { openMissionDetail } from '../support/browser/missionDetailActions';
import {
  answerDialog,
  chooseOption,
  fillField,
  findText,
  pressButton,
} from '../support/browser/pageActions';
import { advanceMission } from '../support/emulator/advanceMission';
import { captureScreen } from './captureScreen';
import { captureWithPhotos } from './captureWithPhotos';
import { scrollToTop } from './missionDetailData';

async function storeLostKey({ id }: Mission): Promise<void> {
  const inspections = await readStoredDocuments('inspections', 'missionId', id);
  const notes = 'I lost the spare key at the fuel stop and saw the scratch there. Dispatch knows.';
  await storeDocuments(
    'inspections',
    inspections.map((inspection) =>
      inspection.kind === 'arrival'
        ? { ...inspection, keyCount: 1, notes }
        : { ...inspection, keyCount: 2 },
    ),
  );
}

test('signing at the pickup', async ({ company, openAppAs }) => {
  await advanceMission(company, 'picked_up', { hasDepartureDamage: true });
  const page = await openAppAs(company.driver);
  await openMission(page);
  await pressButton(page, 'Nobody to sign');
  await captureScreen(page, 'signing/pickup-unsigned');

  await pressButton(page, 'Sign after all');
  await captureWithPhotos(page, 'signing/pickup-review');

  await pressButton(page, 'Continue to sign');
  await pressButton(page, 'Confirm handover');
  await captureScreen(page, 'signing/pickup-validation');
});

test('signing at the drop-off', async ({ company, openAppAs }) => {
  const mission = await advanceMission(company, 'delivered', {
    hasDepartureDamage: true,
    hasNewDamage: true,
    signatureRoles: ['driver'],
  });
  await storeLostKey(mission);
  const page = await openAppAs(company.driver);
  await openMission(page);
  await pressButton(page, 'Hand to recipient');
  await captureWithPhotos(page, 'signing/review');

  await pressButton(page, 'Back');
  await captureScreen(page, 'signing/leaving');
  await answerDialog(page, 'Stay here');

  await pressButton(page, 'Continue to sign');
  await fillField(page, 'Your full name', 'Lotte Claes');
  await fillField(page, 'Email for a copy (optional)', 'lotte.claes@example.com');
  await fillField(page, 'Remarks (optional)', 'Please send a replacement key.');
  await drawSignature(page);
  await captureScreen(page, 'signing/sign');
  await expect(findText(page, /^I received/)).toBeInViewport({ ratio: 1 });

  await pressButton(page, 'Confirm delivery');
  await captureScreen(page, 'signing/thanks');

  await pressButton(page, 'I’m the driver');
  await pressButton(page, /^Lotte Claes/);
  await captureScreen(page, 'signing/signed-statement');
});

test('the records of a replaced driver', async ({ company, openAppAs }) => {
  const mission = await advanceMission(company, 'delivered', {
    signatureRoles: ['driver', 'recipient'],
    recipientRemarks: 'Deep dent on the boot.',
  });
  await storeDocuments('missions', [
    {
      ...mission,
      status: 'accepted',
      driverId: 'replacement',
      driverName: 'Sofia Ricci',
      departureInspectionId: null,
      arrivalInspectionId: null,
    },
  ]);
  const page = await openAppAs(company.dispatcher);
  await openMissionDetail(page, mission);
  await chooseOption(page, 'Inspections');
  await scrollToTop(findText(page, /^Recorded by/));
  await captureWithPhotos(page, 'signing/replaced-driver');
});
