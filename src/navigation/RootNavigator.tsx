import { useAccount, useMember, useServices, useSignal } from '../context';
import { isOnboarded, MemberContext } from '../context/member';
import { useMe } from '../queries/me';
import { LaunchScreen } from '../screens/shell/LaunchScreen';
import { AlwaysOn } from './AlwaysOn';
import { adminScreens } from './areas/admin';
import { authScreens, ONBOARDING_STEPS, onboardingScreens } from './areas/auth';
import { chatScreens } from './areas/chat';
import { guideScreens } from './areas/guide';
import { gymsScreens } from './areas/gyms';
import { matchingScreens } from './areas/matching';
import { packsScreens } from './areas/packs';
import { profileScreens } from './areas/profile';
import { policyScreens, safetyScreens } from './areas/safety';
import { sessionsScreens } from './areas/sessions';
import { RootStack } from './RootStack';
import { Tabs } from './Tabs';

const screenOptions = { headerShown: false };

function OnboardingNavigator() {
  const { onboardingStep } = useAccount();

  return (
    <RootStack.Navigator
      initialRouteName={ONBOARDING_STEPS[onboardingStep]}
      screenOptions={screenOptions}
    >
      {onboardingScreens}
      {policyScreens}
    </RootStack.Navigator>
  );
}

function MemberNavigator() {
  const { role } = useMember();

  return (
    <>
      <RootStack.Navigator screenOptions={screenOptions}>
        <RootStack.Screen name="Tabs" component={Tabs} />
        {matchingScreens}
        {packsScreens}
        {gymsScreens}
        {chatScreens}
        {sessionsScreens}
        {guideScreens}
        {profileScreens}
        {safetyScreens}
        {policyScreens}
        {role === 'moderator' && adminScreens}
      </RootStack.Navigator>
      <AlwaysOn />
    </>
  );
}

function SignedInNavigator() {
  const query = useMe();
  const me = query.data;

  if (!me) return <LaunchScreen query={query} />;

  return (
    <MemberContext value={me}>
      {isOnboarded(me) ? <MemberNavigator /> : <OnboardingNavigator />}
    </MemberContext>
  );
}

export function RootNavigator() {
  const { signIn } = useSignal(useServices().credentials);

  if (signIn) return <SignedInNavigator />;

  return (
    <RootStack.Navigator screenOptions={screenOptions}>
      {authScreens}
      {policyScreens}
    </RootStack.Navigator>
  );
}
