import { STEP_COUNT } from '../../../domain';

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
