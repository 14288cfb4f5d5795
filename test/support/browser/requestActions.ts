import type { Page } from '@playwright/test';
import { fillField, findText, pressButton } from './pageActions';

type StopLabel = 'Pickup' | 'Drop-off';

export async function chooseVehicle(page: Page, plate: string): Promise<void> {
  await pressButton(page, /^Choose a vehicle|Change$/);
  await page.getByRole('dialog').getByRole('button', { name: plate }).click();
}

export async function searchPlace(page: Page, stop: StopLabel, text: string): Promise<void> {
  await pressButton(page, new RegExp(`^${stop}:`));
  await fillField(page, 'Search places', text);
}

/** Searches for `text`, and confirms the first result whose name contains `resultName`. */
export async function choosePlace(
  page: Page,
  stop: StopLabel,
  text: string,
  resultName = text,
): Promise<void> {
  await searchPlace(page, stop, text);
  await page.getByRole('dialog').getByRole('button', { name: resultName }).first().click();
  await pressButton(page, 'Use this place');
}

/** Leaves the contact sheet open. */
export async function fillContact(
  page: Page,
  stop: StopLabel,
  name: string,
  phone: string,
): Promise<void> {
  await pressButton(page, new RegExp(`^${stop} contact:`));
  await fillField(page, 'Contact name', name);
  await fillField(page, 'Contact phone', phone);
}

export async function addContact(
  page: Page,
  stop: StopLabel,
  name: string,
  phone: string,
): Promise<void> {
  await fillContact(page, stop, name, phone);
  await pressButton(page, 'Use this contact');
}

/** Fills the open request form with a transfer from Lille to Antwerpen. */
export async function fillRequest(page: Page, plate: string): Promise<void> {
  await chooseVehicle(page, plate);
  await choosePlace(page, 'Pickup', '18 rue des Tisserands, 59000 Lille');
  await addContact(page, 'Pickup', 'Marc Delorme', '+33 6 39 98 41 07');
  await choosePlace(page, 'Drop-off', 'Zeilmakerskaai 42, Antwerp');
  await addContact(page, 'Drop-off', 'Lotte Claes', '+32 470 00 18 26');
}

export async function submitRequest(page: Page): Promise<void> {
  await pressButton(page, 'Request transfer');
  await findText(page, /^Transfer KR-\d+ requested$/).waitFor();
}

/** Requests a transfer of the vehicle `plate`, starting and ending on the Transfers tab. */
export async function requestTransfer(page: Page, plate: string): Promise<void> {
  await pressButton(page, 'New request');
  await fillRequest(page, plate);
  await submitRequest(page);
}
