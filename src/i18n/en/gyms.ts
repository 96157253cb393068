export const gyms = {
  offline: 'Checking in needs a connection',
  away: '{{distance}} away',
  rightHere: 'Right here',
  eyebrow: 'Gym',
  here: '{{count}} here now',
  save: 'Save {{gym}}',
  unsave: 'Remove {{gym}} from favourites',
  report: 'Report this gym',
  gone: { title: 'This gym isn’t available', body: 'It’s no longer listed on Liftkin.' },
  search: {
    title: 'Find a gym',
    label: 'Search by name',

    notListed: 'Not listed? Add your gym',
    noneNear: {
      title: 'Be the first here',
      body: 'No gyms are listed within {{distance}} yet. Add yours when you’re there, and others will find it.',
    },
    noneNamed: {
      title: 'No gym by that name',
      body: 'Try fewer words, or add it when you’re there.',
    },
  },
  add: {
    title: 'Add a gym',
    body: 'Do this while you’re at the gym.',
    name: 'Gym name',
    address: 'Address',
    addressHint: 'A street and number tells one branch from another.',
    pin: {
      title: 'The pin is public',
      body: 'It goes where you’re standing now, so never add a gym from home. Nobody sees who added it.',
    },
    submit: 'Add this gym and check in',
    vague: 'We can’t place you well enough to set the pin. Try near the entrance.',
    duplicate: 'Is this the one?',
    openExisting: 'Open that gym',
  },
  picker: {
    title: 'Choose a gym',
    shared: 'Shared',
    hint: 'Type a gym’s name. The ones you save will be listed here.',
  },
  checkIn: 'Check in',
  checkOut: 'Check out',
  movesCheckIn: 'This ends your check-in at {{gym}}.',
  checkInOff:
    'Checking in is off, because Liftkin can’t tell that you’re at the gym without your location.',
  stats: { here: 'Here now', pack: 'Your pack', left: 'Time left' },
  status: 'Your status',
  roster: {
    pack: 'Your pack',
    others: 'Training now',
    locked: {
      title: 'Check in to see who',
      body: 'People outside your pack are named only to those who are here too.',
    },
    nobody: {
      title: 'Nobody to see here yet',
      body: 'Members who share their check-ins appear as they arrive.',
    },
  },
  exposure: {
    everyone: 'Visible',
    pack: 'Pack only',
    nobody: 'Not visible',
    unshared: 'Others can’t see that you’re here.',
    hidden: 'Your profile is hidden, so nobody sees you here.',
    show: 'Show me here',
    shown: 'Your check-ins are now shared',
    change: 'Change privacy',
  },
} as const;
