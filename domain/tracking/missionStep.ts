import type { MissionStatus } from '../missions/missionStatus';

export const STEPS = {
  pickupNavigation: 1,
  departureInspection: 2,
  startTransfer: 3,
  dropNavigation: 4,
  arrivalInspection: 5,
  signatures: 6,
  complete: 7,
} as const;
export const STEP_COUNT = STEPS.complete;

/** The first and last step of each status. Step 0 means that the driver has not started. */
const STEP_RANGES: Record<MissionStatus, readonly [number, number]> = {
  requested: [0, 0],
  assigned: [0, 0],
  accepted: [0, STEPS.departureInspection],
  picked_up: [STEPS.startTransfer, STEPS.startTransfer],
  in_transit: [STEPS.dropNavigation, STEPS.arrivalInspection],
  delivered: [STEPS.signatures, STEPS.complete],
  completed: [STEPS.complete, STEPS.complete],
  closed: [0, STEPS.complete],
  cancelled: [0, STEPS.complete],
};

/** Clamps `savedStep` to the steps of `status`, so a new driver or phone resumes at a valid one. */
export function getCurrentStep(status: MissionStatus, savedStep: number): number {
  const [firstStep, lastStep] = STEP_RANGES[status];
  return Math.min(Math.max(savedStep, firstStep), lastStep);
}
