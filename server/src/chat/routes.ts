export { getConversation, listConversations } from './conversations';
export { listMessages } from './history';
