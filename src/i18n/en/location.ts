export const location = {
  allow: 'Use my location',
  problems: {
    denied: 'Liftkin needs your location for that. You can allow it in Settings.',
    no_fix: 'We couldn’t get a fix on your position. Try near a window or the entrance.',
  },
  titles: {
    denied: 'Location is off',
    no_fix: 'We couldn’t find your position',
  },
  discover: {
    title: 'Find people near you',
    unasked:
      'Liftkin checks where you are when you open Discover, and keeps only a 1 km square. Nobody sees your position.',
    denied: 'You’ll still see people who saved the same gyms as you.',
    no_fix: 'You’re seeing people from your last area and your gyms.',
  },
  gyms: {
    title: 'Find gyms near you',
    unasked: 'Your rough position is enough to list gyms by distance. It isn’t stored.',
    denied:
      'You can still search by name. Checking in is off, because we can’t tell that you’re at the gym.',
    no_fix: 'You can still search by name.',
  },
} as const;
