import type { Page } from '@playwright/test';
import { fillField, findButton, findText, pressButton } from './pageActions';

// Each action starts on the vehicle list.

export async function createFleet(page: Page, name: string): Promise<void> {
  await pressButton(page, 'Manage and import');
  await pressButton(page, 'New fleet');
  await fillField(page, 'Fleet name', name);
  await pressButton(page, 'Save fleet');
  await findButton(page, name).waitFor();
  await pressButton(page, 'Back');
}

export async function addVehicle(
  page: Page,
  vehicle: { plate: string; make: string; model: string },
): Promise<void> {
  await pressButton(page, 'Add vehicle');
  await fillField(page, 'Plate', vehicle.plate);
  await fillField(page, 'Make', vehicle.make);
  await fillField(page, 'Model', vehicle.model);
  await pressButton(page, 'Save vehicle');
  await findText(page, vehicle.plate).waitFor();
}

export async function openImport(page: Page): Promise<void> {
  await pressButton(page, 'Manage and import');
  await pressButton(page, /Import vehicles/);
}

/** Starts on the import screen. */
export async function chooseImportFile(
  page: Page,
  content: string | Buffer,
  name = 'fleet.csv',
): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, /^Choose a(nother)? file/);
  await (await fileChooser).setFiles({ name, mimeType: 'text/csv', buffer: Buffer.from(content) });
}
