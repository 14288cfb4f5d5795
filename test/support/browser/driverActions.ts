import type { Locator, Page } from '@playwright/test';
import { CHECKLIST_ANGLES, PHOTO_ANGLE_LABELS, type ChecklistAngle } from '@/domain';
import { answerDialog, chooseOption, fillField, getGestureArea, pressButton } from './pageActions';

type Point = readonly [x: number, y: number];

/** A looping stroke, as fractions of the pad's width and height. */
const SIGNATURE_POINTS = Array.from({ length: 40 }, (_, index): Point => {
  const amplitude = 0.3 - index * 0.005;
  return [
    0.18 + index * 0.016 + Math.sin(index * 0.7) * 0.06,
    0.48 + Math.cos(index * 0.7) * amplitude,
  ];
});

/** `point` is in fractions of the element's width and height. */
async function tapAt(element: Locator, [x, y]: Point): Promise<void> {
  const { width, height } = (await element.boundingBox())!;
  await element.click({ position: { x: x * width, y: y * height } });
}

export function openMission(page: Page, routeName = 'Lille to Antwerp'): Promise<void> {
  return pressButton(page, new RegExp(routeName));
}

export function resumeMission(page: Page): Promise<void> {
  return pressButton(page, /^Resume/);
}

export async function openMissionAction(page: Page, name: string | RegExp): Promise<void> {
  await pressButton(page, 'Contacts, expenses and problems');
  await pressButton(page.getByRole('dialog'), name);
}

/** Reports the arrival at a stop, and opens its inspection. */
export async function startInspection(page: Page, stopName: 'pickup' | 'drop-off'): Promise<void> {
  await pressButton(page, `I’m at the ${stopName}`);
  await pressButton(page, 'Start inspection');
}

/** Runs the camera session of an inspection that has no input yet. */
export async function takeInspectionPhotos(
  page: Page,
  skippedAngles: readonly ChecklistAngle[] = [],
): Promise<void> {
  await pressButton(page, 'Take photos');
  for (const angle of CHECKLIST_ANGLES) {
    await page.getByRole('heading', { name: PHOTO_ANGLE_LABELS[angle], exact: true }).waitFor();
    await pressButton(page, skippedAngles.includes(angle) ? 'Skip' : 'Take photo');
  }
}

/** Types the odometer, and sets the fuel level to about three quarters. */
export async function enterReadings(page: Page, odometerText: string): Promise<void> {
  await fillField(page, 'Odometer', odometerText);
  await tapAt(page.getByRole('slider'), [0.72, 0.5]);
}

async function confirmInspection(page: Page): Promise<void> {
  await pressButton(page, 'Complete inspection');
  await pressButton(page, /^Confirm (pickup|arrival)$/);
}

export async function runInspection(page: Page, odometerText: string): Promise<void> {
  await takeInspectionPhotos(page);
  await enterReadings(page, odometerText);
  await confirmInspection(page);
}

export async function addFormPhoto(page: Page, buttonName = 'Add photo'): Promise<void> {
  await pressButton(page, buttonName);
  await pressButton(page, 'Take photo');
  await page.getByRole('button', { name: 'Close camera' }).waitFor({ state: 'detached' });
}

/** Describes a minor scratch on the left rear door. */
export async function fillDamageForm(page: Page): Promise<void> {
  await tapAt(page.getByRole('img', { name: 'Car diagram' }), [0.63, 0.88]);
  await chooseOption(page, 'Scratch');
  await chooseOption(page, 'Minor');
  await fillField(page, 'Note', 'About 20 cm, below the handle');
  await addFormPhoto(page);
}

export async function fillExpenseForm(page: Page, category: string, amount: string): Promise<void> {
  await chooseOption(page, category);
  await fillField(page, 'Amount', amount);
  await addFormPhoto(page, 'Camera');
}

export function findSignaturePad(page: Page): Locator {
  return page.getByRole('img', { name: /^Signature pad/ });
}

export async function drawSignature(page: Page): Promise<void> {
  const pad = await getGestureArea(findSignaturePad(page));
  for (const [index, [x, y]] of SIGNATURE_POINTS.entries()) {
    await page.mouse.move(pad.x + x * pad.width, pad.y + y * pad.height);
    if (index === 0) await page.mouse.down();
  }
  await page.mouse.up();
}

export async function signAsDriver(page: Page): Promise<void> {
  await drawSignature(page);
  await pressButton(page, 'Save my signature');
}

export async function signAsRecipient(page: Page, signerName = 'Lotte Claes'): Promise<void> {
  await pressButton(page, 'Hand to recipient');
  await pressButton(page, 'Continue to sign');
  await fillField(page, 'Your full name', signerName);
  await drawSignature(page);
  await pressButton(page, 'Confirm delivery');
  await pressButton(page, 'I’m the driver');
}

export async function completeMission(page: Page): Promise<void> {
  await pressButton(page, 'Complete mission');
  await answerDialog(page, 'Yes, complete');
}

/** Takes the open mission from its first step to its finished screen. */
export async function runAllSteps(page: Page): Promise<void> {
  await startInspection(page, 'pickup');
  await runInspection(page, '50000');
  await pressButton(page, 'Start transfer');
  await startInspection(page, 'drop-off');
  await runInspection(page, '50125');
  await signAsDriver(page);
  await signAsRecipient(page);
  await completeMission(page);
}
