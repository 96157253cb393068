import { ONBOARDED, type Goal, type Level, type Me } from '@liftkin/domain';
import { createContext, useContext } from 'react';

/** Someone who has finished onboarding, and so has every required field. */
export interface Member extends Me {
  birthDate: string;
  displayName: string;
  goal: Goal;
  level: Level;
}

export function isOnboarded(me: Me): me is Member {
  return me.onboardingStep >= ONBOARDED;
}

export const MemberContext = createContext<Member | null>(null);

export function useMember(): Member {
  const member = useContext(MemberContext);
  if (!member) throw new Error('There is a member only once onboarding is finished.');

  return member;
}
