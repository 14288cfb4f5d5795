import type { MissionStatus } from '../missions/missionStatus';

/** The first and last step of each status. Step 0 means that the driver has not started. */
const STEP_RANGES: Record<MissionStatus, readonly [number, number]> = {
  requested: [0, 0],
  assigned: [0, 0],
  accepted: [0, 2],
  picked_up: [3, 3],
  in_transit: [4, 5],
  delivered: [6, 7],
  completed: [7, 7],
  cancelled: [0, 7],
};

/** Clamps `savedStep` to the steps of `status`, so a new driver or phone resumes at a valid one. */
export function getCurrentStep(status: MissionStatus, savedStep: number): number {
  const [firstStep, lastStep] = STEP_RANGES[status];
  return Math.min(Math.max(savedStep, firstStep), lastStep);
}
