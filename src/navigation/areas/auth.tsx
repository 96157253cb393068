import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { OnboardingScreen } from '../../screens/onboarding/OnboardingScreen';
import { RootStack } from '../RootStack';

export type AuthParams = {
  Welcome: undefined;
  Onboarding: undefined;
};

export const authScreens = (
  <>
    <RootStack.Screen name="Welcome" component={WelcomeScreen} />
  </>
);

export const onboardingScreens = (
  <RootStack.Screen name="Onboarding" component={OnboardingScreen} />
);
