export const sessions = {
  title: 'Sessions',
  untitled: 'Workout',
  with: 'with {{names}}',
  others_one: '{{count}} other',
  others_other: '{{count}} others',
  standing: {
    going: 'Going',
    declined: 'Can’t go',
    pending: 'No reply yet',
    invited: 'Invited',
    unanswered: 'No reply',
    underWay: 'On now',
    cancelled: 'Cancelled',
    done: 'Done',
  },
  suggestion: {
    shared: 'A time that suits you both',
    unshared: 'A time to try',
  },
} as const;
