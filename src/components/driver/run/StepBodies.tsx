import { useDeferredValue } from 'react';
import { View } from 'react-native';
import { STEPS } from '@/domain';
import { StepBody, type StepBodyProps } from './StepBody';
import { StepLayer } from './StepLayer';

/**
 * Keeps the next step mounted and laid out, so that advancing only has to reveal it. The rest
 * follows that paint: the previous step unmounts, and the new one gets its new props and its map.
 */
export function StepBodies(props: StepBodyProps) {
  const deferredProps = useDeferredValue(props);
  // The current step once it has been painted, and until then the previous one.
  const activeStep = useDeferredValue<number | null>(props.step, null);
  const mountedSteps = Object.values(STEPS).filter((step) =>
    [props.step, activeStep, deferredProps.step + 1].includes(step),
  );

  return (
    <View className="flex-1">
      {mountedSteps.map((step) => {
        const isActive = step === activeStep;
        // Input changes `records` and `expenses`, so only they are urgent. `mission` is deferred.
        const { records, expenses } = isActive && step === props.step ? props : deferredProps;
        return (
          <StepLayer key={step} step={step} currentStep={props.step} isActive={isActive}>
            <StepBody
              step={step}
              mission={deferredProps.mission}
              records={records}
              expenses={expenses}
            />
          </StepLayer>
        );
      })}
    </View>
  );
}
