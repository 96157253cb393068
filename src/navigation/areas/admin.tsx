export type AdminParams = {
  AdminReports: undefined;
  AdminHistory: undefined;
};

export const adminScreens = <></>;
