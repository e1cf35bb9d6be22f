import { useAccount, useSavedValue } from '../../../store/index.js';

/**
 * `[step, goTo]`; the step is null once onboarding is over. The server counts a member as onboarded
 * from the second step on, so the device remembers the last two.
 */
export function useOnboardingStep() {
  const account = useAccount();
  const [saved, goTo] = useSavedValue('onboardingStep');
  if (!account?.onboarded) return [saved === 'profile' ? saved : 'basics', goTo];
  if (!saved) return [null, goTo];
  return [saved === 'questions' ? saved : 'location', goTo];
}
