import { expect, type Page } from '@playwright/test';
import { captureScreen } from './captureScreen';

/** Waits until the visible photos have loaded. */
export async function captureWithPhotos(page: Page, name: string): Promise<void> {
  const spinners = page.locator('[role=progressbar][aria-hidden]').filter({ visible: true });
  await expect(spinners).toHaveCount(0);
  await captureScreen(page, name);
}
