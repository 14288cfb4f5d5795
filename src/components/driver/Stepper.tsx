import { View } from 'react-native';
import { STEP_COUNT } from '@/domain';
import { IconTile, SegmentBar, Text, type IconName } from '@/src/components/ui';
import type { ColorName } from '@/src/theme/colors';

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

interface StepIntroProps {
  icon: IconName;
  color?: ColorName;
  title: string;
  message: string;
}

export function StepIntro({ icon, color, title, message }: StepIntroProps) {
  return (
    <View className="items-center gap-2 px-2 py-3">
      <IconTile icon={icon} color={color} size="large" />
      <Text variant="title" role="heading" className="pt-2 text-center">
        {title}
      </Text>
      <Text variant="label" color="textSecondary" className="text-center">
        {message}
      </Text>
    </View>
  );
}
