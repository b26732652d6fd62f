import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useDeviceStateStore } from '@/entities/device-state';
import {
  DoubleTapGuard,
  Screen,
  useHardwareBackHandler,
  useSaveErrorHandler,
} from '@/shared/ui';

import { AccessStep } from './access-step';
import { HomeStep } from './home-step';
import { SkipPlacesStep } from './skip-places-step';
import { StepHeader } from './step-header';

const STEPS = [AccessStep, HomeStep, SkipPlacesStep];

export function OnboardingPage() {
  const [stepIndex, setStepIndex] = useState(0);
  const updateDeviceState = useDeviceStateStore(
    (state) => state.updateDeviceState
  );
  const handleSaveError = useSaveErrorHandler();
  const Step = STEPS[stepIndex];
  const isLastStep = stepIndex === STEPS.length - 1;
  const completeOnboarding = () =>
    updateDeviceState({ isOnboardingComplete: true }).catch(handleSaveError);
  const showPreviousStep = () => setStepIndex(stepIndex - 1);
  useHardwareBackHandler(useIsFocused() && stepIndex > 0, showPreviousStep);

  return (
    <Screen>
      <StepHeader
        stepIndex={stepIndex}
        stepCount={STEPS.length}
        onBack={showPreviousStep}
        onSkip={isLastStep ? completeOnboarding : undefined}
      />
      <Step
        onComplete={
          isLastStep ? completeOnboarding : () => setStepIndex(stepIndex + 1)
        }
      />
      <DoubleTapGuard layoutKey={stepIndex} />
    </Screen>
  );
}
