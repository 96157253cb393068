import { addMinutes } from 'date-fns/addMinutes';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { differenceInMinutes } from 'date-fns/differenceInMinutes';
import { isSameYear } from 'date-fns/isSameYear';
import { t } from '../i18n';
import { locale, uses24HourClock } from './locale';

/** A date, an ISO 8601 instant or milliseconds since the epoch. */
export type Instant = Date | string | number;

function formatter(options: Intl.DateTimeFormatOptions) {
  const format = new Intl.DateTimeFormat(locale, options);

  return (instant: Instant) => format.format(new Date(instant));
}

function clockOptions(): Intl.DateTimeFormatOptions {
  if (uses24HourClock === null) return { timeStyle: 'short' };

  return uses24HourClock
    ? { hour: '2-digit', minute: '2-digit', hourCycle: 'h23' }
    : { hour: 'numeric', minute: '2-digit', hourCycle: 'h12' };
}

/** "18:00" or "6:00 pm" */
export const formatTime = formatter(clockOptions());

/** "Fri" */
export const formatWeekday = formatter({ weekday: 'short' });

/** "8 January 2027" */
export const formatDate = formatter({ day: 'numeric', month: 'long', year: 'numeric' });

/** "January 2027" */
export const formatMonth = formatter({ month: 'long', year: 'numeric' });

const dayAndMonth = formatter({ day: 'numeric', month: 'short' });
const dayMonthAndYear = formatter({ day: 'numeric', month: 'short', year: 'numeric' });
const weekdayAndDate = formatter({ weekday: 'long', day: 'numeric', month: 'long' });

/** "8 Jan", or "8 Jan 2024" in another year. */
export function formatShortDate(instant: Instant, now: Instant = Date.now()): string {
  return isSameYear(instant, now) ? dayAndMonth(instant) : dayMonthAndYear(instant);
}

/** "Friday 8 January", or "8 January 2024" in another year. */
export function formatLongDate(instant: Instant, now: Instant = Date.now()): string {
  return isSameYear(instant, now) ? weekdayAndDate(instant) : formatDate(instant);
}

/** "Today", "Tomorrow", "Yesterday" or the long date. */
export function formatDay(instant: Instant, now: Instant = Date.now()): string {
  switch (differenceInCalendarDays(instant, now)) {
    case -1:
      return t('common.day.yesterday');
    case 0:
      return t('common.day.today');
    case 1:
      return t('common.day.tomorrow');
    default:
      return formatLongDate(instant, now);
  }
}

/** "18:00–18:45" */
export function formatTimeRange(start: Instant, durationMin: number): string {
  return `${formatTime(start)}–${formatTime(addMinutes(start, durationMin))}`;
}

/** "Just now", "2 hours ago", "Yesterday", and the short date from a week on. */
export function formatAgo(instant: Instant, now: Instant = Date.now()): string {
  const minutes = differenceInMinutes(now, instant);
  if (minutes < 1) return t('common.ago.now');
  if (minutes < 60) return t('common.ago.minutes', { count: minutes });

  const hours = Math.floor(minutes / 60);
  const days = differenceInCalendarDays(now, instant);
  if (hours < 24 || days === 0) return t('common.ago.hours', { count: hours });

  return days < 7 ? t('common.ago.days', { count: days }) : formatShortDate(instant, now);
}

/** "45 min", "2 h" or "1 h 30 min" */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;

  if (hours === 0) return t('common.duration.minutes', { minutes });
  if (minutes === 0) return t('common.duration.hours', { hours });

  return t('common.duration.both', { hours, minutes });
}

/** "Tomorrow, 18:00" */
export function formatDayAndTime(instant: Instant): string {
  return t('common.dayAndTime', { day: formatDay(instant), time: formatTime(instant) });
}
