import type { Page } from '@playwright/test';
import { findButton, findText, setDevSettings } from '../support/browser/pageActions';
import { captureScreen } from './captureScreen';

/**
 * Captures the loading, offline and error states of the screen that `openScreen` opens, and leaves it
 * open with its content. The page must not have loaded that screen's data before.
 */
export async function captureQueryStates(
  page: Page,
  name: string,
  openScreen: () => Promise<void>,
): Promise<void> {
  await setDevSettings(page, { reads: 'pending' });
  await openScreen();
  await page
    .getByRole('progressbar', { name: /^Loading/ })
    .first()
    .waitFor();
  await captureScreen(page, `${name}-loading`);

  await setDevSettings(page, { isOffline: true });
  await findText(page, 'Offline').waitFor();
  await captureScreen(page, `${name}-offline`);

  await setDevSettings(page, { isOffline: false, reads: 'failing' });
  const retryButton = findButton(page, 'Try again').last();
  await retryButton.waitFor();
  await captureScreen(page, `${name}-error`);

  await setDevSettings(page, { reads: 'normal' });
  await retryButton.click();
}
