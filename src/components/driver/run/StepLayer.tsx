import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { DeferredMount } from '@/src/components/ui';
import { IsStepActiveContext } from './ActiveStepOnly';

interface StepLayerProps extends PropsWithChildren {
  step: number;
  currentStep: number;
  isActive: boolean;
}

/** Covers the earlier steps' layers. While `step` is after `currentStep`, it is invisible. */
export function StepLayer({ step, currentStep, isActive, children }: StepLayerProps) {
  const isCurrent = step === currentStep;
  const isAhead = step > currentStep;
  return (
    <View
      className={`absolute inset-0 bg-background ${isAhead ? 'invisible' : ''}`}
      style={{ pointerEvents: isAhead ? 'none' : 'auto' }}
      aria-hidden={!isCurrent}
      collapsable={false}
    >
      <IsStepActiveContext value={isActive}>
        <DeferredMount isUrgent={isCurrent}>{children}</DeferredMount>
      </IsStepActiveContext>
    </View>
  );
}
