import type { Locator, Page } from '@playwright/test';
import { CLOSURE_OUTCOME_LABELS, type ClosureOutcome, type Mission } from '@/domain';
import { chooseOption, fillField, findButton, pressButton } from './pageActions';

/** A row names the plate or the reference. The same mission can also be in Needs attention. */
export function pressMissionRow(page: Page, { reference, vehicle }: Mission): Promise<void> {
  return findButton(page, new RegExp(`^(?!Assign |Call ).*(${reference}|${vehicle.plate})`))
    .first()
    .click();
}

/** Starts on a list that shows `mission`. */
export async function openMissionDetail(page: Page, mission: Mission): Promise<void> {
  await pressMissionRow(page, mission);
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

/** Starts on the dispatcher's detail, and leaves the filled End transfer sheet open. */
export async function fillEndTransferSheet(
  page: Page,
  outcome: ClosureOutcome,
  reason: string,
): Promise<Locator> {
  await pressButton(page, 'End transfer');
  const sheet = page.getByRole('dialog').first();
  await chooseOption(sheet, CLOSURE_OUTCOME_LABELS[outcome]);
  if (outcome === 'left_at_garage') {
    await pressButton(sheet, /^Where the car is/);
    await fillField(page, 'Search places', 'Garage Maes, Aalter');
    await page.getByRole('button', { name: 'Garage Maes' }).first().click();
    await pressButton(page, 'Use this place');
  }
  await fillField(sheet, 'Driver pay', '45');
  await fillField(sheet, 'Client charge', '60');
  await fillField(sheet, /^Reason/, reason);
  return sheet;
}
