import type { Locator, Page } from '@playwright/test';
import type { Mission } from '@/domain';
import { chooseOption, pressButton } from './pageActions';

/** Starts on a list that shows `mission`. */
export async function openMissionDetail(page: Page, mission: Mission): Promise<void> {
  await pressButton(page, new RegExp(mission.reference));
  await page.getByRole('radio', { name: 'Timeline' }).waitFor();
}

/** Starts on the detail of a delivered mission. */
export async function openComparison(page: Page): Promise<void> {
  await chooseOption(page, 'Inspections');
  await pressButton(page, 'Compare side by side');
}

/** The full-size photo on the viewer's current page. */
export function findViewerPhoto(page: Page): Locator {
  return page.locator('img[src*="original.jpg"]:not([aria-hidden=true] *)');
}
