export const home = {
  greeting: 'Hi, {{name}}',
  offline: 'Check-ins and requests need a connection',
  checkedIn: {
    label: 'Checked in',
    until: 'left · until {{time}}',
    others_zero: 'No one else yet',
    others_one: '{{count}} other here',
    others_other: '{{count}} others here',
    seeWho: 'See who',
    open: 'Open gym',
  },
  checkIn: {
    title: 'At the gym?',
    body: 'See who else is training right now.',
  },
  favorites: {
    title: 'Favourite gyms',
    find: 'Find a gym',
    first: 'Save your gym',
    checkInAt: 'Check in at {{gym}}',
  },
  sessions: {
    title: 'Up next',
    all: 'All sessions',
    none: { title: 'Nothing planned yet', body: 'Put a session in the diary' },
  },
  requests: 'Pack requests',

  matches: {
    title: 'Matches',
    more: 'See more',
    peers: 'Best matches at your level',
    helpers: 'Happy to help beginners',
    none: { title: 'Find your people', body: 'See who nearby trains like you' },
  },
} as const;
