export const shell = {
  tabs: {
    Home: 'Home',
    Discover: 'Discover',
    Pack: 'Pack',
    Chats: 'Chats',
    Sessions: 'Sessions',
  },
  errors: {
    unreachable: 'We can’t reach Liftkin. Check your connection and try again.',
    timeout: 'Liftkin is taking too long to answer. Please try again.',
    signed_out: 'You’ve been signed out. Sign in again to carry on.',
    storage: 'We couldn’t save that on your phone. Check that it has some space free.',
  },
  discard: {
    title: 'Discard your changes?',
    body: 'What you’ve entered here hasn’t been saved.',
    confirm: 'Discard',
    cancel: 'Keep editing',
  },
  crash: {
    title: 'We dropped the bar',
    body: 'Something went wrong in the app. Your account and your messages are safe.',
    restart: 'Start again',
  },
} as const;
