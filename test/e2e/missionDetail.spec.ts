import { readFile } from 'node:fs/promises';
import type { Page } from '@playwright/test';
import { getDistanceMeters, SECOND_MS, type Coordinates } from '@/domain';
import { drawSignature } from '../support/browser/driverActions';
import { expect, test } from '../support/browser/fixtures';
import {
  findViewerPhoto,
  openComparison,
  openMissionDetail,
} from '../support/browser/missionDetailActions';
import {
  chooseOption,
  fillField,
  findText,
  getGestureArea,
  pressButton,
  setDevSettings,
} from '../support/browser/pageActions';
import { advanceMission } from '../support/emulator/advanceMission';

async function getMarkerDistanceMeters(page: Page, destination: Coordinates): Promise<number> {
  const marker = page.locator('[data-coordinates]', { has: page.getByLabel('Current position') });
  const [lat, lng] = (await marker.getAttribute('data-coordinates'))!.split(',').map(Number);
  return getDistanceMeters({ lat: lat!, lng: lng! }, destination);
}

async function swipeLeft(page: Page): Promise<void> {
  const { y, height } = await getGestureArea(findViewerPhoto(page));
  await page.mouse.move(350, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(40, y + height / 2, { steps: 10 });
  await page.mouse.up();
}

/** Moves two fingers from 40 px to 320 px apart. Playwright itself has no multi-touch input. */
async function pinchOut(page: Page): Promise<void> {
  const { y, height } = await getGestureArea(findViewerPhoto(page));
  const session = await page.context().newCDPSession(page);
  for (let offset = 20; offset <= 160; offset += 10) {
    await session.send('Input.dispatchTouchEvent', {
      type: offset === 20 ? 'touchStart' : 'touchMove',
      touchPoints: [-offset, offset].map((x, id) => ({ id, x: 195 + x, y: y + height / 2 })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
}

async function getPhotoScale(page: Page): Promise<number> {
  const box = await findViewerPhoto(page).boundingBox();
  return box!.width / page.viewportSize()!.width;
}

test('acceptance 9: the client’s map marker follows a moving driver within 30 s', async ({
  company,
  openAppAs,
}) => {
  const mission = await advanceMission(company, 'in_transit', { shouldUploadPhotos: false });
  const clientPage = await openAppAs(company.client);
  await openMissionDetail(clientPage, mission);
  const driverPage = await openAppAs(company.driver);

  await setDevSettings(driverPage, { isDriving: true });

  const initialMeters = await getMarkerDistanceMeters(clientPage, mission.drop);
  await expect
    .poll(() => getMarkerDistanceMeters(clientPage, mission.drop), { timeout: 30 * SECOND_MS })
    .toBeLessThan(initialMeters);
});

test('a client cancels a transfer with a reason', async ({ company, openAppAs }) => {
  const mission = await advanceMission(company, 'assigned');
  const page = await openAppAs(company.client);
  await openMissionDetail(page, mission);
  await pressButton(page, 'Cancel transfer');
  await fillField(page, 'Reason', 'The vehicle was sold.');

  await pressButton(page, 'Confirm cancellation');

  await expect(findText(page, `By ${company.client.fullName}`)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(findText(page, 'The vehicle was sold.')).toBeVisible();
});

test('a client swipes from a departure photo to the arrival’s, and double-taps to zoom', async ({
  company,
  openAppAs,
}) => {
  const mission = await advanceMission(company, 'delivered', { hasNewDamage: true });
  const page = await openAppAs(company.client);
  await openMissionDetail(page, mission);
  await openComparison(page);
  await pressButton(page, 'Left at departure');
  const photo = findViewerPhoto(page);

  await swipeLeft(page);
  await findText(page, 'Arrival inspection').waitFor();
  await expect.poll(async () => (await photo.boundingBox())?.x).toBe(0);
  await page.mouse.dblclick(200, 400);

  await expect.poll(() => getPhotoScale(page)).toBeGreaterThan(2);
});

test('pinching zooms a photo', async ({ company, openAppAs }) => {
  const mission = await advanceMission(company, 'picked_up');
  const page = await openAppAs(company.client);
  await openMissionDetail(page, mission);
  await chooseOption(page, 'Inspections');
  await pressButton(page, /^Departure inspection/);
  await pressButton(page, 'Front photo');

  await pinchOut(page);

  await expect.poll(() => getPhotoScale(page)).toBeGreaterThan(2);
});

test('a client shares the condition report as a PDF', async ({ company, openAppAs }) => {
  const mission = await advanceMission(company, 'picked_up', { shouldUploadPhotos: false });
  const page = await openAppAs(company.client);
  await openMissionDetail(page, mission);
  const download = page.waitForEvent('download');

  await pressButton(page, 'Share condition report');

  expect(await readFile(await (await download).path(), 'latin1')).toMatch(/^%PDF-/);
});

test('a client signs remotely, which lets the driver complete', async ({ company, openAppAs }) => {
  const mission = await advanceMission(company, 'delivered', { signatureRoles: ['driver'] });
  const page = await openAppAs(company.client);
  await openMissionDetail(page, mission);
  await pressButton(page, 'Review and sign');
  await pressButton(page, 'Continue to sign');
  await fillField(page, 'Your full name', 'Hugo Lefèvre');
  await fillField(page, 'Remarks (optional)', 'Left in bay 4.');
  await drawSignature(page);

  await pressButton(page, 'Confirm delivery');

  await expect(page.getByRole('img', { name: 'Signature of Hugo Lefèvre' })).toBeVisible();
  await expect(
    advanceMission(company, 'completed', { missionId: mission.id, signatureRoles: [] }),
  ).resolves.toMatchObject({ status: 'completed' });
});
