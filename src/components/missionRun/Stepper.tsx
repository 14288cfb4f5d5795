import { STEP_COUNT } from '../../../domain';
import type { ColorName } from '../../theme/colors';
import { SegmentBar } from '../driver/SegmentBar';

function getStepColor(step: number, currentStep: number): ColorName {
  if (step === currentStep) return 'text';
  return step < currentStep ? 'brand' : 'borderStrong';
}

export function Stepper({ currentStep }: { currentStep: number }) {
  const segmentColors = Array.from({ length: STEP_COUNT }, (_, index) =>
    getStepColor(index + 1, currentStep),
  );
  return <SegmentBar segmentColors={segmentColors} />;
}
