export const safety = {
  block: {
    action: 'Block {{name}}',
    title: 'Block {{name}}?',
    body: 'You’ll disappear from each other’s Discover, gym lists and chats. Any pack link, request or invitation between you ends. {{name}} isn’t told.',
    confirm: 'Block',
    done: '{{name}} is blocked',
  },
  blocked: {
    title: 'Blocked',
    body: 'You and these people can’t see or contact each other.',
    empty: {
      title: 'You haven’t blocked anyone',
      body: 'Block is in the menu on every profile and chat.',
    },
    options: 'Options for {{name}}',
  },
  unblock: {
    action: 'Unblock',
    title: 'Unblock {{name}}?',
    body: 'You’ll be able to see each other again. It doesn’t put them back in your pack, and your old chat returns read-only.',
  },
  report: {
    action: 'Report {{name}}',
    message: 'Report message',
    title: 'Report',
    body: 'They won’t know who reported them.',
    reason: 'What’s wrong?',
    note: 'Anything else? (optional)',
    submit: 'Send report',
    member: {
      harassment: {
        label: 'Harassment',
        description: 'Abuse, threats, sexual messages or a risk to a child',
      },
      spam: { label: 'Spam', description: 'Selling, advertising or scams' },
      fake: { label: 'Fake profile', description: 'Not who they say, or not the age they claim' },
      other: { label: 'Something else', description: 'Tell us below' },
    },
    gym: {
      harassment: { label: 'Offensive', description: 'An abusive name, or someone’s home' },
      spam: { label: 'Spam', description: 'An advert or a duplicate' },
      fake: { label: 'Not a real gym', description: 'Closed, or never existed' },
      other: { label: 'Something else', description: 'Tell us below' },
    },
    sent: {
      title: 'Thanks for telling us',
      member:
        'A moderator will look at a copy of what you reported, and can warn or suspend them. If anyone is in danger, call the emergency services.',
      gym: 'A moderator will look at this gym, and can take it off Liftkin.',
    },
  },
  warning: {
    title: 'A warning from the moderators',
    body: 'Something you did broke the community rules. If it happens again, your account may be suspended.',
    appeal: 'If you think this is a mistake, write to {{email}}.',
    acknowledge: 'I understand',
  },
} as const;
