import type { Page } from '@playwright/test';
import { getTransferAppUrl, type Mission } from '@/domain';
import { expect, test } from '../support/browser/fixtures';
import { findText, pressButton } from '../support/browser/pageActions';
import { advanceMission } from '../support/emulator/advanceMission';
import { storeMission } from '../support/emulator/createTestCompany';
import { waitForEmail } from '../support/emulator/readInbox';
import { shareTrackingLink, storeTripToGhent } from '../support/emulator/trackingFixtures';
import { captureScreen } from './captureScreen';

const LONG_NAME = 'Internationale Fahrzeugüberführungen Lindner & Söhne';
const VIEWPORTS = [
  { width: 390, height: 844 },
  { width: 1280, height: 800 },
];

/** For a web page or an email, which has neither the app's type scale nor its safe areas. */
async function capturePage(page: Page, name: string): Promise<void> {
  for (const viewport of VIEWPORTS) {
    await page.setViewportSize(viewport);
    const path = `screenshots/${viewport.width}x${viewport.height}/${name}.png`;
    await page.screenshot({ path, fullPage: true });
    await expect(page.locator('html')).toHaveJSProperty('scrollWidth', viewport.width);
  }
}

test('the tracking page', async ({ company, page }) => {
  const missions: Record<string, Mission> = {
    booked: await storeMission(company, { status: 'accepted', logisticsOrgName: LONG_NAME }),
    'in-transit': await storeTripToGhent(company, {}, { shouldUploadPhotos: true }),
    stale: await storeTripToGhent(company, {}, { positionAgeMinutes: 12 }),
    completed: await advanceMission(company, 'completed', { hasNewDamage: true }),
    cancelled: await storeMission(company, { status: 'cancelled', endedAt: Date.now() }),
  };
  for (const [state, mission] of Object.entries(missions)) {
    await page.goto(await shareTrackingLink(company, mission));
    await capturePage(page, `tracking-${state}`);
  }

  await page.goto(`${page.url()}-revoked`);
  await capturePage(page, 'tracking-unavailable');

  await page.setContent((await waitForEmail(company.client.email, 'Completed')).html);
  await capturePage(page, 'email-completed');
});

test('the tracking link sheet', async ({ company, openAppAs }) => {
  const mission = await storeMission(company, { status: 'accepted' });
  const page = await openAppAs(company.client);
  await page.goto(
    `/#${getTransferAppUrl({ organizationId: company.clientOrg.id, appRole: 'client', missionId: mission.id })}`,
  );
  await pressButton(page, /^Tracking link/);
  await findText(page, /^Never shows/).waitFor();
  await captureScreen(page, 'tracking-link');

  await shareTrackingLink(company, mission);
  await findText(page, 'A link is active').waitFor();
  await captureScreen(page, 'tracking-link-active');
});
