import type { Conversation } from '@liftkin/domain';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isToday } from 'date-fns/isToday';
import { t } from '../../i18n';
import { formatShortDate, formatTime, formatWeekday, type Instant } from '../../utils';
import { sessionTitle } from '../sessions/wording';

export function conversationTitle({ session, people }: Conversation): string {
  return session ? sessionTitle(session) : (people[0]?.displayName ?? t('common.deletedMember'));
}

/** The time for today, and the day for anything earlier. */
export function formatActivity(instant: Instant): string {
  if (isToday(instant)) return formatTime(instant);

  return differenceInCalendarDays(Date.now(), instant) < 7
    ? formatWeekday(instant)
    : formatShortDate(instant);
}
