import { DAY } from '@liftkin/domain';

/** Counts in spans of 24 hours, whatever the server's time zone does. */
export const daysAfter = (time: Date, days: number) => new Date(time.getTime() + days * DAY);

export const daysBefore = (time: Date, days: number) => daysAfter(time, -days);
