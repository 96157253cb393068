export { cancelSession, createSession, updateSession } from './hosting';
export { inviteToSession, leaveSession, replyToSession } from './invites';
export { getSession, listSessions } from './view';
