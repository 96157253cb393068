import { itemsOf, usePagedQuery } from './core';

/** The number on the Chats tab. */
export function useUnreadCount() {
  const { data } = usePagedQuery('listConversations', {});

  return itemsOf(data).reduce((total, { unreadCount }) => total + unreadCount, 0);
}
