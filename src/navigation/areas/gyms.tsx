export type GymsParams = {
  GymSearch: undefined;
  AddGym: { name?: string } | undefined;
  GymDetail: { gymId: string };
};

export const gymsScreens = <></>;
