import { LEVELS, type Goal, type Level, type Training } from '../training';

/** The length of each ready-made session, in minutes. */
const MINUTES = {
  firstSession: 45,
  squatBasics: 45,
  machineTour: 40,
  easyCircuit: 30,
  walkAndJog: 30,
  fullBody: 60,
  squatAndBench: 75,
  deadliftDay: 60,
  upperBody: 60,
  legDay: 60,
  intervals: 40,
  steadyCardio: 45,
  mobility: 30,
  heavySquats: 90,
  heavyBench: 90,
  topSingles: 120,
  pushDay: 75,
  pullDay: 75,
  hardCircuit: 60,
  threshold: 60,
  longEffort: 120,
} as const;

type PresetName = keyof typeof MINUTES;

const OFFERED: Record<Goal, Record<Level, PresetName[]>> = {
  strength: {
    beginner: ['firstSession', 'squatBasics', 'machineTour'],
    intermediate: ['squatAndBench', 'deadliftDay', 'fullBody'],
    advanced: ['heavySquats', 'heavyBench', 'topSingles'],
  },
  muscle: {
    beginner: ['firstSession', 'machineTour', 'squatBasics'],
    intermediate: ['upperBody', 'legDay', 'fullBody'],
    advanced: ['pushDay', 'pullDay', 'heavySquats'],
  },
  fat_loss: {
    beginner: ['firstSession', 'easyCircuit', 'walkAndJog'],
    intermediate: ['intervals', 'fullBody', 'steadyCardio'],
    advanced: ['hardCircuit', 'threshold', 'fullBody'],
  },
  endurance: {
    beginner: ['firstSession', 'walkAndJog', 'easyCircuit'],
    intermediate: ['steadyCardio', 'intervals', 'mobility'],
    advanced: ['threshold', 'longEffort', 'hardCircuit'],
  },
  general: {
    beginner: ['firstSession', 'machineTour', 'easyCircuit'],
    intermediate: ['fullBody', 'steadyCardio', 'mobility'],
    advanced: ['hardCircuit', 'squatAndBench', 'intervals'],
  },
};

interface Preset {
  name: PresetName;
  durationMin: number;
}

type Trainee = Pick<Training, 'goal' | 'level'>;

/** A group is offered the sessions of its least experienced member, or the host's among equals. */
export function presetsFor(host: Trainee, invitees: readonly Trainee[]): Preset[] {
  const rank = ({ level }: Trainee) => LEVELS.indexOf(level);
  const newest = invitees.reduce((least, each) => (rank(each) < rank(least) ? each : least), host);

  return OFFERED[newest.goal][newest.level].map(name => ({ name, durationMin: MINUTES[name] }));
}
