export const notifications = {
  someone: 'Someone',
  kinds: {
    pack_request: '{{name}} wants to join your pack',
    request_accepted: '{{name}} is now in your pack',
    message: '{{name}} sent you a message',
    session_invite: '{{name}} invited you to a session',
    session_changed: 'One of your sessions has changed',
    session_cancelled: 'One of your sessions was cancelled',
    session_reminder: 'You have a session coming up',
    warning: 'You have a message from the moderators',
  },
} as const;
