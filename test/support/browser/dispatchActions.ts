import type { Page } from '@playwright/test';
import { chooseOption, fillField, findButton, openTab, pressButton } from './pageActions';

export async function fillAssignment(
  page: Page,
  driverName: string,
  priceText: string,
): Promise<void> {
  await chooseOption(page, new RegExp(driverName));
  await fillField(page, 'Driver fee', priceText);
}

export async function submitAssignment(page: Page): Promise<void> {
  const submitButton = findButton(page, /^Assign .* for /);
  await submitButton.click();
  await submitButton.waitFor({ state: 'detached' });
}

/** Assigns the board's first request. It starts and ends on the Dispatch tab. */
export async function assignNextRequest(
  page: Page,
  driverName: string,
  priceText: string,
): Promise<void> {
  await findButton(page, /^Assign KR-/)
    .first()
    .click();
  await fillAssignment(page, driverName, priceText);
  await submitAssignment(page);
}

/**
 * Offers the suggested plan of the first day with open transfers, in three taps from any tab.
 * `feeText` is needed without driver rates.
 */
export async function offerSuggestedPlan(page: Page, feeText?: string): Promise<void> {
  await openTab(page, 'Plan');
  await pressButton(page, 'Suggest a plan');
  if (feeText) await fillField(page, 'Fee for each transfer', feeText);
  const offerButton = findButton(page, /^Offer \d+ transfer/);
  await offerButton.click();
  await offerButton.waitFor({ state: 'detached' });
}
