import { Activity } from 'react';
import { View } from 'react-native';
import { STEP_COUNT } from '../../../domain';
import { StepBody, type StepBodyProps } from './StepBody';

/**
 * Shows the body of `step`, and renders the next one in the background, so that advancing only has
 * to reveal it. A hidden body runs no effects, so it starts no GPS and mounts no map.
 */
export function StepBodies({ step: currentStep, ...missionProps }: StepBodyProps) {
  const steps = currentStep < STEP_COUNT ? [currentStep, currentStep + 1] : [currentStep];
  return steps.map((step) => (
    <Activity key={step} mode={step === currentStep ? 'visible' : 'hidden'}>
      <View className="flex-1" aria-hidden={step !== currentStep}>
        <StepBody step={step} {...missionProps} />
      </View>
    </Activity>
  ));
}
