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

export const MemberContext = createContext<Me | null>(null);

/** Whoever is signed in, onboarded or not. */
export function useAccount(): Me {
  const me = useContext(MemberContext);
  if (!me) throw new Error('Nobody is signed in.');

  return me;
}

export function useMember(): Member {
  const me = useAccount();
  if (!isOnboarded(me)) throw new Error('There is a member only once onboarding is finished.');

  return me;
}
