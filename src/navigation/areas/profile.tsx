export type ProfileParams = {
  MyProfile: undefined;
  EditProfile: undefined;
  Password: undefined;
};

export const profileScreens = <></>;
