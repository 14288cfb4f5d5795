import { getEnergyLevelLabel, PHOTO_ANGLE_LABELS } from '../../../domain';
import type { Checklist } from './getChecklist';

/** Names the first thing that stops the inspection from completing, or `undefined` if none does. */
export function describeBlocker(checklist: Checklist): string | undefined {
  const { mission, missingItems, odometerCheck } = checklist;
  const missingAngles = missingItems.filter((item) => item !== 'odometer' && item !== 'fuel');
  const [firstAngle] = missingAngles;

  if (missingAngles.length > 1) return `Take ${missingAngles.length} more photos to continue.`;
  if (firstAngle) {
    return `Take the ${PHOTO_ANGLE_LABELS[firstAngle].toLowerCase()} photo to continue.`;
  }
  if (missingItems.includes('odometer')) return 'Enter the odometer to continue.';
  if (odometerCheck === 'below_departure') return 'Check the odometer to continue.';
  if (missingItems.includes('fuel')) {
    return `Set the ${getEnergyLevelLabel(mission.vehicle).toLowerCase()} level to continue.`;
  }
  return undefined;
}
