import { STEP_COUNT } from '../../../domain';

export const STEPS = {
  pickupNavigation: 1,
  departureInspection: 2,
  startTransfer: 3,
  dropNavigation: 4,
  arrivalInspection: 5,
  signatures: 6,
  complete: 7,
} as const;

const STEP_TITLES = [
  'Go to pickup',
  'Departure inspection',
  'Start transfer',
  'Go to drop-off',
  'Arrival inspection',
  'Signatures',
  'Complete mission',
] as const;

export function getStepTitle(step: number): string {
  return STEP_TITLES[step - 1] ?? STEP_TITLES[0];
}

/** `Step 2 of 7` */
export function formatStepCount(step: number): string {
  return `Step ${step} of ${STEP_COUNT}`;
}
