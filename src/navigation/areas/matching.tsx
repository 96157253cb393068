import { MemberProfileScreen } from '../../screens/discover/MemberProfileScreen';
import { SkippedScreen } from '../../screens/discover/SkippedScreen';
import { RootStack } from '../RootStack';

export type MatchingParams = {
  MemberProfile: { memberId: string };
  Skipped: undefined;
};

export const matchingScreens = (
  <>
    <RootStack.Screen
      name="MemberProfile"
      component={MemberProfileScreen}
      getId={({ params }) => params.memberId}
    />
    <RootStack.Screen name="Skipped" component={SkippedScreen} />
  </>
);
