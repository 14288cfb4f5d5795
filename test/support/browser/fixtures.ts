import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';
import { clearDatabase } from '../emulator/clearDatabase';
import { createTestCompany, type TestCompany } from '../emulator/createTestCompany';
import { disconnectTestUsers } from '../emulator/createTestUser';
import { pressButton, setDevSettings, signIn } from './pageActions';

interface Fixtures {
  company: TestCompany;
  /** Opens the app, signed out, in a browser context of its own: a separate phone. */
  openApp: () => Promise<Page>;
  /** Opens the app, signs in as a member of one organization, and picks that organization. */
  openAppAs: (user: { email: string }) => Promise<Page>;
}

export const test = baseTest.extend<Fixtures>({
  company: async ({}, provide) => provide(await createTestCompany()),

  openApp: async ({ browser }, provide) => {
    const contexts: BrowserContext[] = [];
    const pageErrors: Error[] = [];
    await provide(async () => {
      const context = await browser.newContext({ reducedMotion: 'reduce' });
      contexts.push(context);
      // Under `npm run dev`, these sockets would reload the page whenever a file is saved.
      await context.routeWebSocket(/\/(hot|message)/, () => {});
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      await page.goto('/');
      await setDevSettings(page, { isMenuVisible: false });
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    await disconnectTestUsers();
    // With `PREVIEW_URL`, the database is that of `npm run dev` and holds the developer's data.
    if (!process.env.PREVIEW_URL) await clearDatabase();
    expect(pageErrors).toEqual([]);
  },

  openAppAs: ({ openApp }, provide) =>
    provide(async (user) => {
      const page = await openApp();
      await signIn(page, user);
      await pressButton(page, /Request and track|Assign drivers|Run your missions/);
      await page.getByRole('tab', { name: 'Settings' }).waitFor();
      return page;
    }),
});

export { expect };
