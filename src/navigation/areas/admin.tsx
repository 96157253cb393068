import { DecisionsScreen } from '../../screens/admin/DecisionsScreen';
import { ReportsScreen } from '../../screens/admin/ReportsScreen';
import { RootStack } from '../RootStack';

export type AdminParams = {
  AdminReports: undefined;
  AdminHistory: undefined;
};

export const adminScreens = (
  <>
    <RootStack.Screen name="AdminReports" component={ReportsScreen} />
    <RootStack.Screen name="AdminHistory" component={DecisionsScreen} />
  </>
);
