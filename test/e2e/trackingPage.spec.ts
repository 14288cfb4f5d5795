import { getTransferAppUrl } from '@/domain';
import { expect, test } from '../support/browser/fixtures';
import { answerDialog, findText, pressButton, signIn } from '../support/browser/pageActions';
import { shareTrackingLink, storeTripToGhent } from '../support/emulator/trackingFixtures';

for (const [device, viewport] of Object.entries({
  phone: { width: 360, height: 640 },
  desktop: { width: 1280, height: 800 },
})) {
  test(`the tracking page fits a ${device}, with no script and nothing from elsewhere`, async ({
    company,
    page,
  }) => {
    const mission = await storeTripToGhent(company, {}, { shouldUploadPhotos: true });
    const url = await shareTrackingLink(company, mission);
    const requestedUrls: string[] = [];
    page.on('request', (request) => requestedUrls.push(request.url()));
    await page.setViewportSize(viewport);

    await page.goto(url);

    await expect(page.getByRole('heading', { level: 1 })).toContainText('reaches Antwerp');
    await expect(page.getByRole('img', { name: 'The car at pickup' })).not.toHaveJSProperty(
      'naturalWidth',
      0,
    );
    await expect(page.locator('script')).toHaveCount(0);
    await expect(page.locator('html')).toHaveJSProperty('scrollWidth', viewport.width);
    expect(requestedUrls).toEqual([url, `${url}/car.jpg`]);
  });
}

test('a client follows an email’s link through sign-in, and revokes the tracking link', async ({
  company,
  openApp,
  page: publicPage,
}) => {
  const mission = await storeTripToGhent(company);
  const url = await shareTrackingLink(company, mission);
  const page = await openApp();
  await page.goto(
    `/#${getTransferAppUrl({ organizationId: company.clientOrg.id, appRole: 'client', missionId: mission.id })}`,
  );
  await signIn(page, company.client);
  await pressButton(page, /^Tracking link/);
  await pressButton(page, 'Revoke link');
  await answerDialog(page, 'Revoke');
  await findText(page, 'Link revoked').waitFor();

  await publicPage.goto(url);

  await expect(publicPage.getByRole('heading')).toHaveText('This link no longer works');
});
