import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { addMinutes } from 'date-fns/addMinutes';
import { addWeeks } from 'date-fns/addWeeks';
import { areIntervalsOverlapping } from 'date-fns/areIntervalsOverlapping';
import { differenceInWeeks } from 'date-fns/differenceInWeeks';
import { setHours } from 'date-fns/setHours';
import { startOfDay } from 'date-fns/startOfDay';
import type { Session } from '../api/sessions';
import { LIMITS, MINUTE } from '../limits';
import { SLOTS, type Slot, type Training } from '../training';

/* Days and hours here are those of the local time zone. */

const START_HOURS: Record<Slot, number> = {
  early_morning: 6,
  morning: 9,
  midday: 12,
  afternoon: 15,
  evening: 18,
  late: 21,
};

/** Long enough to be asked, to answer and to pack a bag. */
const NOTICE_HOURS = 3;
const DAYS_SEARCHED = 28;
const SUGGESTIONS = 3;

type Span = Pick<Session, 'startsAt' | 'endsAt'>;

/** The first of `plans` that a session would overlap. Back to back is no clash. */
export function findClash<Plan extends Span>(
  start: Date,
  durationMin: number,
  plans: readonly Plan[],
) {
  const wanted = { start, end: addMinutes(start, durationMin) };

  return plans.find(plan =>
    areIntervalsOverlapping(wanted, { start: plan.startsAt, end: plan.endsAt }),
  );
}

interface Wish {
  group: readonly Pick<Training, 'preferredSlots'>[];
  durationMin: number;
  plans: readonly Span[];
  now: Date;
}

/** The next free starts in the slots that suit everyone or, failing that, the most people. */
export function suggestTimes({ group, durationMin, plans, now }: Wish) {
  const suited = (slot: Slot) => group.filter(each => each.preferredSlots.includes(slot)).length;
  const most = Math.max(...SLOTS.map(suited));
  const slots = SLOTS.filter(slot => suited(slot) === most);

  const earliest = addHours(now, NOTICE_HOURS);
  const times = Array.from({ length: DAYS_SEARCHED }, (_, days) => startOfDay(addDays(now, days)))
    .flatMap(day => slots.map(slot => setHours(day, START_HOURS[slot])))
    .filter(start => start >= earliest && !findClash(start, durationMin, plans))
    .slice(0, SUGGESTIONS);

  return { times, suitsEveryone: most === group.length };
}

/** The same weekday and time on the clock, a week on, or as many as it takes to be ahead. */
export function sameTimeNextWeek(start: Date, now: Date) {
  return addWeeks(start, Math.max(0, differenceInWeeks(now, start)) + 1);
}

export function reminderTime({ startsAt }: Pick<Session, 'startsAt'>) {
  return new Date(Date.parse(startsAt) - LIMITS.session.reminderMinutes * MINUTE);
}

export type SessionStage = 'ahead' | 'soon' | 'underWay' | 'done' | 'cancelled';

/** Where a session stands by the clock, which may be further on than its status says. */
export function sessionStage(session: Span & Pick<Session, 'status'>, now: number): SessionStage {
  if (session.status !== 'planned') return session.status;
  if (now >= Date.parse(session.endsAt)) return 'done';
  if (now >= Date.parse(session.startsAt)) return 'underWay';

  return now >= reminderTime(session).getTime() ? 'soon' : 'ahead';
}

/** Until it starts, a session can be answered, moved and added to. */
export const isYetToStart = (stage: SessionStage) => stage === 'ahead' || stage === 'soon';

export const isOver = (stage: SessionStage) => stage === 'done' || stage === 'cancelled';
