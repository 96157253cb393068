export const privacy = {
  title: 'Privacy',
  body: 'Changes apply at once.',
  offline: 'Changes need a connection',
  visibility: {
    title: 'Who can see your profile',
    everyone: { label: 'Everyone', description: 'Any member who finds you' },
    pack: { label: 'Pack only', description: 'Your packmates, and anyone you send a request' },
    hidden: {
      label: 'Hidden',
      description: 'In no Discover or gym list. Packmates keep your chat',
    },
  },
  discoverableBy: {
    title: 'Who can find you in Discover',
    overridden: 'While your profile isn’t open to everyone, nobody finds you in Discover.',
    everyone: {
      label: 'Everyone nearby',
      description: 'People within 10 km, or who saved one of your gyms',
    },
    same_gym: {
      label: 'Same gym only',
      description: 'People who saved one of your gyms, or see you checked in',
    },
    nobody: { label: 'Nobody', description: 'You do the finding. Your pack code still works' },
  },
  checkIns: {
    title: 'Location sharing',
    label: 'Show my gym check-ins',
    on: 'While you’re checked in, your pack and others at that gym can see it, if your profile allows',
    off: 'Nobody can tell that you’re at a gym',
  },
  preview: {
    title: 'How others see you',
    onlookers: { stranger: 'Stranger', gymGoer: 'Same gym', packmate: 'Packmate' },
    unseen: 'They don’t come across you',
    discover: {
      yes: 'Can find you in Discover, with a rough distance',
      no: 'Can’t find you in Discover',
    },
    checkIn: { yes: 'Can see that you’re checked in', no: 'Can’t see when you’re at a gym' },
    chat: 'Can message you and invite you to sessions',
    never: 'Never sees your age, e-mail or position',
  },
  more: 'More',
  contact: { title: 'Contact', body: 'Write to {{email}}.' },
} as const;
