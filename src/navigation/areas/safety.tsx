import type { PolicyName } from '@liftkin/domain';
import type { ReportSubject } from '../../queries/safety';
import { AccountScreen } from '../../screens/account/AccountScreen';
import { DeleteAccountScreen } from '../../screens/account/DeleteAccountScreen';
import { PolicyScreen } from '../../screens/privacy/PolicyScreen';
import { PrivacyScreen } from '../../screens/privacy/PrivacyScreen';
import { BlockedScreen } from '../../screens/safety/BlockedScreen';
import { ReportScreen } from '../../screens/safety/ReportScreen';
import { RootStack } from '../RootStack';

export type SafetyParams = {
  Privacy: undefined;
  Blocked: undefined;
  Report: ReportSubject;
  Account: undefined;
  DeleteAccount: undefined;
  Policy: { page: PolicyName };
};

/** Open to everyone, including those who are signed out or still onboarding. */
export const policyScreens = <RootStack.Screen name="Policy" component={PolicyScreen} />;

export const safetyScreens = (
  <>
    <RootStack.Screen name="Privacy" component={PrivacyScreen} />
    <RootStack.Screen name="Blocked" component={BlockedScreen} />
    <RootStack.Screen name="Report" component={ReportScreen} />
    <RootStack.Screen name="Account" component={AccountScreen} />
    <RootStack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
  </>
);
