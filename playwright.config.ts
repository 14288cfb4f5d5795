import { defineConfig } from '@playwright/test';
import { getLaunchOptions, PHONE_CONTEXT_OPTIONS } from './test/support/browser/browserOptions';

const EXPORTED_PREVIEW_PORT = 8090;

// Setting PREVIEW_URL to the address of `npm run dev` runs the tests without exporting the preview.
const PREVIEW_URL = process.env.PREVIEW_URL;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: process.env.PLAYWRIGHT_OUTPUT,
  workers: 1,
  timeout: 300_000,
  expect: { timeout: 30_000 },
  // The Firestore emulator can drop a commit's triggers when a page reloads during it.
  retries: process.env.CI ? 1 : 0,
  forbidOnly: true,
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT_OPTIONS,
    baseURL: PREVIEW_URL ?? `http://localhost:${EXPORTED_PREVIEW_PORT}`,
    actionTimeout: 30_000,
    launchOptions: getLaunchOptions(),
    screenshot: 'only-on-failure',
  },
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `expo serve dev/preview/dist --port ${EXPORTED_PREVIEW_PORT}`,
        cwd: __dirname,
        port: EXPORTED_PREVIEW_PORT,
      },
});
