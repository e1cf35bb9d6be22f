import { useTheme } from '../../context/theme.js';
import { StarterQuestions } from '../questions/starterQuestions.js';
import { useOnboardingStep } from './hooks/useOnboardingStep.js';
import { LocationStep } from './locationStep.js';
import { ProfileSteps } from './profileSteps.js';
import { StepsHeader } from './stepsHeader.js';

export function OnboardingScreen() {
  const { colors } = useTheme();
  const [step, goTo] = useOnboardingStep();
  if (step === 'location') return <LocationStep onDone={() => goTo('questions')} />;
  if (step === 'questions') {
    return (
      <StarterQuestions
        header={<StepsHeader step={step} />}
        headerColor={colors.tint}
        onFinish={() => goTo(undefined)}
      />
    );
  }
  return <ProfileSteps step={step} goTo={goTo} />;
}
