import type { Session } from '@liftkin/domain';
import type { PlanHints } from '../../components/sessions/useFirstDraft';
import { ActivityScreen } from '../../screens/notifications/ActivityScreen';
import { EditSessionScreen } from '../../screens/sessions/EditSessionScreen';
import { PlanSessionScreen } from '../../screens/sessions/PlanSessionScreen';
import { SessionDetailScreen } from '../../screens/sessions/SessionDetailScreen';
import { RootStack } from '../RootStack';

export type SessionsParams = {
  SessionDetail: { sessionId: string };
  PlanSession: PlanHints | undefined;
  EditSession: { session: Session };
  Activity: undefined;
};

export const sessionsScreens = (
  <>
    <RootStack.Screen
      name="SessionDetail"
      component={SessionDetailScreen}
      getId={({ params }) => params.sessionId}
    />
    <RootStack.Screen name="PlanSession" component={PlanSessionScreen} />
    <RootStack.Screen name="EditSession" component={EditSessionScreen} />
    <RootStack.Screen name="Activity" component={ActivityScreen} />
  </>
);
