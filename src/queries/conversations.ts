import { itemsOf, usePagedQuery, useRouteQuery } from './core';

export const useConversations = () => usePagedQuery('listConversations', {});

/** The number on the Chats tab. */
export function useUnreadCount() {
  return itemsOf(useConversations().data).reduce(
    (total, { unreadCount }) => total + unreadCount,
    0,
  );
}

/** It opens at once, offline too, from its copy in the list. */
export function useConversation(id: string) {
  const listed = itemsOf(useConversations().data).find(conversation => conversation.id === id);

  return useRouteQuery('getConversation', { id }, { initialData: listed, staleTime: 0, gcTime: 0 });
}
