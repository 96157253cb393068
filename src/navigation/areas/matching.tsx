export type MatchingParams = {
  MemberProfile: { memberId: string };
  Skipped: undefined;
};

export const matchingScreens = <></>;
