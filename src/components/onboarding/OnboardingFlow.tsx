import { type ReactElement, useState } from 'react';

import { useAthlete } from '../../hooks/account/useAthlete';
import { useHasJustChanged } from '../../hooks/ui/useHasJustChanged';
import { completeOnboardingStep, ONBOARDING_STEP_COUNT } from '../../store/athleteStore';
import { BasicsStep } from './BasicsStep';
import { PaceStep } from './PaceStep';
import { PowerStep } from './PowerStep';
import { TrainingStep } from './TrainingStep';

/** Resumes after the last completed step. Completing the last one makes the root stack replace it with Home. */
export function OnboardingFlow(): ReactElement {
  const { sport, completedOnboardingStepCount } = useAthlete();
  const [stepNumber, setStepNumber] = useState(Math.min(completedOnboardingStepCount + 1, ONBOARDING_STEP_COUNT));
  const hasJustOpened = useHasJustChanged(stepNumber);
  const navigation = {
    stepNumber,
    hasJustOpened,
    goBack: () => setStepNumber(stepNumber - 1),
    goForward: () => {
      completeOnboardingStep(stepNumber);
      setStepNumber(Math.min(stepNumber + 1, ONBOARDING_STEP_COUNT));
    },
  };

  if (stepNumber === 1) return <BasicsStep navigation={navigation} />;
  if (stepNumber === 3) return <TrainingStep navigation={navigation} />;
  return sport === 'run' ? <PaceStep navigation={navigation} /> : <PowerStep navigation={navigation} />;
}
