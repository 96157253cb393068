export const notifications = {
  title: 'Activity',
  someone: 'Someone',
  new: 'New',
  earlier: 'Earlier',
  dismiss: 'Dismiss',
  empty: {
    title: 'Nothing yet',
    body: 'Requests, invitations and changes of plan are kept here for 30 days.',
  },
  kinds: {
    pack_request: '{{name}} wants to join your pack',
    request_accepted: '{{name}} is now in your pack',
    message: '{{name}} sent you a message',
    session_invite: '{{name}} invited you to a session',
    session_changed: '{{name}} changed a session. Can you still go?',
    dropped_out: '{{name}} can’t make your session',
    session_cancelled: 'Your session on {{day}} was cancelled',
    session_reminder: 'Your session starts at {{time}}',
    warning: 'You had a warning from the moderators',
  },
  offer: {
    title: 'Hear back when they answer',
    body: 'Liftkin can tell you about requests, messages and invitations, and remind you before a session. It never shows what a message says.',
    short: 'Get requests, messages and session reminders on your lock screen.',
    allow: 'Turn on notifications',
  },
} as const;
