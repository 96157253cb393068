import { EditProfileScreen } from '../../screens/profile/EditProfileScreen';
import { MyProfileScreen } from '../../screens/profile/MyProfileScreen';
import { PasswordScreen } from '../../screens/profile/PasswordScreen';
import { RootStack } from '../RootStack';

export type ProfileParams = {
  MyProfile: undefined;
  EditProfile: undefined;
  Password: undefined;
};

export const profileScreens = (
  <>
    <RootStack.Screen name="MyProfile" component={MyProfileScreen} />
    <RootStack.Screen name="EditProfile" component={EditProfileScreen} />
    <RootStack.Screen name="Password" component={PasswordScreen} />
  </>
);
