import type { CheckInStatus, Reply } from '@liftkin/domain';
import type { GymKey } from '../town';
import type { Line } from './stories';

export interface Plan {
  host: string;
  gym: GymKey;
  focus: string;
  /** Days from today, and the local hour. */
  day: number;
  hour: number;
  durationMin: number;
  replies: Record<string, Reply>;
  chat?: Line[];
}

export const PAST_PLANS: Plan[] = [
  {
    host: 'Maya',
    gym: 'northside',
    focus: 'First go at squats',
    day: -2,
    hour: 18,
    durationMin: 60,
    replies: { Sam: 'going' },
  },
  {
    host: 'Tomas',
    gym: 'northside',
    focus: 'Deadlift triples',
    day: -5,
    hour: 6,
    durationMin: 75,
    replies: { Marcus: 'going', Idris: 'declined' },
  },
];

/** Each is planned afresh once the last one is over. */
export const REGULAR_PLANS: Plan[] = [
  {
    host: 'Maya',
    gym: 'northside',
    focus: 'Squat and bench',
    day: 1,
    hour: 18,
    durationMin: 60,
    replies: { Sam: 'going', Kofi: 'going', Hannah: 'pending' },
    chat: [
      ['Maya', 'I’ll get there ten minutes early and hold the rack by the window'],
      ['Kofi', 'Coming straight from work, start without me'],
    ],
  },
  {
    host: 'Hannah',
    gym: 'leisure',
    focus: 'Easy full body',
    day: 3,
    hour: 10,
    durationMin: 45,
    replies: { Sam: 'pending' },
  },
  {
    host: 'Zofia',
    gym: 'kestrel',
    focus: 'Heavy snatch singles',
    day: 2,
    hour: 19,
    durationMin: 90,
    replies: { Tomas: 'going' },
  },
  {
    host: 'Marcus',
    gym: 'barn',
    focus: 'Early deadlifts',
    day: 5,
    hour: 6,
    durationMin: 75,
    replies: { Tomas: 'pending' },
  },
  {
    host: 'Lottie',
    gym: 'campus',
    focus: 'Legs, no rowing',
    day: 1,
    hour: 16,
    durationMin: 45,
    replies: { Ellie: 'going' },
  },
];

export interface Regular {
  name: string;
  gym: GymKey;
  status?: CheckInStatus;
}

/** Those who are checked in whenever anyone looks. */
export const REGULARS: Regular[] = [
  { name: 'Maya', gym: 'northside', status: 'open_to_partner' },
  { name: 'Dan', gym: 'northside', status: 'open_to_partner' },
  { name: 'Olly', gym: 'northside', status: 'new_here' },
  { name: 'Priya', gym: 'northside' },
  { name: 'Lena', gym: 'northside', status: 'need_spot' },
  { name: 'Kofi', gym: 'pulseMarket' },
  { name: 'Luca', gym: 'pulseMarket', status: 'solo' },
  { name: 'Ben', gym: 'foundry', status: 'need_spot' },
  { name: 'Leila', gym: 'foundry' },
  { name: 'Zofia', gym: 'kestrel', status: 'solo' },
  { name: 'Grace', gym: 'leisure', status: 'new_here' },
  { name: 'Nadia', gym: 'leisure' },
  { name: 'Imani', gym: 'chalk', status: 'open_to_partner' },
  { name: 'Robin', gym: 'loft', status: 'solo' },
  { name: 'Zara', gym: 'campus', status: 'new_here' },
  { name: 'Finn', gym: 'campus', status: 'open_to_partner' },
];
