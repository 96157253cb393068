import { EnterCodeScreen } from '../../screens/auth/EnterCodeScreen';
import { PasswordSignInScreen } from '../../screens/auth/PasswordSignInScreen';
import { RequestCodeScreen } from '../../screens/auth/RequestCodeScreen';
import { WelcomeScreen } from '../../screens/auth/WelcomeScreen';
import { BirthDateStepScreen } from '../../screens/onboarding/BirthDateStepScreen';
import { PrivacyStepScreen } from '../../screens/onboarding/PrivacyStepScreen';
import { TrainingStepScreen } from '../../screens/onboarding/TrainingStepScreen';
import { RootStack } from '../RootStack';

/** Creating an account and resetting a password both send a new password beside the code. */
export type CodePurpose = 'signIn' | 'create' | 'reset';

export type AuthParams = {
  Welcome: undefined;
  PasswordSignIn: { email: string };
  RequestCode: { email: string; purpose: Exclude<CodePurpose, 'signIn'> };
  EnterCode: { email: string; purpose: CodePurpose };
  BirthDateStep: undefined;
  TrainingStep: undefined;
  PrivacyStep: undefined;
};

export const authScreens = (
  <>
    <RootStack.Screen name="Welcome" component={WelcomeScreen} />
    <RootStack.Screen name="PasswordSignIn" component={PasswordSignInScreen} />
    <RootStack.Screen name="RequestCode" component={RequestCodeScreen} />
    <RootStack.Screen name="EnterCode" component={EnterCodeScreen} />
  </>
);

export const ONBOARDING_STEPS = ['BirthDateStep', 'TrainingStep', 'PrivacyStep'] as const;

export const onboardingScreens = (
  <>
    <RootStack.Screen name="BirthDateStep" component={BirthDateStepScreen} />
    <RootStack.Screen name="TrainingStep" component={TrainingStepScreen} />
    <RootStack.Screen name="PrivacyStep" component={PrivacyStepScreen} />
  </>
);
