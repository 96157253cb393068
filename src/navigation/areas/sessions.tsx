export type SessionsParams = {
  SessionDetail: { sessionId: string };
  /** `startsAt` is an ISO instant, and `repeatOf` the id of the session to repeat. */
  PlanSession:
    { inviteeIds?: string[]; gymId?: string; startsAt?: string; repeatOf?: string } | undefined;
  EditSession: { sessionId: string };
  Activity: undefined;
};

export const sessionsScreens = <></>;
