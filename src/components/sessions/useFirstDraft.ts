import { sameTimeNextWeek, type GymLabel, type Session } from '@liftkin/domain';
import { itemsOf } from '../../queries/core';
import { useFavorites } from '../../queries/gyms';
import { usePack } from '../../queries/packs';
import { useUpcomingSessions } from '../../queries/sessions';
import { useSuggestedTimes, USUAL_MINUTES } from './useSuggestedTimes';
import { attendeesOf } from './wording';

export interface PlanHints {
  inviteeIds?: string[];
  gym?: GymLabel;
  /** An ISO instant. */
  startsAt?: string;
  durationMin?: number;
  focus?: string;
}

/** A sensible session from whatever is already known, once what it draws on has loaded. */
export function useFirstDraft(hints: PlanHints = {}) {
  const pack = usePack();
  const invitees = itemsOf(pack.data).filter(({ id }) => hints.inviteeIds?.includes(id));
  const favorites = useFavorites(hints.inviteeIds ?? []);
  const upcoming = useUpcomingSessions();
  const { times } = useSuggestedTimes(invitees);

  if ([pack, favorites, upcoming].some(query => query.isLoading && !query.isFetched)) {
    return undefined;
  }

  return {
    gym: hints.gym ?? favorites.data?.items[0],
    startsAt: hints.startsAt ?? times[0]?.toISOString() ?? '',
    durationMin: hints.durationMin ?? USUAL_MINUTES,
    focus: hints.focus ?? '',
    inviteeIds: invitees.map(({ id }) => id),
  };
}

export function sameAgain(session: Session): PlanHints {
  const { gym, durationMin, focus } = session;
  const startsAt = sameTimeNextWeek(new Date(session.startsAt), new Date()).toISOString();

  return {
    gym,
    startsAt,
    durationMin,
    focus,
    inviteeIds: attendeesOf(session).map(({ userId }) => userId),
  };
}
