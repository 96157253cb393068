import { MINUTE, suggestTimes, type Training } from '@liftkin/domain';
import { useMember } from '../../context';
import { usePlans } from '../../queries/sessions';
import { useNow } from '../../utils';

export const USUAL_MINUTES = 60;

/** When the member could next train with these people, around their own plans. */
export function useSuggestedTimes(others: readonly Training[], durationMin = USUAL_MINUTES) {
  const me = useMember();
  const plans = usePlans();
  const now = new Date(useNow(MINUTE));

  return suggestTimes({ group: [me, ...others], durationMin, plans, now });
}
