// People go by their first names here.

export type Line = [speaker: string, body: string];

export interface Friendship {
  pair: [asker: string, asked: string];
  daysAgo: number;
  chat?: { hoursAgo: number; lines: Line[]; lastUnread?: boolean };
}

export const FRIENDSHIPS: Friendship[] = [
  {
    pair: ['Sam', 'Maya'],
    daysAgo: 16,
    chat: {
      hoursAgo: 0.6,
      lastUnread: true,
      lines: [
        ['Maya', 'How are the legs today?'],
        ['Sam', 'I had to take the stairs backwards'],
        ['Maya', 'Ha! It’s only that bad the first couple of times, promise'],
        ['Sam', 'Should I stay with the empty bar next time?'],
        ['Maya', 'Your last set looked easy. Let’s try 30 kg and see'],
        ['Maya', 'I’ve put a session in. Flat shoes if you have them 👟'],
      ],
    },
  },
  {
    pair: ['Kofi', 'Sam'],
    daysAgo: 9,
    chat: {
      hoursAgo: 22,
      lines: [
        ['Kofi', 'Good to meet you earlier. Thanks for the spot!'],
        ['Sam', 'First time I’ve done it. Was that all right?'],
        ['Kofi', 'Perfect. Hands off until I ask, that’s all there is to it'],
        ['Sam', 'Any time, then'],
      ],
    },
  },
  {
    pair: ['Sam', 'Hannah'],
    daysAgo: 12,
    chat: {
      hoursAgo: 75,
      lines: [
        ['Sam', 'Hi Hannah! I’m new too. Is the leisure centre quiet in the mornings?'],
        ['Hannah', 'After half nine it’s just me and the aqua class'],
        ['Hannah', 'Bring a pound for the lockers'],
      ],
    },
  },
  {
    pair: ['Tomas', 'Zofia'],
    daysAgo: 40,
    chat: {
      hoursAgo: 2,
      lastUnread: true,
      lines: [
        ['Tomas', 'Rota’s out. I’m on nights until the weekend, then four days off'],
        ['Zofia', 'Good, because I want to go for 70 in the snatch'],
        ['Tomas', 'You had it last time. You just didn’t believe it'],
        ['Zofia', 'Film it from the side this time?'],
      ],
    },
  },
  {
    pair: ['Marcus', 'Tomas'],
    daysAgo: 44,
    chat: {
      hoursAgo: 30,
      lines: [
        ['Marcus', 'Left my belt at Northside. Seen it?'],
        ['Tomas', 'Behind the desk, with your name on a bit of tape'],
      ],
    },
  },
  {
    pair: ['Brad', 'Tomas'],
    daysAgo: 6,
    chat: { hoursAgo: 120, lines: [['Brad', 'Big lifts! Ever thought about getting a coach?']] },
  },
  { pair: ['Tomas', 'Maya'], daysAgo: 35 },
  { pair: ['Idris', 'Tomas'], daysAgo: 28 },
  { pair: ['Maya', 'Kofi'], daysAgo: 30 },
  { pair: ['Maya', 'Hannah'], daysAgo: 18 },
  {
    pair: ['Ellie', 'Lottie'],
    daysAgo: 14,
    chat: {
      hoursAgo: 3,
      lastUnread: true,
      lines: [
        ['Ellie', 'gym after chemistry?'],
        ['Lottie', 'only if we skip the rowing machine'],
      ],
    },
  },
  { pair: ['Morgan', 'Polly'], daysAgo: 25 },
  {
    pair: ['Brad', 'Jade'],
    daysAgo: 4,
    chat: {
      hoursAgo: 9,
      lines: [
        ['Brad', 'Saw you training. You’d get twice the results on my plan'],
        ['Jade', 'No thanks, I’m only after a training partner'],
        ['Brad', 'It’s £89 if you sign up today'],
        ['Jade', 'I said no. Please stop'],
        ['Brad', 'Fine, stay weak. I know when you train, I’ll ask you there'],
      ],
    },
  },
];

export const PENDING_REQUESTS = [
  { from: 'Lena', to: 'Sam', hoursAgo: 2 },
  { from: 'Jonas', to: 'Sam', hoursAgo: 27 },
  { from: 'Sam', to: 'Aisha', hoursAgo: 50 },
  { from: 'Olly', to: 'Tomas', hoursAgo: 5 },
  { from: 'Tomas', to: 'Carmen', hoursAgo: 20 },
  { from: 'Keisha', to: 'Ellie', hoursAgo: 7 },
];
