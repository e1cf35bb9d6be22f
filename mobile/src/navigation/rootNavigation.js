import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeScreen } from '../components/auth/codeScreen.js';
import { SignInScreen } from '../components/auth/signInScreen.js';
import { WaitingScreen } from '../components/auth/waitingScreen.js';
import { useOnboardingStep } from '../components/onboarding/hooks/useOnboardingStep.js';
import { OnboardingScreen } from '../components/onboarding/onboardingScreen.js';
import { AboutScreen } from '../components/settings/aboutScreen.js';
import { useTheme } from '../context/theme.js';
import { useAccount, useSession } from '../store/index.js';
import { browserHistory } from './browserHistory.js';
import { LISTENERS, STACK_SCREENS, Suspended } from './features.js';
import { navigationRef } from './navigationRef.js';
import { Tabs } from './tabs.js';

const Stack = createNativeStackNavigator();

// From iOS 26 a swipe anywhere goes back by default, which takes the drag from a slider.
const SCREEN_OPTIONS = { headerShown: false, fullScreenGestureEnabled: false };

/** The screens of each stage of membership; the first opens. */
const SCREENS = {
  signedOut: { SignIn: SignInScreen, Code: CodeScreen, About: AboutScreen },
  waiting: { Waiting: WaitingScreen },
  suspended: { Suspended, About: AboutScreen },
  onboarding: { Onboarding: OnboardingScreen },
  member: { Tabs, ...STACK_SCREENS },
};

function useStage() {
  const { isSignedIn } = useSession();
  const account = useAccount();
  const [onboardingStep] = useOnboardingStep();
  if (!isSignedIn) return 'signedOut';
  if (!account) return 'waiting';
  if (account.status === 'suspended') return 'suspended';
  return onboardingStep ? 'onboarding' : 'member';
}

function useNavigationTheme() {
  const { dark, colors } = useTheme();
  return useMemo(
    () => ({ ...DefaultTheme, dark, colors: { ...DefaultTheme.colors, background: colors.page } }),
    [dark, colors],
  );
}

export function RootNavigation() {
  const { t } = useTranslation();
  const stage = useStage();
  const [readyStage, setReadyStage] = useState(null);
  // A container for each stage, so that no screen of one member outlives their session.
  return (
    <NavigationContainer
      key={stage}
      ref={navigationRef}
      theme={useNavigationTheme()}
      linking={browserHistory}
      documentTitle={{ formatter: () => t('appName') }}
      onReady={() => setReadyStage(stage)}
    >
      <Stack.Navigator screenOptions={SCREEN_OPTIONS}>
        {Object.entries(SCREENS[stage]).map(([name, component]) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {stage === 'member' &&
        readyStage === stage &&
        LISTENERS.map((Listener, index) => <Listener key={index} />)}
    </NavigationContainer>
  );
}
