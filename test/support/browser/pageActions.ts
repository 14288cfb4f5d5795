import { expect, type Locator, type Page } from '@playwright/test';
import { TEST_PASSWORD } from '../emulator/createTestUser';

type Scope = Page | Locator;
type Name = string | RegExp;

/** Other tabs and lower screens stay in the DOM, hidden, so their text must not match. */
export function findText(scope: Scope, text: Name): Locator {
  const exposedElements = scope.locator(':not([aria-hidden=true] *)');
  return scope.getByText(text, { exact: true }).and(exposedElements).filter({ visible: true });
}

export function findButton(scope: Scope, name: Name): Locator {
  return scope.getByRole('button', { name, exact: true });
}

export function findField(scope: Scope, name: Name): Locator {
  return scope.getByRole('textbox', { name, exact: true });
}

export function pressButton(scope: Scope, name: Name): Promise<void> {
  return findButton(scope, name).click();
}

/**
 * Resolves to the bounding box of `element` once it can be touched. Unlike a click, raw mouse and
 * touch input does not wait for the `TapShield` that the previous button raised.
 */
export async function getGestureArea(element: Locator) {
  await element.waitFor();
  await expect(element.page().getByTestId('tap-shield')).toHaveCount(0);
  return (await element.boundingBox())!;
}

export function fillField(scope: Scope, name: Name, text: string): Promise<void> {
  return findField(scope, name).fill(text);
}

export function chooseOption(scope: Scope, name: Name): Promise<void> {
  return scope.getByRole('radio', { name, exact: true }).click();
}

export function openTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name }).click();
}

export function answerDialog(page: Page, buttonName: Name): Promise<void> {
  return pressButton(page.getByRole('alertdialog'), buttonName);
}

/** `value` is `YYYY-MM-DD` for a date field and `YYYY-MM-DDTHH:mm` for a date and time field. */
export async function pickDate(page: Page, label: string, value: string): Promise<void> {
  await pressButton(page, new RegExp(`^${label}:`));
  await page.locator('input[type^=date]').fill(value);
  await pressButton(page, 'Done');
}

export async function signIn(page: Page, user: { email: string }): Promise<void> {
  await fillField(page, 'Email', user.email);
  await fillField(page, 'Password', TEST_PASSWORD);
  await pressButton(page, 'Sign in');
}

/** Changes what the dev menu controls. The settings survive a reload. */
export function setDevSettings(page: Page, changes: Record<string, unknown>): Promise<void> {
  return page.evaluate((settings) => {
    const key = 'keyroute.devSettings';
    const newValue = JSON.stringify({
      ...JSON.parse(localStorage.getItem(key) ?? '{}'),
      ...settings,
    });
    localStorage.setItem(key, newValue);
    window.dispatchEvent(new StorageEvent('storage', { key, newValue }));
  }, changes);
}
