import type { Page } from '@playwright/test';
import { chooseOption, fillField, findButton, pressButton } from './pageActions';

export async function fillAssignment(
  page: Page,
  driverName: string,
  priceText: string,
): Promise<void> {
  await chooseOption(page, new RegExp(driverName));
  await fillField(page, 'Price', priceText);
}

export async function submitAssignment(page: Page): Promise<void> {
  const submitButton = findButton(page, /^Assign .* for /);
  await submitButton.click();
  await submitButton.waitFor({ state: 'detached' });
}

/** Starts on the Dispatch tab, and ends there if no other request is waiting. */
export async function assignNextRequest(
  page: Page,
  driverName: string,
  priceText: string,
): Promise<void> {
  await pressButton(page, 'Assign next request');
  await fillAssignment(page, driverName, priceText);
  await submitAssignment(page);
}
