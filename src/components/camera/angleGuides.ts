import type { PhotoAngle } from '../../../domain';
import type { CarView } from '../ui';

interface AngleGuide {
  hint: string;
  outline?: { view: CarView; isMirrored?: boolean };
}

const FIT_CAR = 'Fit the car inside the outline';

export const ANGLE_GUIDES: Record<PhotoAngle, AngleGuide> = {
  front: { hint: FIT_CAR, outline: { view: 'front' } },
  front_left: { hint: FIT_CAR, outline: { view: 'frontQuarter' } },
  left: { hint: FIT_CAR, outline: { view: 'side' } },
  rear_left: { hint: FIT_CAR, outline: { view: 'rearQuarter' } },
  rear: { hint: FIT_CAR, outline: { view: 'rear' } },
  rear_right: { hint: FIT_CAR, outline: { view: 'rearQuarter', isMirrored: true } },
  right: { hint: FIT_CAR, outline: { view: 'side', isMirrored: true } },
  front_right: { hint: FIT_CAR, outline: { view: 'frontQuarter', isMirrored: true } },
  dashboard: { hint: 'Ignition on, odometer readable', outline: { view: 'dashboard' } },
  interior: { hint: 'Optional: show the front seats', outline: { view: 'interior' } },
  damage: { hint: 'Get close to the damage' },
  receipt: { hint: 'Keep the total and date readable' },
  problem: { hint: 'Show dispatch what’s wrong' },
};
