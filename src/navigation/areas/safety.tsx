export type ReportSubject =
  | { kind: 'member'; memberId: string; name: string }
  | { kind: 'message'; memberId: string; name: string; messageId: string; body: string }
  | { kind: 'gym'; gymId: string; name: string };

export type SafetyParams = {
  Privacy: undefined;
  Blocked: undefined;
  Report: ReportSubject;
  Account: undefined;
  DeleteAccount: undefined;
  Policy: { page: 'rules' | 'privacy' };
};

/** Open to everyone, including those who are signed out or still onboarding. */
export const policyScreens = <></>;

export const safetyScreens = <></>;
