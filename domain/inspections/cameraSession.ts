import { CHECKLIST_ANGLES, EXTERIOR_ANGLES, type ChecklistAngle, type PhotoAngle } from './photo';

/**
 * Returns the angles of one camera session: `firstAngle`, the rest of the walk around the car from
 * there, then the cabin. It leaves out `takenAngles`, and a retake is a session of one.
 */
export function getSessionAngles(
  firstAngle: ChecklistAngle,
  takenAngles: readonly PhotoAngle[],
): ChecklistAngle[] {
  if (takenAngles.includes(firstAngle)) return [firstAngle];
  const restOfWalk = EXTERIOR_ANGLES.slice(CHECKLIST_ANGLES.indexOf(firstAngle));
  const orderedAngles = new Set([firstAngle, ...restOfWalk, ...CHECKLIST_ANGLES]);
  return [...orderedAngles].filter((angle) => !takenAngles.includes(angle));
}
