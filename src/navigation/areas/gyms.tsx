import { AddGymScreen } from '../../screens/gyms/AddGymScreen';
import { GymDetailScreen } from '../../screens/gyms/GymDetailScreen';
import { GymSearchScreen } from '../../screens/gyms/GymSearchScreen';
import { RootStack } from '../RootStack';

export type GymsParams = {
  GymSearch: undefined;
  AddGym: { name?: string } | undefined;
  GymDetail: { gymId: string };
};

export const gymsScreens = (
  <>
    <RootStack.Screen name="GymSearch" component={GymSearchScreen} />
    <RootStack.Screen name="AddGym" component={AddGymScreen} />
    <RootStack.Screen name="GymDetail" component={GymDetailScreen} />
  </>
);
